import lookUpZone from "@photostructure/tz-lookup";

import type { Position } from "@packages/domain/geo/position";

import { travel } from "../coast/flatEarth";

const SEARCH_STEP_KM = 10;
const SEARCH_REACH_KM = 400;
const SEARCH_BEARINGS = Array.from({ length: 24 }, (_, index) => index * 15);

/** The IANA zone. At sea it is the nearest coast's, since that is the clock people go out by. */
export function timeZoneAt(point: Position): string {
  const own = lookUpZone(point.lat, point.lon);
  if (isCivil(own)) return own;

  for (let km = SEARCH_STEP_KM; km <= SEARCH_REACH_KM; km += SEARCH_STEP_KM) {
    for (const bearingDeg of SEARCH_BEARINGS) {
      const { lat, lon } = travel(point, bearingDeg, km);
      if (Math.abs(lat) > 90 || Math.abs(lon) > 180) continue;
      const zone = lookUpZone(lat, lon);
      if (isCivil(zone)) return zone;
    }
  }
  return own;
}

function isCivil(zone: string): boolean {
  return !zone.startsWith("Etc/");
}
