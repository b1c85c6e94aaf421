import { createHash } from "node:crypto";

import { and, eq } from "drizzle-orm";

import { devices } from "@infra/drizzle/schema/devices";
import type { Entitlement } from "@packages/domain/plan/entitlement";
import type { Identity } from "@packages/types/device";

import type { Database } from "../../infra/database/database";

export type Device = { id: number; entitlement: Entitlement | null };

const DEVICE = { id: devices.id, entitlement: devices.entitlement };

/** The key is 256 random bits, so it needs neither a salt nor a slow hash. */
function hashOf(restoreKey: string): string {
  return createHash("sha256").update(restoreKey).digest("hex");
}

/** Does nothing if the ID or the key is already known. */
export async function addDevice(database: Database, identity: Identity): Promise<void> {
  await database
    .insert(devices)
    .values({ installId: identity.deviceId, keyHash: hashOf(identity.restoreKey) })
    .onConflictDoNothing();
}

export async function findDevice(database: Database, identity: Identity): Promise<Device | null> {
  const [device] = await database
    .select(DEVICE)
    .from(devices)
    .where(
      and(
        eq(devices.installId, identity.deviceId),
        eq(devices.keyHash, hashOf(identity.restoreKey)),
      ),
    );
  return device ?? null;
}

export async function isInstallKnown(database: Database, installId: string): Promise<boolean> {
  return (await database.$count(devices, eq(devices.installId, installId))) > 0;
}

/** Gives the key's device to another install. Null if the key is unknown or the ID is taken. */
export async function moveDevice(database: Database, identity: Identity): Promise<Device | null> {
  if (await isInstallKnown(database, identity.deviceId)) return findDevice(database, identity);
  const [device] = await database
    .update(devices)
    .set({ installId: identity.deviceId })
    .where(eq(devices.keyHash, hashOf(identity.restoreKey)))
    .returning(DEVICE);
  return device ?? null;
}

export async function saveEntitlement(
  database: Database,
  deviceId: number,
  entitlement: Entitlement,
): Promise<void> {
  await database.update(devices).set({ entitlement }).where(eq(devices.id, deviceId));
}
