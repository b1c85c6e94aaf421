import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView } from "react-native";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { Card } from "./Card";

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Whether confirming loses something. */
  destructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
};

/** Open for as long as it is rendered. `Alert.alert` would do nothing in a browser. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation("shell");
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onCancel}>
      <ScrollView
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-center px-6 py-16"
      >
        <Card className="w-full max-w-sm gap-3">
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          <AppText tone="quiet">{message}</AppText>
          <Button
            label={confirmLabel}
            variant={destructive ? "danger" : "primary"}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t("cancel")} variant="plain" onPress={onCancel} />
        </Card>
      </ScrollView>
    </Modal>
  );
}
