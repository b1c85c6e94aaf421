import { z } from "zod";

import type { Site } from "@packages/domain/spot/site";
import { type Spot, spotSchema, withRestoredSpots, withSpot } from "@packages/domain/spot/spot";

import { createDeviceStore } from "./deviceStore";
import { useObserved } from "./observable";

export const spotStore = createDeviceStore<Spot[]>({
  key: "spots",
  version: 1,
  schema: z.array(spotSchema),
  empty: [],
});

export function useSpots(): Spot[] {
  return useObserved(spotStore);
}

export function saveSpot(spot: Spot): Promise<boolean> {
  return spotStore.update((spots) => withSpot(spots, spot));
}

export function deleteSpot(id: string): Promise<boolean> {
  return spotStore.update((spots) => spots.filter((spot) => spot.id !== id));
}

/** Adds the spots that the server kept for an earlier install. */
export function restoreSpots(sites: readonly Site[]): Promise<boolean> {
  return spotStore.update((spots) => withRestoredSpots(spots, sites, Date.now()));
}
