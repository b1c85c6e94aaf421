import type { WeatherReadings } from "@packages/domain/forecast/forecast";
import { RADIANS_PER_DEGREE, wrapDegrees } from "@packages/domain/geo/angles";
import type { Position } from "@packages/domain/geo/position";
import { HOUR_MS } from "@packages/domain/time/durations";
import { roundTo } from "@packages/domain/units/units";

import type { Coastline } from "../../infra/coast/coastline";
import type { WeatherSource } from "./weatherSource";

const HOURS_IN_YEAR = 8766;
const NO_SEA = { waveHeightM: null, swellPeriodS: null, swellDirDeg: null, seaTempC: null };

/** From 0 at `lowAt` up to 1 and back, once every `period` hours. */
function cycle(hour: number, period: number, lowAt = 0): number {
  return (1 - Math.cos((2 * Math.PI * (hour - lowAt)) / period)) / 2;
}

function skyCode(roughness: number, wetness: number): number {
  const rain = roughness * wetness;
  if (rain > 0.9) return 95;
  if (rain > 0.75) return 63;
  if (rain > 0.6) return 61;
  return Math.min(3, Math.floor(roughness * 4.5));
}

/**
 * A calm morning and a blow take turns every two days, so that any three days hold every grade.
 * Slower cycles of unrelated lengths keep one blow from looking like the last.
 */
function sampleHour({ lat, lon }: Position, facingDeg: number, ms: number): WeatherReadings {
  const solarHour = ms / HOUR_MS + lon / 15;
  const drift = solarHour + lat * 40;
  const roughness = cycle(solarHour, 48, 4);
  const summer = cycle(solarHour, HOURS_IN_YEAR, lat < 0 ? 5400 : 1000) - 0.5;
  const seaTempC =
    27.5 * Math.cos(lat * RADIANS_PER_DEGREE) ** 2 + (summer * Math.min(Math.abs(lat), 45)) / 6;

  return {
    waveHeightM: roundTo(0.5 + 0.1 * cycle(drift, 113) + roughness * (1.6 + cycle(drift, 175)), 2),
    swellPeriodS: roundTo(12 + 2 * cycle(drift, 131) - 5 * roughness, 1),
    swellDirDeg: wrapDegrees(Math.round(facingDeg + 50 * (cycle(drift, 197) - 0.5))),
    windSpeedKmh: roundTo(4 + roughness * (50 + 8 * cycle(drift, 149)), 1),
    windDirDeg: wrapDegrees(Math.round(facingDeg + 180 - 85 * roughness)),
    weatherCode: skyCode(roughness, cycle(drift, 223)),
    seaTempC: roundTo(seaTempC, 1),
    airTempC: roundTo(seaTempC - 2 + 7 * cycle(solarHour, 24, 3) - 3 * roughness, 1),
  };
}

/** Made-up weather for a server without a source. The same place and hour always read the same. */
export function createSampleWeather(coastline: Coastline): WeatherSource {
  return {
    revision: () => "sample",
    seriesAt({ point, waterfront, firstHourMs, hourCount }) {
      const facingDeg = coastline.nearestOpenShore(point)?.facingDeg ?? 270;
      const hours = Array.from({ length: hourCount }, (_, index) => {
        const hour = sampleHour(point, facingDeg, firstHourMs + index * HOUR_MS);
        return waterfront ? hour : { ...hour, ...NO_SEA };
      });
      return { hours, origin: { kind: "sample" }, buoys: [] };
    },
  };
}
