import fc from "fast-check";
import { expect, test } from "vitest";

import { forecastHourSchema } from "@packages/types/forecast";

import { mutationsOf } from "../source/test/mutations";
import { readBuoyTable } from "./readBuoyTable";

const TABLE = `#STN LAT LON YYYY MM DD hh mm WDIR WSPD WVHT DPD MWD WTMP
#text deg deg yr mo day hr mn degT m/s m sec degT degC
AAA1  37.700 -122.800 2030 03 04 05 40 310  5.0  1.8  12 285 11.5
BBB2  21.500 -158.000 2030 03 04 05 00  MM   MM   MM  MM  MM 24.0
`;

test("columns are found by name, wind is turned to km/h, and MM is missing", () => {
  const [first, second] = readBuoyTable(TABLE).reports;
  expect(first).toEqual({
    station: "AAA1",
    lat: 37.7,
    lon: -122.8,
    observedAtMs: Date.UTC(2030, 2, 4, 5, 40),
    waveHeightM: 1.8,
    swellPeriodS: 12,
    swellDirDeg: 285,
    windSpeedKmh: 18,
    windDirDeg: 310,
    seaTempC: 11.5,
  });
  expect(second).toMatchObject({ waveHeightM: null, windSpeedKmh: null, seaTempC: 24 });
});

test("a byte-order mark, Windows line ends and empty rows change nothing", () => {
  expect(readBuoyTable(`\uFEFF\n${TABLE.replaceAll("\n", "\r\n\r\n")}`)).toEqual(
    readBuoyTable(TABLE),
  );
});

test("a failed sensor costs its reading, and a bad row costs its station", () => {
  const rows = [
    "CCC3 1 1 2030 03 04 05 00 999 99.0 99.00 99.00 999 999.0",
    "DDD4 1 1 2030 02 30 05 00 10 1.0 1.0 9 10 10.0",
    "AAA1 37.7 -122.8 2030 03 04 04 40 10 1.0 9.9 9 10 10.0",
    "EEE5 1 1 2030 03 04 05 00 10 1",
  ];
  const { reports, badLines } = readBuoyTable(TABLE + rows.join("\n"));
  expect(badLines).toEqual([6, 8]);
  expect(reports.map(({ waveHeightM }) => waveHeightM)).toEqual([1.8, null, null]);
  expect(reports[2]).toMatchObject({ windSpeedKmh: null, swellPeriodS: null, seaTempC: null });
});

test.each([
  ["", /no STN column/],
  ["#YY MM DD hh mm WDIR\n2030 03 04 05 40 310", /no STN column/],
  [TABLE.split("AAA1")[0], /no readable row/],
])("what is not the table is refused with the cause (%#)", (text, cause) => {
  expect(() => readBuoyTable(text)).toThrow(cause);
});

test("any damage ends in a clear error or in readings that the sea could give", () => {
  fc.assert(
    fc.property(mutationsOf(TABLE), (text) => {
      let reports = [];
      try {
        ({ reports } = readBuoyTable(text));
      } catch (error) {
        expect(error.message).toMatch(/has no (\w+ column|readable row)/);
      }
      for (const report of reports) {
        const time = new Date(report.observedAtMs).toISOString();
        expect(forecastHourSchema.safeParse({ ...report, spotId: "", time }).error).toBeUndefined();
        expect(Math.abs(report.lat) <= 90 && Math.abs(report.lon) <= 180).toBe(true);
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("a wave height of zero counts only with a period", () => {
  const heightWith = (period) =>
    readBuoyTable(
      `#STN LAT LON YYYY MM DD hh mm WVHT DPD\n46237 37 -122 2030 03 04 05 00 0.0 ${period}`,
    ).reports[0].waveHeightM;
  expect([heightWith("MM"), heightWith("3")]).toEqual([null, 0]);
});
