import { groupBy } from "../list/groupBy";
import { HOUR_MS } from "../time/durations";
import { GOOD_FROM, isWorthGoing } from "../verdict/grade";
import type { GradedHour, Outlook } from "./outlook";
import type { TideTurn } from "./timeline";
import { goodWindows, type HourWindow, isFleeting, runsOf, windowOf } from "./windows";

const LEAST_HOURS = 2;

export type BeachWindow = HourWindow & { low: TideTurn };

/** Less a last hour that the tide takes at once, unless that is all there is. */
function lastingHours(outlook: Outlook, hours: readonly GradedHour[]): number {
  return hours.filter((hour, index) => index === 0 || !isFleeting(outlook, hour)).length;
}

/** An average alone would let one fine hour lift six wet ones, each capped at 69, into good. */
function scoreOf(outlook: Outlook, { hours, score }: HourWindow): number {
  const length = lastingHours(outlook, hours);
  const goodRuns = goodWindows(outlook, hours).map((run) => lastingHours(outlook, run.hours));
  const isMostlyGood = goodRuns.reduce((sum, run) => sum + run, 0) > length / 2;
  const holds = goodRuns.some((run) => run >= Math.min(LEAST_HOURS, length));
  return isMostlyGood && holds ? score : Math.min(score, GOOD_FROM - 1);
}

/** Runs of two or more hours on the sand that hold or touch a low tide, less the hours gone by. */
export function beachWindows(
  outlook: Outlook,
  belongs: (hour: GradedHour) => boolean = isWorthGoing,
): BeachWindow[] {
  return runsOf(outlook, outlook.hours, belongs).flatMap((run) => {
    const low = outlook.timeline.tides.find(
      ({ type, ms }) =>
        type === "low" &&
        run.some((hour) => ms >= hour.ms - HOUR_MS && ms <= hour.ms + 2 * HOUR_MS),
    );
    const left = windowOf(
      outlook,
      run.filter(({ ms }) => ms + HOUR_MS > outlook.nowMs),
    );
    return lastingHours(outlook, run) >= LEAST_HOURS && low && left
      ? { ...left, low, score: scoreOf(outlook, left) }
      : [];
  });
}

export type BeachDay = {
  day: number;
  windows: BeachWindow[];
  /** The weakest window's, so that good holds for them all. */
  score: number;
  /** Window hours × their average score. */
  points: number;
};

/** The days that have a window, the most points first. */
export function rankBeachDays(outlook: Outlook): BeachDay[] {
  return [...groupBy(beachWindows(outlook), ({ day }) => day)]
    .map(([day, windows]) => ({
      day,
      windows,
      score: Math.min(...windows.map(({ score }) => score)),
      points: windows
        .flatMap(({ hours }) => hours)
        .reduce((sum, { value }) => sum + (value ?? 0), 0),
    }))
    .sort((a, b) => b.points - a.points || a.day - b.day);
}
