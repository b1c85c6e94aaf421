import { readFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { extractSlices } from "@apps/backend/feature/ingest/load/extractSlices";
import { wantedRanges } from "@apps/backend/feature/ingest/load/gfsFields";
import { coastline, column } from "@apps/backend/feature/ingest/test/fields";
import { keepersOnOneDatabase } from "@apps/backend/feature/ingest/test/keeper";
import { readBuoyTable } from "@apps/backend/infra/buoy/readBuoyTable";
import { readGribIndex } from "@apps/backend/infra/source/gribIndex";
import { startOfHour } from "@packages/domain/time/durations";

const { openKeeper } = await keepersOnOneDatabase();

const pathOf = (name) => join(process.env.REFERENCE_DATA, name);
const DOWNTOWN_SAN_FRANCISCO = { lat: 37.7749, lon: -122.4194 };

/** The series from `time` on, at the open shore nearest to `home`. */
async function replay(setting, name, time, home, hourCount = 1) {
  const nowMs = Date.parse(time);
  const keeper = await openKeeper({ [setting]: pathOf(name) }, { now: () => nowMs });
  await keeper.refresh();
  const point = coastline.nearestOpenShore(home);
  const waterfront = coastline.waterfrontAt(point);
  const firstHourMs = startOfHour(nowMs);
  return keeper.weather.seriesAt({ point, waterfront, firstHourMs, hourCount, nowMs });
}

const replayModel = (name, ...rest) => replay("FORECAST_SOURCE", `grib/${name}`, ...rest);
const between = (low, high) => expect.toSatisfy((value) => value >= low && value <= high);

describe("real model files", () => {
  test("ECMWF at Ocean Beach reads the ocean's 1.37 to 1.63 m, not the bay's 0.2", async () => {
    const name = "opencpn_ecmwf+wave_sanfrancisco_2024112412_0-24h.grb2";
    const { hours, origin } = await replayModel(
      name,
      "2024-11-24T18:10Z",
      DOWNTOWN_SAN_FRANCISCO,
      20,
    );
    expect(origin).toEqual({ kind: "model", name: "ECMWF", runAt: "2024-11-24T12:00:00.000Z" });
    expect(hours[0]).toMatchObject({
      waveHeightM: between(1.37, 1.63),
      swellPeriodS: between(8, 9),
      swellDirDeg: between(235, 260),
      windSpeedKmh: between(15, 30),
      weatherCode: 1,
      seaTempC: null,
    });
    expect(hours.map(({ waveHeightM }) => waveHeightM !== null).indexOf(false)).toBe(19);
  });

  test("ECMWF's rain, in metres since step 0, falls on the Sonoma coast", async () => {
    const name = "opencpn_ecmwf+wave_sanfrancisco_2024112412_0-24h.grb2";
    const series = await replayModel(name, "2024-11-24T12:00Z", { lat: 38.51, lon: -123.25 }, 24);
    expect(Math.max(...column(series, "weatherCode"))).toEqual(between(51, 63));
  });

  test("XyGrib's slight wind sea gives no period or direction", async () => {
    const name = "xygrib_gfs+wave_sanfrancisco_2025012000_0-24h.grb2";
    const series = await replayModel(name, "2025-01-20T06:10Z", DOWNTOWN_SAN_FRANCISCO, 18);
    expect(series.hours[0]).toMatchObject({
      waveHeightM: between(1.31, 1.55),
      swellPeriodS: null,
      swellDirDeg: null,
    });
    expect(column(series, "weatherCode")).toEqual(Array(18).fill(0));
  });

  test("Rhode Island's one cell gives waves and wind for 180 hours, and no weather", async () => {
    const name = "ww3_multi1_point_rhodeisland_2020121212_0-180h.grib2";
    const series = await replayModel(name, "2020-12-12T12:10Z", { lat: 41.15, lon: -71.55 }, 181);
    expect(series.hours[0]).toMatchObject({
      waveHeightM: 0.86,
      swellDirDeg: 212,
      windSpeedKmh: 12.9,
      windDirDeg: 231,
    });
    expect(column(series, "swellPeriodS")).not.toContain(null);
    expect(new Set(column(series, "weatherCode"))).toEqual(new Set([null]));
  });

  test("Biscay's rain is a running total, whatever its labels say", async () => {
    const name = "gfs_biscay_2025112906_0-384h.grb2";
    const series = await replayModel(name, "2025-11-29T06:10Z", { lat: 44, lon: -1.37 }, 60);
    // The total at 44°N 1.5°W climbs from 1.9 to 17.1 mm over hours 15 to 19, and is level from 30.
    const codes = column(series, "weatherCode");
    expect(codes.slice(15, 19)).toEqual([61, 63, 63, 61]);
    expect(Math.max(...codes.slice(0, 6), ...codes.slice(30))).toBeLessThanOrEqual(3);
  });

  test("the GRIB1 file is refused by name", async () => {
    const name = "saildocs_gfs+wave_california_2025012212_0-168h.grb1";
    const replaying = replayModel(name, "2025-01-22T18:10Z", DOWNTOWN_SAN_FRANCISCO);
    await expect(replaying).rejects.toThrow(`${name}: GRIB1`);
  });
});

describe("real indexes", () => {
  const indexOf = (name) => readGribIndex(readFileSync(pathOf(`idx/${name}.idx`), "utf8"));

  test.each([
    "gdaswave.20211130.t00z.wcoast.0p16.f000.grib2",
    "gfswave.20230823.t18z.atlocn.0p16.f001.grib2",
  ])("the ranges of %s hold the three wave fields", (name) => {
    const file = readFileSync(pathOf(`grib/${name}`));
    const pieces = wantedRanges(indexOf(name), "wave", 0).map(({ first, last }) =>
      file.subarray(first, last + 1),
    );
    expect(extractSlices(pieces).map(({ quantity }) => quantity)).toEqual([
      "waveHeight",
      "peakPeriod",
      "peakDirection",
    ]);
  });

  test("eight of GFS's 696 fields are fetched", () => {
    const index = indexOf("gfs.20260723.t00z.pgrb2.0p25.f000");
    const ranges = wantedRanges(index, "atmos", 0);
    const fetched = index.filter((one) =>
      ranges.some(({ first, last }) => one.first >= first && one.first <= last),
    );
    expect(index).toHaveLength(696);
    expect(fetched.map(({ name, level }) => `${name} ${level}`)).toEqual([
      "TMP surface",
      "TMP 2 m above ground",
      "UGRD 10 m above ground",
      "VGRD 10 m above ground",
      "PRATE surface",
      "CAPE surface",
      "TCDC entire atmosphere",
      "LAND surface",
    ]);
  });
});

describe("the real buoy table", () => {
  test("every row is read", () => {
    const text = readFileSync(pathOf("buoy/latest_obs.txt"), "utf8");
    const { reports, badLines } = readBuoyTable(text);
    expect(badLines).toEqual([]);
    expect(reports).toHaveLength(text.trim().split("\n").length - 2);
  });

  test("Ocean Beach takes the buoy on the bar, and no wind from inside the Golden Gate", async () => {
    const { hours, buoys } = await replay(
      "BUOY_SOURCE",
      "buoy/latest_obs.txt",
      "2022-12-30T02:00Z",
      DOWNTOWN_SAN_FRANCISCO,
    );
    expect(buoys).toMatchObject([{ station: "46237", measures: ["waves", "water"] }]);
    expect(hours[0]).toMatchObject({
      waveHeightM: 2.1,
      swellPeriodS: 13,
      swellDirDeg: 268,
      seaTempC: 11.5,
      windSpeedKmh: null,
    });
  });
});
