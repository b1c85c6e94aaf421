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

/** Mostly flat, so that blocks and packets are empty, and one longer than two whole packets. */
const LONG_ROW_VALUES = Array.from(
  { length: 65_537 },
  (_, nth) => (nth % 16_384 < 40 ? nth % 1000 : 512) / 100,
);

/**
 * Those values in hundredths, as OpenJPEG's opj_compress coded them with five wavelet levels: in
 * one row, the way NOAA does, or as 100 × 60.
 */
export function imageField(shape: "row" | "longRow" | "rectangle"): FieldToWrite {
  const codestream = readFileSync(new URL(`${shape}.j2k`, import.meta.url));
  const field =
    shape === "longRow"
      ? sampleField(LONG_ROW_VALUES.length, LONG_ROW_VALUES)
      : sampleField(100, IMAGE_VALUES);
  return { ...field, pack: jpeg2000Packer(2, () => codestream) };
}

export function allValues(field: GribField): number[] {
  const nodes = new Uint32Array(field.grid.rows * field.grid.columns).map((_, index) => index);
  return [...field.valuesAt(nodes)];
}

export function readAll(bytes: Uint8Array): GribField[] {
  return [...readGribFields(bytes)];
}
