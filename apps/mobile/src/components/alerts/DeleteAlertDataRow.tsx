import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { alertStore } from "../../alerts/alertStore";
import { causeOf, changeAlerts, syncAlerts, syncTrouble } from "../../alerts/alertSync";
import { useObserved } from "../../repositories/observable";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { LinkRow } from "../common/LinkRow";
import { Notice } from "../common/Notice";

/** A row of a `RowGroup`. */
export function DeleteAlertDataRow(): ReactElement {
  const { t } = useTranslation("alerts");
  const [isAsking, setIsAsking] = useState(false);
  const { settings, unconfirmed } = useObserved(alertStore);
  const trouble = useObserved(syncTrouble);
  const erasure = useMutation({ mutationFn: () => changeAlerts(() => null) });

  function outcome(): ReactElement | null {
    if (erasure.isError) {
      const cause = causeOf(erasure.error);
      return <Notice kind="error" message={t("sync.unchanged", { cause })} />;
    }
    if (settings !== null) return null;
    if (!unconfirmed) return erasure.isSuccess ? <Notice message={t("erase.done")} /> : null;
    const retry = { label: t("sync.retry"), onPress: syncAlerts };
    return <Notice message={t("sync.notSynced", { cause: trouble ?? "" })} action={retry} />;
  }

  const notice = outcome();
  return (
    <>
      <LinkRow
        label={t("erase.label")}
        detail={t("erase.detail")}
        icon={Trash}
        tone="danger"
        disabled={erasure.isPending}
        onPress={() => setIsAsking(true)}
      />
      {notice && <View className="px-3 pb-3">{notice}</View>}
      {isAsking && (
        <ConfirmDialog
          title={t("erase.title")}
          message={t("erase.message")}
          confirmLabel={t("erase.confirm")}
          destructive
          onConfirm={() => {
            setIsAsking(false);
            erasure.mutate();
          }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
