import { z } from "zod";

import { ACTIVITIES } from "../activity/activity";
import { regionNear } from "../region/region";
import { MAX_SPOTS, spotSchema } from "../spot/spot";
import { unitsSchema } from "../units/units";
import { alertSettingsSchema } from "./alertSettings";

const MAX_SITES = MAX_SPOTS + ACTIVITIES.length;

/** A chosen spot, or the home coast, which is listed once for each activity. */
const watchedSiteSchema = spotSchema
  .pick({ activity: true, lat: true, lon: true, facingDeg: true })
  .extend({
    id: z.string().regex(/^[\w-]{1,64}$/, "must be 1 to 64 letters, digits or dashes"),
    name: spotSchema.shape.name.nullable(),
    // The home coast's is an estimate, which may lie outside the form's range.
    maxTideM: z.number().nullable().default(null),
  })
  .refine((site) => regionNear(site) !== null, "is outside the supported coast");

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
