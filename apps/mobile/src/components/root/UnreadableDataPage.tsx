import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { restoreAtNextSync } from "../../alerts/serverLink";
import { saveFailed, setAside, type UnreadableStore } from "../../repositories/deviceStore";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { PageFrame } from "../common/PageFrame";

type UnreadableDataPageProps = { store: UnreadableStore; onRetry(): void };

async function goOnWithout(store: UnreadableStore): Promise<void> {
  // The server's copy of the watched spots and the plan may be the only one left.
  await restoreAtNextSync();
  await setAside(store);
}

export function UnreadableDataPage({ store, onRetry }: UnreadableDataPageProps): ReactElement {
  const { t } = useTranslation("shell");
  const canCopy = store.cause !== "inaccessible";
  return (
    <PageFrame>
      <AppText role="heading" variant="title">
        {t("unreadable.title")}
      </AppText>
      <AppText>{t(`unreadable.${store.cause}`, { name: store.key })}</AppText>
      <AppText tone="quiet">{t(canCopy ? "unreadable.choice" : "unreadable.restart")}</AppText>
      <Button label={t("tryAgain")} onPress={onRetry} />
      {canCopy && (
        <Button
          label={t("unreadable.setAside")}
          variant="danger"
          onPress={() => goOnWithout(store).then(onRetry, () => saveFailed.set(true))}
        />
      )}
    </PageFrame>
  );
}
