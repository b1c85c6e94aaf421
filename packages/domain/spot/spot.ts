import { z } from "zod";

import { ACTIVITIES } from "../activity/activity";
import { regionNear } from "../region/region";
import { isoTime } from "../time/durations";
import type { Site } from "./site";

export const MAX_SPOTS = 50;
export const MAX_SPOT_NAME_LENGTH = 40;
export const MAX_TIDE_RANGE_M = { min: -2, max: 5 };

export const spotSchema = z.object({
  id: z.string(),
  name: z.string().min(1).max(MAX_SPOT_NAME_LENGTH),
  activity: z.enum(ACTIVITIES),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  facingDeg: z.int().min(0).max(359),
  maxTideM: z.number().min(MAX_TIDE_RANGE_M.min).max(MAX_TIDE_RANGE_M.max).nullable(),
  regionId: z.string(),
  createdAt: z.iso.datetime(),
});

export type Spot = z.infer<typeof spotSchema>;

function comparable(name: string): string {
  return name.normalize().trim().toLowerCase();
}

/** Whether another spot of the same activity has this name, ignoring case and outer spaces. */
export function isNameTaken(
  spots: readonly Spot[],
  { id, name, activity }: Pick<Spot, "id" | "name" | "activity">,
): boolean {
  return spots.some(
    (other) =>
      other.id !== id && other.activity === activity && comparable(other.name) === comparable(name),
  );
}

/** Replaces the spot with the same ID in its place, or else adds this one. */
export function withSpot(spots: readonly Spot[], spot: Spot): Spot[] {
  return spots.some(({ id }) => id === spot.id)
    ? spots.map((other) => (other.id === spot.id ? spot : other))
    : [...spots, spot];
}

/** What is on the phone wins: a site is left out if its ID or name is in use or the list is full. */
export function withRestoredSpots(
  spots: readonly Spot[],
  sites: readonly Site[],
  nowMs: number,
): Spot[] {
  const merged = [...spots];
  for (const site of sites) {
    const { data: spot } = spotSchema.safeParse({
      ...site,
      regionId: regionNear(site)?.id,
      createdAt: isoTime(nowMs),
    });
    if (!spot || merged.length >= MAX_SPOTS) continue;
    if (!merged.some(({ id }) => id === spot.id) && !isNameTaken(merged, spot)) merged.push(spot);
  }
  return merged;
}
