import { z } from "zod";

import { ACTIVITIES } from "@packages/domain/activity/activity";
import { alertPrefsSchema } from "@packages/domain/alert/alertPrefs";
import { ALERT_KINDS } from "@packages/domain/alert/alertSettings";
import { entitlementSchema } from "@packages/domain/plan/entitlement";

/** Null while the user has not allowed notifications. */
const pushToken = z
  .string()
  .regex(/^[!-~]{1,512}$/, "must be 1 to 512 printable ASCII characters")
  .nullable()
  .default(null);

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const saveAlertsSchema = alertPrefsSchema
  .extend({ pushToken })
  .refine(({ timezone }) => isTimeZone(timezone), {
    path: ["timezone"],
    error: "must be a time zone such as Europe/Lisbon",
  })
  .refine(({ spotIds, spots }) => spotIds.every((id) => spots.some((spot) => spot.id === id)), {
    path: ["spotIds"],
    error: "names a spot that is not in spots",
  });

export const restoreSchema = z.object({ pushToken });

export const restoredSchema = z.object({
  prefs: alertPrefsSchema.nullable(),
  entitlement: entitlementSchema,
});

export type Restored = z.infer<typeof restoredSchema>;

const pushSchema = z.object({
  id: z.int(),
  sentAt: z.iso.datetime(),
  kind: z.enum([...ALERT_KINDS, "digest"]),
  /** The tab that a tap opens. */
  activity: z.enum(ACTIVITIES),
  title: z.string(),
  body: z.string(),
});

export const waitingPushesSchema = z.object({ pushes: z.array(pushSchema) });

export type SentPush = z.infer<typeof pushSchema>;
