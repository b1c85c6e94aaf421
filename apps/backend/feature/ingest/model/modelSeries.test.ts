import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { NO_WEATHER } from "@packages/domain/forecast/forecast";
import { HOUR_MS, isoTime } from "@packages/domain/time/durations";

import {
  AT_SURFACE,
  coastline,
  column,
  field,
  GRID,
  IN_THE_BAY,
  INLAND,
  OCEAN_BEACH,
  RUN,
  seriesOf,
  slicesOf,
} from "../test/fields";

const firstHour = (fields, point = OCEAN_BEACH) => seriesOf(slicesOf(fields), point).hours[0];
const readings = (fields, reading, hourCount) =>
  column(seriesOf(slicesOf(fields), OCEAN_BEACH, { hourCount }), reading);

const byPlace = (ocean, bay, land) => (lat, lon) => {
  if (!coastline.isSea({ lat, lon })) return land;
  return lon > -122.5 && lat > 37.45 ? bay : ocean;
};
/** Its nearest sea node to Ocean Beach is in the bay. */
const BAY_GRID = { grid: { ...GRID, firstLat: 38.3, firstLon: 236.65 } };

describe("which cells a point reads", () => {
  const waves = [field("HTSGW", 0, byPlace(1.5, 0.2, Number.NaN), BAY_GRID)];

  test("an ocean beach reads the ocean, and a bay reads the bay", () => {
    expect(firstHour(waves).waveHeightM).toBe(1.5);
    expect(firstHour(waves, IN_THE_BAY).waveHeightM).toBe(0.2);
  });

  test("a bay that the model leaves out gets no ocean swell, but gets wind and air", () => {
    const fields = [
      field("HTSGW", 0, byPlace(3, Number.NaN, Number.NaN), BAY_GRID),
      field("UGRD", 0, 5),
      field("VGRD", 0, 0),
      field("TMP", 0, 288.15),
    ];
    const expected = { ...NO_WEATHER, windSpeedKmh: 18, windDirDeg: 270, airTempC: 15 };
    expect(firstHour(fields, IN_THE_BAY)).toEqual(expected);
    expect(firstHour(fields, INLAND)).toEqual(expected);
  });

  test("land filled with zeros in place of a mask is not read as flat sea", () => {
    expect(firstHour([field("HTSGW", 0, byPlace(2, 0, 0))]).waveHeightM).toBe(2);
  });

  test("water temperature comes from sea cells only, by either mask or the coastline", () => {
    const surface = (values) => field("TMP", 0, values, AT_SURFACE);
    const isCoastal = (lon) => lon > -122.8;
    const hotToFarOut = surface((_, lon) => (isCoastal(lon) ? 305.15 : 285.15));
    const landMask = field("LAND", 0, (_, lon) => Number(isCoastal(lon)));
    const waveMask = field("HTSGW", 0, (_, lon) => (isCoastal(lon) ? Number.NaN : 1), {
      grid: { ...GRID, columns: 6, firstLon: 236.75001 },
    });
    expect(firstHour([hotToFarOut, landMask]).seaTempC).toBe(12);
    expect(firstHour([hotToFarOut, waveMask]).seaTempC).toBe(12);
    expect(firstHour([surface(byPlace(285.15, 290.15, 305.15))]).seaTempC).toBe(12);
    expect(firstHour([hotToFarOut], INLAND).seaTempC).toBeNull();
  });

  test("a grid with no node within 50 km leaves a gap", () => {
    const grid = {
      columns: 144,
      rows: 73,
      firstLat: 88.75,
      firstLon: 1.25,
      latStep: -2.4,
      lonStep: 2.5,
    };
    const fields = [field("HTSGW", 0, 2, { grid }), field("TMP", 0, 290, { grid })];
    expect(firstHour(fields)).toEqual(NO_WEATHER);
  });

  test("a grid reads the same whichever way it runs and wherever its seam lies", () => {
    const heights = (lat, lon) => 2 + Math.sin(lat * 3) + Math.cos(lon * 5) / 2;
    const expected = firstHour([field("HTSGW", 0, heights)]).waveHeightM;
    const layouts = fc.record({
      northward: fc.boolean(),
      westward: fc.boolean(),
      firstLon: fc.constantFrom(0, 180, 237.25, 237.5, 359.75),
    });
    fc.assert(
      fc.property(layouts, ({ northward, westward, firstLon }) => {
        const rows = northward ? { firstLat: 37, latStep: 0.25 } : {};
        const grid = {
          ...GRID,
          ...rows,
          columns: 1440,
          firstLon,
          lonStep: westward ? -0.25 : 0.25,
        };
        expect(firstHour([field("HTSGW", 0, heights, { grid })]).waveHeightM).toBe(expected);
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});

describe("waves and wind", () => {
  const height = field("HTSGW", 0, 2);
  const peak = [field("PERPW", 0, 14), field("DIRPW", 0, 280)];
  const mean = [field("MWSPER", 0, 9), field("WWSDIR", 0, 260)];
  const windSea = (metres) => [
    field("WVHGT", 0, metres),
    field("WVPER", 0, 5),
    field("WVDIR", 0, 200),
  ];
  const masked = [field("PERPW", 0, Number.NaN), field("DIRPW", 0, Number.NaN)];

  test.each([
    ["the peak", [...windSea(2), ...mean, ...peak], 14, 280],
    ["then the mean", [...windSea(2), ...mean], 9, 260],
    ["the mean where the peak is masked", [...masked, ...mean], 9, 260],
    ["then a wind sea of 70% of the height", windSea(1.4), 5, 200],
    ["but not a smaller one", windSea(1.39), null, null],
  ])("period and direction are %s", (_, fields, swellPeriodS, swellDirDeg) => {
    expect(firstHour([height, ...fields])).toMatchObject({ swellPeriodS, swellDirDeg });
  });

  test("wind at 10 m is preferred to the wave file's, and wind aloft is never used", () => {
    const wind = (north, level) => [field("UGRD", 0, 0, level), field("VGRD", 0, north, level)];
    const aloft = wind(40, { level: 100 });
    expect(firstHour([...aloft, ...wind(5, AT_SURFACE), ...wind(-10)])).toMatchObject({
      windSpeedKmh: 36,
      windDirDeg: 0,
    });
    expect(firstHour([...aloft, ...wind(5, AT_SURFACE)]).windDirDeg).toBe(180);
    expect(firstHour(aloft).windSpeedKmh).toBeNull();
  });

  test("a gale that reverses between steps does not pass through a calm", () => {
    const fields = [0, 2].flatMap((step) => [
      field("UGRD", step, step ? -15 : 15),
      field("VGRD", step, 0),
    ]);
    expect(readings(fields, "windSpeedKmh", 3)).toEqual([54, 54, 54]);
  });

  test("directions turn the short way through north", () => {
    const fields = [field("DIRPW", 0, 350), field("DIRPW", 2, 10)];
    expect(readings(fields, "swellDirDeg", 3)).toEqual([350, 0, 10]);
  });
});

describe("time and runs", () => {
  const gap = (hours) => Array(hours).fill(null);

  test("steps are joined across six hours at most, and a lone step gives its own hour", () => {
    const fields = [field("HTSGW", 1, 1), field("HTSGW", 7, 4), field("HTSGW", 14, 2)];
    const joined = [1, 1.5, 2, 2.5, 3, 3.5, 4];
    expect(readings(fields, "waveHeightM", 16)).toEqual([null, ...joined, ...gap(6), 2, null]);
  });

  test("the newest run wins each reading and hour, and the oldest in use gives the age", () => {
    const older = { runAtMs: RUN - 6 * HOUR_MS };
    const slices = slicesOf([
      ...[3, 6, 9].flatMap((step) => [
        field("HTSGW", step, 1, older),
        field("TMP", step, 283.15, older),
      ]),
      ...[0, 1].map((step) => field("HTSGW", step, 2)),
    ]);
    const series = seriesOf(slices, OCEAN_BEACH, { from: -2, hourCount: 7 });
    expect(column(series, "waveHeightM")).toEqual([1, 1, 2, 2, 1, 1, null]);
    expect(series.hours[2].airTempC).toBe(10);
    expect(series.origin).toEqual({ kind: "model", name: "NOAA", runAt: isoTime(older.runAtMs) });
  });

  test("a fresh run that ends early does not carry on into a stale one", () => {
    const stale = { runAtMs: RUN - 48 * HOUR_MS };
    const old = slicesOf([46, 52].map((step) => field("HTSGW", step, 1, stale)));
    const fresh = slicesOf([0, 1].map((step) => field("HTSGW", step, 3)));
    const heights = (slices) =>
      column(seriesOf(slices, OCEAN_BEACH, { from: -1, hourCount: 5 }), "waveHeightM");
    expect(heights([...old, ...fresh])).toEqual([1, 3, 3, null, null]);
    expect(heights(old)).toEqual([1, 1, 1, 1, 1]);
  });

  test("fresh waves and wind are served without a stale run's leftover field", () => {
    const old = slicesOf([field("TMP", 48, 288.15, { runAtMs: RUN - 48 * HOUR_MS })]);
    const fresh = slicesOf(["HTSGW", "UGRD", "VGRD"].map((name) => field(name, 0, 1)));
    const { hours, origin } = seriesOf([...old, ...fresh]);
    expect(hours[0]).toMatchObject({ waveHeightM: 1, airTempC: null });
    expect(origin.runAt).toBe(isoTime(RUN));
  });

  test("rain without CAPE is marked as perhaps hiding thunder", () => {
    const lacksThunder = (...fields) => seriesOf(slicesOf(fields)).origin.lacksThunder;
    const rain = field("PRATE", 0, 5 / 3600);
    expect(lacksThunder(rain)).toBe(true);
    const hourAfter = seriesOf(slicesOf([rain]), OCEAN_BEACH, { nowMs: RUN + HOUR_MS });
    expect(hourAfter.origin.lacksThunder).toBe(true);
    expect(lacksThunder(rain, field("CAPE", 0, 10))).toBeUndefined();
    expect(lacksThunder(field("PRATE", 0, 0))).toBeUndefined();
  });

  test("data that has run out keeps its age, and no data at all is being prepared", () => {
    const later = { from: 200, nowMs: RUN + 200 * HOUR_MS };
    const { origin } = seriesOf(slicesOf([field("HTSGW", 0, 1)]), OCEAN_BEACH, later);
    expect(origin.runAt).toBe(isoTime(RUN));
    expect(seriesOf([]).origin).toEqual({ kind: "preparing" });
  });
});
