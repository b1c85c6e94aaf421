import { z } from "zod";

import type { Activity } from "../activity/activity";

export const ALERT_KINDS = ["swell", "visibility", "beach"] as const;

export type AlertKind = (typeof ALERT_KINDS)[number];

export type PushKind = AlertKind | "digest";

/** Each alert watches the chosen spots of one activity. */
export const WATCHED_ACTIVITY: Record<AlertKind, Activity> = {
  swell: "surf",
  visibility: "dive",
  beach: "beach",
};

function metresUpTo(limit: number): z.ZodNullable<z.ZodNumber> {
  const error = `must be above 0 and at most ${limit} m, or null for off`;
  return z.number(error).positive(error).max(limit, error).nullable();
}

/** What the user chooses on the Alerts screen. */
export const alertSettingsSchema = z.object({
  swellThresholdM: metresUpTo(35),
  visMinM: metresUpTo(20),
  beachWindows: z.boolean(),
  digest: z.boolean().default(false),
  digestTime: z.iso.time({ precision: -1, error: "must be a time such as 06:30" }),
  spotIds: z.array(z.string()),
});

export type AlertSettings = z.infer<typeof alertSettingsSchema>;

export const ALERTS_OFF: AlertSettings = {
  swellThresholdM: null,
  visMinM: null,
  beachWindows: false,
  digest: false,
  digestTime: "06:30",
  spotIds: [],
};

export function enabledAlerts(settings: AlertSettings): AlertKind[] {
  const isOn = {
    swell: settings.swellThresholdM !== null,
    visibility: settings.visMinM !== null,
    beach: settings.beachWindows,
  };
  return ALERT_KINDS.filter((kind) => isOn[kind]);
}

export function wantsPushes(settings: AlertSettings): boolean {
  return settings.digest || enabledAlerts(settings).length > 0;
}

/** What is switched on but can never be sent, for want of a spot of its activity. */
export function silentKinds(
  settings: AlertSettings,
  watched: readonly Activity[],
  favourites: readonly Activity[],
): PushKind[] {
  const alerts = enabledAlerts(settings).filter(
    (kind) => !watched.includes(WATCHED_ACTIVITY[kind]),
  );
  const hasFavourite = favourites.some((activity) => watched.includes(activity));
  return settings.digest && !hasFavourite ? [...alerts, "digest"] : alerts;
}
