import { RADIANS_PER_DEGREE } from "@packages/domain/geo/angles";
import { KMH_PER_METRE_A_SECOND } from "@packages/domain/units/units";

import { valueAtStep } from "./history";
import type { Cell } from "./keptGrid";
import type { Track } from "./modelRuns";

/** In hours since 1970. */
export type HourRange = { first: number; count: number };

/**
 * A value for each hour of a range; NaN where there is none. Directions are not yet wrapped.
 * Every request fills dozens of these, hence the plain loops.
 */
export type Series = Float64Array;

function emptySeries({ count }: HourRange): Series {
  return new Float64Array(count).fill(Number.NaN);
}

/** Cells are blended by the inverse square of their distance. */
function weightOf({ km }: Cell): number {
  return 1 / (km * km + 1e-6);
}

export function at(series: Series, index: number): number {
  return series[index] ?? Number.NaN;
}

/** Each hour from the first candidate that has it. */
export function firstOf(candidates: Series[], hours: HourRange): Series {
  const [best = emptySeries(hours), ...others] = candidates;
  if (others.length === 0) return best;
  const series = best.slice();
  for (const other of others) {
    for (let index = 0; index < hours.count; index++) {
      if (Number.isNaN(series[index])) series[index] = at(other, index);
    }
  }
  return series;
}

/** A blend of the cells that have a value. */
export function amountSeries({ history, mixes }: Track, cells: Cell[], hours: HourRange): Series {
  const series = emptySeries(hours);
  for (let index = 0; index < hours.count; index++) {
    const mix = mixes.get(hours.first + index);
    if (!mix) continue;
    let sum = 0;
    let weights = 0;
    for (const cell of cells) {
      const value =
        valueAtStep(history, cell.slot, mix.from) * mix.fromWeight +
        valueAtStep(history, cell.slot, mix.to) * mix.toWeight;
      if (Number.isNaN(value)) continue;
      sum += value * weightOf(cell);
      weights += weightOf(cell);
    }
    series[index] = sum / weights;
  }
  return series;
}

/** At the nearest cell. Between steps it turns the short way round. */
export function directionSeries(
  { history, mixes }: Track,
  [cell]: Cell[],
  hours: HourRange,
): Series {
  const series = emptySeries(hours);
  for (let index = 0; cell && index < hours.count; index++) {
    const mix = mixes.get(hours.first + index);
    if (!mix) continue;
    const from = valueAtStep(history, cell.slot, mix.from);
    const turn = (valueAtStep(history, cell.slot, mix.to) - from) * RADIANS_PER_DEGREE;
    const across = Math.sin(turn) * mix.toWeight;
    const along = mix.fromWeight + Math.cos(turn) * mix.toWeight;
    series[index] = from + Math.atan2(across, along) / RADIANS_PER_DEGREE;
  }
  return series;
}

export function windSeries(
  [east, north]: [Track, Track],
  cells: Cell[],
  hours: HourRange,
): { speedKmh: Series; fromDeg: Series } {
  const speedKmh = emptySeries(hours);
  const fromDeg = emptySeries(hours);
  const isSameTime = (eastStep: number, northStep: number): boolean =>
    east.history.endsMs[eastStep] === north.history.endsMs[northStep];
  for (let index = 0; index < hours.count; index++) {
    const u = east.mixes.get(hours.first + index);
    const v = north.mixes.get(hours.first + index);
    if (!u || !v || !isSameTime(u.from, v.from) || !isSameTime(u.to, v.to)) continue;
    let speed = 0;
    let eastward = 0;
    let northward = 0;
    let weights = 0;
    for (const cell of cells) {
      const uFrom = valueAtStep(east.history, cell.slot, u.from);
      const uTo = valueAtStep(east.history, cell.slot, u.to);
      const vFrom = valueAtStep(north.history, cell.slot, v.from);
      const vTo = valueAtStep(north.history, cell.slot, v.to);
      // Speeds are mixed, not vectors, or a gale that swings round between steps would read as a calm.
      const value =
        Math.sqrt(uFrom * uFrom + vFrom * vFrom) * u.fromWeight +
        Math.sqrt(uTo * uTo + vTo * vTo) * u.toWeight;
      if (Number.isNaN(value)) continue;
      const weight = weightOf(cell);
      speed += value * weight;
      eastward += (uFrom * u.fromWeight + uTo * u.toWeight) * weight;
      northward += (vFrom * v.fromWeight + vTo * v.toWeight) * weight;
      weights += weight;
    }
    speedKmh[index] = (speed / weights) * KMH_PER_METRE_A_SECOND;
    // The components say where the wind goes; a direction says where it comes from.
    fromDeg[index] = Math.atan2(-eastward / weights, -northward / weights) / RADIANS_PER_DEGREE;
  }
  return { speedKmh, fromDeg };
}
