import { LRUCache } from "lru-cache";

import type { Position } from "@packages/domain/geo/position";

import type { Coastline, Waterfront } from "../../../infra/coast/coastline";

/** Whether what is true of the sea at a model cell or a station is true at a waterfront. */
export type SameWater = (waterfront: Waterfront, place: Position) => boolean;

/** A place must be in sight, and a bay and the ocean differ even where one can see the other. */
export function createSameWater(coastline: Coastline): SameWater {
  const openness = new LRUCache<string, boolean, Position>({
    max: 50_000,
    memoMethod: (_key, _stale, { context }) => coastline.waterfrontAt(context)?.isOpen ?? true,
  });
  return (waterfront, place) =>
    waterfront.sees(place) &&
    openness.memo(`${place.lat},${place.lon}`, { context: place }) === waterfront.isOpen;
}
