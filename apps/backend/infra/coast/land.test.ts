import fc from "fast-check";
import { expect, test } from "vitest";

import { createLand } from "./land";

const SEEDED = { seed: 11, numRuns: 1000 };

// A diamond across the equator and the prime meridian, many grid cells wide.
const CORNERS = [
  [0, 0.5],
  [0.5, 0],
  [0, -0.5],
  [-0.5, 0],
  [0, 0.5],
];
const land = createLand([CORNERS.map(([lat, lon]) => ({ lat, lon }))]);
const depthOf = ({ lat, lon }) => 0.5 - Math.abs(lat) - Math.abs(lon);

// Hundredths of a degree often fall exactly on a cell's border, or level with a corner.
const degrees = fc.integer({ min: -80, max: 80 }).map((hundredths) => hundredths / 100);
const offShore = fc
  .record({ lat: degrees, lon: degrees })
  .filter((point) => Math.abs(depthOf(point)) > 0.001);

test("land holds the points inside its ring", () => {
  fc.assert(
    fc.property(offShore, (point) => {
      expect(land.contains(point)).toBe(depthOf(point) > 0);
    }),
    SEEDED,
  );
});

test("a line is parted exactly when it runs over both land and sea", () => {
  fc.assert(
    fc.property(offShore, offShore, (a, b) => {
      const depths = Array.from({ length: 401 }, (_, step) =>
        depthOf({
          lat: a.lat + ((b.lat - a.lat) * step) / 400,
          lon: a.lon + ((b.lon - a.lon) * step) / 400,
        }),
      );
      const deepest = Math.max(...depths);
      fc.pre(Math.abs(deepest) > 0.01);
      expect(land.parts(a, b)).toBe(deepest > 0 && Math.min(...depths) < 0);
    }),
    SEEDED,
  );
});

test("the nearest edge is found only within reach", () => {
  const foot = land.nearestEdge({ lat: 0.24, lon: 0.24 }, 3);
  expect([foot.lat, foot.lon]).toEqual([expect.closeTo(0.25, 4), expect.closeTo(0.25, 4)]);
  expect(land.nearestEdge({ lat: 0.22, lon: 0.22 }, 3)).toBeNull();
});
