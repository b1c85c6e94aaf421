import { createTidePredictor } from "@neaps/tide-predictor";

import { HOUR_MS } from "@packages/domain/time/durations";

import type { Gauge, Harmonics } from "./gauge";

/** Hourly levels above chart datum, to the millimetre. */
export function predictLevels(
  { meanLevelM, constituents }: Harmonics,
  offsets: Gauge["offsets"],
  firstHourMs: number,
  hourCount: number,
): number[] {
  return createTidePredictor(
    constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    { offset: meanLevelM },
  )
    .getTimelinePrediction({
      start: new Date(firstHourMs),
      end: new Date(firstHourMs + hourCount * HOUR_MS),
      timeFidelity: HOUR_MS / 1000,
      offsets,
    })
    .slice(0, hourCount)
    .map(({ level }) => Math.round(level * 1000) / 1000 + 0);
}
