import { type Forecast, NO_WEATHER, type Readings } from "../forecast/forecast";
import { moonPhaseAt } from "../moon/moon";
import { HOUR_MS, startOfHour } from "../time/durations";
import { createLocalClock, type LocalClock } from "../time/localClock";
import type { Conditions } from "../verdict/requirement";
import { isRain, isThunder } from "../weather/weatherCode";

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
const RUNOFF_MS = 48 * HOUR_MS;
/** Keeps the ripple of a nearly tideless sea from counting as a running tide. */
const LEAST_FULL_FLOW_M = 0.1;

type ReadingsByHour = Map<number, Readings>;

/** The forecast's last hour has no next one, so it goes by the change that led to it. */
function levelChange(byHour: ReadingsByHour, ms: number): number | null {
  const level = byHour.get(ms)?.seaLevelM ?? null;
  const neighbour = (byHour.get(ms + HOUR_MS) ?? byHour.get(ms - HOUR_MS))?.seaLevelM ?? null;
  return level === null || neighbour === null ? null : Math.abs(neighbour - level);
}

function scaleTideMovement(day: readonly TimelineHour[]): void {
  let fullFlow = LEAST_FULL_FLOW_M;
  for (const { tideMovement } of day) {
    if (tideMovement !== null && tideMovement > fullFlow) fullFlow = tideMovement;
  }
  for (const hour of day) if (hour.tideMovement !== null) hour.tideMovement /= fullFlow;
}

export function buildTimeline(forecast: Forecast, nowMs: number, days: number): Timeline {
  const clock = createLocalClock(forecast.utcOffsets);
  const today = clock.dayOf(nowMs);
  const byHour: ReadingsByHour = new Map();
  for (const hour of forecast.hours) byHour.set(startOfHour(Date.parse(hour.time)), hour);
  const daylight = forecast.daylight.map(({ dawn, dusk }) => ({
    startMs: Date.parse(dawn),
    endMs: Date.parse(dusk),
  }));

  let ms = startOfHour(clock.startOfDay(today));
  let lastRainMs = Number.NEGATIVE_INFINITY;
  for (let earlier = ms - RUNOFF_MS; earlier < ms; earlier += HOUR_MS) {
    if (isRain(byHour.get(earlier)?.weatherCode ?? null)) lastRainMs = earlier;
  }
  let thunderHourBefore = isThunder(byHour.get(ms - HOUR_MS)?.weatherCode ?? null);

  const { weather } = forecast.sources;
  const lacksThunder = weather.kind === "model" && weather.lacksThunder === true;

  const hours: TimelineHour[] = [];
  for (let day = today; day < today + days; day++) {
    const dayEndMs = clock.startOfDay(day + 1);
    const light = daylight.find(({ endMs }) => clock.dayOf(endMs) === day);
    const firstOfDay = hours.length;
    for (; ms < dayEndMs; ms += HOUR_MS) {
      const readings = byHour.get(ms) ?? NO_READINGS;
      const middleMs = ms + HOUR_MS / 2;
      if (isRain(readings.weatherCode)) lastRainMs = ms;
      hours.push({
        ms,
        day,
        hourOfDay: Math.floor(clock.minuteOfDay(ms) / 60),
        isLight: light !== undefined && middleMs >= light.startMs && middleMs <= light.endMs,
        readings,
        rainedAtMs: ms - lastRainMs <= RUNOFF_MS ? lastRainMs : null,
        thunderHourBefore,
        lacksThunder,
        tideMovement: levelChange(byHour, ms),
        moonPhase: moonPhaseAt(ms),
      });
      thunderHourBefore = isThunder(readings.weatherCode);
    }
    scaleTideMovement(hours.slice(firstOfDay));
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
