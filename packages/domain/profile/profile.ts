import { z } from "zod";

import { ACTIVITIES } from "../activity/activity";
import { unitsSchema } from "../units/units";

export const profileSchema = z.object({
  id: z.string(),
  homeLat: z.number().min(-90).max(90),
  homeLon: z.number().min(-180).max(180),
  regionId: z.string(),
  favourites: z.array(z.enum(ACTIVITIES)).min(1),
  units: unitsSchema,
  locationSource: z.enum(["gps", "manual"]),
  onboarded: z.boolean(),
  usageReporting: z.boolean(),
  crashReporting: z.boolean(),
});

export type Profile = z.infer<typeof profileSchema>;
