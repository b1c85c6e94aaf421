import type { Shore } from "@apps/backend/infra/coast/coastline";
import { between, travel } from "@apps/backend/infra/coast/flatEarth";
import type { Land } from "@apps/backend/infra/coast/land";
import { CLEAR_WATER_KM, hasHorizon, isOpenWater } from "@apps/backend/infra/coast/openness";
import { angleBetween, wrapDegrees } from "@packages/domain/geo/angles";
import { bearingDeg, distanceKm, type Position } from "@packages/domain/geo/position";
import { packPositions, unpackPositions } from "@packages/domain/region/outlinePacking";

import { areaKm2 } from "./landRings";

export type ShorePoint = Shore & { kind: "ocean" | "gulf" | "cove" | "sheltered" };

const SPACING_KM = 0.25;
/** The facing is square to the chord from 1 km before a point to 1 km after. */
const CHORD_STEPS = 4;
const AFLOAT_KM = 0.06;
const OCEAN_DEG = 90;
const GULF_DEG = 50;
/** Nobody's home coast is a smaller island, unless they are on it. */
const HOME_ISLAND_KM2 = 5;
/** A shore that doubles back within the chord is a pier, a spit or a sharp headland. */
const STRAIGHT_CHORD_KM = 1.4;
/** Beaches lie straight or curve inward; a point that juts beyond its chord is rock. */
const HEADLAND_KM = 0.12;
/** A breakwater has water behind it. */
const BACKING_KM = 0.2;
/** The side of a jetty or a creek runs across the coast that it belongs to. */
const ASKEW_DEG = 70;

/** Points along a ring that has the sea on its right, each just afloat and as it will be stored. */
export function shorePointsOf(ring: readonly Position[], land: Land): ShorePoint[] {
  const steps = stepsAlong(ring);
  const isHomeland = areaKm2(ring) >= HOME_ISLAND_KM2;
  const reach = Math.min(CHORD_STEPS, Math.ceil(steps.length / 8));

  return steps.flatMap(({ at, seawardDeg }, index) => {
    const [water] = unpackPositions(packPositions([travel(at, seawardDeg, AFLOAT_KM)]));
    const before = steps.at(index - reach)?.at;
    const after = steps[(index + reach) % steps.length]?.at;
    if (!water || !before || !after || land.contains(water)) return [];

    const facingDeg = wrapDegrees(Math.round(bearingDeg(before, after) + 90));
    const shore = { ...water, facingDeg };
    if (angleBetween(facingDeg, seawardDeg) > ASKEW_DEG || !isOpenWater(land, water)) {
      return [{ ...shore, kind: "sheltered" }];
    }

    const middle = between(before, after, 0.5);
    const isHeadland =
      distanceKm(before, after) < STRAIGHT_CHORD_KM ||
      (distanceKm(at, middle) > HEADLAND_KM &&
        angleBetween(bearingDeg(middle, at), facingDeg) < 90);
    const isBacked = land.contains(travel(at, facingDeg + 180, BACKING_KM));
    const isBeach = isHomeland && isBacked && !isHeadland;
    return [{ ...shore, kind: isBeach ? exposureOf(land, water) : "cove" }];
  });
}

function exposureOf(land: Land, water: Position): ShorePoint["kind"] {
  if (hasHorizon(land, water, OCEAN_DEG, CLEAR_WATER_KM)) return "ocean";
  // Unlike a sound, the head of a gulf looks far out to sea.
  return hasHorizon(land, water, GULF_DEG, 2 * CLEAR_WATER_KM) ? "gulf" : "cove";
}

function stepsAlong(ring: readonly Position[]): { at: Position; seawardDeg: number }[] {
  const steps = [];
  let nextKm = 0;
  for (const [index, to] of ring.entries()) {
    const from = ring[index - 1] ?? to;
    const lengthKm = distanceKm(from, to);
    for (; nextKm < lengthKm; nextKm += SPACING_KM) {
      steps.push({
        at: between(from, to, nextKm / lengthKm),
        seawardDeg: bearingDeg(from, to) + 90,
      });
    }
    nextKm -= lengthKm;
  }
  return steps;
}
