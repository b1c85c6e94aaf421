import type { Profile } from "../profile";

/** A home at La Jolla, with every favourite and metric units. */
export function sampleProfile(changes: Partial<Profile> = {}): Profile {
  return {
    id: "0b7c1f5e-52d4-4c0a-9f43-6a1d2e8b7c90",
    homeLat: 32.86,
    homeLon: -117.26,
    regionId: "socal",
    favourites: ["surf", "beach", "dive", "fish"],
    units: { height: "m", temp: "C", wind: "kmh" },
    locationSource: "manual",
    onboarded: true,
    usageReporting: true,
    crashReporting: true,
    ...changes,
  };
}
