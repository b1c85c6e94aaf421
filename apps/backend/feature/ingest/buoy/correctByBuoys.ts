import type { BuoyOrigin, WeatherReadings } from "@packages/domain/forecast/forecast";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { HOUR_MS, isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import type { BuoyReadings, BuoyReport } from "../../../infra/buoy/readBuoyTable";
import type { Coastline } from "../../../infra/coast/coastline";
import type { WeatherQuery } from "../../forecast/weatherSource";
import { toTenths } from "../model/rounding";
import type { SameWater } from "../model/sameWater";
import { type Correction, correctWater, correctWaves, correctWind } from "./corrections";

export const STATION_REACH_KM = 40;
const WIND_REACH_KM = 15;
/** A station on a pier may be mapped just ashore. */
const ASHORE_KM = 0.3;
/** How far the calm at a fixed station, which may stand in a harbour's lee, is believed. */
const LEE_KM = 2;
/** NDBC numbers its buoys, and names its fixed stations. */
const BUOY_NUMBER = /^\d+$/;
const OLDEST_REPORT_MS = 2 * HOUR_MS;
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

/** A report, and the water that it describes. */
export type Station = { report: BuoyReport; water: Position };

type Measure = {
  name: BuoyOrigin["measures"][number];
  reachKm: number;
  /** A station without this reading is passed over. */
  needs: keyof BuoyReadings;
  correct: Correction;
};

const MEASURES: Measure[] = [
  { name: "waves", reachKm: STATION_REACH_KM, needs: "waveHeightM", correct: correctWaves },
  { name: "wind", reachKm: WIND_REACH_KM, needs: "windSpeedKmh", correct: correctWind },
  { name: "water", reachKm: STATION_REACH_KM, needs: "seaTempC", correct: correctWater },
];

/** Leaves out the stations on land, lakes and rivers. */
export function placeStations(reports: BuoyReport[], coastline: Coastline): Station[] {
  return reports.flatMap((report) => {
    const water = coastline.waterfrontAt(report)?.water;
    return water && distanceKm(water, report) <= ASHORE_KM ? [{ report, water }] : [];
  });
}

type Nearby = Station & { km: number };

/** Passes over a fixed station some way off that reads less wind than the model or a buoy. */
function outOfTheLee(stations: Nearby[], modelledKmh: number | null): Nearby[] {
  const isBelieved = ({ report, km }: Nearby): boolean =>
    km <= LEE_KM || BUOY_NUMBER.test(report.station);
  const leastKmh = Math.max(modelledKmh ?? 0, stations.find(isBelieved)?.report.windSpeedKmh ?? 0);
  return stations.filter((one) => isBelieved(one) || (one.report.windSpeedKmh ?? 0) >= leastKmh);
}

/** Brings `hours` into line with what nearby stations measure now, and names those stations. */
export function correctByBuoys(
  hours: WeatherReadings[],
  stations: Station[],
  { point, waterfront, firstHourMs, nowMs }: WeatherQuery,
  isSameWater: SameWater,
): BuoyOrigin[] {
  const hourAt = (ms: number): number => Math.floor((ms - firstHourMs) / HOUR_MS);
  const present = hourAt(nowMs);
  const modelled = hours[present];
  if (!waterfront || !modelled) return [];

  const nearby = stations
    .filter(({ report: { observedAtMs } }) => {
      return observedAtMs >= nowMs - OLDEST_REPORT_MS && observedAtMs <= nowMs + CLOCK_SLACK_MS;
    })
    .map(({ report, water }) => ({ report, water, km: distanceKm(point, report) }))
    .filter(({ km }) => km <= STATION_REACH_KM)
    .sort((a, b) => a.km - b.km);

  const origins = new Map<string, BuoyOrigin>();
  for (const measure of MEASURES) {
    const fits = ({ report, water, km }: Nearby): boolean =>
      km <= measure.reachKm && report[measure.needs] !== null && isSameWater(waterfront, water);
    const nearest =
      measure.name === "wind"
        ? outOfTheLee(nearby.filter(fits), modelled.windSpeedKmh)[0]
        : nearby.find(fits);
    if (!nearest) continue;
    const { report, km } = nearest;
    const hourOfReport = Math.min(present, hourAt(report.observedAtMs));
    measure.correct(hours.slice(present), report, hours[hourOfReport]);
    origins.set(report.station, {
      station: report.station,
      observedAt: isoTime(report.observedAtMs),
      distanceKm: toTenths(km),
      measures: [...(origins.get(report.station)?.measures ?? []), measure.name],
    });
  }
  return [...origins.values()];
}
