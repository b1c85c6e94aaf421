import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import type { Spot } from "@packages/domain/spot/spot";

import { deleteSpot } from "../../repositories/spotStore";
import { Button } from "../common/Button";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { IconButton } from "../common/IconButton";

type DeleteSpotButtonProps = { spot: Spot; onDeleted?(): void; iconOnly?: boolean };

export function DeleteSpotButton({
  spot,
  onDeleted,
  iconOnly = false,
}: DeleteSpotButtonProps): ReactElement {
  const { t } = useTranslation("spots");
  const [asking, setAsking] = useState(false);
  const { name } = spot;

  async function confirm(): Promise<void> {
    setAsking(false);
    if (await deleteSpot(spot.id)) onDeleted?.();
  }

  return (
    <>
      {iconOnly ? (
        <IconButton
          label={t("delete.named", { name })}
          icon={Trash}
          size={20}
          tone="quiet"
          onPress={() => setAsking(true)}
        />
      ) : (
        <Button
          label={t("delete.action")}
          variant="danger"
          icon={Trash}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmDialog
          title={t("delete.title", { name })}
          message={t("delete.message")}
          confirmLabel={t("delete.confirm")}
          destructive
          onConfirm={confirm}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
