import fc from "fast-check";
import { expect, test } from "vitest";

import { ACTIVITIES } from "../activity/activity";
import { REGIONS } from "../region/region";
import { spotSchema, withRestoredSpots } from "./spot";
import { draftOf, readSpotDraft } from "./spotDraft";
import { sampleSpot } from "./test/sampleSpot";

const beach = sampleSpot({ name: "Cove", activity: "beach" });
const other = sampleSpot({ name: "São João", activity: "beach" });
const read = (changes, spots = [beach, other]) =>
  readSpotDraft({ ...draftOf(beach), ...changes }, beach, spots);

test.each([
  [{ name: "  " }, { name: "empty" }],
  [{ name: "x".repeat(41) }, { name: "tooLong" }],
  [{ name: " SÃO JOÃO ".normalize("NFD") }, { name: "taken" }],
  [{ lat: "32.49" }, { outside: true }],
  [{ lon: "west" }, { lon: "unreadable" }],
  [{ facing: "" }, { facing: "empty" }],
  [{ facing: "360" }, { facing: "invalid" }],
  [{ facing: "12,5" }, { facing: "invalid" }],
  [{ maxTide: "" }, { maxTide: "empty" }],
  [{ maxTide: "5.1" }, { maxTide: "invalid" }],
  [{ maxTide: "-2.1" }, { maxTide: "invalid" }],
  [{ maxTide: "4 ft" }, { maxTide: "invalid" }],
])("%j is refused", (changes, problems) => {
  expect(read(changes)).toEqual({ problems });
});

test.each([
  [{ name: ` ${"x".repeat(40)} ` }, { name: "x".repeat(40) }],
  [
    { name: "São João", activity: "dive" },
    { name: "São João", maxTideM: null },
  ],
  [
    { facing: "0°", maxTide: "−2" },
    { facingDeg: 0, maxTideM: -2 },
  ],
  [{ maxTide: "1,2 m" }, { maxTideM: 1.2 }],
  [{ lat: "33.9 S 151.3 E" }, { lat: -33.9, lon: 151.3, regionId: "australia-east" }],
])("%j is accepted", (changes, spot) => {
  expect(read(changes)).toMatchObject({ spot });
});

test("a full list takes no new spot, but its spots can be edited", () => {
  const others = Array.from({ length: 50 }, () => sampleSpot());
  expect(read({}, others)).toEqual({ problems: { full: true } });
  expect(read({}, [beach, ...others.slice(1)])).toEqual({ spot: beach });
});

test("a spot from the form can be stored, and saving it again changes nothing", () => {
  const share = fc.double({ min: 0.01, max: 0.99, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...REGIONS),
      fc.constantFrom(...ACTIVITIES),
      share,
      share,
      ({ bbox: [south, west, north, east] }, activity, up, across) => {
        const lat = (south + up * (north - south)).toFixed(9);
        const { spot } = read({ activity, lat, lon: (west + across * (east - west)).toFixed(9) });
        expect(spotSchema.parse(spot)).toEqual(spot);
        expect(readSpotDraft(draftOf(spot), spot, [spot])).toEqual({ spot });
      },
    ),
    { seed: 1 },
  );
});

test("a restore adds only named spots that are not here already", () => {
  const sites = [
    { ...beach, name: "Renamed elsewhere" },
    { ...other, id: "twin", name: "cove" },
    { ...other, id: "home", name: null },
    other,
  ];
  expect(withRestoredSpots([beach], sites, Date.parse(other.createdAt))).toEqual([beach, other]);
});
