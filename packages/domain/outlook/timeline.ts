import { type Forecast, NO_WEATHER, type Readings } from "../forecast/forecast";
import { groupBy } from "../list/groupBy";
import { moonPhaseAt } from "../moon/moon";
import { DAY_MS, HOUR_MS, startOfHour } from "../time/durations";
import { createLocalClock, type LocalClock } from "../time/localClock";
import type { Conditions } from "../verdict/requirement";
import { isRain, isThunder, mayBringThunder } from "../weather/weatherCode";

export type Span = { startMs: number; endMs: number };

export type TimelineHour = Conditions & {
  ms: number;
  /** The local day and hour that it begins in. */
  day: number;
  hourOfDay: number;
  /** Its middle lies between civil dawn and dusk. */
  isLight: boolean;
};

export type TideTurn = { ms: number; type: "high" | "low"; heightM: number };

/** A forecast cut to the days that the user may see. Nothing past them is in it. */
export type Timeline = {
  clock: LocalClock;
  /** Every hour from local midnight to the end of the plan. One without data has null readings. */
  hours: TimelineHour[];
  daylight: Span[];
  tides: TideTurn[];
  sources: Forecast["sources"];
};

const NO_READINGS: Readings = { ...NO_WEATHER, seaLevelM: null };
const RUNOFF_HOURS = 48;
/** Keeps the ripple of a nearly tideless sea from counting as a running tide. */
const LEAST_FULL_FLOW_M = 0.1;

type ReadingsByHour = (Readings | undefined)[];

/** An array, since without a JIT a Map with times for keys costs as much as the grading. */
function readingsByHour({ hours }: Forecast, firstMs: number, count: number): ReadingsByHour {
  const byHour: ReadingsByHour = new Array(count).fill(undefined);
  hours.forEach((hour) => {
    const index = Math.floor((Date.parse(hour.time) - firstMs) / HOUR_MS);
    if (index >= 0 && index < count) byHour[index] = hour;
  });
  return byHour;
}

/** The forecast's last hour has no next one, so it goes by the change that led to it. */
function levelChange(byHour: ReadingsByHour, index: number): number | null {
  const level = byHour[index]?.seaLevelM ?? null;
  const neighbour = (byHour[index + 1] ?? byHour[index - 1])?.seaLevelM ?? null;
  return level === null || neighbour === null ? null : Math.abs(neighbour - level);
}

function scaleTideMovement(day: readonly TimelineHour[], fullFlow: number): void {
  day.forEach((hour) => {
    if (hour.tideMovement !== null) hour.tideMovement /= fullFlow;
  });
}

/** The last known day repeats past the forecast's end, so that a day without data is not dark. */
function daylightUntil({ daylight }: Forecast, endMs: number): Span[] {
  const spans = daylight.map(({ dawn, dusk }) => ({
    startMs: Date.parse(dawn),
    endMs: Date.parse(dusk),
  }));
  for (let last = spans.at(-1); last && last.startMs + DAY_MS < endMs; last = spans.at(-1)) {
    spans.push({ startMs: last.startMs + DAY_MS, endMs: last.endMs + DAY_MS });
  }
  return spans;
}

export function buildTimeline(forecast: Forecast, nowMs: number, days: number): Timeline {
  const clock = createLocalClock(forecast.utcOffsets);
  const today = clock.dayOf(nowMs);
  const daylight = daylightUntil(forecast, clock.startOfDay(today + days));
  const lightByDay = groupBy(daylight, ({ endMs }) => clock.dayOf(endMs));
  const { weather } = forecast.sources;
  const lacksThunder = weather.kind === "model" && weather.lacksThunder === true;

  let ms = startOfHour(clock.startOfDay(today));
  const firstMs = ms - RUNOFF_HOURS * HOUR_MS;
  const hourCount = Math.ceil((clock.startOfDay(today + days) - firstMs) / HOUR_MS);
  const byHour = readingsByHour(forecast, firstMs, hourCount + 1);

  let index = 0;
  let lastRain = -RUNOFF_HOURS;
  for (; index < RUNOFF_HOURS; index++) {
    if (isRain(byHour[index]?.weatherCode ?? null)) lastRain = index;
  }
  let codeBefore = byHour[index - 1]?.weatherCode ?? null;

  const hours: TimelineHour[] = [];
  for (let day = today; day < today + days; day++) {
    const dayEndMs = clock.startOfDay(day + 1);
    const light = lightByDay.get(day)?.[0];
    const firstOfDay = hours.length;
    let fullFlow = LEAST_FULL_FLOW_M;
    for (; ms < dayEndMs; ms += HOUR_MS, index++) {
      const readings = byHour[index] ?? NO_READINGS;
      const middleMs = ms + HOUR_MS / 2;
      const flow = levelChange(byHour, index);
      if (flow !== null && flow > fullFlow) fullFlow = flow;
      if (isRain(readings.weatherCode)) lastRain = index;
      hours.push({
        ms,
        day,
        hourOfDay: Math.floor(clock.minuteOfDay(ms) / 60),
        isLight: light !== undefined && middleMs >= light.startMs && middleMs <= light.endMs,
        readings,
        rainedAtMs: index - lastRain <= RUNOFF_HOURS ? firstMs + lastRain * HOUR_MS : null,
        thunderHourBefore: isThunder(codeBefore),
        mayHideThunder:
          lacksThunder && (mayBringThunder(readings.weatherCode) || mayBringThunder(codeBefore)),
        tideMovement: flow,
        moonPhase: moonPhaseAt(ms),
      });
      codeBefore = readings.weatherCode;
    }
    scaleTideMovement(hours.slice(firstOfDay), fullFlow);
  }

  const planEndMs = ms;
  return {
    clock,
    hours,
    daylight: daylight.filter(({ startMs }) => startMs < planEndMs),
    tides: forecast.tides
      .map(({ time, type, heightM }) => ({ ms: Date.parse(time), type, heightM }))
      .filter((turn) => turn.ms < planEndMs),
    sources: forecast.sources,
  };
}

/** Where the hour that holds `ms` stands in `timeline.hours`; out of range if it is not there. */
export function hourIndexAt({ hours }: Timeline, ms: number): number {
  return Math.floor((ms - (hours[0]?.ms ?? Number.NaN)) / HOUR_MS);
}
