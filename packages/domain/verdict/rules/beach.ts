import { isLightRain, isRain, isSnow } from "../../weather/weatherCode";
import { type Requirement, ramp } from "../requirement";
import { gentleWind, noBigWaves, noThunder } from "./hazards";

/** The sand is fully out once the sea is this far below the beach's limit. */
const EXPOSED_BELOW_M = 0.5;

export type BeachAccess = "exposed" | "narrow" | "covered";

export function beachAccess(seaLevelM: number | null, maxTideM: number | null): BeachAccess | null {
  if (seaLevelM === null || maxTideM === null) return null;
  if (seaLevelM > maxTideM) return "covered";
  return seaLevelM > maxTideM - EXPOSED_BELOW_M ? "narrow" : "exposed";
}

const dryWeather: Requirement = {
  factor: "weather",
  need: {},
  pointsLost({ readings: { weatherCode } }) {
    if (weatherCode === null) return null;
    return isRain(weatherCode) ? 25 : 0;
  },
  limit(hour, siting) {
    const hazard = noThunder.limit(hour, siting);
    const { weatherCode } = hour.readings;
    if (hazard?.kind === "unsafe" || !isRain(weatherCode)) return hazard;
    return isLightRain(weatherCode)
      ? { kind: "spoiled", cause: "lightRain" }
      : { kind: "pointless", cause: isSnow(weatherCode) ? "snow" : "rain" };
  },
  shortfall: () => "rain",
};

const tide: Requirement = {
  factor: "tide",
  need: {},
  pointsLost({ readings: { seaLevelM } }, { maxTideM }) {
    if (seaLevelM === null || maxTideM === null) return null;
    return seaLevelM > maxTideM ? 50 : 25 * ramp(seaLevelM, maxTideM - EXPOSED_BELOW_M, maxTideM);
  },
  limit: ({ readings }, { maxTideM }) =>
    beachAccess(readings.seaLevelM, maxTideM) === "covered"
      ? { kind: "pointless", cause: "covered" }
      : null,
  shortfall: () => "highTide",
};

export const BEACH_REQUIREMENTS: readonly Requirement[] = [
  dryWeather,
  noBigWaves,
  tide,
  gentleWind(25),
];
