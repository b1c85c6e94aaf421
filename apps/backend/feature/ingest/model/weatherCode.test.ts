import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { column, field, OCEAN_BEACH, seriesOf, slicesOf } from "../test/fields";
import { weatherCodeOf } from "./weatherCode";

const NONE = Number.NaN;

test.each([
  [NONE, 0, 0, NONE],
  [0, NONE, NONE, 1],
  [0.09, 19, 3000, 0],
  [0, 20, 0, 1],
  [0, 50, 0, 2],
  [0, 80, 0, 3],
  [0.1, 0, 0, 51],
  [0.49, 0, 3000, 51],
  [0.5, 0, 999, 53],
  [1, 0, 0, 55],
  [1.3, 0, 0, 61],
  [2.5, 0, 0, 63],
  [7.6, 0, NONE, 65],
  [0.5, 0, 1000, 95],
])("%d mm/h, %d percent cloud and %d J/kg is code %d", (rain, cloud, cape, code) => {
  expect(weatherCodeOf(rain, cloud, cape)).toBe(code);
});

describe("rain from model files", () => {
  const codes = (fields, hourCount) =>
    column(seriesOf(slicesOf(fields), OCEAN_BEACH, { hourCount }), "weatherCode");
  const stepZero = field("TMP", 0, 290);

  const sinceReset = (end) => Math.floor((end - 1) / 6) * 6;
  /** The ways that models report the same rain. `fell(a, b)` is the millimetres between two steps. */
  const ENCODINGS = {
    "means that reset every six hours": (end, _, fell) => {
      const start = sinceReset(end);
      const rate = fell(start, end) / (end - start) / 3600;
      return [field("PRATE", [start, end], rate, { statistic: "mean" })];
    },
    "sums that overlap": (end, _, fell) =>
      [0, sinceReset(end)].map((start) => field("APCP", [start, end], fell(start, end))),
    "ECMWF's metres from step 0": (end, _, fell) => [
      field("APCP", [0, end], fell(0, end) / 1000, { code: "0.1.193", centre: 98 }),
    ],
    "a sum for each step": (end, start, fell) => [field("APCP", [start, end], fell(start, end))],
    "a running total labelled with its step": (end, start, fell) => [
      field("APCP", [start, end], fell(0, end), { statistic: "unstated" }),
    ],
    "a running total labelled as an instant": (end, _, fell) => [
      field("APCP", end, fell(0, end), { statistic: "instant" }),
    ],
  };

  test.each(Object.entries(ENCODINGS))("%s put it in the hours when it falls", (_, encode) => {
    const rates = fc.array(fc.constantFrom(0, 0, 0.1, 0.7, 3, 20), { minLength: 3, maxLength: 16 });
    fc.assert(
      fc.property(rates, fc.constantFrom(1, 3), (byStep, stepHours) => {
        const hourly = byStep.flatMap((rate) => Array(stepHours).fill(rate));
        const fell = (from, to) => hourly.slice(from, to).reduce((a, b) => a + b, 0);
        const fields = byStep.flatMap((_, n) => encode((n + 1) * stepHours, n * stepHours, fell));
        expect(codes([stepZero, ...fields], hourly.length)).toEqual(
          hourly.map((rate) => weatherCodeOf(rate, NONE, NONE)),
        );
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test("unlabelled sums that fall again are each step's own", () => {
    const fields = [3, 3, 0, 3].map((mm, n) => field("APCP", n + 1, mm, { statistic: "instant" }));
    expect(codes([stepZero, ...fields], 4)).toEqual([63, 63, 1, 63]);
  });

  test("a shower between two dry instants is not missed", () => {
    const fields = [field("PRATE", 0, 0), field("PRATE", 3, 0), field("APCP", [0, 3], 9)];
    expect(codes(fields, 3)).toEqual([63, 63, 63]);
  });

  test("a day's total says nothing of an hour, and a lone step speaks for its own", () => {
    expect(new Set(codes([stepZero, field("APCP", [0, 24], 0)], 25))).toEqual(new Set([null]));
    expect(codes([field("APCP", [0, 2], 6)], 4)).toEqual([null, null, 63, null]);
  });

  test("cloud alone is not a dry hour, nor is NOAA's freezing rain flag", () => {
    const flag = field("APCP", [0, 1], 0, { code: "0.1.193" });
    expect(codes([field("TCDC", 0, 0), field("TCDC", 1, 0), flag], 2)).toEqual([null, null]);
  });

  test("rain with unstable air is thunder", () => {
    expect(codes([field("PRATE", 0, 1 / 3600), field("CAPE", 0, 1500)], 1)).toEqual([95]);
  });
});
