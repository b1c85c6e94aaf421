import { useMemo } from "react";

import { ACTIVITIES, type Activity } from "@packages/domain/activity/activity";
import { type Answer, answerFor } from "@packages/domain/outlook/answer";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { regionById } from "@packages/domain/region/region";
import { homeCoastSite, isNearHome, sitesNearHome } from "@packages/domain/spot/site";
import { dotted } from "@packages/i18n/wording/words";

import type { ForecastStatus } from "../../forecast/forecastStatus";
import { useHomeCoast } from "../../forecast/useHomeCoast";
import { useOutlooks } from "../../forecast/useOutlooks";
import { useProfile } from "../../repositories/profileStore";
import { useSpots } from "../../repositories/spotStore";

type Today = {
  /** The region, and the time on its coast. */
  subtitle: string;
  /** An answer is null when the device has no forecast that reaches today. */
  cards: { activity: Activity; answer: Answer | null }[];
  home: Outlook | undefined;
  status: ForecastStatus;
};

export function useToday(): Today {
  const { favourites, regionId, homeLat, homeLon } = useProfile();
  const coast = useHomeCoast();
  const spots = useSpots();
  const activities = useMemo(
    () => ACTIVITIES.filter((activity) => favourites.includes(activity)),
    [favourites],
  );
  const sites = useMemo(() => {
    // Without a connection a new home has no coast yet, but the spots near it have forecasts.
    if (!coast) return spots.filter((spot) => isNearHome(spot, { lat: homeLat, lon: homeLon }));
    // The first is for the tide chart, which is the home coast's whatever the spots are.
    return [
      homeCoastSite(coast, "beach"),
      ...activities.flatMap((activity) => sitesNearHome(spots, coast, activity)),
    ];
  }, [coast, homeLat, homeLon, spots, activities]);
  const { outlooks, status } = useOutlooks(sites);

  const home = coast ? outlooks.find(({ site }) => site === sites[0]) : undefined;
  const cards = activities.map((activity) => ({
    activity,
    answer: answerFor(
      outlooks.filter((outlook) => outlook !== home && outlook.site.activity === activity),
    ),
  }));
  const localTime = home?.timeline.clock.format(home.nowMs, "ddd HH:mm") ?? null;
  return {
    subtitle: dotted([regionById(regionId)?.name ?? null, localTime]),
    // With nothing at all to show, the frame's notice or spinner speaks alone.
    cards: cards.filter(({ answer }) => answer || (outlooks.length > 0 && !status.isLoading)),
    home,
    status,
  };
}
