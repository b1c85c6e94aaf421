import type { Readings } from "../../forecast/forecast";
import type { Conditions } from "../requirement";

/** Full marks for surf, beach and fishing at a shore that faces west. */
export const FINE_READINGS: Readings = {
  waveHeightM: 1,
  swellPeriodS: 15,
  swellDirDeg: 270,
  windSpeedKmh: 6,
  windDirDeg: 90,
  weatherCode: 0,
  seaTempC: 17,
  airTempC: 20,
  seaLevelM: 0.2,
};

/** A small, clean swell on a warm day. */
export const CALM_READINGS: Readings = {
  ...FINE_READINGS,
  waveHeightM: 0.8,
  swellPeriodS: 13,
  seaTempC: 18,
  airTempC: 22,
};

export function sampleConditions(
  readings: Partial<Readings> = {},
  around: Partial<Conditions> = {},
): Conditions {
  return {
    readings: { ...FINE_READINGS, ...readings },
    rainedAtMs: null,
    thunderHourBefore: false,
    mayHideThunder: false,
    tideMovement: 1,
    moonPhase: 0,
    ...around,
  };
}
