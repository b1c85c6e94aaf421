import { asc, eq, inArray, lt, lte, sql } from "drizzle-orm";

import { alertPrefs, alertSends, devices, pushes } from "@infra/drizzle/schema/devices";
import type { PushKind } from "@packages/domain/alert/alertSettings";
import type { PushMessage } from "@packages/domain/alert/pushMessage";
import type { Entitlement } from "@packages/domain/plan/entitlement";

import type { Database } from "../../infra/database/database";
import { dueAt } from "./prefsRepository";

export type Queue = keyof ReturnType<typeof dueAt>;

export type DueDevice = {
  deviceId: number;
  prefs: unknown;
  pushToken: string | null;
  entitlement: Entitlement | null;
};

export type Send = { deviceId: number; kind: PushKind; spotId: string; localDay: number };

/** Few enough that a batch holds the embedded database's one connection only briefly. */
const BATCH_SIZE = 50;

/** Locks the devices until the transaction ends. Other servers pass them by and take the next. */
export function takeDueDevices(
  transaction: Database,
  queue: Queue,
  nowMs: number,
): Promise<DueDevice[]> {
  const { deviceId, prefs, pushToken } = alertPrefs;
  return transaction
    .select({ deviceId, prefs, pushToken, entitlement: devices.entitlement })
    .from(alertPrefs)
    .innerJoin(devices, eq(devices.id, deviceId))
    .where(lte(alertPrefs[queue], new Date(nowMs)))
    .orderBy(asc(alertPrefs[queue]), asc(alertPrefs.lat))
    .limit(BATCH_SIZE)
    .for("update", { of: alertPrefs, skipLocked: true });
}

/** Records the sends that have not happened on their day yet, and returns just those. */
export async function recordNewSends<Wanted extends Send>(
  transaction: Database,
  wanted: readonly Wanted[],
  nowMs: number,
): Promise<Wanted[]> {
  if (wanted.length === 0) return [];
  const sentAt = new Date(nowMs);
  const rows = wanted.map(({ deviceId, kind, spotId, localDay }) => ({
    deviceId,
    kind,
    spotId,
    localDay,
    sentAt,
  }));
  const { deviceId, kind, spotId, localDay } = alertSends;
  const recorded = await transaction
    .insert(alertSends)
    .values(rows)
    .onConflictDoUpdate({
      target: [deviceId, kind, spotId],
      set: { localDay: sql`excluded.local_day`, sentAt },
      setWhere: lt(localDay, sql`excluded.local_day`),
    })
    .returning({ deviceId, kind, spotId, localDay });
  const keyOf = (send: Send): string => `${send.deviceId} ${send.kind} ${send.spotId}`;
  const keys = new Set(recorded.map(keyOf));
  return wanted.filter((send) => keys.has(keyOf(send)));
}

export async function addPushes(
  transaction: Database,
  sent: readonly { deviceId: number; message: PushMessage }[],
  nowMs: number,
): Promise<void> {
  if (sent.length === 0) return;
  await transaction
    .insert(pushes)
    .values(sent.map((push) => ({ ...push, sentAt: new Date(nowMs) })));
}

/** A null time takes a device off the queue until its prefs, plan or token change. */
export async function reschedule(
  transaction: Database,
  queue: Queue,
  turns: readonly { deviceId: number; nextAtMs: number | null }[],
): Promise<void> {
  for (const nextAtMs of new Set(turns.map((turn) => turn.nextAtMs))) {
    const ids = turns.filter((turn) => turn.nextAtMs === nextAtMs).map((turn) => turn.deviceId);
    await transaction
      .update(alertPrefs)
      .set({ [queue]: nextAtMs === null ? null : new Date(nextAtMs) })
      .where(inArray(alertPrefs.deviceId, ids));
  }
}

/** Passes by the devices that another server is working on, so that the two cannot deadlock. */
export async function requeueAll(database: Database, nowMs: number): Promise<void> {
  const idle = database
    .select({ deviceId: alertPrefs.deviceId })
    .from(alertPrefs)
    .for("update", { skipLocked: true });
  await database.update(alertPrefs).set(dueAt(nowMs)).where(inArray(alertPrefs.deviceId, idle));
}
