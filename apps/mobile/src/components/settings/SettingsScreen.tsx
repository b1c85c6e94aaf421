import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { typedPosition } from "@packages/domain/geo/parseCoordinates";
import { regionById } from "@packages/domain/region/region";

import type { ScreenProps } from "../../navigation/routes";
import { setReporting } from "../../reporting/eventLog";
import { useProfile } from "../../repositories/profileStore";
import { DeleteAlertDataRow } from "../alerts/DeleteAlertDataRow";
import { BackHeader } from "../common/BackHeader";
import { LinkRow } from "../common/LinkRow";
import { PageFrame } from "../common/PageFrame";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { usePlanStatus } from "../upgrade/usePlanStatus";
import { CreditsGroup } from "./CreditsGroup";
import { PreferencesGroup } from "./PreferencesGroup";

const REPORTS = ["usage", "crash"] as const;

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const { t } = useTranslation(["settings", "shell", "place"]);
  const profile = useProfile();
  const plan = usePlanStatus();
  return (
    <PageFrame header={<BackHeader title={t("shell:screen.Settings")} />}>
      <RowGroup title={t("home.title")}>
        <LinkRow
          label={t("home.location")}
          detail={t(
            "home.coordinates",
            typedPosition({ lat: profile.homeLat, lon: profile.homeLon }),
          )}
          onPress={() => navigation.navigate("HomeLocation")}
        />
        <LinkRow
          label={t("place:region")}
          detail={regionById(profile.regionId)?.name}
          onPress={() => navigation.navigate("HomeLocation", { start: "regions" })}
        />
      </RowGroup>
      <PreferencesGroup />
      <RowGroup title={t("subscription.title")}>
        <LinkRow
          label={t("subscription.manage")}
          detail={plan.summary}
          onPress={() => navigation.navigate("Upgrade")}
        />
      </RowGroup>
      <RowGroup title={t("privacy.title")} footnote={t("privacy.footnote")}>
        {REPORTS.map((kind) => (
          <SwitchRow
            key={kind}
            label={t(`privacy.${kind}`)}
            detail={t(`privacy.${kind}Detail`)}
            value={profile[`${kind}Reporting`]}
            onChange={(on) => setReporting(kind, on)}
          />
        ))}
        <LinkRow label={t("log.title")} onPress={() => navigation.navigate("EventLog")} />
        <DeleteAlertDataRow />
      </RowGroup>
      <CreditsGroup />
    </PageFrame>
  );
}
