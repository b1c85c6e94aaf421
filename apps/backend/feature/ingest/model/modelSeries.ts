import type { WeatherOrigin, WeatherReadings } from "@packages/domain/forecast/forecast";
import { isRunStale, isStaleSince } from "@packages/domain/forecast/freshness";
import { HOUR_MS, isoTime } from "@packages/domain/time/durations";

import type { WeatherQuery } from "../../forecast/weatherSource";
import { createCellPicker } from "./cellPicker";
import type { ModelRun, ModelRuns } from "./modelRuns";
import { ECMWF, NOAA } from "./quantities";
import { toHundredths, toTenths, toWholeDegrees } from "./rounding";
import { type RunSeries, runSeries } from "./runSeries";
import type { SameWater } from "./sameWater";
import { at, type Series } from "./series";

/** Common code table C-11. */
const CENTRE_NAMES: Record<number, string> = {
  [NOAA]: "NOAA",
  34: "JMA",
  54: "ECCC",
  74: "Met Office",
  78: "DWD",
  84: "Météo-France",
  85: "Météo-France",
  [ECMWF]: "ECMWF",
};

const READINGS = [
  "waveHeightM",
  "swellPeriodS",
  "swellDirDeg",
  "windSpeedKmh",
  "windDirDeg",
  "weatherCode",
  "seaTempC",
  "airTempC",
] as const;

const LEADING_READINGS = ["waveHeightM", "windSpeedKmh"] as const;

function isKnown(value: number): boolean {
  return !Number.isNaN(value);
}

function orNull(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

function originOf(runs: ModelRun[]): WeatherOrigin {
  if (runs.length === 0) return { kind: "preparing" };
  const names = new Set(runs.map(({ centre }) => CENTRE_NAMES[centre] ?? `Centre ${centre}`));
  const runAt = isoTime(Math.min(...runs.map(({ runAtMs }) => runAtMs)));
  return { kind: "model", name: [...names].join(", "), runAt };
}

/** What one run says of the hours from `first` on. */
type Source = { run: ModelRun; first: number; series: RunSeries };

function sourceOf(reading: keyof RunSeries, hour: number, sources: Source[]): Source | undefined {
  return sources.find(({ series, first }) => isKnown(at(series[reading], hour - first)));
}

/** The runs behind an hour's readings; if it has none, the newest that says anything. */
function runsBehind(hour: number, sources: Source[]): ModelRun[] {
  const behind = READINGS.flatMap((reading) => sourceOf(reading, hour, sources) ?? []);
  if (behind.length > 0) {
    return sources.filter((source) => behind.includes(source)).map(({ run }) => run);
  }
  const newest = sources.find(({ series }) =>
    READINGS.some((reading) => series[reading].some(isKnown)),
  );
  return newest ? [newest.run] : [];
}

/** Takes each reading of each hour from the newest run that has it. */
export function modelSeries(
  runs: ModelRuns,
  { point, waterfront, firstHourMs, hourCount, nowMs }: WeatherQuery,
  isSameWater: SameWater,
): { hours: WeatherReadings[]; origin: WeatherOrigin } {
  const picker = createCellPicker(
    runs,
    waterfront?.water ?? point,
    (cell) => waterfront !== null && isSameWater(waterfront, cell),
  );
  const firstHour = firstHourMs / HOUR_MS;
  const presentHour = Math.floor(nowMs / HOUR_MS);
  const sources = runs.newestFirst.flatMap((run): Source[] => {
    const first = Math.max(firstHour, run.firstHour);
    const count = Math.min(firstHour + hourCount, run.lastHour + 1) - first;
    if (count <= 0) return [];
    return [{ run, first, series: runSeries(run, picker, { first, count }) }];
  });
  const fresh = sources.filter(({ run }) => !isStaleSince(run.runAtMs, nowMs));
  // With these fresh, one leftover field of an old run must not make the whole forecast stale.
  const canDoWithoutStale = LEADING_READINGS.every((reading) =>
    sourceOf(reading, presentHour, fresh),
  );
  const behindNow = runsBehind(presentHour, canDoWithoutStale ? fresh : sources);
  const origin = originOf(behindNow.length > 0 ? behindNow : runs.newestFirst.slice(0, 1));
  // A forecast that passes for current must not carry on into a stale run's hours.
  const lastHourOf = ({ runAtMs }: ModelRun): number =>
    isStaleSince(runAtMs, nowMs) && !isRunStale(origin, nowMs)
      ? presentHour - 1
      : Number.POSITIVE_INFINITY;

  function merged(reading: keyof RunSeries): Series {
    const values = new Float64Array(hourCount).fill(Number.NaN);
    for (const source of sources) {
      const series = source.series[reading];
      const count = Math.min(series.length, lastHourOf(source.run) - source.first + 1);
      for (let index = 0; index < count; index++) {
        const hour = source.first + index;
        if (Number.isNaN(series[index]) || !Number.isNaN(values[hour - firstHour])) continue;
        values[hour - firstHour] = at(series, index);
      }
    }
    return values;
  }

  const height = merged("waveHeightM");
  const period = merged("swellPeriodS");
  const swellDirection = merged("swellDirDeg");
  const windSpeed = merged("windSpeedKmh");
  const windDirection = merged("windDirDeg");
  const code = merged("weatherCode");
  const seaTemp = merged("seaTempC");
  const airTemp = merged("airTempC");

  const hours: WeatherReadings[] = [];
  for (let index = 0; index < hourCount; index++) {
    hours.push({
      waveHeightM: orNull(toHundredths(at(height, index))),
      swellPeriodS: orNull(toTenths(at(period, index))),
      swellDirDeg: orNull(toWholeDegrees(at(swellDirection, index))),
      windSpeedKmh: orNull(toTenths(at(windSpeed, index))),
      windDirDeg: orNull(toWholeDegrees(at(windDirection, index))),
      weatherCode: orNull(at(code, index)),
      seaTempC: orNull(toTenths(at(seaTemp, index))),
      airTempC: orNull(toTenths(at(airTemp, index))),
    });
  }

  // Thunder in the hour before still counts against the present.
  const lacksThunder = merged("thunderUnseen").includes(
    1,
    Math.max(0, presentHour - 1 - firstHour),
  );
  return {
    hours,
    origin: lacksThunder && origin.kind === "model" ? { ...origin, lacksThunder } : origin,
  };
}
