import type { WeatherReadings } from "@packages/domain/forecast/forecast";
import { RADIANS_PER_DEGREE, turnBetween } from "@packages/domain/geo/angles";
import { clamp } from "@packages/domain/number/clamp";
import { hazardLimits } from "@packages/domain/verdict/rateHour";

import type { BuoyReadings } from "../../../infra/buoy/readBuoyTable";
import { toHundredths, toTenths, toWholeDegrees } from "../model/rounding";

/** Changes the hours from the present on. `reported` is the model's hour that the report fell in. */
export type Correction = (
  fromNow: WeatherReadings[],
  report: BuoyReadings,
  reported: WeatherReadings | undefined,
) => void;

const FADES_OVER_HOURS = 6;
const WATER_FILLS_HOURS = 24;
const UNSAFE_WAVES_M = hazardLimits("waves");
const UNSAFE_WINDS_KMH = hazardLimits("wind");

function difference(measured: number, modelled: number | null | undefined): number {
  return measured - (modelled ?? measured);
}

/** A report from before the model's wind or waves got up says nothing against their rise. */
function errorKeepingRise(
  measured: number,
  now: number | null | undefined,
  then: number | null | undefined,
): number {
  return Math.max(difference(measured, now), difference(measured, then ?? now));
}

/** A hazard that has not come yet may only be late: the highest limit that the model goes on to reach. */
function limitReached(limits: number[], from: number, modelled: number): number {
  return Math.max(0, ...limits.filter((limit) => from < limit && limit <= modelled));
}

/** Where the model has no value, the report stands in for the present hour alone. */
function fade(
  fromNow: WeatherReadings[],
  reading: keyof BuoyReadings,
  measured: number,
  corrected: (modelled: number, share: number, hour: WeatherReadings) => number,
): void {
  fromNow.slice(0, FADES_OVER_HOURS).forEach((hour, ahead) => {
    const modelled = hour[reading];
    if (modelled !== null) hour[reading] = corrected(modelled, 1 - ahead / FADES_OVER_HOURS, hour);
    else if (ahead === 0) hour[reading] = corrected(measured, 0, hour);
  });
}

export const correctWaves: Correction = (fromNow, report, reported) => {
  const [now] = fromNow;
  const { waveHeightM: height, swellPeriodS: period, swellDirDeg: direction } = report;
  if (height !== null) {
    const error = errorKeepingRise(height, now?.waveHeightM, reported?.waveHeightM);
    const thenM = reported?.waveHeightM ?? 0;
    fade(fromNow, "waveHeightM", height, (metres, share) =>
      toHundredths(clamp(metres + share * error, limitReached(UNSAFE_WAVES_M, thenM, metres), 35)),
    );
  }
  if (period !== null) {
    const error = difference(period, now?.swellPeriodS);
    fade(fromNow, "swellPeriodS", period, (seconds, share) =>
      toTenths(clamp(seconds + share * error, 1, 40)),
    );
  }
  if (direction !== null) {
    const error = turnBetween(now?.swellDirDeg ?? direction, direction);
    fade(fromNow, "swellDirDeg", direction, (from, share) => toWholeDegrees(from + share * error));
  }
};

function vectorOf(kmh: number, fromDeg: number): { x: number; y: number } {
  const angle = fromDeg * RADIANS_PER_DEGREE;
  return { x: kmh * Math.sin(angle), y: kmh * Math.cos(angle) };
}

/** As vectors, so that the direction of a near calm cannot swing the stronger wind that follows. */
function turnWind(
  fromNow: WeatherReadings[],
  kmh: number,
  fromDeg: number,
  reported: WeatherReadings | undefined,
): void {
  const measured = vectorOf(kmh, fromDeg);
  const modelled = vectorOf(reported?.windSpeedKmh ?? kmh, reported?.windDirDeg ?? fromDeg);
  fade(fromNow, "windDirDeg", fromDeg, (from, share, hour) => {
    if (hour === reported || share === 0) return toWholeDegrees(fromDeg);
    const { x, y } = vectorOf(hour.windSpeedKmh ?? 0, from);
    const angle = Math.atan2(
      x + share * (measured.x - modelled.x),
      y + share * (measured.y - modelled.y),
    );
    return toWholeDegrees(angle / RADIANS_PER_DEGREE);
  });
}

export const correctWind: Correction = (fromNow, { windSpeedKmh: speed, windDirDeg }, reported) => {
  if (speed === null) return;
  if (windDirDeg !== null) turnWind(fromNow, speed, windDirDeg, reported);
  const error = errorKeepingRise(speed, fromNow[0]?.windSpeedKmh, reported?.windSpeedKmh);
  fade(fromNow, "windSpeedKmh", speed, (kmh, share, hour) => {
    // Wind gets up in minutes, so a report calls off a gale for no hour but its own.
    const least = hour === reported ? 0 : limitReached(UNSAFE_WINDS_KMH, 0, kmh);
    return toTenths(clamp(kmh + share * error, least, 450));
  });
};

/** Water changes slowly, so its correction stays. */
export const correctWater: Correction = (fromNow, { seaTempC: measured }) => {
  if (measured === null) return;
  const error = difference(measured, fromNow[0]?.seaTempC);
  fromNow.forEach((hour, ahead) => {
    if (hour.seaTempC !== null) hour.seaTempC = toTenths(clamp(hour.seaTempC + error, -3, 40));
    else if (ahead < WATER_FILLS_HOURS) hour.seaTempC = toTenths(measured);
  });
};
