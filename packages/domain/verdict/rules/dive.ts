import { GOOD_FROM, MARGINAL_FROM } from "../grade";
import { type Conditions, type Requirement, ramp } from "../requirement";
import { noThunder, STRONG_WIND_KMH, waveHazard, windHazard } from "./hazards";

const CLEAREST_M = 15;
const MURKIEST_M = 1;
const LOST_PER_WAVE_M = 4;
const LOST_PER_KMH = 0.09;
const LEFT_AFTER_RAIN = 0.7;
const GOOD_VISIBILITY_M = 8;
const MARGINAL_VISIBILITY_M = 4;
const UNSAFE_WAVES_M = 2;

function bestVisibility(waveHeightM: number, windSpeedKmh: number, hasRained: boolean): number {
  const stirred = CLEAREST_M - LOST_PER_WAVE_M * waveHeightM - LOST_PER_KMH * windSpeedKmh;
  return Math.max(MURKIEST_M, stirred) * (hasRained ? LEFT_AFTER_RAIN : 1);
}

export type Visibility = { minM: number; maxM: number };

export function visibilityOf({ readings, rainedAtMs }: Conditions): Visibility | null {
  if (readings.waveHeightM === null || readings.windSpeedKmh === null) return null;
  const maxM = bestVisibility(readings.waveHeightM, readings.windSpeedKmh, rainedAtMs !== null);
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

/** The score is no sum, so each factor is blamed in proportion to the metres that it costs. */
function blame(factor: "waves" | "wind" | "runoff", { readings, rainedAtMs }: Conditions): number {
  const { waveHeightM, windSpeedKmh } = readings;
  if (waveHeightM === null || windSpeedKmh === null) return 0;
  const metres = bestVisibility(waveHeightM, windSpeedKmh, rainedAtMs !== null);
  const waves = LOST_PER_WAVE_M * waveHeightM;
  const wind = LOST_PER_KMH * windSpeedKmh;
  const runoff = rainedAtMs === null ? 0 : metres / LEFT_AFTER_RAIN - metres;
  const cost = factor === "waves" ? waves : factor === "wind" ? wind : runoff;
  return cost === 0 ? 0 : (100 - visibilityScore(metres)) * (cost / (waves + wind + runoff));
}

const calmSea: Requirement = {
  factor: "waves",
  need: { unsafeFrom: UNSAFE_WAVES_M },
  pointsLost: (hour) => (hour.readings.waveHeightM === null ? null : blame("waves", hour)),
  limit: ({ readings }) => waveHazard(readings.waveHeightM, UNSAFE_WAVES_M),
  shortfall: () => "stirredByWaves",
};

const calmAir: Requirement = {
  factor: "wind",
  need: { unsafeFrom: STRONG_WIND_KMH },
  pointsLost: (hour) => (hour.readings.windSpeedKmh === null ? null : blame("wind", hour)),
  limit: ({ readings }) => windHazard(readings.windSpeedKmh, STRONG_WIND_KMH),
  shortfall: () => "stirredByWind",
};

const noRunoff: Requirement = {
  factor: "runoff",
  need: {},
  pointsLost: (hour) => (hour.rainedAtMs === null ? 0 : blame("runoff", hour)),
  limit: () => null,
  shortfall: () => "runoff",
};

export const DIVE_REQUIREMENTS: readonly Requirement[] = [noThunder, calmSea, calmAir, noRunoff];
