import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { QUIET_HOURS } from "@packages/domain/alert/alertTiming";
import { isEntitled } from "@packages/domain/plan/entitlement";

import { alertStore } from "../../alerts/alertStore";
import { useNow } from "../../hooks/useNow";
import { useEntitlement } from "../../repositories/entitlementStore";
import { useObserved } from "../../repositories/observable";
import { AppText } from "../common/AppText";
import { BackHeader } from "../common/BackHeader";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { PageFrame } from "../common/PageFrame";
import { RowGroup } from "../common/RowGroup";
import { SwitchRow } from "../common/SwitchRow";
import { AlertNotices } from "./AlertNotices";
import { DigestTimeRow } from "./DigestTimeRow";
import { ThresholdRows } from "./ThresholdRows";
import { useAlertsPage } from "./useAlertsPage";
import { WatchedSpots } from "./WatchedSpots";

function UpgradePrompt(): ReactElement {
  const { t } = useTranslation("alerts");
  const navigation = useNavigation();
  const hadAlerts = useObserved(alertStore).settings !== null;
  return (
    <Card className="gap-3">
      <AppText role="heading" aria-level={2} variant="heading">
        {t("locked.title")}
      </AppText>
      <AppText tone="quiet">{t(hadAlerts ? "locked.lapsed" : "locked.message")}</AppText>
      <Button label={t("locked.upgrade")} onPress={() => navigation.navigate("Upgrade")} />
    </Card>
  );
}

export function AlertsPage(): ReactElement {
  const { t } = useTranslation(["alerts", "shell"]);
  const isSubscriber = isEntitled(useEntitlement(), useNow());
  const { settings, change, failure } = useAlertsPage();

  // The notices stay in view, since the switch that caused one may be far down the page.
  const header = (
    <>
      <BackHeader title={t("shell:screen.Alerts")} />
      <AlertNotices settings={settings} failure={failure} isSubscriber={isSubscriber} />
    </>
  );
  if (!isSubscriber) {
    return (
      <PageFrame header={header}>
        <UpgradePrompt />
      </PageFrame>
    );
  }
  return (
    <PageFrame header={header}>
      <AppText variant="caption" tone="quiet" className="px-1">
        {t("delivery")}
      </AppText>
      <RowGroup footnote={t("quietHours", QUIET_HOURS)}>
        <ThresholdRows threshold="swellThresholdM" settings={settings} onChange={change} />
        <ThresholdRows threshold="visMinM" settings={settings} onChange={change} />
        <SwitchRow
          label={t("beach.label")}
          detail={t("beach.detail")}
          value={settings.beachWindows}
          onChange={(beachWindows) => change({ beachWindows })}
        />
      </RowGroup>
      <RowGroup>
        <SwitchRow
          label={t("digest.label")}
          detail={t("digest.detail")}
          value={settings.digest}
          onChange={(digest) => change({ digest })}
        />
        <DigestTimeRow
          time={settings.digestTime}
          onChange={(digestTime) => change({ digestTime })}
        />
      </RowGroup>
      <WatchedSpots settings={settings} onChange={(spotIds) => change({ spotIds })} />
    </PageFrame>
  );
}
