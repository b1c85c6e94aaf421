import { z } from "zod";

import { distanceKm, type Position } from "../geo/position";
import { clamp } from "../number/clamp";
import regionRows from "./regions.json";

const regionSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** South, west, north, east. */
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  landingsSource: z.string().nullable(),
});

export type Region = z.infer<typeof regionSchema>;

export const REGIONS: readonly Region[] = z.array(regionSchema).parse(regionRows);

/** A home may lie this far outside a region's box. */
export const REGION_REACH_KM = 50;

export function regionById(id: string): Region | null {
  return REGIONS.find((region) => region.id === id) ?? null;
}

/** Zero inside the region's box. */
export function distanceToRegionKm(point: Position, region: Region): number {
  const [south, west, north, east] = region.bbox;
  return distanceKm(point, {
    lat: clamp(point.lat, south, north),
    lon: clamp(point.lon, west, east),
  });
}

/** The nearest region within `reachKm` of the point; a reach of 0 asks for the one that holds it. */
export function regionNear(point: Position, reachKm: number = REGION_REACH_KM): Region | null {
  let nearest: Region | null = null;
  let nearestKm = Number.POSITIVE_INFINITY;
  for (const region of REGIONS) {
    const km = distanceToRegionKm(point, region);
    if (km < nearestKm) [nearest, nearestKm] = [region, km];
  }
  return nearestKm <= reachKm ? nearest : null;
}
