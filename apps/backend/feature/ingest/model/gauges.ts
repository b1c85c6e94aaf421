import { RADIANS_PER_DEGREE, wrapDegrees } from "@packages/domain/geo/angles";

import type { Cell } from "./keptGrid";
import type { Track } from "./modelRuns";
import { type Slice, valueAt } from "./slice";

/** A value for each hour since 1970; NaN where there is none. */
export type Gauge = (hour: number) => number;

export const KMH_PER_METRE_A_SECOND = 3.6;

/** The mean of the cells that have a value, each weighted by the inverse square of its distance. */
function blend(cells: Cell[], read: (slot: number) => number): number {
  let sum = 0;
  let weights = 0;
  for (const { slot, km } of cells) {
    const value = read(slot);
    if (Number.isNaN(value)) continue;
    const weight = 1 / (km * km + 1e-6);
    sum += value * weight;
    weights += weight;
  }
  return sum / weights;
}

function directionOf(east: number, north: number): number {
  return wrapDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export function firstOf(gauges: Gauge[]): Gauge {
  return (hour) => {
    for (const gauge of gauges) {
      const value = gauge(hour);
      if (!Number.isNaN(value)) return value;
    }
    return Number.NaN;
  };
}

export function amountGauge({ timeline }: Track, cells: Cell[]): Gauge {
  return (hour) => {
    const mix = timeline.get(hour);
    if (!mix) return Number.NaN;
    return blend(
      cells,
      (slot) => valueAt(mix.from, slot) * mix.fromWeight + valueAt(mix.to, slot) * mix.toWeight,
    );
  };
}

/** At the nearest cell. Between steps it turns the short way round. */
export function directionGauge({ timeline }: Track, [cell]: Cell[]): Gauge {
  return (hour) => {
    const mix = timeline.get(hour);
    if (!mix || !cell) return Number.NaN;
    const from = valueAt(mix.from, cell.slot) * RADIANS_PER_DEGREE;
    const to = valueAt(mix.to, cell.slot) * RADIANS_PER_DEGREE;
    return directionOf(
      Math.sin(from) * mix.fromWeight + Math.sin(to) * mix.toWeight,
      Math.cos(from) * mix.fromWeight + Math.cos(to) * mix.toWeight,
    );
  };
}

/** Speeds are mixed, not vectors, or a gale that swings round between steps would read as a calm. */
export function windSpeedGauge(east: Track, north: Track, cells: Cell[]): Gauge {
  const speed = (u: Slice, v: Slice, slot: number): number =>
    Math.sqrt(valueAt(u, slot) ** 2 + valueAt(v, slot) ** 2) * KMH_PER_METRE_A_SECOND;
  return (hour) => {
    const u = east.timeline.get(hour);
    const v = north.timeline.get(hour);
    if (!u || !v || u.from.endMs !== v.from.endMs || u.to.endMs !== v.to.endMs) return Number.NaN;
    return blend(
      cells,
      (slot) => speed(u.from, v.from, slot) * u.fromWeight + speed(u.to, v.to, slot) * u.toWeight,
    );
  };
}

/** The components say where the wind goes; a direction says where it comes from. */
export function windDirectionGauge(east: Track, north: Track, cells: Cell[]): Gauge {
  const eastward = amountGauge(east, cells);
  const northward = amountGauge(north, cells);
  return (hour) => directionOf(-eastward(hour), -northward(hour));
}
