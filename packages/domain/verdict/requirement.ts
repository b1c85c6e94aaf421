import type { Readings } from "../forecast/forecast";
import type { Site } from "../spot/site";

/** One hour's readings, with what the hours around it add. */
export type Conditions = {
  readings: Readings;
  /** The latest hour with rain, of this one and the 48 before. */
  rainedAtMs: number | null;
  thunderHourBefore: boolean;
  /** Rain in this hour or the last, from a source that cannot tell a thunderstorm from other rain. */
  mayHideThunder: boolean;
  /** The change in sea level over the hour, as a share of that day's largest. */
  tideMovement: number | null;
  moonPhase: number;
};

export type Siting = Pick<Site, "facingDeg" | "maxTideM">;

export type Factor =
  | "waves"
  | "period"
  | "direction"
  | "wind"
  | "weather"
  | "tide"
  | "tideFlow"
  | "runoff"
  | "moon"
  | "water";

/** What is wrong with a factor. */
export type Cause =
  | "thunder"
  | "recentThunder"
  | "strongWind"
  | "bigWaves"
  | "flat"
  | "smallWaves"
  | "largeWaves"
  | "shortPeriod"
  | "weakPeriod"
  | "swellBlocked"
  | "swellPassing"
  | "swellAtAngle"
  | "blownOut"
  | "onshoreWind"
  | "crossWind"
  | "windy"
  | "breezy"
  | "covered"
  | "highTide"
  | "rain"
  | "lightRain"
  | "snow"
  | "stirredByWaves"
  | "stirredByWind"
  | "runoff"
  | "slackTide"
  | "weakMoon"
  | "coldWater"
  | "warmWater"
  | "noReading";

/** A cap on the score, for what a weighted sum would wave through. */
export type Limit = {
  cause: Cause;
  /**
   * unsafe: a hazard. pointless: a need that is not met at all. Both are poor.
   * spoiled: a need that is barely met. unchecked: a hazard's reading is missing. Neither is good.
   */
  kind: "unsafe" | "pointless" | "spoiled" | "unchecked";
};

/** In the factor's own unit: the range that earns full marks, and where the hazard begins. */
export type Need = { min?: number; max?: number; unsafeFrom?: number };

/** One thing that an activity asks of the sea. A score is 100 less every requirement's loss. */
export type Requirement = {
  factor: Factor;
  need: Need;
  /** Null when the formula needs a reading that is missing. */
  pointsLost(hour: Conditions, siting: Siting): number | null;
  limit(hour: Conditions, siting: Siting): Limit | null;
  /** Why points are lost when no limit applies. */
  shortfall(hour: Conditions, siting: Siting): Cause;
};

/** 0 at `zeroAt`, 1 at `oneAt`, straight between them and level beyond. */
export function ramp(value: number, zeroAt: number, oneAt: number): number {
  const share = (value - zeroAt) / (oneAt - zeroAt);
  // Comparisons, since calls to Math.min and Math.max are slow without a JIT.
  if (share <= 0) return 0;
  if (share >= 1) return 1;
  return share;
}
