import { expect, test } from "vitest";

import { NO_WEATHER } from "@packages/domain/forecast/forecast";
import { HOUR_MS, isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import { createSameWater } from "../model/sameWater";
import { coastline, column, IN_THE_BAY, INLAND, OCEAN_BEACH, queryAt, RUN } from "../test/fields";
import { correctByBuoys, placeStations } from "./correctByBuoys";

const MODEL = {
  ...NO_WEATHER,
  waveHeightM: 1,
  swellPeriodS: 8,
  swellDirDeg: 350,
  windSpeedKmh: 10,
  windDirDeg: 90,
  seaTempC: 14,
};
const OFFSHORE = {
  station: "46237",
  lat: 37.76,
  lon: -122.6,
  observedAtMs: RUN,
  waveHeightM: 2.2,
  swellPeriodS: null,
  swellDirDeg: 20,
  windSpeedKmh: 40,
  windDirDeg: 270,
  seaTempC: 12,
};

/** The first hour is the one before the present. */
function corrected(reports, { model = MODEL, changes = [], point = OCEAN_BEACH } = {}) {
  const hours = Array.from({ length: 30 }, (_, index) => ({ ...model, ...changes[index] }));
  const query = queryAt(point, { from: -1, nowMs: RUN + 20 * MINUTE_MS });
  const stations = placeStations(reports, coastline);
  return { hours, buoys: correctByBuoys(hours, stations, query, createSameWater(coastline)) };
}

test("a report corrects the present fully and fades over six hours, but water's stays", () => {
  const series = corrected([OFFSHORE]);
  const next = (reading) => column(series, reading).slice(0, 9);
  expect(next("waveHeightM")).toEqual([1, 2.2, 2, 1.8, 1.6, 1.4, 1.2, 1, 1]);
  expect(next("swellDirDeg")).toEqual([350, 20, 15, 10, 5, 0, 355, 350, 350]);
  expect(next("windSpeedKmh")).toEqual([10, 40, 35, 30, 25, 20, 15, 10, 10]);
  expect(next("swellPeriodS")).toEqual(Array(9).fill(8));
  expect(column(series, "seaTempC")).toEqual([14, ...Array(29).fill(12)]);
  expect(series.buoys).toEqual([
    {
      station: "46237",
      observedAt: isoTime(RUN),
      distanceKm: 7.8,
      measures: ["waves", "wind", "water"],
    },
  ]);
});

test("an earlier report that agreed with the model leaves a later rise alone", () => {
  const calm = { waveHeightM: 1, windSpeedKmh: 12 };
  const report = { ...OFFSHORE, ...calm, observedAtMs: RUN - HOUR_MS };
  const model = { ...MODEL, waveHeightM: 2.4, windSpeedKmh: 36 };
  expect(corrected([report], { model, changes: [calm] }).hours[1]).toMatchObject({
    waveHeightM: 2.4,
    windSpeedKmh: 36,
  });
});

test("a calm report calls off a gale for its own hour only", () => {
  const model = { ...MODEL, windSpeedKmh: 48 };
  const series = corrected([{ ...OFFSHORE, windSpeedKmh: 12 }], { model });
  expect(column(series, "windSpeedKmh").slice(0, 8)).toEqual([48, 12, 41, 41, 41, 41, 42, 48]);
});

test("a low report does not call off a swell that is still to come, but corrects a steady one", () => {
  const heights = (model) => {
    const changes = model.map((waveHeightM) => ({ waveHeightM }));
    const series = corrected([{ ...OFFSHORE, waveHeightM: 0.9 }], { changes });
    return column(series, "waveHeightM").slice(1, 4);
  };
  expect(heights([1.5, 1.5, 2.1, 2.2])).toEqual([0.9, 2, 2]);
  expect(heights([2.1, 2.1, 2.1, 2.1])).toEqual([0.9, 1.1, 1.3]);
});

test("an earlier report that agreed with the model leaves a later change of wind alone", () => {
  const landBreeze = { windSpeedKmh: 10, windDirDeg: 90 };
  const report = { ...OFFSHORE, ...landBreeze, observedAtMs: RUN - 10 * MINUTE_MS };
  const onshore = { windSpeedKmh: 34, windDirDeg: 270 };
  const { hours } = corrected([report], { model: { ...MODEL, ...onshore }, changes: [landBreeze] });
  expect(hours.slice(1, 3)).toMatchObject([onshore, onshore]);
});

test("a breath of land breeze does not turn the onshore wind that follows", () => {
  const model = { ...MODEL, windSpeedKmh: 34, windDirDeg: 270 };
  const report = { ...OFFSHORE, windSpeedKmh: 3.6, windDirDeg: 90 };
  const series = corrected([report], { model, changes: [{}, { windSpeedKmh: 4 }] });
  expect(column(series, "windDirDeg").slice(1, 5)).toEqual([90, 270, 270, 270]);
});

test("where the model has nothing, a report fills the hour, and water a day", () => {
  const series = corrected([OFFSHORE], { model: NO_WEATHER });
  expect(column(series, "waveHeightM").slice(0, 3)).toEqual([null, 2.2, null]);
  expect(column(series, "seaTempC").filter((value) => value === 12)).toHaveLength(24);
});

test("each measure comes from the nearest station that has it, and wind only from close by", () => {
  const waterOnly = { ...OFFSHORE, waveHeightM: null, windSpeedKmh: null };
  const further = { ...OFFSHORE, station: "FAR", lon: -122.85 };
  const { buoys, hours } = corrected([further, waterOnly]);
  expect(buoys.map(({ station, measures }) => [station, measures])).toEqual([
    ["FAR", ["waves"]],
    ["46237", ["water"]],
  ]);
  expect(hours[1].windSpeedKmh).toBe(10);
});

test.each([
  ["is over two hours old", { observedAtMs: RUN - 101 * MINUTE_MS }, OCEAN_BEACH],
  ["is from the future", { observedAtMs: RUN + HOUR_MS }, OCEAN_BEACH],
  ["is over 40 km away", { lon: -123 }, OCEAN_BEACH],
  ["is from the bay", IN_THE_BAY, OCEAN_BEACH],
  ["is from ashore", { lon: -122.49 }, OCEAN_BEACH],
  ["is from the ocean, for a pin in the bay", {}, IN_THE_BAY],
  ["is for a pin inland", {}, INLAND],
])("a report that %s is not used", (_, changes, point) => {
  expect(corrected([{ ...OFFSHORE, ...changes }], { point })).toEqual({
    hours: Array(30).fill(MODEL),
    buoys: [],
  });
});

test("a fixed station some way off may raise the wind, but not lower it", () => {
  const windWith = (windSpeedKmh) =>
    corrected([{ ...OFFSHORE, station: "PIER1", windSpeedKmh }], {
      model: { ...MODEL, windSpeedKmh: 45 },
    }).hours[1].windSpeedKmh;
  expect([windWith(5), windWith(55)]).toEqual([45, 55]);
});

test("nor does it hide the gale that a farther buoy measures", () => {
  const pier = { ...OFFSHORE, station: "PIER1", windSpeedKmh: 11 };
  const buoy = { ...OFFSHORE, lon: -122.63, windSpeedKmh: 50 };
  expect(corrected([pier, buoy]).hours[1].windSpeedKmh).toBe(50);
});
