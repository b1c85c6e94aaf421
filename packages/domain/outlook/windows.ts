import { HOUR_MS, startOfHour } from "../time/durations";
import { isWorthGoing } from "../verdict/grade";
import type { GradedHour, Outlook } from "./outlook";
import { floodsAt } from "./seaLevel";
import type { Span } from "./timeline";

/** A run of hours: 10, 11, 12 and 13 make 10:00–14:00. */
export type HourWindow = Span & {
  /** The local day that it begins in. */
  day: number;
  hours: GradedHour[];
  score: number;
};

/** When the tide next covers a beach within this hour. A high water may do so and be gone by its end. */
export function floodIn({ site, timeline, nowMs }: Outlook, { ms }: GradedHour): number | null {
  if (site.activity !== "beach" || site.maxTideM === null) return null;
  return floodsAt(timeline, startOfHour(nowMs) === ms ? nowMs : ms, site.maxTideM);
}

/** When the hour stops being of use: at its end, or sooner if the tide covers the beach. */
export function endOfUse(outlook: Outlook, hour: GradedHour): number {
  return floodIn(outlook, hour) ?? hour.ms + HOUR_MS;
}

/** The tide takes the beach too soon into the hour for it to be worth a trip. */
export function isFleeting(outlook: Outlook, hour: GradedHour): boolean {
  return endOfUse(outlook, hour) < hour.ms + HOUR_MS / 2;
}

/** A later hour that would be worth going for, but for the tide. It is never suggested. */
export function isSoonCovered(outlook: Outlook, hour: GradedHour): boolean {
  return hour.ms > outlook.nowMs && isWorthGoing(hour) && isFleeting(outlook, hour);
}

/** The unbroken runs of usable hours that belong. A flood ends a run. */
export function runsOf(
  outlook: Outlook,
  hours: readonly GradedHour[],
  belongs: (hour: GradedHour) => boolean,
): GradedHour[][] {
  const runs: GradedHour[][] = [];
  let run: GradedHour[] | null = null;
  for (const hour of hours) {
    if (!hour.usable || !belongs(hour)) run = null;
    else if (run) run.push(hour);
    else {
      run = [hour];
      runs.push(run);
    }
    if (run && floodIn(outlook, hour) !== null) run = null;
  }
  return runs;
}

/** Scored by its hours' average. */
export function windowOf(outlook: Outlook, hours: GradedHour[]): HourWindow | null {
  const first = hours[0];
  const last = hours.at(-1);
  if (!first || !last) return null;
  const total = hours.reduce((sum, { value }) => sum + (value ?? 0), 0);
  const score = Math.round(total / hours.length);
  const endMs = endOfUse(outlook, last);
  return { startMs: first.ms, endMs, day: first.conditions.day, hours, score };
}

type UnsafeSpan = Span & { first: GradedHour };

/** The runs of unsafe hours among these. */
export function unsafeSpans(hours: readonly GradedHour[]): UnsafeSpan[] {
  const spans: UnsafeSpan[] = [];
  for (const hour of hours.filter(({ unsafe }) => unsafe)) {
    const { ms } = hour;
    const last = spans.at(-1);
    if (last?.endMs === ms) last.endMs += HOUR_MS;
    else spans.push({ startMs: ms, endMs: ms + HOUR_MS, first: hour });
  }
  return spans;
}

/** The runs of good, usable hours among these, or from now on. */
export function goodWindows(
  outlook: Outlook,
  hours: readonly GradedHour[] = outlook.ahead,
): HourWindow[] {
  return runsOf(outlook, hours, ({ verdict }) => verdict === "good").flatMap(
    (run) => windowOf(outlook, run) ?? [],
  );
}
