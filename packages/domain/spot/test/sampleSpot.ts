import type { Spot } from "../spot";

let made = 0;

/** A west-facing surf spot near the sample profile's home, with an ID of its own. */
export function sampleSpot(changes: Partial<Spot> = {}): Spot {
  made += 1;
  return {
    id: `00000000-0000-4000-8000-${String(made).padStart(12, "0")}`,
    name: "North Reef",
    activity: "surf",
    lat: 32.8665,
    lon: -117.2555,
    facingDeg: 270,
    maxTideM: changes.activity === "beach" ? 1.2 : null,
    regionId: "socal",
    createdAt: "2024-01-01T00:00:00.000Z",
    ...changes,
  };
}
