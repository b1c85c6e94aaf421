import { RADIANS_PER_DEGREE, wrapDegrees } from "@packages/domain/geo/angles";

import type { Cell } from "./keptGrid";
import type { Track } from "./modelRuns";
import { valueAt } from "./slice";
import type { Mix } from "./timeline";

/** A value for each hour since 1970; NaN where there is none. */
export type Gauge = (hour: number) => number;

const KMH_PER_METRE_A_SECOND = 3.6;

type Read = (slot: number, mix: Mix, partner: Mix) => number;

/** The mean of the cells that have a value, each weighted by the inverse square of its distance. */
function blend(cells: Cell[], read: Read, mix: Mix, partner: Mix = mix): number {
  let sum = 0;
  let weights = 0;
  for (const { slot, km } of cells) {
    const value = read(slot, mix, partner);
    if (Number.isNaN(value)) continue;
    const weight = 1 / (km * km + 1e-6);
    sum += value * weight;
    weights += weight;
  }
  return sum / weights;
}

function amountAt(slot: number, { from, to, fromWeight, toWeight }: Mix): number {
  return valueAt(from, slot) * fromWeight + valueAt(to, slot) * toWeight;
}

/** Speeds are mixed, not vectors, or a gale that swings round between steps would read as a calm. */
function speedAt(slot: number, u: Mix, v: Mix): number {
  const from = Math.sqrt(valueAt(u.from, slot) ** 2 + valueAt(v.from, slot) ** 2);
  const to = Math.sqrt(valueAt(u.to, slot) ** 2 + valueAt(v.to, slot) ** 2);
  return from * u.fromWeight + to * u.toWeight;
}

function directionOf(east: number, north: number): number {
  return wrapDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export function firstOf(gauges: Gauge[]): Gauge {
  if (gauges.length === 1 && gauges[0]) return gauges[0];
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
    return mix ? blend(cells, amountAt, mix) : Number.NaN;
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

export function windSpeedGauge(east: Track, north: Track, cells: Cell[]): Gauge {
  return (hour) => {
    const u = east.timeline.get(hour);
    const v = north.timeline.get(hour);
    if (!u || !v || u.from.endMs !== v.from.endMs || u.to.endMs !== v.to.endMs) return Number.NaN;
    return blend(cells, speedAt, u, v) * KMH_PER_METRE_A_SECOND;
  };
}

/** The components say where the wind goes; a direction says where it comes from. */
export function windDirectionGauge(east: Track, north: Track, cells: Cell[]): Gauge {
  const eastward = amountGauge(east, cells);
  const northward = amountGauge(north, cells);
  return (hour) => directionOf(-eastward(hour), -northward(hour));
}
