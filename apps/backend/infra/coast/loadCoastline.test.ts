import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { angleBetween } from "@packages/domain/geo/angles";
import { distanceKm } from "@packages/domain/geo/position";
import { REGIONS } from "@packages/domain/region/region";

import { tideStationFor } from "../tide/tideStations";
import { loadCoastline } from "./loadCoastline";

const coastline = loadCoastline();
const at = (lat, lon) => ({ lat, lon });

function quarterDegreeCellsNear({ lat, lon }) {
  const steps = [-3, -2, -1, 0, 1, 2, 3];
  return steps
    .flatMap((row) => steps.map((column) => [row, column]))
    .map(([row, column]) => at(Math.round(lat * 4 + row) / 4, Math.round(lon * 4 + column) / 4))
    .filter((cell) => distanceKm(cell, { lat, lon }) <= 50 && coastline.isSea(cell));
}

describe("the home coast", () => {
  test.each([
    ["San Francisco", "Ocean Beach", at(37.779, -122.419), at(37.765, -122.512), 270],
    ["Sydney", "Bondi", at(-33.869, 151.209), at(-33.892, 151.276), 140],
    ["Lisbon", "Caparica", at(38.722, -9.139), at(38.648, -9.245), 235],
    ["Yokohama", "Kamakura", at(35.44, 139.64), at(35.305, 139.52), 190],
    ["Auckland", "Piha", at(-36.85, 174.76), at(-36.95, 174.466), 255],
    ["Bordeaux", "Le Porge", at(44.84, -0.58), at(44.895, -1.218), 277],
  ])("of %s is %s", (_city, _beach, home, beach, facingDeg) => {
    const shore = coastline.nearestOpenShore(home);
    expect(distanceKm(shore, beach)).toBeLessThan(2);
    expect(angleBetween(shore.facingDeg, facingDeg)).toBeLessThanOrEqual(15);
  });

  test("is missing beyond the regions' reach", () => {
    expect(coastline.nearestOpenShore(at(39.74, -104.99))).toBeNull();
    expect(coastline.nearestOpenShore(at(0, 0))).toBeNull();
  });

  test.each(REGIONS)("anywhere in $id is open, sees the model's sea and has a tide", ({ bbox }) => {
    const [south, west, north, east] = bbox;
    const share = fc.noBias(fc.integer({ min: 0, max: 10_000 })).map((part) => part / 10_000);
    fc.assert(
      fc.property(share, share, (up, across) => {
        const home = at(south + up * (north - south), west + across * (east - west));
        const shore = coastline.nearestOpenShore(home);
        const pin = at(Number(shore.lat.toFixed(4)), Number(shore.lon.toFixed(4)));
        const waterfront = coastline.waterfrontAt(pin);

        expect(coastline.nearestOpenShore(pin)).toEqual(shore);
        expect(waterfront).toMatchObject({ water: pin, isOpen: true });
        expect(quarterDegreeCellsNear(pin).some(waterfront.sees)).toBe(true);
        expect(tideStationFor(waterfront, coastline)).not.toBeNull();
      }),
      { seed: 3, numRuns: 40 },
    );
  });
});

describe("a waterfront", () => {
  test("a few streets behind a beach sees the ocean, and not the bay", () => {
    const waterfront = coastline.waterfrontAt(at(37.76, -122.503));
    expect(waterfront.isOpen).toBe(true);
    expect(coastline.isSea(waterfront.water)).toBe(true);
    expect(waterfront.sees(at(37.75, -122.75))).toBe(true);
    expect(waterfront.sees(at(37.7, -122.3))).toBe(false);
  });

  test("at sea is the pin itself", () => {
    const pin = at(37.6, -122.9);
    expect(coastline.waterfrontAt(pin)).toMatchObject({ water: pin, isOpen: true });
  });

  test.each([
    ["San Francisco Bay", at(37.7, -122.3), at(37.75, -122.75)],
    ["the Indian River, which the map draws as land", at(27.81, -80.46), at(27.75, -80.25)],
    ["Sydney Harbour, likewise", at(-33.857, 151.215), at(-34, 151.5)],
  ])("is sheltered in %s", (_place, pin, ocean) => {
    const waterfront = coastline.waterfrontAt(pin);
    expect(waterfront.isOpen).toBe(false);
    expect(waterfront.sees(ocean)).toBe(false);
  });

  test("is missing inland and off the chart", () => {
    expect(coastline.waterfrontAt(at(34.05, -118.24))).toBeNull();
    expect(coastline.waterfrontAt(at(0, 0))).toBeNull();
  });
});

test("the sea is known to 100 km beyond a region", () => {
  expect(coastline.isSea(at(38.7, -10.6))).toBe(true);
  expect(coastline.isSea(at(38.7, -11))).toBe(false);
  expect(coastline.isSea(at(38.7, -6.4))).toBe(false);
});
