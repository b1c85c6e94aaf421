import { z } from "zod";

export const FREE_DAYS = 3;
export const SUBSCRIBER_DAYS = 10;

export const entitlementSchema = z.object({
  active: z.boolean(),
  expiresAt: z.iso.datetime().nullable(),
  productId: z.string(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function isEntitled(entitlement: Entitlement | null, nowMs: number): boolean {
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || Date.parse(entitlement.expiresAt) > nowMs;
}

/** How many local days the user may see, today included. */
export function daysInPlan(entitlement: Entitlement | null, nowMs: number): number {
  return isEntitled(entitlement, nowMs) ? SUBSCRIBER_DAYS : FREE_DAYS;
}
