import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useHeldSources } from "../../forecast/useHeldSources";
import { InfoRow } from "../common/InfoRow";
import { RowGroup } from "../common/RowGroup";

export function CreditsGroup(): ReactElement {
  const { t } = useTranslation("settings");
  // A station's licence asks for its notice in full.
  const notices = new Set(useHeldSources().flatMap(({ tide }) => tide?.credit || []));
  return (
    <RowGroup title={t("credits.title")}>
      <InfoRow label={t("credits.coast.label")} detail={t("credits.coast.detail")} />
      <InfoRow
        label={t("credits.tides.label")}
        detail={[...notices].join("\n\n") || t("credits.tides.detail")}
      />
      <InfoRow label={t("credits.weather.label")} detail={t("credits.weather.detail")} />
    </RowGroup>
  );
}
