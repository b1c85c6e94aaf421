import { z } from "zod";

import { alertSettingsSchema } from "@packages/domain/alert/alertSettings";
import { isEntitled } from "@packages/domain/plan/entitlement";
import { type Restored, restoredSchema } from "@packages/types/alert";
import type { Identity } from "@packages/types/device";

import { askServer, ServerTrouble } from "../api/askServer";
import { entitlementStore } from "../repositories/entitlementStore";
import { createObservable } from "../repositories/observable";
import { restoreSpots } from "../repositories/spotStore";
import { alertStore, mustSave, NOTHING_ACCEPTED, saveAlertState } from "./alertStore";
import { loadIdentity, signedBy, startAnew } from "./identity";

/** Whether another install was found to have restored this one's alerts. */
export const movedAway = createObservable(false);

function isRefusal(error: unknown, status: number): boolean {
  return error instanceof ServerTrouble && error.status === status;
}

export function isStranger(error: unknown): boolean {
  return isRefusal(error, 401);
}

/** For when the server no longer knows this install: all is registered and sent afresh. */
export function unlink(): Promise<void> {
  const { install } = alertStore.read();
  return saveAlertState({ install: install && { ...install, link: "new" }, ...NOTHING_ACCEPTED });
}

/** Has the next sync restore from the server, as after a reinstall, before it sends anything. */
export function restoreAtNextSync(): Promise<void> {
  return saveAlertState({ install: null });
}

/** The settings come last, so that a restore cut short runs again. */
async function takeOver({ prefs, entitlement }: Restored, id: string): Promise<void> {
  if (prefs) await mustSave(restoreSpots(prefs.spots));
  if (entitlement.active && !isEntitled(entitlementStore.read(), Date.now())) {
    await mustSave(entitlementStore.update(() => entitlement));
  }
  const here = alertStore.read();
  const settings = here.unconfirmed ? here.settings : prefs && alertSettingsSchema.parse(prefs);
  await saveAlertState({
    install: { id, link: "linked" },
    settings,
    acceptedPlan: JSON.stringify(entitlement),
  });
}

/** False if the server does not know the key. */
async function restore(identity: Identity, pushToken: string | null): Promise<boolean> {
  try {
    const restored = await askServer(
      (api) => api.restore.$post({ json: { pushToken } }, signedBy(identity)),
      restoredSchema,
    );
    await takeOver(restored, identity.deviceId);
    return true;
  } catch (error) {
    if (isStranger(error)) return false;
    throw error;
  }
}

async function register(identity: Identity): Promise<Identity> {
  const reply = z.object({ deviceId: z.string() });
  await askServer((api) => api.devices.$post({ json: identity }), reply);
  await saveAlertState({ install: { id: identity.deviceId, link: "linked" } });
  return identity;
}

async function link(getToken: () => Promise<string | null>): Promise<Identity> {
  const identity = await loadIdentity();
  const state = alertStore.read().install?.link;
  if (state === "linked") return identity;
  if (state === "inherited" && (await restore(identity, await getToken()))) return identity;
  try {
    return await register(identity);
  } catch (error) {
    if (!isRefusal(error, 409)) throw error;
    movedAway.set(true);
    return register(await startAnew());
  }
}

/**
 * Runs a task once the server knows this install. An inherited key is restored first, so a new
 * install's empty settings can never replace the old ones.
 */
export async function whenLinked(
  getToken: () => Promise<string | null>,
  task: (identity: Identity) => Promise<void>,
): Promise<void> {
  try {
    await task(await link(getToken));
  } catch (error) {
    if (!isStranger(error)) throw error;
    await unlink();
    await task(await link(getToken));
  }
}
