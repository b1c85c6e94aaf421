import { useState } from "react";

import type { Activity } from "@packages/domain/activity/activity";
import { answerFor } from "@packages/domain/outlook/answer";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { type Site, sitesNearHome } from "@packages/domain/spot/site";

import { useHomeCoast } from "../../forecast/useHomeCoast";
import { type SiteOutlooks, useOutlooks } from "../../forecast/useOutlooks";
import { useSpots } from "../../repositories/spotStore";
import { useHomeSites } from "./useHomeSites";

type ActivityView = SiteOutlooks & {
  hasSpots: boolean;
  /** The sites that have no forecast on the device. */
  waiting: Site[];
  /** The site that the charts are for: the user's pick, or else the one on Today's card. */
  focus: Outlook | undefined;
  pickFocus(siteId: string): void;
};

export function useActivity(activity: Activity): ActivityView {
  const coast = useHomeCoast();
  const home = useHomeSites(activity);
  const spots = useSpots().filter((spot) => spot.activity === activity);
  const sites = spots.length > 0 ? spots : home;
  const { outlooks, status } = useOutlooks(sites);
  const [pickedId, pickFocus] = useState<string>();

  const near = coast ? sitesNearHome(spots, coast, activity) : [];
  const bestNear = answerFor(outlooks.filter(({ site }) => near.includes(site)))?.outlook;
  return {
    outlooks,
    status,
    hasSpots: spots.length > 0,
    waiting: sites.filter((site) => !outlooks.some((outlook) => outlook.site === site)),
    focus: outlooks.find(({ site }) => site.id === pickedId) ?? bestNear ?? outlooks[0],
    pickFocus,
  };
}
