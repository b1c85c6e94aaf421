import { getMoonIllumination } from "suncalc";

import { HOUR_MS } from "../time/durations";

// One exact phase costs more than grading ten hours, so a few are shared and joined by straight lines.
const STEP_MS = 6 * HOUR_MS;
const REMEMBERED_STEPS = 200;
const phases = new Map<number, number>();

function phaseAtStep(step: number): number {
  const known = phases.get(step);
  if (known !== undefined) return known;
  if (phases.size >= REMEMBERED_STEPS) phases.clear();
  const { phase } = getMoonIllumination(new Date(step * STEP_MS));
  phases.set(step, phase);
  return phase;
}

/** 0 is new, 0.5 full, and 1 new again. */
export function moonPhaseAt(ms: number): number {
  const step = Math.floor(ms / STEP_MS);
  const from = phaseAtStep(step);
  const to = phaseAtStep(step + 1);
  const advance = to < from - 0.5 ? to + 1 - from : to - from;
  return (from + advance * (ms / STEP_MS - step)) % 1;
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
