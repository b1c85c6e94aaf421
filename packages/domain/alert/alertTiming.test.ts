import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { DAY_MS, isoTime, MINUTE_MS } from "../time/durations";
import { createLocalClock } from "../time/localClock";
import { alertTurn, digestTurn } from "./alertTiming";

const SPRING = [
  { from: "2025-03-01T00:00:00Z", minutes: -480 },
  { from: "2025-03-09T10:00:00Z", minutes: -420 },
];
const AUTUMN = [
  { from: "2025-11-01T00:00:00Z", minutes: -420 },
  { from: "2025-11-02T09:00:00Z", minutes: -480 },
];
const HALF_HOUR_ZONE = [{ from: "2025-01-01T00:00:00Z", minutes: 570 }];

describe("alertTurn", () => {
  it.each([
    ["2025-03-05T21:59-08:00", true],
    ["2025-03-05T22:00-08:00", false],
    ["2025-03-06T05:59-08:00", false],
    ["2025-03-06T06:00-08:00", true],
    ["2025-03-09T06:00-07:00", true],
  ])("at %s may send: %s", (time, maySend) => {
    expect(alertTurn(SPRING, Date.parse(time)).day !== null).toBe(maySend);
  });

  it("comes back on the user's hour in a half-hour zone", () => {
    const { nextAtMs } = alertTurn(HALF_HOUR_ZONE, Date.parse("2025-01-10T05:10:20+09:30"));
    expect(nextAtMs).toBe(Date.parse("2025-01-10T06:00+09:30"));
  });
});

describe("digestTurn", () => {
  it.each([
    ["a skipped time at the change", SPRING, "02:30", "2025-03-09T09:00Z", "2025-03-09T10:00Z"],
    ["a repeated time at its first", AUTUMN, "01:30", "2025-11-02T07:00Z", "2025-11-02T08:30Z"],
    ["and not at its second", AUTUMN, "01:30", "2025-11-02T09:10Z", "2025-11-03T09:30Z"],
    ["the hour after the repeat", AUTUMN, "02:00", "2025-11-02T08:00Z", "2025-11-02T10:00Z"],
  ])("puts %s", (_, offsets, time, now, next) => {
    expect(digestTurn(offsets, time, Date.parse(now)).nextAtMs).toBe(Date.parse(next));
  });

  it("sends a missed digest for an hour, as its own day's", () => {
    const dayAt = (time) => digestTurn(SPRING, "23:30", Date.parse(time)).day;
    expect(dayAt("2025-03-05T23:30-08:00")).toBe(Date.parse("2025-03-05") / DAY_MS);
    expect(dayAt("2025-03-06T00:29-08:00")).toBe(Date.parse("2025-03-05") / DAY_MS);
    expect(dayAt("2025-03-06T00:30-08:00")).toBeNull();
  });

  it("is due once on each local day, whatever the time and the change", () => {
    const changes = fc.constantFrom(SPRING, AUTUMN);
    fc.assert(
      fc.property(changes, fc.nat(1439), fc.nat(1439), (offsets, minute, startMinute) => {
        const time = isoTime(minute * MINUTE_MS).slice(11, 16);
        const clock = createLocalClock(offsets);
        let nowMs = Date.parse(offsets[1].from) - 2 * DAY_MS + startMinute * MINUTE_MS;
        const days = [0, 1, 2, 3].map(() => {
          nowMs = digestTurn(offsets, time, nowMs).nextAtMs;
          expect(clock.minuteOfDay(nowMs)).toBe(
            isoTime(nowMs) === "2025-03-09T10:00:00.000Z" ? 180 : minute,
          );
          expect(digestTurn(offsets, time, nowMs).day).toBe(clock.dayOf(nowMs));
          return clock.dayOf(nowMs);
        });
        expect(days).toEqual([0, 1, 2, 3].map((later) => days[0] + later));
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
