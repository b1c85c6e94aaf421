import dayjs from "dayjs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { eventLog } from "../../reporting/eventLog";
import { useObserved } from "../../repositories/observable";
import { AppText } from "../common/AppText";
import { BackHeader } from "../common/BackHeader";
import { Button } from "../common/Button";
import { InfoRow } from "../common/InfoRow";
import { PageFrame } from "../common/PageFrame";
import { RowGroup } from "../common/RowGroup";

export function EventLogPage(): ReactElement {
  const { t } = useTranslation("settings");
  const events = useObserved(eventLog);
  return (
    <PageFrame
      header={<BackHeader title={t("log.title")} />}
      footer={
        <Button
          label={t("log.clear")}
          variant="secondary"
          disabled={events.length === 0}
          onPress={() => eventLog.update(() => [])}
        />
      }
    >
      {events.length === 0 ? (
        <AppText tone="quiet">{t("log.empty")}</AppText>
      ) : (
        <RowGroup>
          {events.map((event) => (
            <InfoRow
              key={event.serial}
              label={event.kind === "crash" ? t("log.crash", event) : t("log.usage", event)}
              detail={dayjs(event.at).format(t("log.timePattern"))}
            />
          ))}
        </RowGroup>
      )}
    </PageFrame>
  );
}
