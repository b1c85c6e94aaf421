import type { BuoyOrigin, WeatherReadings } from "@packages/domain/forecast/forecast";
import { wrapDegrees } from "@packages/domain/geo/angles";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { HOUR_MS, isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import type { BuoyReadings, BuoyReport } from "../../../infra/buoy/readBuoyTable";
import type { Coastline } from "../../../infra/coast/coastline";
import type { WeatherQuery } from "../../forecast/weatherSource";
import { toHundredths, toTenths, toWholeDegrees } from "../model/rounding";
import type { SameWater } from "../model/sameWater";

export const STATION_REACH_KM = 40;
const WIND_REACH_KM = 15;
/** A station on a pier may be mapped just ashore. */
const ASHORE_KM = 0.3;
const OLDEST_REPORT_MS = 2 * HOUR_MS;
const CLOCK_SLACK_MS = 10 * MINUTE_MS;

/** A report, and the water that it describes. */
export type Station = { report: BuoyReport; water: Position };

type Reading = keyof BuoyReadings;

type Measure = {
  name: BuoyOrigin["measures"][number];
  reachKm: number;
  /** All from one station, which must have the first. */
  readings: [Reading, ...Reading[]];
  fadesOverHours: number;
  /** How long the report stands in for a model that has no value. */
  fillsHours: number;
};

const MEASURES: Measure[] = [
  {
    name: "waves",
    reachKm: STATION_REACH_KM,
    readings: ["waveHeightM", "swellPeriodS", "swellDirDeg"],
    fadesOverHours: 6,
    fillsHours: 1,
  },
  {
    name: "wind",
    reachKm: WIND_REACH_KM,
    readings: ["windSpeedKmh", "windDirDeg"],
    fadesOverHours: 6,
    fillsHours: 1,
  },
  {
    name: "water",
    reachKm: STATION_REACH_KM,
    readings: ["seaTempC"],
    fadesOverHours: Number.POSITIVE_INFINITY,
    fillsHours: 24,
  },
];

type Scale = { error(measured: number, modelled: number): number; tidy(value: number): number };

function linear(min: number, max: number, round: (value: number) => number): Scale {
  return {
    error: (measured, modelled) => measured - modelled,
    tidy: (value) => round(Math.min(max, Math.max(min, value))),
  };
}

const COMPASS: Scale = {
  error: (measured, modelled) => wrapDegrees(measured - modelled + 180) - 180,
  tidy: toWholeDegrees,
};

const SCALES: Record<Reading, Scale> = {
  waveHeightM: linear(0, 35, toHundredths),
  swellPeriodS: linear(1, 40, toTenths),
  swellDirDeg: COMPASS,
  windSpeedKmh: linear(0, 450, toTenths),
  windDirDeg: COMPASS,
  seaTempC: linear(-3, 40, toTenths),
};

/** Leaves out the stations on land, lakes and rivers. */
export function placeStations(reports: BuoyReport[], coastline: Coastline): Station[] {
  return reports.flatMap((report) => {
    const water = coastline.waterfrontAt(report)?.water;
    return water && distanceKm(water, report) <= ASHORE_KM ? [{ report, water }] : [];
  });
}

function correct(
  fromNow: WeatherReadings[],
  reading: Reading,
  measured: number,
  { fadesOverHours, fillsHours }: Measure,
): void {
  const { error, tidy } = SCALES[reading];
  const modelledNow = fromNow[0]?.[reading] ?? null;
  const offset = modelledNow === null ? 0 : error(measured, modelledNow);
  fromNow.slice(0, Math.max(fadesOverHours, fillsHours)).forEach((hour, ahead) => {
    const modelled = hour[reading];
    if (modelled !== null) hour[reading] = tidy(modelled + offset * (1 - ahead / fadesOverHours));
    else if (ahead < fillsHours) hour[reading] = tidy(measured);
  });
}

/** Brings `hours` into line with what nearby stations measure now, and names those stations. */
export function correctByBuoys(
  hours: WeatherReadings[],
  stations: Station[],
  { point, waterfront, firstHourMs, nowMs }: WeatherQuery,
  isSameWater: SameWater,
): BuoyOrigin[] {
  const present = Math.floor((nowMs - firstHourMs) / HOUR_MS);
  if (!waterfront || !hours[present]) return [];

  const nearby = stations
    .filter(({ report: { observedAtMs } }) => {
      return observedAtMs >= nowMs - OLDEST_REPORT_MS && observedAtMs <= nowMs + CLOCK_SLACK_MS;
    })
    .map(({ report, water }) => ({ report, water, km: distanceKm(point, report) }))
    .filter(({ km }) => km <= STATION_REACH_KM)
    .sort((a, b) => a.km - b.km);

  const origins = new Map<string, BuoyOrigin>();
  for (const measure of MEASURES) {
    const nearest = nearby.find(
      ({ report, water, km }) =>
        km <= measure.reachKm &&
        report[measure.readings[0]] !== null &&
        isSameWater(waterfront, water),
    );
    if (!nearest) continue;
    const { report, km } = nearest;
    for (const reading of measure.readings) {
      const measured = report[reading];
      if (measured !== null) correct(hours.slice(present), reading, measured, measure);
    }
    origins.set(report.station, {
      station: report.station,
      observedAt: isoTime(report.observedAtMs),
      distanceKm: toTenths(km),
      measures: [...(origins.get(report.station)?.measures ?? []), measure.name],
    });
  }
  return [...origins.values()];
}
