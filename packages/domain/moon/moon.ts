import { getMoonIllumination } from "suncalc";

const REMEMBERED_HOURS = 1000;
// Every spot asks about the same hours, and one answer costs more than grading ten of them.
const phases = new Map<number, number>();

/** 0 is new, 0.5 full, and 1 new again. */
export function moonPhaseAt(ms: number): number {
  const known = phases.get(ms);
  if (known !== undefined) return known;
  if (phases.size >= REMEMBERED_HOURS) phases.clear();
  const { phase } = getMoonIllumination(new Date(ms));
  phases.set(ms, phase);
  return phase;
}

const MOON_SHAPES = [
  "new",
  "waxingCrescent",
  "firstQuarter",
  "waxingGibbous",
  "full",
  "waningGibbous",
  "lastQuarter",
  "waningCrescent",
] as const;

export type MoonShape = (typeof MOON_SHAPES)[number];

export function moonShape(phase: number): MoonShape {
  return MOON_SHAPES[Math.round(phase * MOON_SHAPES.length)] ?? "new";
}
