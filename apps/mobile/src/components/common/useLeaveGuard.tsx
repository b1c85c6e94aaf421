import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./ConfirmDialog";

type LeaveGuard = {
  /** Render this: it is the question, while one is being asked. */
  question: ReactElement | null;
  /** Goes back without asking, after a save. */
  leave(): void;
};

/** Asks before any way of going back would lose what the user entered. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const { t } = useTranslation("shell");
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const saved = useRef(false);

  usePreventRemove(unsaved, ({ data }) =>
    saved.current ? navigation.dispatch(data.action) : setHeld(data.action),
  );

  return {
    question: held && (
      <ConfirmDialog
        title={t("leave.title")}
        message={t("leave.message")}
        confirmLabel={t("leave.discard")}
        cancelLabel={t("leave.stay")}
        destructive
        onConfirm={() => {
          setHeld(null);
          navigation.dispatch(held);
        }}
        onCancel={() => setHeld(null)}
      />
    ),
    leave() {
      if (saved.current) return;
      saved.current = true;
      navigation.goBack();
    },
  };
}
