import type { Readings } from "../../forecast/forecast";
import { angleBetween, RADIANS_PER_DEGREE } from "../../geo/angles";
import { type Requirement, ramp } from "../requirement";
import { onshoreness, windAspect } from "../windAspect";
import { noThunder, STRONG_WIND_KMH, waveHazard, windHazard } from "./hazards";

const FLAT_M = 0.3;
const BEST_FROM_M = 0.6;
const BEST_TO_M = 2.5;
const UNSAFE_WAVES_M = 4;

const height: Requirement = {
  factor: "waves",
  need: { min: BEST_FROM_M, max: BEST_TO_M, unsafeFrom: UNSAFE_WAVES_M },
  pointsLost: ({ readings: { waveHeightM: metres } }) =>
    metres === null
      ? null
      : 35 * (ramp(metres, BEST_FROM_M, FLAT_M) + ramp(metres, BEST_TO_M, UNSAFE_WAVES_M)),
  limit: ({ readings: { waveHeightM: metres } }) =>
    metres !== null && metres <= FLAT_M
      ? { kind: "pointless", cause: "flat" }
      : waveHazard(metres, UNSAFE_WAVES_M),
  shortfall: ({ readings: { waveHeightM: metres } }) =>
    metres !== null && metres > BEST_TO_M ? "largeWaves" : "smallWaves",
};

const CHOP_S = 6;
const GROUNDSWELL_S = 14;

const period: Requirement = {
  factor: "period",
  need: { min: GROUNDSWELL_S },
  pointsLost: ({ readings: { swellPeriodS: seconds } }) =>
    seconds === null ? null : 25 * ramp(seconds, GROUNDSWELL_S, CHOP_S),
  limit: ({ readings: { swellPeriodS: seconds } }) =>
    seconds !== null && seconds <= CHOP_S ? { kind: "spoiled", cause: "shortPeriod" } : null,
  shortfall: () => "weakPeriod",
};

const direction: Requirement = {
  factor: "direction",
  need: {},
  pointsLost({ readings: { swellDirDeg } }, { facingDeg }) {
    if (swellDirDeg === null) return null;
    return (
      20 * (1 - Math.max(0, Math.cos(angleBetween(swellDirDeg, facingDeg) * RADIANS_PER_DEGREE)))
    );
  },
  limit({ readings: { swellDirDeg } }, { facingDeg }) {
    if (swellDirDeg === null) return null;
    const angle = angleBetween(swellDirDeg, facingDeg);
    if (angle >= 135) return { kind: "pointless", cause: "swellBlocked" };
    return angle >= 90 ? { kind: "spoiled", cause: "swellPassing" } : null;
  },
  shortfall: () => "swellAtAngle",
};

const CALM_KMH = 10;
const BLOWN_OUT_KMH = 30;
const UNSAFE_WIND_KMH = 50;

/** 0 for clean faces, 1 for blown out. A calm needs no direction. */
function windDamage({ windSpeedKmh: kmh, windDirDeg }: Readings, facingDeg: number): number | null {
  if (kmh === null) return null;
  if (kmh <= CALM_KMH) return 0;
  if (windDirDeg === null) return null;
  const onshoreKmh = onshoreness(windDirDeg, facingDeg) * (kmh - CALM_KMH);
  return ramp(onshoreKmh, 0, BLOWN_OUT_KMH - CALM_KMH);
}

const wind: Requirement = {
  factor: "wind",
  need: { max: CALM_KMH, unsafeFrom: UNSAFE_WIND_KMH },
  pointsLost({ readings }, { facingDeg }) {
    const damage = windDamage(readings, facingDeg);
    return damage === null ? null : 20 * damage;
  },
  limit({ readings }, { facingDeg }) {
    const kmh = readings.windSpeedKmh;
    const hazard = windHazard(kmh, UNSAFE_WIND_KMH);
    if (hazard || kmh === null || kmh < BLOWN_OUT_KMH) return hazard;
    if (windDamage(readings, facingDeg) === 1) return { kind: "pointless", cause: "blownOut" };
    return kmh >= STRONG_WIND_KMH ? { kind: "spoiled", cause: "windy" } : null;
  },
  shortfall: ({ readings: { windDirDeg } }, { facingDeg }) =>
    windDirDeg !== null && windAspect(windDirDeg, facingDeg) === "cross"
      ? "crossWind"
      : "onshoreWind",
};

export const SURF_REQUIREMENTS: readonly Requirement[] = [
  noThunder,
  height,
  period,
  direction,
  wind,
];
