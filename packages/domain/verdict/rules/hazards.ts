import { isThunder } from "../../weather/weatherCode";
import { type Limit, type Requirement, ramp } from "../requirement";

/** 22 kn, Beaufort 6: about where small-craft advisories begin. */
export const STRONG_WIND_KMH = 41;

const UNCHECKED: Limit = { kind: "unchecked", cause: "noReading" };

export function windHazard(kmh: number | null, unsafeFrom: number): Limit | null {
  if (kmh === null) return UNCHECKED;
  return kmh >= unsafeFrom ? { kind: "unsafe", cause: "strongWind" } : null;
}

export function waveHazard(metres: number | null, unsafeFrom: number): Limit | null {
  if (metres === null) return UNCHECKED;
  return metres >= unsafeFrom ? { kind: "unsafe", cause: "bigWaves" } : null;
}

export const noThunder: Requirement = {
  factor: "weather",
  need: {},
  pointsLost: () => 0,
  limit({ readings, thunderHourBefore, mayHideThunder }) {
    if (isThunder(readings.weatherCode)) return { kind: "unsafe", cause: "thunder" };
    if (thunderHourBefore) return { kind: "unsafe", cause: "recentThunder" };
    return readings.weatherCode === null || mayHideThunder ? UNCHECKED : null;
  },
  shortfall: () => "thunder",
};

const SHORE_WAVES_UNSAFE_M = 3;

/** On the sand or fishing, waves earn no points and matter only as a hazard. */
export const noBigWaves: Requirement = {
  factor: "waves",
  need: { unsafeFrom: SHORE_WAVES_UNSAFE_M },
  pointsLost: () => 0,
  limit: ({ readings }) => waveHazard(readings.waveHeightM, SHORE_WAVES_UNSAFE_M),
  shortfall: () => "bigWaves",
};

const PLEASANT_WIND_KMH = 20;
const UNPLEASANT_WIND_KMH = 35;

/** The beach and fishing ask the same of the wind, and weigh it differently. */
export function gentleWind(points: number): Requirement {
  return {
    factor: "wind",
    need: { max: PLEASANT_WIND_KMH, unsafeFrom: STRONG_WIND_KMH },
    pointsLost: ({ readings: { windSpeedKmh: kmh } }) =>
      kmh === null ? null : points * ramp(kmh, PLEASANT_WIND_KMH, UNPLEASANT_WIND_KMH),
    limit({ readings: { windSpeedKmh: kmh } }) {
      const isUnpleasant = kmh !== null && kmh >= UNPLEASANT_WIND_KMH;
      return (
        windHazard(kmh, STRONG_WIND_KMH) ??
        (isUnpleasant ? { kind: "spoiled", cause: "windy" } : null)
      );
    },
    shortfall: () => "breezy",
  };
}
