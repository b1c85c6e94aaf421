import { readFileSync } from "node:fs";

import { HOUR_MS } from "@packages/domain/time/durations";

import type { GribField } from "../gribField";
import { readGribFields } from "../readGrib";
import { jpeg2000Packer } from "./packers";
import type { FieldToWrite } from "./writeGrib";

export const RUN_AT_MS = Date.UTC(2025, 0, 20, 6);

/** A wave height at step 3, on a grid of half degrees from 40°N, 10°E. */
export function sampleField(columns: number, values: number[]): FieldToWrite {
  const rows = values.length / columns;
  return {
    code: "10.0.3",
    runAtMs: RUN_AT_MS,
    endMs: RUN_AT_MS + 3 * HOUR_MS,
    grid: { columns, rows, firstLat: 40, firstLon: 10, latStep: -0.5, lonStep: 0.5 },
    values,
  };
}

/** Hundredths from 0 to 360, rough enough to fill every level of a wavelet transform. */
export const IMAGE_VALUES = Array.from(
  { length: 6000 },
  (_, nth) => (((nth * 6) % 35_900) + ((nth * nth) % 101)) / 100,
);

/**
 * IMAGE_VALUES as 16-bit integers, which OpenJPEG's opj_compress coded with five wavelet levels:
 * as one row, the way NOAA does, and as 100 × 60.
 */
export function imageField(shape: "row" | "rectangle"): FieldToWrite {
  const codestream = readFileSync(new URL(`${shape}.j2k`, import.meta.url));
  return { ...sampleField(100, IMAGE_VALUES), pack: jpeg2000Packer(2, () => codestream) };
}

export function allValues(field: GribField): number[] {
  const nodes = new Uint32Array(field.grid.rows * field.grid.columns).map((_, index) => index);
  return [...field.valuesAt(nodes)];
}

export function readAll(bytes: Uint8Array): GribField[] {
  return [...readGribFields(bytes)];
}
