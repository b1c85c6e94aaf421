import { and, asc, eq, gt, lte } from "drizzle-orm";

import { pushes } from "@infra/drizzle/schema/devices";
import { DAY_MS } from "@packages/domain/time/durations";
import type { SentPush } from "@packages/types/alert";

import type { Database } from "../../infra/database/database";

/** After a day, a push's forecast is as stale as any other. */
function expiry(nowMs: number): Date {
  return new Date(nowMs - DAY_MS);
}

export async function waitingPushes(
  database: Database,
  deviceId: number,
  nowMs: number,
): Promise<SentPush[]> {
  const rows = await database
    .select()
    .from(pushes)
    .where(and(eq(pushes.deviceId, deviceId), gt(pushes.sentAt, expiry(nowMs))))
    .orderBy(asc(pushes.id));
  return rows.map(({ id, sentAt, message }) => ({ id, sentAt: sentAt.toISOString(), ...message }));
}

export async function removePush(database: Database, deviceId: number, id: number): Promise<void> {
  await database.delete(pushes).where(and(eq(pushes.deviceId, deviceId), eq(pushes.id, id)));
}

export async function removeExpiredPushes(database: Database, nowMs: number): Promise<void> {
  await database.delete(pushes).where(lte(pushes.sentAt, expiry(nowMs)));
}
