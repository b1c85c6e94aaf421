import { LRUCache } from "lru-cache";

import { DAY_MS, isoTime, MINUTE_MS } from "@packages/domain/time/durations";
import type { UtcOffset } from "@packages/domain/time/localClock";

const formats = new LRUCache<string, Intl.DateTimeFormat>({
  max: 100,
  memoMethod: (timeZone) => new Intl.DateTimeFormat("en", { timeZone, timeZoneName: "longOffset" }),
});

/** Every forecast asks about the same few instants: UTC midnights, and the search for a change. */
const offsets = new LRUCache<string, number, { timeZone: string; ms: number }>({
  max: 5000,
  memoMethod: (_key, _stale, { context: { timeZone, ms } }) => {
    const written = formats.memo(timeZone).format(ms);
    const [, sign = "+", hours = "0", minutes = "0"] = /GMT([+-])(\d+):(\d+)/.exec(written) ?? [];
    return (sign === "-" ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  },
});

function offsetAt(timeZone: string, ms: number): number {
  return offsets.memo(`${timeZone} ${ms}`, { context: { timeZone, ms } });
}

/** The offset in force at `fromMs`, then each change up to `toMs`, at its exact instant. */
export function utcOffsetsBetween(timeZone: string, fromMs: number, toMs: number): UtcOffset[] {
  const firstDayMs = Math.floor(fromMs / DAY_MS) * DAY_MS;
  let spans = [{ from: isoTime(fromMs), minutes: offsetAt(timeZone, firstDayMs) }];

  for (let dayMs = firstDayMs; dayMs <= toMs; dayMs += DAY_MS) {
    const minutes = offsetAt(timeZone, dayMs + DAY_MS);
    if (minutes === offsetAt(timeZone, dayMs)) continue;
    const changeMs = changeDuring(timeZone, dayMs);
    if (changeMs <= fromMs) spans = [{ from: isoTime(fromMs), minutes }];
    else if (changeMs <= toMs) spans.push({ from: isoTime(changeMs), minutes });
  }
  return spans;
}

function changeDuring(timeZone: string, dayMs: number): number {
  const old = offsetAt(timeZone, dayMs);
  let [before, after] = [0, DAY_MS / MINUTE_MS];
  while (after - before > 1) {
    const middle = (before + after) >> 1;
    if (offsetAt(timeZone, dayMs + middle * MINUTE_MS) === old) before = middle;
    else after = middle;
  }
  return dayMs + after * MINUTE_MS;
}
