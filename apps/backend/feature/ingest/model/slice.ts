import type { LatLonGrid } from "../../../infra/grib/gribField";
import type { Quantity } from "./quantities";

export type SliceHeader = {
  quantity: Quantity;
  centre: number;
  runAtMs: number;
  /** The span of a mean or sum; equal for an instant. */
  startMs: number;
  endMs: number;
  grid: LatLonGrid;
};

/** A value is `base + scale × level`. There is one level, or slot, for each kept node of the grid. */
type PackedValues = { base: number; scale: number; levels: Uint16Array };

/** One field of one step, at the nodes near the regions. */
export type Slice = SliceHeader & PackedValues;

const MISSING = 0xffff;

/** NaN where the model has no value. */
export function valueOfLevel(level: number | undefined, base: number, scale: number): number {
  return level === undefined || level === MISSING ? Number.NaN : base + scale * level;
}

export function valueAt({ base, scale, levels }: PackedValues, slot: number): number {
  return valueOfLevel(levels[slot], base, scale);
}

export function packValues(values: Float64Array): PackedValues {
  let lowest = Number.POSITIVE_INFINITY;
  let highest = Number.NEGATIVE_INFINITY;
  for (const value of values) {
    if (value < lowest) lowest = value;
    if (value > highest) highest = value;
  }
  const base = Number.isFinite(lowest) ? lowest : 0;
  const scale = highest > lowest ? (highest - lowest) / (MISSING - 1) : 1;
  const levels = new Uint16Array(values.length);
  values.forEach((value, slot) => {
    levels[slot] = Number.isNaN(value) ? MISSING : Math.round((value - base) / scale);
  });
  return { base, scale, levels };
}
