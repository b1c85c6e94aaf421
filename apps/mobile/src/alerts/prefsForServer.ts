import { ACTIVITIES } from "@packages/domain/activity/activity";
import { type AlertPrefs, alertPrefsSchema } from "@packages/domain/alert/alertPrefs";
import type { AlertSettings } from "@packages/domain/alert/alertSettings";
import { HOME_COAST_ID, homeCoastSite } from "@packages/domain/spot/site";

import { currentValue } from "../forecast/keptReply";
import { coastReply } from "../forecast/replies";
import { profileStore } from "../repositories/profileStore";
import { spotStore } from "../repositories/spotStore";

export function withoutDeletedSpots(settings: AlertSettings): AlertSettings {
  const existing = [HOME_COAST_ID, ...spotStore.read().map(({ id }) => id)];
  return { ...settings, spotIds: settings.spotIds.filter((id) => existing.includes(id)) };
}

/** Only the chosen spots leave the phone, and of home only its coast. */
export async function prefsForServer(chosen: AlertSettings): Promise<AlertPrefs> {
  const profile = profileStore.read();
  const coast =
    profile && chosen.spotIds.includes(HOME_COAST_ID) && (await currentValue(coastReply(profile)));
  const settings = withoutDeletedSpots(chosen);
  return alertPrefsSchema.parse({
    ...settings,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    spots: [
      ...spotStore.read().filter(({ id }) => settings.spotIds.includes(id)),
      ...(coast ? ACTIVITIES.map((activity) => homeCoastSite(coast, activity)) : []),
    ],
    favourites: profile?.favourites,
    units: profile?.units,
  });
}
