import { z } from "zod";

import { alertPrefsSchema } from "@packages/domain/alert/alertPrefs";
import { type AlertSettings, wantsPushes } from "@packages/domain/alert/alertSettings";
import { entitlementSchema } from "@packages/domain/plan/entitlement";
import { translator } from "@packages/i18n/translator";
import type { Identity } from "@packages/types/device";

import { askServer, ServerTrouble } from "../api/askServer";
import { entitlementStore } from "../repositories/entitlementStore";
import { createObservable } from "../repositories/observable";
import { spotStore } from "../repositories/spotStore";
import { alertStore, saveAlertState } from "./alertStore";
import { signedBy } from "./identity";
import { localPush as push } from "./localPush";
import { prefsForServer, withoutDeletedSpots } from "./prefsForServer";
import { whenLinked } from "./serverLink";

/** Null settings are none at all: the server deletes what it has. */
export type SettingsChange = (settings: AlertSettings | null) => AlertSettings | null;

/** Why the server is behind this device, if it is. */
export const syncTrouble = createObservable<string | null>(null);

export const lacksPermission = createObservable(false);

let lastTurn: Promise<unknown> = Promise.resolve();
let waitingSync: Promise<void> | null = null;
let isAsking = false;

/** A request may reach the server though its reply is lost, or the app is closed before it comes. */
const IN_DOUBT = { acceptedPrefs: "" };

/** One exchange at a time, so that an older state never lands on top of a newer one. */
function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(task);
  lastTurn = turn.catch(() => {});
  return turn;
}

export function causeOf(error: unknown): string {
  return error instanceof ServerTrouble ? error.message : translator.t("alerts:sync.storage");
}

async function sendSettings(
  identity: Identity,
  settings: AlertSettings | null,
  { evenIfSame = false } = {},
): Promise<void> {
  const json = settings && {
    ...(await prefsForServer(settings)),
    pushToken: await push.getToken(),
  };
  const acceptedPrefs = JSON.stringify(json);
  const state = alertStore.read();
  if (!evenIfSame && !state.unconfirmed && state.acceptedPrefs === acceptedPrefs) return;

  await saveAlertState(IN_DOUBT);
  const signed = signedBy(identity);
  if (json) await askServer((api) => api.alerts.$put({ json }, signed), alertPrefsSchema);
  else await askServer((api) => api.alerts.$delete({}, signed), z.void());
  await saveAlertState({ settings, acceptedPrefs, unconfirmed: false });
}

/** The sandbox purchase is made on the device, so the device tells the server of it. */
async function sendPlan(identity: Identity): Promise<void> {
  const json = entitlementStore.read();
  const acceptedPlan = JSON.stringify(json);
  if (json === null || alertStore.read().acceptedPlan === acceptedPlan) return;
  await askServer((api) => api.entitlement.$put({ json }, signedBy(identity)), entitlementSchema);
  await saveAlertState({ acceptedPlan });
}

async function dropDeletedSpots(): Promise<void> {
  const { settings, install } = alertStore.read();
  // Until a restore is in, a spot that is not here may have been lost, and not deleted.
  if (!install || install.link === "inherited") return;
  const kept = settings && withoutDeletedSpots(settings);
  if (kept?.spotIds.length !== settings?.spotIds.length) await saveAlertState({ settings: kept });
}

/** Shows the system's prompt. Nothing waits for it, since the user may leave it open. */
export async function askPermission(): Promise<void> {
  if (isAsking) return;
  isAsking = true;
  await push.requestPermission().catch(() => false);
  await alertStore.update((state) => ({ ...state, askedPermission: true }));
  isAsking = false;
  await syncAlerts();
}

export function askPermissionOnce(settings: AlertSettings | null): void {
  if (settings && wantsPushes(settings) && !alertStore.read().askedPermission) void askPermission();
}

/** Brings the server up to date with this device, sending only what differs. Never rejects. */
export function syncAlerts(): Promise<void> {
  waitingSync ??= inTurn(async () => {
    waitingSync = null;
    try {
      await dropDeletedSpots();
      lacksPermission.set(alertStore.read().askedPermission && (await push.getToken()) === null);
      await whenLinked(push.getToken, async (identity) => {
        // A reinstall takes the permission away from alerts that the user had turned on.
        askPermissionOnce(alertStore.read().settings);
        await sendSettings(identity, alertStore.read().settings);
        await sendPlan(identity);
      });
      syncTrouble.set(null);
    } catch (error) {
      syncTrouble.set(causeOf(error));
    }
  });
  return waitingSync;
}

/** Someone whose alerts watch all their spots expects the same of a new one. Never rejects. */
export async function watchNewSpot(id: string): Promise<void> {
  const earlier = spotStore.read().filter((spot) => spot.id !== id);
  await inTurn(() =>
    alertStore.update((state) => {
      const { settings } = state;
      if (!settings?.spotIds.length || settings.spotIds.includes(id)) return state;
      if (!earlier.every((spot) => settings.spotIds.includes(spot.id))) return state;
      return { ...state, settings: { ...settings, spotIds: [...settings.spotIds, id] } };
    }),
  );
  await syncAlerts();
}

/** A timeout keeps the change, not synced. Any other failure changes nothing, and rejects. */
export function changeAlerts(change: SettingsChange): Promise<void> {
  const changed = (): AlertSettings | null => change(alertStore.read().settings);
  return inTurn(async () => {
    try {
      await whenLinked(push.getToken, (identity) =>
        sendSettings(identity, changed(), { evenIfSame: true }),
      );
      void syncAlerts();
    } catch (error) {
      const isSlow = error instanceof ServerTrouble && error.kind === "timeout";
      // Until a restore is in, there is nothing to keep the change on top of.
      if (!isSlow || alertStore.read().install?.link === "inherited") throw error;
      await saveAlertState({ settings: changed(), unconfirmed: true });
      syncTrouble.set(error.message);
    }
  });
}
