import { useMemo } from "react";

import type { Activity } from "@packages/domain/activity/activity";
import { homeCoastSite, type Site } from "@packages/domain/spot/site";

import { useHomeCoast } from "../../forecast/useHomeCoast";

/** The home coast as the only site of an activity, or none while it is not known. */
export function useHomeSites(activity: Activity): Site[] {
  const coast = useHomeCoast();
  return useMemo(() => (coast ? [homeCoastSite(coast, activity)] : []), [coast, activity]);
}
