import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { Activity } from "@packages/domain/activity/activity";
import { regionNear } from "@packages/domain/region/region";
import { dotted } from "@packages/i18n/wording/words";

import { Button } from "../common/Button";
import { TabHeader } from "../common/TabHeader";
import { ForecastFrame } from "../verdict/ForecastFrame";
import { ActivityDays } from "./ActivityDays";
import { WaitingSiteCard } from "./SiteCard";
import { useActivity } from "./useActivity";

/** The frame of the Surf, Beach, Dive and Fish tabs. */
export function ActivityPage({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation(["activity", "common"]);
  const navigation = useNavigation();
  const { near, far, status, hasSpotsNear, waiting, focus, pickFocus } = useActivity(activity);
  const otherSites = (
    <>
      {!status.isLoading && waiting.map((site) => <WaitingSiteCard key={site.id} site={site} />)}
      {!hasSpotsNear && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t(`sites.add.${activity}`)}
          onPress={() => navigation.navigate("SpotForm", { activity })}
        />
      )}
    </>
  );
  return (
    <ForecastFrame status={status}>
      <TabHeader
        title={t(`common:activity.${activity}`)}
        subtitle={
          focus &&
          dotted([
            regionNear(focus.site)?.name ?? null,
            focus.timeline.clock.format(focus.nowMs, "ddd HH:mm"),
          ])
        }
      />
      {focus ? (
        <ActivityDays near={near} far={far} focus={focus} onPickFocus={pickFocus}>
          {otherSites}
        </ActivityDays>
      ) : (
        otherSites
      )}
    </ForecastFrame>
  );
}
