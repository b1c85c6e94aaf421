import type { Shore } from "@apps/backend/infra/coast/coastline";
import { bearingDeg, between, travel } from "@apps/backend/infra/coast/flatEarth";
import type { Land } from "@apps/backend/infra/coast/land";
import { OPEN_DEG, opennessDeg } from "@apps/backend/infra/coast/openness";
import { angleBetween, wrapDegrees } from "@packages/domain/geo/angles";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { packPositions, unpackPositions } from "@packages/domain/region/outlinePacking";

import { areaKm2 } from "./landRings";

export type ShorePoint = Shore & { kind: "ocean" | "cove" | "sheltered" };

const SPACING_KM = 0.25;
/** The facing is square to the chord from 1 km before a point to 1 km after. */
const CHORD_STEPS = 4;
const AFLOAT_KM = 0.06;
const OCEAN_DEG = 90;
/** Nobody's home coast is a smaller island, unless they are on it. */
const HOME_ISLAND_KM2 = 5;
/** A shore that doubles back within the chord is a pier, a spit or a sharp headland. */
const STRAIGHT_CHORD_KM = 1.4;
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
    const isAskew = angleBetween(facingDeg, seawardDeg) > ASKEW_DEG;
    const openDeg = isAskew ? 0 : opennessDeg(land, water, OCEAN_DEG);
    const isStraight = distanceKm(before, after) >= STRAIGHT_CHORD_KM;
    const isOcean = openDeg >= OCEAN_DEG && isHomeland && isStraight;
    const kind = isOcean ? "ocean" : openDeg >= OPEN_DEG ? "cove" : "sheltered";
    return [{ ...water, facingDeg, kind }];
  });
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
