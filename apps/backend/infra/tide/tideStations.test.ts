import { createTidePredictor } from "@neaps/tide-predictor";
import { describe, expect, test } from "vitest";

import { findTideTurns } from "@packages/domain/tide/tideTurns";
import { HOUR_MS } from "@packages/domain/time/durations";

import { loadCoastline } from "../coast/loadCoastline";
import gaugeList from "./gauges.generated.json";
import { predictLevels } from "./tideLevels";
import { tideStationFor } from "./tideStations";

const coastline = loadCoastline();
const START_MS = Date.parse("2026-02-01T00:00Z");
const stationAt = (lat, lon) => tideStationFor(coastline.waterfrontAt({ lat, lon }), coastline);
const { gauges, harmonics, credits } = gaugeList;

describe("the station", () => {
  test.each([
    ["the beach outside a lagoon", 27.764, -80.397, "Vero Beach (Ocean)"],
    ["that lagoon", 27.81, -80.46, "Sebastian"],
    ["a beach beside a lagoon's mouth", 37.897, -122.642, "San Francisco Bar"],
    ["a beach beside an inlet", 39.65, -74.17, "Seaside Heights"],
    ["a coast whose nearest gauge is on another sea", -35.953, 173.742, "Manukau"],
    ["a beach beside a harbour", 37.495, -122.498, "Pillar Point Harbor"],
    ["a gauge that the source misnames", 50.417, -5.1, "Port Isaac"],
  ])("for %s", (_place, lat, lon, station) => {
    expect(stationAt(lat, lon).origin.station).toBe(station);
  });

  test("for a pin at any gauge is that gauge", () => {
    const missed = gauges.filter(({ lat, lon }) => stationAt(lat, lon).origin.distanceKm > 0);
    expect(missed).toEqual([]);
  });

  test("names its datum, distance and credit", () => {
    expect(stationAt(39.61, -9.085).origin).toEqual({
      station: "Cascais",
      distanceKm: expect.closeTo(106, 0),
      datum: "LAT",
      credit: expect.stringContaining("TICON-4"),
    });
    expect(stationAt(32.857, -117.257).origin.credit).toContain("NOAA");
  });

  test("never forbids commercial use", () => {
    expect(credits.join()).not.toContain("BY-NC");
  });
});

describe("levels", () => {
  test.each([
    ["a subordinate station", 42.3033, -70.92],
    ["a small daily tide", -31.995, 115.751],
    ["a station with no published means", 9.61, -84.63],
  ])("of %s average out to its mean high and low water", (_kind, lat, lon) => {
    const station = stationAt(lat, lon);
    const turns = findTideTurns(station.levels(START_MS, 365 * 24));
    const meanOf = (type) => {
      const heights = turns.filter((turn) => turn.type === type).map((turn) => turn.heightM);
      return heights.reduce((sum, height) => sum + height) / heights.length;
    };
    expect(Math.abs(meanOf("high") - station.meanHighWaterM)).toBeLessThan(0.08);
    expect(Math.abs(meanOf("low") - station.meanLowWaterM)).toBeLessThan(0.08);
  });

  test("of an hour do not depend on the span asked for", () => {
    const station = stationAt(42.3033, -70.92);
    const [alone] = station.levels(START_MS + 100 * HOUR_MS, 1);
    expect(station.levels(START_MS, 290)[100]).toBeCloseTo(alone, 2);
  });

  test("are given for every hour at every gauge", () => {
    const broken = gauges.filter((gauge) => {
      const levels = predictLevels(harmonics[gauge.harmonics], gauge.offsets, START_MS, 24);
      return levels.filter((levelM) => levelM > -2 && levelM < 15).length !== 24;
    });
    expect(broken).toEqual([]);
  });

  test("of subordinate stations turn where the predictor's own offsets put them", () => {
    const subordinates = gauges.filter(({ offsets }, index) => offsets && index % 10 === 0);
    const agreements = subordinates.flatMap(({ offsets, harmonics: index }) => {
      const { constituents, meanLevelM } = harmonics[index];
      const exact = createTidePredictor(
        constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
        { offset: meanLevelM },
      ).getExtremesPrediction({
        start: new Date(START_MS - 24 * HOUR_MS),
        end: new Date(START_MS + 120 * HOUR_MS),
        offsets,
      });
      return findTideTurns(predictLevels(harmonics[index], offsets, START_MS, 96)).map((turn) =>
        exact.some(
          ({ time, level }) =>
            Math.abs((time - START_MS) / HOUR_MS - turn.hour) * 60 <= 10 &&
            Math.abs(level - turn.heightM) <= 0.03,
        ),
      );
    });
    expect(agreements.filter(Boolean).length / agreements.length).toBeGreaterThan(0.95);
  });
});
