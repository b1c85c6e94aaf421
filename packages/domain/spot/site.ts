import type { Activity } from "../activity/activity";
import type { Coast } from "../forecast/forecast";
import { distanceKm, type Position } from "../geo/position";

/** A place that gets a verdict: one of the user's spots, or the home coast. */
export type Site = Position & {
  id: string;
  /** Null for the home coast, which is named on screen. */
  name: string | null;
  activity: Activity;
  /** Out to sea. */
  facingDeg: number;
  /** The highest tide at which a beach can be reached. */
  maxTideM: number | null;
};

export const HOME_COAST_ID = "home";

const NEAR_HOME_KM = 100;

export function homeCoastSite(coast: Coast, activity: Activity): Site {
  return {
    id: HOME_COAST_ID,
    name: null,
    activity,
    lat: coast.lat,
    lon: coast.lon,
    facingDeg: coast.facingDeg,
    maxTideM: coast.meanHighWaterM,
  };
}

export function isNearHome(spot: Position, coast: Position): boolean {
  return distanceKm(spot, coast) <= NEAR_HOME_KM;
}

/** The sites that Today weighs for an activity: the spots near home, or else the home coast. */
export function sitesNearHome(spots: readonly Site[], coast: Coast, activity: Activity): Site[] {
  const near = spots.filter((spot) => spot.activity === activity && isNearHome(spot, coast));
  return near.length > 0 ? near : [homeCoastSite(coast, activity)];
}
