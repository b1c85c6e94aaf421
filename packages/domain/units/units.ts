import { z } from "zod";

export const unitsSchema = z.object({
  height: z.enum(["ft", "m"]),
  temp: z.enum(["F", "C"]),
  wind: z.enum(["kn", "kmh"]),
});

export type Units = z.infer<typeof unitsSchema>;

export const METRIC_UNITS: Units = { height: "m", temp: "C", wind: "kmh" };

const METRES_PER_FOOT = 0.3048;
const KMH_PER_KNOT = 1.852;
export const KMH_PER_METRE_A_SECOND = 3.6;
export const KG_PER_POUND = 0.45359237;

export function heightIn(unit: Units["height"], metres: number): number {
  return unit === "ft" ? metres / METRES_PER_FOOT : metres;
}

export function metresFrom(unit: Units["height"], height: number): number {
  return unit === "ft" ? height * METRES_PER_FOOT : height;
}

export function tempIn(unit: Units["temp"], celsius: number): number {
  return unit === "F" ? celsius * 1.8 + 32 : celsius;
}

export function windIn(unit: Units["wind"], kmh: number): number {
  return unit === "kn" ? kmh / KMH_PER_KNOT : kmh;
}

/** Rounds to `decimals` places, and never gives −0. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale + 0;
}

/** The whole feet, or 0.3 m steps, below and above a wave height. */
export function surfRangeIn(unit: Units["height"], metres: number): [number, number] {
  const step = unit === "ft" ? 1 : 0.3;
  // Rounding first keeps 0.6 m from falling just short of two steps.
  const below = Math.floor(roundTo(heightIn(unit, metres) / step, 6));
  return [roundTo(below * step, 1), roundTo((below + 1) * step, 1)];
}
