import { expect, test } from "vitest";

import { landOutlineOf, OUTLINE_MARGIN_KM } from "./outline";
import { distanceToRegionKm, REGIONS } from "./region";

test.each(REGIONS)("$id has closed rings of land in and around its box", (region) => {
  const rings = landOutlineOf(region.id);
  for (const ring of rings) expect(ring.at(-1)).toEqual(ring[0]);

  const distancesKm = rings.flat().map((point) => distanceToRegionKm(point, region));
  expect(distancesKm.filter((km) => km === 0).length).toBeGreaterThan(100);
  expect(Math.max(...distancesKm)).toBeLessThan(1.6 * OUTLINE_MARGIN_KM);
});

test("an unknown region has no outline", () => {
  expect(landOutlineOf("atlantis")).toEqual([]);
});
