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

export function sampleConditions(
  readings: Partial<Readings> = {},
  around: Partial<Conditions> = {},
): Conditions {
  return {
    readings: { ...FINE_READINGS, ...readings },
    rainedAtMs: null,
    thunderHourBefore: false,
    tideMovement: 1,
    moonPhase: 0,
    ...around,
  };
}
