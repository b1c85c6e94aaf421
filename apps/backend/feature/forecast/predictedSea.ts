import { LRUCache } from "lru-cache";

import { type ForecastHour, NO_WEATHER } from "@packages/domain/forecast/forecast";
import { tideEventsOf } from "@packages/domain/tide/tideEvents";
import { HOUR_MS, isoTime } from "@packages/domain/time/durations";

import type { Coastline } from "../../infra/coast/coastline";
import { tideStationFor } from "../../infra/tide/tideStations";
import type { SeaSource } from "./seaSource";
import type { WeatherSource } from "./weatherSource";

/** A high or low water is known only from the levels on both sides of it. */
const TIDE_MARGIN_HOURS = 6;

/** Every forecast names the same few hundred hours, and writing a time out is slow. */
const hourNames = new LRUCache<number, string>({ max: 1000, memoMethod: isoTime });

/** Joins a source's weather to the tide of the point's station. */
export function createPredictedSea(weather: WeatherSource, coastline: Coastline): SeaSource {
  return {
    revision: () => weather.revision(),
    seaAt({ point, spotId, firstHourMs, hourCount, nowMs }) {
      const waterfront = coastline.waterfrontAt(point);
      const station = waterfront && tideStationFor(waterfront, coastline);
      const series = weather.seriesAt({ point, waterfront, firstHourMs, hourCount, nowMs });

      const startMs = firstHourMs - TIDE_MARGIN_HOURS * HOUR_MS;
      const levelsM = station?.levels(startMs, hourCount + 2 * TIDE_MARGIN_HOURS) ?? [];

      const hours: ForecastHour[] = [];
      for (let index = 0; index < hourCount; index++) {
        const readings = series.hours[index] ?? NO_WEATHER;
        // What seldom changes from hour to hour comes together, which compresses better.
        hours.push({
          seaTempC: readings.seaTempC,
          weatherCode: readings.weatherCode,
          spotId,
          time: hourNames.memo(firstHourMs + index * HOUR_MS),
          waveHeightM: readings.waveHeightM,
          swellPeriodS: readings.swellPeriodS,
          swellDirDeg: readings.swellDirDeg,
          windSpeedKmh: readings.windSpeedKmh,
          windDirDeg: readings.windDirDeg,
          airTempC: readings.airTempC,
          seaLevelM: levelsM[TIDE_MARGIN_HOURS + index] ?? null,
        });
      }
      const tides = tideEventsOf({ spotId, startMs, levelsM });
      const [from, until] = [isoTime(firstHourMs), isoTime(firstHourMs + hourCount * HOUR_MS)];
      return {
        hours,
        tides: tides.filter(({ time }) => time >= from && time < until),
        sources: { weather: series.origin, buoys: series.buoys, tide: station?.origin ?? null },
      };
    },
  };
}
