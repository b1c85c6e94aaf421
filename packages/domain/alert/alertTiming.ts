import { HOUR_MS, MINUTE_MS } from "../time/durations";
import { createLocalClock, type LocalClock, type UtcOffset } from "../time/localClock";

/** Alerts wait through the user's night, or each new day's would come at midnight. */
export const QUIET_HOURS = { from: "22:00", until: "06:00" } as const;

/** A digest that a stopped server missed is still sent this long after its time. */
const DIGEST_GRACE_MS = HOUR_MS;

function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `day` is the user's local day to send for, or null if it is not the time to send. */
export type Turn = { day: number | null; nextAtMs: number };

function isQuiet(clock: LocalClock, ms: number): boolean {
  const minute = clock.minuteOfDay(ms);
  return minute >= minutesOf(QUIET_HOURS.from) || minute < minutesOf(QUIET_HOURS.until);
}

/** Alerts are checked on each of the user's hours. */
export function alertTurn(offsets: readonly UtcOffset[], nowMs: number): Turn {
  const clock = createLocalClock(offsets);
  const minutesLeft = 60 - (clock.minuteOfDay(nowMs) % 60);
  return {
    day: isQuiet(clock, nowMs) ? null : clock.dayOf(nowMs),
    nextAtMs: (Math.floor(nowMs / MINUTE_MS) + minutesLeft) * MINUTE_MS,
  };
}

/** A time that the clock skips counts at the change, and one that it repeats counts once. */
export function digestTurn(offsets: readonly UtcOffset[], digestTime: string, nowMs: number): Turn {
  // On a clock set back by the digest's time, each day begins just when its digest is due.
  const clock = createLocalClock(
    offsets.map(({ from, minutes }) => ({ from, minutes: minutes - minutesOf(digestTime) })),
  );
  let day = clock.dayOf(nowMs);
  if (clock.startOfDay(day + 1) <= nowMs) day += 1;
  return {
    day: nowMs - clock.startOfDay(day) < DIGEST_GRACE_MS ? day : null,
    nextAtMs: clock.startOfDay(day + 1),
  };
}
