import type { Position } from "@packages/domain/geo/position";

import { travel } from "./flatEarth";
import type { Land } from "./land";

const OPEN_DEG = 40;
export const CLEAR_WATER_KM = 50;
const RAY_STEP_DEG = 5;

/** Whether at least `wantedDeg` of the horizon has clear water for `clearKm`. */
export function hasHorizon(
  land: Land,
  water: Position,
  wantedDeg: number,
  clearKm: number,
): boolean {
  let openDeg = 0;
  for (let bearing = 0; bearing < 360 && openDeg < wantedDeg; bearing += RAY_STEP_DEG) {
    if (!land.parts(water, travel(water, bearing, clearKm))) openDeg += RAY_STEP_DEG;
  }
  return openDeg >= wantedDeg;
}

/** Whether ocean swell reaches a point. */
export function isOpenWater(land: Land, point: Position): boolean {
  return !land.contains(point) && hasHorizon(land, point, OPEN_DEG, CLEAR_WATER_KM);
}
