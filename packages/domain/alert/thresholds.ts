import { heightIn, metresFrom, roundTo, type Units } from "../units/units";

export type Threshold = "swellThresholdM" | "visMinM";

type Scale = { step: number; first: number; top: number };

/** In the user's unit. Visibility stops short of 9 m, the most that its estimate's low end can be. */
const SCALES: Record<Threshold, Record<Units["height"], Scale>> = {
  swellThresholdM: { m: { step: 0.3, first: 1.2, top: 9 }, ft: { step: 1, first: 4, top: 30 } },
  visMinM: { m: { step: 1, first: 5, top: 8 }, ft: { step: 3, first: 15, top: 27 } },
};

/** Where a threshold stands when its alert is switched on. */
export function firstThresholdM(threshold: Threshold, unit: Units["height"]): number {
  return metresFrom(unit, SCALES[threshold][unit].first);
}

/** The next round value up or down in the user's unit, or null past the end of the scale. */
export function steppedThresholdM(
  threshold: Threshold,
  unit: Units["height"],
  metres: number,
  direction: 1 | -1,
): number | null {
  const { step, top } = SCALES[threshold][unit];
  const steps = Math.round(heightIn(unit, metres) / step) + direction;
  const next = roundTo(steps * step, 1);
  if (steps < 1 || (direction > 0 && next > top)) return null;
  return metresFrom(unit, next);
}
