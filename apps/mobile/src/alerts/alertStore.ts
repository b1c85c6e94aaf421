import { z } from "zod";

import { alertSettingsSchema } from "@packages/domain/alert/alertSettings";

import { createDeviceStore } from "../repositories/deviceStore";

const alertStateSchema = z.object({
  /** new: the server is yet to hear of this install. inherited: its key came from a backup. */
  install: z.object({ id: z.string(), link: z.enum(["new", "inherited", "linked"]) }).nullable(),
  /** Null when the server is to hold none. */
  settings: alertSettingsSchema.nullable(),
  /** The server may or may not have the last change, since it did not answer in time. */
  unconfirmed: z.boolean(),
  /** What the server last accepted, as JSON, so that only a difference is sent. */
  acceptedPrefs: z.string(),
  acceptedPlan: z.string(),
  askedPermission: z.boolean(),
});

type AlertState = z.infer<typeof alertStateSchema>;

export const NOTHING_ACCEPTED = { acceptedPrefs: "null", acceptedPlan: "null" };

const FRESH_ALERT_STATE: AlertState = {
  install: null,
  settings: null,
  unconfirmed: false,
  ...NOTHING_ACCEPTED,
  askedPermission: false,
};

export const alertStore = createDeviceStore({
  key: "alerts",
  version: 1,
  schema: alertStateSchema,
  empty: FRESH_ALERT_STATE,
  // If it is damaged, the restore key brings the settings back from the server.
  expendable: true,
});

export async function mustSave(saving: Promise<boolean>): Promise<void> {
  if (!(await saving)) throw new Error("A store could not be written.");
}

export function saveAlertState(changes: Partial<AlertState>): Promise<void> {
  return mustSave(alertStore.update((state) => ({ ...state, ...changes })));
}
