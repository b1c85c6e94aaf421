import fc from "fast-check";
import { expect, test } from "vitest";

import { isoTime } from "@packages/domain/time/durations";
import { forecastHourSchema } from "@packages/types/forecast";

import { writeGrib } from "../../../infra/grib/test/writeGrib";
import { AT_SURFACE, field, GRID, RUN, seriesOf, slicesOf } from "../test/fields";
import { extractSlices } from "./extractSlices";

test("a value just past its bound is packing, and one far past is damage", () => {
  expect(slicesOf([field("TCDC", 0, -0.1)])[0].base).toBe(0);
  expect(() => slicesOf([field("TCDC", 0, -5)])).toThrow(/damaged data: cloud .* reads -5/);
});

test("wave fall-backs are not decoded where the peak is known", () => {
  const fields = ["HTSGW", "PERPW", "DIRPW", "WVHGT", "WVPER"].map((name) => field(name, 0, 2));
  expect(slicesOf(fields)).toHaveLength(3);
});

test("a grid too fine to keep is refused before it is decoded", () => {
  const grid = { ...GRID, columns: 3000, rows: 3000, latStep: -0.001, lonStep: 0.001 };
  expect(() => slicesOf([field("HTSGW", 0, [1], { grid })])).toThrow(/too fine/);
});

test("any damage ends in a clear error or in readings that the sea could give", () => {
  const varied = (around) => (lat, lon) => around * (1 + Math.sin(lat * lon) / 50);
  const file = writeGrib(
    field("HTSGW", 0, varied(2)),
    field("HTSGW", 3, varied(3)),
    field("UGRD", 0, varied(8)),
    field("VGRD", 0, varied(4)),
    field("TMP", 0, varied(288), AT_SURFACE),
    field("APCP", [0, 3], varied(5)),
  );
  const edits = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), {
    minLength: 1,
    maxLength: 3,
  });
  fc.assert(
    fc.property(edits, (changes) => {
      const bytes = Buffer.from(file);
      for (const [at, value] of changes) bytes[at] = value;
      let slices = [];
      try {
        slices = extractSlices([bytes]);
      } catch (error) {
        expect(["Error", "GribError"]).toContain(error.name);
      }
      for (const hour of seriesOf(slices, undefined, { hourCount: 4 }).hours) {
        forecastHourSchema.parse({ ...hour, spotId: "", time: isoTime(RUN) });
      }
    }),
    { seed: 1, numRuns: 800 },
  );
});
