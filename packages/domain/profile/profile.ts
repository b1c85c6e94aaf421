import { z } from "zod";

import { ACTIVITIES, type Activity } from "../activity/activity";
import { METRIC_UNITS, type Units, unitsSchema } from "../units/units";

export const profileSchema = z.object({
  id: z.string(),
  homeLat: z.number().min(-90).max(90),
  homeLon: z.number().min(-180).max(180),
  regionId: z.string(),
  favourites: z.array(z.enum(ACTIVITIES)).min(1),
  units: unitsSchema,
  locationSource: z.enum(["gps", "manual"]),
  onboarded: z.boolean(),
  usageReporting: z.boolean(),
  crashReporting: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;

export type Home = Pick<Profile, "homeLat" | "homeLon" | "regionId" | "locationSource">;

const US_REGIONS = ["socal", "norcal", "hawaii", "florida", "us-northeast"];

/** What onboarding offers first. */
export function usualUnitsIn(regionId: string): Units {
  return US_REGIONS.includes(regionId) ? { height: "ft", temp: "F", wind: "kn" } : METRIC_UNITS;
}

/** Adds or removes a favourite, keeping the order of the tabs. */
export function toggleFavourite(favourites: readonly Activity[], activity: Activity): Activity[] {
  return ACTIVITIES.filter((each) => favourites.includes(each) !== (each === activity));
}
