import { RADIANS_PER_DEGREE } from "@packages/domain/geo/angles";

import type { Cell } from "./keptGrid";
import type { Track } from "./modelRuns";
import { valueAt } from "./slice";
import type { Mix } from "./timeline";

/** In hours since 1970. */
export type HourRange = { first: number; count: number };

/**
 * A value for each hour of a range; NaN where there is none. Directions are not yet wrapped.
 * Every request fills dozens of these, hence the plain loops.
 */
export type Series = Float64Array;

const KMH_PER_METRE_A_SECOND = 3.6;

function emptySeries({ count }: HourRange): Series {
  return new Float64Array(count).fill(Number.NaN);
}

/** Cells are blended by the inverse square of their distance. */
function weightOf({ km }: Cell): number {
  return 1 / (km * km + 1e-6);
}

function amountAt({ from, to, fromWeight, toWeight }: Mix, slot: number): number {
  return valueAt(from, slot) * fromWeight + valueAt(to, slot) * toWeight;
}

/** Speeds are mixed, not vectors, or a gale that swings round between steps would read as a calm. */
function speedAt(u: Mix, v: Mix, slot: number): number {
  const from = Math.sqrt(valueAt(u.from, slot) ** 2 + valueAt(v.from, slot) ** 2);
  const to = Math.sqrt(valueAt(u.to, slot) ** 2 + valueAt(v.to, slot) ** 2);
  return from * u.fromWeight + to * u.toWeight;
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
export function amountSeries({ timeline }: Track, cells: Cell[], hours: HourRange): Series {
  const series = emptySeries(hours);
  for (let index = 0; index < hours.count; index++) {
    const mix = timeline.get(hours.first + index);
    if (!mix) continue;
    let sum = 0;
    let weights = 0;
    for (const cell of cells) {
      const value = amountAt(mix, cell.slot);
      if (Number.isNaN(value)) continue;
      sum += value * weightOf(cell);
      weights += weightOf(cell);
    }
    series[index] = sum / weights;
  }
  return series;
}

/** At the nearest cell. Between steps it turns the short way round. */
export function directionSeries({ timeline }: Track, [cell]: Cell[], hours: HourRange): Series {
  const series = emptySeries(hours);
  for (let index = 0; cell && index < hours.count; index++) {
    const mix = timeline.get(hours.first + index);
    if (!mix) continue;
    const from = valueAt(mix.from, cell.slot);
    const turn = (valueAt(mix.to, cell.slot) - from) * RADIANS_PER_DEGREE;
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
  for (let index = 0; index < hours.count; index++) {
    const u = east.timeline.get(hours.first + index);
    const v = north.timeline.get(hours.first + index);
    if (!u || !v || u.from.endMs !== v.from.endMs || u.to.endMs !== v.to.endMs) continue;
    let [speed, eastward, northward, weights] = [0, 0, 0, 0];
    for (const cell of cells) {
      const value = speedAt(u, v, cell.slot);
      if (Number.isNaN(value)) continue;
      const weight = weightOf(cell);
      speed += value * weight;
      eastward += amountAt(u, cell.slot) * weight;
      northward += amountAt(v, cell.slot) * weight;
      weights += weight;
    }
    speedKmh[index] = (speed / weights) * KMH_PER_METRE_A_SECOND;
    // The components say where the wind goes; a direction says where it comes from.
    fromDeg[index] = Math.atan2(-eastward / weights, -northward / weights) / RADIANS_PER_DEGREE;
  }
  return { speedKmh, fromDeg };
}
