import type { WeatherOrigin, WeatherReadings } from "@packages/domain/forecast/forecast";
import { HOUR_MS, isoTime } from "@packages/domain/time/durations";

import type { WeatherQuery } from "../../forecast/weatherSource";
import { createCellPicker } from "./cellPicker";
import type { Gauge } from "./gauges";
import type { ModelRun, ModelRuns } from "./modelRuns";
import { ECMWF, NOAA } from "./quantities";
import { toHundredths, toTenths, toWholeDegrees } from "./rounding";
import { type RunGauges, runGauges } from "./runGauges";
import type { SameWater } from "./sameWater";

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

function originOf(runs: ModelRun[]): WeatherOrigin {
  if (runs.length === 0) return { kind: "preparing" };
  const names = new Set(runs.map(({ centre }) => CENTRE_NAMES[centre] ?? `Centre ${centre}`));
  const runAt = isoTime(Math.min(...runs.map(({ runAtMs }) => runAtMs)));
  return { kind: "model", name: [...names].join(", "), runAt };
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
  const sources = runs.newestFirst
    .filter((run) => run.lastHour >= firstHour && run.firstHour < firstHour + hourCount)
    .map((run) => ({ run, gauges: runGauges(run, picker), isUsed: false, isUsedNow: false }));

  function reader(
    gaugeOf: (gauges: RunGauges) => Gauge,
    round: (value: number) => number,
  ): (hour: number) => number | null {
    const candidates = sources.map((source) => ({ source, gauge: gaugeOf(source.gauges) }));
    return (hour) => {
      for (const { source, gauge } of candidates) {
        if (hour < source.run.firstHour || hour > source.run.lastHour) continue;
        const value = gauge(hour);
        if (Number.isNaN(value)) continue;
        source.isUsed = true;
        source.isUsedNow ||= hour === presentHour;
        return round(value);
      }
      return null;
    };
  }

  const waveHeightM = reader((gauges) => gauges.waveHeightM, toHundredths);
  const swellPeriodS = reader((gauges) => gauges.swellPeriodS, toTenths);
  const swellDirDeg = reader((gauges) => gauges.swellDirDeg, toWholeDegrees);
  const windSpeedKmh = reader((gauges) => gauges.windSpeedKmh, toTenths);
  const windDirDeg = reader((gauges) => gauges.windDirDeg, toWholeDegrees);
  const weatherCode = reader((gauges) => gauges.weatherCode, Math.round);
  const seaTempC = reader((gauges) => gauges.seaTempC, toTenths);
  const airTempC = reader((gauges) => gauges.airTempC, toTenths);

  const hours: WeatherReadings[] = [];
  for (let hour = firstHour; hour < firstHour + hourCount; hour++) {
    hours.push({
      waveHeightM: waveHeightM(hour),
      swellPeriodS: swellPeriodS(hour),
      swellDirDeg: swellDirDeg(hour),
      windSpeedKmh: windSpeedKmh(hour),
      windDirDeg: windDirDeg(hour),
      weatherCode: weatherCode(hour),
      seaTempC: seaTempC(hour),
      airTempC: airTempC(hour),
    });
  }

  const behindNow = sources.filter(({ isUsedNow }) => isUsedNow).map(({ run }) => run);
  const newest = sources.find(({ isUsed }) => isUsed)?.run ?? runs.newestFirst[0];
  return { hours, origin: originOf(behindNow.length > 0 || !newest ? behindNow : [newest]) };
}
