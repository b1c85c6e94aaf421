import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

import { DAY_MS, MINUTE_MS } from "./durations";

dayjs.extend(utc);

/** The offset from UTC that holds from `from` until the next entry. The first also holds before. */
export type UtcOffset = { from: string; minutes: number };

/** A place's wall clock. A day is a count of local calendar days since 1970. */
export type LocalClock = {
  dayOf(ms: number): number;
  minuteOfDay(ms: number): number;
  startOfDay(day: number): number;
  /** With a dayjs pattern, such as "ddd HH:mm". */
  format(ms: number, pattern: string): string;
};

/** Works from offsets rather than a zone name, because phones' engines lack fast zone data. */
export function createLocalClock(offsets: readonly UtcOffset[]): LocalClock {
  const spans = offsets.map(({ from, minutes }, index) => ({
    from: index === 0 ? Number.NEGATIVE_INFINITY : Date.parse(from),
    shift: minutes * MINUTE_MS,
  }));

  function wallMs(ms: number): number {
    let index = spans.length - 1;
    while (index > 0 && (spans[index]?.from ?? ms) > ms) index--;
    return ms + (spans[index]?.shift ?? 0);
  }

  return {
    dayOf: (ms) => Math.floor(wallMs(ms) / DAY_MS),
    minuteOfDay: (ms) => Math.floor((wallMs(ms) % DAY_MS) / MINUTE_MS),
    startOfDay(day) {
      for (const [index, span] of spans.entries()) {
        const start = Math.max(span.from, day * DAY_MS - span.shift);
        if (start < (spans[index + 1]?.from ?? Number.POSITIVE_INFINITY)) return start;
      }
      return day * DAY_MS;
    },
    format: (ms, pattern) => dayjs.utc(wallMs(ms)).format(pattern),
  };
}
