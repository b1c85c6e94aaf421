import type { Readings } from "../../forecast/forecast";
import { GOOD_FROM, gradeOf, MARGINAL_FROM } from "../grade";
import { type Conditions, type Requirement, ramp } from "../requirement";
import { noThunder, STRONG_WIND_KMH, waveHazard, windHazard } from "./hazards";

export const CLEAREST_M = 15;
const MURKIEST_M = 1;
const LOST_PER_WAVE_M = 4;
const LOST_PER_KMH = 0.09;
const LEFT_AFTER_RAIN = 0.7;
const GOOD_VISIBILITY_M = 8;
const MARGINAL_VISIBILITY_M = 4;
const UNSAFE_WAVES_M = 2;

/** The most that can be seen, before any rain. */
function dryVisibility({ waveHeightM, windSpeedKmh }: Readings): number | null {
  if (waveHeightM === null || windSpeedKmh === null) return null;
  return Math.max(
    MURKIEST_M,
    CLEAREST_M - LOST_PER_WAVE_M * waveHeightM - LOST_PER_KMH * windSpeedKmh,
  );
}

export type Visibility = { minM: number; maxM: number };

export function visibilityOf({ readings, rainedAtMs }: Conditions): Visibility | null {
  const dryM = dryVisibility(readings);
  if (dryM === null) return null;
  const maxM = rainedAtMs === null ? dryM : dryM * LEFT_AFTER_RAIN;
  return { minM: 0.6 * maxM, maxM };
}

/** Rounded down, so that the score turns good at exactly the visibility that does. */
function visibilityScore(metres: number): number {
  const score =
    MARGINAL_FROM * ramp(metres, 0, MARGINAL_VISIBILITY_M) +
    (GOOD_FROM - MARGINAL_FROM) * ramp(metres, MARGINAL_VISIBILITY_M, GOOD_VISIBILITY_M) +
    (100 - GOOD_FROM) * ramp(metres, GOOD_VISIBILITY_M, CLEAREST_M);
  return Math.floor(score + 1e-9);
}

/** The score is no sum, so waves and wind share its loss in proportion to the metres each costs. */
function shareOfLoss(costM: number, readings: Readings): number {
  const dryM = dryVisibility(readings);
  if (dryM === null || costM === 0) return 0;
  const totalM =
    LOST_PER_WAVE_M * (readings.waveHeightM ?? 0) + LOST_PER_KMH * (readings.windSpeedKmh ?? 0);
  return (100 - visibilityScore(dryM)) * (costM / totalM);
}

const calmSea: Requirement = {
  factor: "waves",
  need: { unsafeFrom: UNSAFE_WAVES_M },
  pointsLost: ({ readings }) =>
    readings.waveHeightM === null
      ? null
      : shareOfLoss(LOST_PER_WAVE_M * readings.waveHeightM, readings),
  limit: ({ readings }) => waveHazard(readings.waveHeightM, UNSAFE_WAVES_M),
  shortfall: () => "stirredByWaves",
};

const calmAir: Requirement = {
  factor: "wind",
  need: { unsafeFrom: STRONG_WIND_KMH },
  pointsLost: ({ readings }) =>
    readings.windSpeedKmh === null
      ? null
      : shareOfLoss(LOST_PER_KMH * readings.windSpeedKmh, readings),
  limit: ({ readings }) => windHazard(readings.windSpeedKmh, STRONG_WIND_KMH),
  shortfall: () => "stirredByWind",
};

/** The scores without and with the rain factor, where it applies. */
function scoresAroundRain({
  readings,
  rainedAtMs,
}: Conditions): { dry: number; wet: number } | null {
  const dryM = rainedAtMs === null ? null : dryVisibility(readings);
  return dryM === null
    ? null
    : { dry: visibilityScore(dryM), wet: visibilityScore(dryM * LEFT_AFTER_RAIN) };
}

const noRunoff: Requirement = {
  factor: "runoff",
  need: {},
  pointsLost(hour) {
    const scores = scoresAroundRain(hour);
    return scores ? scores.dry - scores.wet : 0;
  },
  // The score is already under this cap. It puts the rain first when the rain costs a grade.
  limit(hour) {
    const scores = scoresAroundRain(hour);
    return scores && gradeOf(scores.wet) !== gradeOf(scores.dry)
      ? { kind: "spoiled", cause: "runoff" }
      : null;
  },
  shortfall: () => "runoff",
};

export const DIVE_REQUIREMENTS: readonly Requirement[] = [noThunder, calmSea, calmAir, noRunoff];
