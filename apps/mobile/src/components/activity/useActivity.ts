import { useState } from "react";

import type { Activity } from "@packages/domain/activity/activity";
import { answerFor } from "@packages/domain/outlook/answer";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { isNearHome, type Site } from "@packages/domain/spot/site";

import type { ForecastStatus } from "../../forecast/forecastStatus";
import { useHomeCoast } from "../../forecast/useHomeCoast";
import { useOutlooks } from "../../forecast/useOutlooks";
import { useSpots } from "../../repositories/spotStore";
import { useHomeSites } from "./useHomeSites";

type ActivityView = {
  /** The sites that Today weighs. */
  near: Outlook[];
  far: Outlook[];
  status: ForecastStatus;
  hasSpotsNear: boolean;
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
  const isNear = (site: Site): boolean => coast === null || isNearHome(site, coast);
  const hasSpotsNear = spots.some(isNear);
  const sites = hasSpotsNear ? spots : [...home, ...spots];
  const { outlooks, status } = useOutlooks(sites);
  const [pickedId, pickFocus] = useState<string>();

  const near = outlooks.filter(({ site }) => isNear(site));
  const bestNear = answerFor(near)?.outlook;
  return {
    near,
    far: outlooks.filter((outlook) => !near.includes(outlook)),
    status,
    hasSpotsNear,
    waiting: sites.filter((site) => !outlooks.some((outlook) => outlook.site === site)),
    focus: outlooks.find(({ site }) => site.id === pickedId) ?? bestNear ?? outlooks[0],
    pickFocus,
  };
}
