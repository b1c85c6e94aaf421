import type { Span } from "@packages/domain/outlook/timeline";
import { HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";
import type { LocalClock } from "@packages/domain/time/localClock";

import { say } from "./words";

/** The place whose clock is read, and the moment that "today" means. */
export type Vantage = { clock: LocalClock; nowMs: number };

/** A weekday alone is ambiguous from a week away. */
const WEEK_DAYS = 7;

function daysAhead(ms: number, { clock, nowMs }: Vantage): number {
  return clock.dayOf(ms) - clock.dayOf(nowMs);
}

/** "today", "tomorrow", "Thu" or "Thu 14 Jan" */
export function dayText(ms: number, vantage: Vantage): string {
  const ahead = daysAhead(ms, vantage);
  if (ahead === 0) return say("time.today");
  if (ahead === 1) return say("time.tomorrow");
  return vantage.clock.format(ms, Math.abs(ahead) < WEEK_DAYS ? "ddd" : "ddd D MMM");
}

/** "today", "yesterday" or "on Monday", to follow a noun. */
export function onDayText(ms: number, vantage: Vantage): string {
  const ahead = daysAhead(ms, vantage);
  if (ahead === -1) return say("time.yesterday");
  if (ahead === 0 || ahead === 1) return dayText(ms, vantage);
  return say("time.onDay", { day: vantage.clock.format(ms, "dddd") });
}

export function clockText(ms: number, clock: LocalClock): string {
  return clock.format(ms, "HH:mm");
}

/** "tomorrow 07:00" */
export function dayAndTimeText(ms: number, vantage: Vantage): string {
  return `${dayText(ms, vantage)} ${clockText(ms, vantage.clock)}`;
}

/** "10:00", which gains its day once that is not today. */
export function momentText(ms: number, vantage: Vantage): string {
  return daysAhead(ms, vantage) === 0 ? clockText(ms, vantage.clock) : dayAndTimeText(ms, vantage);
}

/** "10:00–14:00", or "22:00–Thu 23:00" for a span too long for its end to be plain. */
export function spanText({ startMs, endMs }: Span, clock: LocalClock): string {
  const isOvernightAtMost =
    clock.dayOf(endMs) === clock.dayOf(startMs) || endMs - startMs < 23 * HOUR_MS;
  return `${clockText(startMs, clock)}–${clock.format(endMs, isOvernightAtMost ? "HH:mm" : "ddd HH:mm")}`;
}

/** "24 min ago" */
export function ageText(ms: number, nowMs: number): string {
  const minutes = Math.floor((nowMs - ms) / MINUTE_MS);
  if (minutes < 1) return say("time.justNow");
  if (minutes < 120) return say("time.minutesAgo", { count: minutes });
  return say("time.hoursAgo", { count: Math.floor(minutes / 60) });
}
