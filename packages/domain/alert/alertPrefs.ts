import { z } from "zod";

import { ACTIVITIES } from "../activity/activity";
import { regionNear } from "../region/region";
import { unitsSchema } from "../units/units";
import { alertSettingsSchema } from "./alertSettings";

const MAX_SITES = 50 + ACTIVITIES.length;

/** A chosen spot, or the home coast, which is listed once for each activity. */
const watchedSiteSchema = z
  .object({
    id: z.string().regex(/^[\w-]{1,64}$/, "must be 1 to 64 letters, digits or dashes"),
    name: z.string().min(1).max(80).nullable(),
    activity: z.enum(ACTIVITIES),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    facingDeg: z.int().min(0).max(359),
    maxTideM: z.number().nullable().default(null),
    regionId: z.string().max(64).optional(),
    createdAt: z.iso.datetime({ offset: true }).optional(),
  })
  .refine((site) => regionNear(site) !== null, "is outside the supported coast");

export type WatchedSite = z.infer<typeof watchedSiteSchema>;

/** The settings, with all that the server needs to score, word and restore them. */
export const alertPrefsSchema = alertSettingsSchema.extend({
  timezone: z.string().max(64),
  spots: z
    .array(watchedSiteSchema)
    .max(MAX_SITES)
    .refine(
      (sites) => new Set(sites.map((site) => `${site.id} ${site.activity}`)).size === sites.length,
      "lists a spot twice",
    ),
  favourites: z.array(z.enum(ACTIVITIES)).max(ACTIVITIES.length),
  units: unitsSchema,
});

export type AlertPrefs = z.infer<typeof alertPrefsSchema>;
