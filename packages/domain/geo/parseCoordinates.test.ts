import fc from "fast-check";
import { expect, test } from "vitest";

import { parsePosition } from "./parseCoordinates";

const at = (lat, lon) => ({
  ok: true,
  position: { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
});

test.each([
  ["-23,13", "-44,5", -23.13, -44.5],
  ["33.9 S", "151.2e", -33.9, 151.2],
  ["S 33.9", "W118", -33.9, -118],
  ["−33.9°", "+18.4", -33.9, 18.4],
  ["33° 54′ S", "151º12’E", -33.9, 151.2],
  ["33 54,6 S", "151 12 36", -33.91, 151.21],
  [`33°54'36"S`, "151° 12′ 36″ E", -33.91, 151.21],
  ["-0°30'", "0", -0.5, 0],
  ["37.76,", "-122.51", 37.76, -122.51],
])("reads %j and %j", (lat, lon, ...expected) => {
  expect(parsePosition({ lat, lon })).toEqual(at(...expected));
});

test.each([
  ["37.76, -122.51", 37.76, -122.51],
  ["37.76,-122.51", 37.76, -122.51],
  ["(37.76\t−122.51)", 37.76, -122.51],
  ["-23,13; -44,5", -23.13, -44.5],
  ["-23,13, -44,5", -23.13, -44.5],
  ["38,7 9,4", 38.7, 9.4],
  ["-33,9,151,2", -33.9, 151.2],
  ["33.9S151.2E", -33.9, 151.2],
  ["151.2° E, 33.9° S", -33.9, 151.2],
  [`33°54'36.0"S 151°12'36.0"E`, -33.91, 151.21],
  ["N 33 54 W 118 12", 33.9, -118.2],
])("reads the pair %j in either field", (pair, ...expected) => {
  expect(parsePosition({ lat: pair, lon: "" })).toEqual(at(...expected));
  expect(parsePosition({ lat: "12", lon: pair })).toEqual(at(...expected));
});

test.each([
  ["", "empty"],
  ["Bondi", "unreadable"],
  ["33.9.1", "unreadable"],
  ["N 33 S", "unreadable"],
  ["33.5° 12'", "unreadable"],
  ["1".repeat(10_000), "unreadable"],
  ["91", "outOfRange"],
  ["151.2, -33.9", "outOfRange"],
  ["33.9 W", "wrongLetter"],
  ["-33.9 S", "signAndLetter"],
  ["33° 60' S", "sixtyOrMore"],
  ["33 54", "ambiguous"],
  ["33,9,15", "ambiguous"],
])("names the problem in latitude %#", (lat, problem) => {
  expect(parsePosition({ lat, lon: "10" })).toEqual({ ok: false, problems: { lat: problem } });
});

test("any position survives each usual spelling", () => {
  const degrees = (limit) =>
    fc.integer({ min: -limit * 1e4, max: limit * 1e4 }).map((n) => n / 1e4);
  const spellings = [
    (value) => value.toFixed(4),
    (value) => value.toFixed(4).replace(".", ","),
    (value, letters) => `${Math.abs(value).toFixed(4)}° ${letters[Number(value < 0)]}`,
    (value, letters) =>
      `${Math.trunc(Math.abs(value))}°${((Math.abs(value) % 1) * 60).toFixed(3)}'${letters[Number(value < 0)]}`,
  ];
  fc.assert(
    fc.property(
      degrees(90),
      degrees(180),
      fc.constantFrom(...spellings),
      fc.constantFrom(", ", " ", ";"),
      (lat, lon, spell, separator) => {
        const typed = { lat: spell(lat, "NS"), lon: spell(lon, "EW") };
        expect(parsePosition(typed)).toEqual(at(lat, lon));
        const pair = typed.lat + separator + typed.lon;
        expect(parsePosition({ lat: pair, lon: "" })).toEqual(at(lat, lon));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
