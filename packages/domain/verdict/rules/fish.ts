import { type Requirement, ramp } from "../requirement";
import { gentleWind, noBigWaves, noThunder } from "./hazards";

const movingTide: Requirement = {
  factor: "tideFlow",
  need: {},
  pointsLost: ({ tideMovement }) => (tideMovement === null ? null : 30 * (1 - tideMovement)),
  limit: () => null,
  shortfall: () => "slackTide",
};

const newOrFullMoon: Requirement = {
  factor: "moon",
  need: {},
  pointsLost: ({ moonPhase }) => 25 * (1 - Math.abs(Math.cos(2 * Math.PI * moonPhase))),
  limit: () => null,
  shortfall: () => "weakMoon",
};

const BEST_FROM_C = 12;
const BEST_TO_C = 24;

const mildWater: Requirement = {
  factor: "water",
  need: { min: BEST_FROM_C, max: BEST_TO_C },
  pointsLost: ({ readings: { seaTempC: celsius } }) =>
    celsius === null ? null : 25 * (ramp(celsius, BEST_FROM_C, 4) + ramp(celsius, BEST_TO_C, 32)),
  limit: () => null,
  shortfall: ({ readings: { seaTempC: celsius } }) =>
    celsius !== null && celsius > BEST_TO_C ? "warmWater" : "coldWater",
};

export const FISH_REQUIREMENTS: readonly Requirement[] = [
  noThunder,
  noBigWaves,
  movingTide,
  newOrFullMoon,
  mildWater,
  gentleWind(20),
];
