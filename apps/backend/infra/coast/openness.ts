import type { Position } from "@packages/domain/geo/position";

import { travel } from "./flatEarth";
import type { Land } from "./land";

/** Ocean swell reaches water that is at least this open. */
export const OPEN_DEG = 40;

export const CLEAR_WATER_KM = 50;

const RAY_STEP_DEG = 5;

/** The degrees of horizon that have 50 km of clear water, counted no further than `enoughDeg`. */
export function opennessDeg(land: Land, water: Position, enoughDeg: number): number {
  let openDeg = 0;
  for (let bearing = 0; bearing < 360 && openDeg < enoughDeg; bearing += RAY_STEP_DEG) {
    if (!land.parts(water, travel(water, bearing, CLEAR_WATER_KM))) openDeg += RAY_STEP_DEG;
  }
  return openDeg;
}
