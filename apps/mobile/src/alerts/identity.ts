import { getRandomBytesAsync, randomUUID } from "expo-crypto";

import { IDENTITY_HEADERS, type Identity, identitySchema } from "@packages/types/device";

import { alertStore, NOTHING_ACCEPTED, saveAlertState } from "./alertStore";
import { readRestoreKey, writeRestoreKey } from "./keyVault";

const KEY_BYTES = 32;

async function randomKey(): Promise<string> {
  const bytes = await getRandomBytesAsync(KEY_BYTES);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

async function adopt(restoreKey: string, link: "new" | "inherited"): Promise<Identity> {
  const deviceId = randomUUID();
  await writeRestoreKey(restoreKey);
  await saveAlertState({ install: { id: deviceId, link }, ...NOTHING_ACCEPTED });
  return { deviceId, restoreKey };
}

/** This install's ID and key, made on first use. A key without an ID is an earlier install's. */
export async function loadIdentity(): Promise<Identity> {
  const { data: restoreKey } = identitySchema.shape.restoreKey.safeParse(await readRestoreKey());
  if (!restoreKey) return adopt(await randomKey(), "new");
  const { install } = alertStore.read();
  return install ? { deviceId: install.id, restoreKey } : adopt(restoreKey, "inherited");
}

/** Leaves the old key to the install that now holds it, and starts again with no alerts. */
export async function startAnew(): Promise<Identity> {
  const identity = await adopt(await randomKey(), "new");
  await saveAlertState({ settings: null, unconfirmed: false });
  return identity;
}

export function signedBy({ deviceId, restoreKey }: Identity): { headers: Record<string, string> } {
  return {
    headers: { [IDENTITY_HEADERS.deviceId]: deviceId, [IDENTITY_HEADERS.restoreKey]: restoreKey },
  };
}
