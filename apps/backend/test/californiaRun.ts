import { HOUR_MS } from "@packages/domain/time/durations";

import { type FieldToWrite, writeGrib } from "../infra/grib/test/writeGrib";

const GRID = { columns: 41, rows: 41, firstLat: 41, firstLon: 234, latStep: -0.25, lonStep: 0.25 };

/** Each field's middle value, and how far it strays from that. */
const FIELDS = [
  { code: "10.0.3", middle: 1.35, sway: 0.1 },
  { code: "10.0.11", middle: 13, sway: 1 },
  { code: "10.0.10", middle: 265, sway: 10 },
  { code: "0.2.2", levelType: 103, level: 10, middle: -1.5, sway: 0.8 },
  { code: "0.2.3", levelType: 103, level: 10, middle: 0, sway: 0.8 },
  { code: "0.0.0", levelType: 103, level: 2, middle: 291, sway: 3 },
  { code: "0.0.0", middle: 288, sway: 1 },
  { code: "0.1.7", middle: 0, sway: 0 },
];

/** A made-up GRIB2 run of clean 1.2–1.5 m surf and dry weather, hour by hour, off California. */
export function californiaRun(runAtMs: number, hourCount: number): Buffer {
  const steps = Array.from({ length: hourCount }, (_, step) =>
    FIELDS.map(
      ({ middle, sway, ...field }, index): FieldToWrite => ({
        ...field,
        runAtMs,
        endMs: runAtMs + step * HOUR_MS,
        grid: GRID,
        values: (lat, lon) => middle + sway * Math.sin(lat + lon + step / (5 + index)),
      }),
    ),
  );
  return writeGrib(...steps.flat());
}
