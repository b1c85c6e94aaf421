import { readFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { readGribFields } from "@apps/backend/infra/grib/readGrib";
import { wrapDegrees } from "@packages/domain/geo/angles";
import { HOUR_MS } from "@packages/domain/time/durations";

const read = (name) => readFileSync(join(process.env.REFERENCE_DATA, name));
const files = Object.entries(JSON.parse(read("expected-points.json")).files);

const LEVEL_TYPES = { surface: 1, heightAboveGround: 103, orderedSequenceData: 241 };
const STATISTICS = { instant: "instant", avg: "mean", accum: "sum", max: "other", min: "other" };

function nodeAt(grid, { lat, lon }) {
  const east = wrapDegrees(lon - grid.firstLon + grid.lonStep / 2) - grid.lonStep / 2;
  const row = Math.round((lat - grid.firstLat) / grid.latStep);
  return row * grid.columns + Math.round(east / grid.lonStep);
}

describe("GRIB files against ecCodes' values", () => {
  test.each(files.filter(([name]) => name.endsWith("2")))("%s", (name, { points, fields }) => {
    const decoded = [...readGribFields(read(name))];
    for (const expected of fields) {
      const field = decoded[expected.field];
      // ecCodes calls a span "instant" when the file does not state its statistic.
      const isUnstated = expected.stepType === "instant" && expected.startStep < expected.endStep;
      expect(field).toMatchObject({
        code: expected.code,
        statistic: isUnstated ? "unstated" : STATISTICS[expected.stepType],
        startMs: field.runAtMs + expected.startStep * HOUR_MS,
        endMs: Date.parse(expected.validTime),
      });
      if (expected.levelType in LEVEL_TYPES) {
        expect(field.levelType).toBe(LEVEL_TYPES[expected.levelType]);
        expect(field.level ?? 0).toBe(expected.level);
      }

      const nodes = points.map((point) => nodeAt(field.grid, point));
      const ascending = Uint32Array.from(nodes).sort();
      const values = field.valuesAt(ascending);
      expected.values.forEach((wanted, nth) => {
        const value = values[ascending.indexOf(nodes[nth])];
        const where = `field ${expected.field} at ${points[nth].name}`;
        if (wanted === null) expect(value, where).toBeNaN();
        else expect(Math.abs(value - wanted), where).toBeLessThanOrEqual(Math.abs(wanted) * 1e-7);
      });
    }
  });

  test.each(files.filter(([name]) => name.endsWith("1")))("%s is refused as GRIB1", (name) => {
    expect(() => [...readGribFields(read(name))]).toThrow(/GRIB1/);
  });
});
