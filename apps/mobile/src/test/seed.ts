import type { Entitlement } from "@packages/domain/plan/entitlement";
import type { Profile } from "@packages/domain/profile/profile";
import { sampleProfile } from "@packages/domain/profile/test/sampleProfile";
import type { Spot } from "@packages/domain/spot/spot";

/** What is on the phone at launch. */
export type Seed = {
  /** Changes to the sample profile, or null for a first launch. */
  profile?: Partial<Profile> | null;
  spots?: Spot[];
  entitlement?: Entitlement;
  /** Any other entries, as raw text. */
  storage?: Record<string, string>;
};

export const SUBSCRIBED: Entitlement = {
  active: true,
  expiresAt: "2099-01-01T00:00:00.000Z",
  productId: "annual",
};

export function stored(data: unknown): string {
  return JSON.stringify({ version: 1, data });
}

export function storageEntries({ profile = {}, spots, entitlement, storage }: Seed) {
  return Object.entries({
    ...(profile && { profile: stored(sampleProfile(profile)) }),
    ...(spots && { spots: stored(spots) }),
    ...(entitlement && { entitlement: stored(entitlement) }),
    ...storage,
  });
}
