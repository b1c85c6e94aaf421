import TinyQueue from "tinyqueue";

import type { Land } from "@apps/backend/infra/coast/land";
import { indexPoints } from "@apps/backend/infra/coast/pointIndex";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { REGIONS } from "@packages/domain/region/region";

import { boxAround } from "./landRings";

/** A source that sets out with a handicap loses to others that are up to that much farther. */
export type Start<Source> = { source: Source; at: Position; handicapKm: number };

export type Waterways = {
  /** For each stop, the source that is nearest by water. Starts must be at stops. */
  flood<Source>(starts: readonly Start<Source>[]): Map<Position, Source>;
};

const LATTICE_DEG = 0.04;
const LEG_KM = 6.5;
/** Crossing land is dear but allowed, because the map closes many narrow inlets. */
const PORTAGE_KM = 15;
const PORTAGE_FACTOR = 20;

/** A network of straight legs between the given stops and a lattice over the sea. */
export function createWaterways(
  land: Land,
  stops: readonly Position[],
  marginKm: number,
): Waterways {
  const index = indexPoints([...stops, ...seaLattice(land, marginKm)]);

  function legKm(from: Position, to: Position): number {
    const km = distanceKm(from, to);
    return land.parts(from, to) ? PORTAGE_KM + km * PORTAGE_FACTOR : km;
  }

  return {
    flood<Source>(starts: readonly Start<Source>[]) {
      const reached = new Map<Position, Source>();
      const bestKm = new Map<Position, number>();
      const queue = new TinyQueue(
        starts.map(({ source, at, handicapKm }) => ({ source, at, km: handicapKm })),
        (a, b) => a.km - b.km,
      );
      for (let step = queue.pop(); step; step = queue.pop()) {
        if (reached.has(step.at)) continue;
        reached.set(step.at, step.source);
        for (const at of index.near(step.at, LEG_KM)) {
          if (reached.has(at)) continue;
          const km = step.km + legKm(step.at, at);
          if (km >= (bestKm.get(at) ?? Number.POSITIVE_INFINITY)) continue;
          bestKm.set(at, km);
          queue.push({ source: step.source, at, km });
        }
      }
      return reached;
    },
  };
}

function seaLattice(land: Land, marginKm: number): Position[] {
  const points: Position[] = [];
  for (const region of REGIONS) {
    const [south, west, north, east] = boxAround(region, marginKm);
    for (let lat = south + LATTICE_DEG; lat < north; lat += LATTICE_DEG) {
      for (let lon = west + LATTICE_DEG; lon < east; lon += LATTICE_DEG) {
        if (!land.contains({ lat, lon })) points.push({ lat, lon });
      }
    }
  }
  return points;
}
