import { and, eq, lt, notInArray } from "drizzle-orm";

import { alertPrefs, alertSends } from "@infra/drizzle/schema/devices";
import type { AlertPrefs } from "@packages/domain/alert/alertPrefs";
import type { PushKind } from "@packages/domain/alert/alertSettings";
import { DAY_MS } from "@packages/domain/time/durations";

import type { Database } from "../../infra/database/database";

export type StoredPrefs = AlertPrefs & {
  pushToken: string | null;
  lastSent: { kind: PushKind; spotId: string | null; at: string }[];
};

export const NO_SPOT = "";

/** Puts a device at the back of both of the job's queues. */
export function dueAt(nowMs: number): { alertsDueAt: Date; digestDueAt: Date } {
  return { alertsDueAt: new Date(nowMs), digestDueAt: new Date(nowMs) };
}

export async function savePrefs(
  database: Database,
  deviceId: number,
  { pushToken, ...sent }: AlertPrefs & { pushToken: string | null },
  nowMs: number,
): Promise<void> {
  const spots = sent.spots.filter((spot) => sent.spotIds.includes(spot.id));
  const prefs = { ...sent, spots, spotIds: [...new Set(sent.spotIds)] };
  const row = { prefs, pushToken, lat: spots[0]?.lat ?? 0, ...dueAt(nowMs) };
  await database
    .insert(alertPrefs)
    .values({ deviceId, ...row })
    .onConflictDoUpdate({ target: alertPrefs.deviceId, set: row });
  // A dropped spot's send outlasts its day, so that choosing the spot again does not repeat it.
  await database
    .delete(alertSends)
    .where(
      and(
        eq(alertSends.deviceId, deviceId),
        notInArray(alertSends.spotId, [NO_SPOT, ...prefs.spotIds]),
        lt(alertSends.sentAt, new Date(nowMs - 2 * DAY_MS)),
      ),
    );
}

export async function readPrefs(database: Database, deviceId: number): Promise<StoredPrefs | null> {
  const [row] = await database.select().from(alertPrefs).where(eq(alertPrefs.deviceId, deviceId));
  if (!row) return null;
  const sends = await database.select().from(alertSends).where(eq(alertSends.deviceId, deviceId));
  const lastSent = sends
    .filter(({ spotId }) => spotId === NO_SPOT || row.prefs.spotIds.includes(spotId))
    .map(({ kind, spotId, sentAt }) => ({
      kind,
      spotId: spotId || null,
      at: sentAt.toISOString(),
    }));
  return { ...row.prefs, pushToken: row.pushToken, lastSent };
}

/** Has the job look at a device again, after a change to its plan or its token. */
export async function requeueDevice(
  database: Database,
  deviceId: number,
  nowMs: number,
  change: { pushToken?: string | null } = {},
): Promise<void> {
  await database
    .update(alertPrefs)
    .set({ ...change, ...dueAt(nowMs) })
    .where(eq(alertPrefs.deviceId, deviceId));
}

export async function deletePrefs(database: Database, deviceId: number): Promise<void> {
  await database.delete(alertPrefs).where(eq(alertPrefs.deviceId, deviceId));
}
