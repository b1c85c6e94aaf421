import BellOff from "lucide-react-native/icons/bell-off";
import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, ScrollView } from "react-native";

import { type AlertSettings, wantsPushes } from "@packages/domain/alert/alertSettings";

import { alertStore } from "../../alerts/alertStore";
import { askPermission, lacksPermission, syncAlerts, syncTrouble } from "../../alerts/alertSync";
import { movedAway } from "../../alerts/serverLink";
import { useObserved } from "../../repositories/observable";
import { Notice } from "../common/Notice";

type AlertNoticesProps = { settings: AlertSettings; failure: string | null; isSubscriber: boolean };

/** A page cannot link to the browser's own settings. */
function PermissionBanner(): ReactElement {
  const { t } = useTranslation("alerts", { keyPrefix: "permission" });
  const inBrowser = Platform.OS === "web";
  const action = inBrowser
    ? { label: t("checkAgain"), onPress: askPermission }
    : { label: t("openSettings"), onPress: () => Linking.openSettings() };
  return (
    <Notice icon={BellOff} message={t(inBrowser ? "deniedInBrowser" : "denied")} action={action} />
  );
}

export function AlertNotices({ settings, failure, isSubscriber }: AlertNoticesProps): ReactElement {
  const { t } = useTranslation("alerts", { keyPrefix: "sync" });
  const { install, unconfirmed } = useObserved(alertStore);
  const trouble = useObserved(syncTrouble);
  const isBlocked = useObserved(lacksPermission) && wantsPushes(settings);
  const hasMoved = useObserved(movedAway) && !wantsPushes(settings);
  // A free user has nothing to sync, unless an earlier install's plan is waiting to be restored.
  const hasStake = isSubscriber || install?.link === "inherited";
  const isBehind = unconfirmed || (hasStake && trouble !== null);

  return (
    <ScrollView className="max-h-56" contentContainerClassName="gap-2 px-4 pb-2">
      {isSubscriber && isBlocked && <PermissionBanner />}
      {hasMoved && <Notice message={t("moved")} />}
      {failure !== null && <Notice kind="error" message={t("unchanged", { cause: failure })} />}
      {failure === null && isBehind && (
        <Notice
          icon={CloudOff}
          message={t("notSynced", { cause: trouble ?? "" })}
          action={{ label: t("retry"), onPress: syncAlerts }}
        />
      )}
    </ScrollView>
  );
}
