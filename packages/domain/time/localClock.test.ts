import fc from "fast-check";
import { expect, it } from "vitest";

import { HOUR_MS, isoTime } from "./durations";
import { createLocalClock } from "./localClock";

const changing = (from, before, after) =>
  createLocalClock([
    { from: isoTime(0), minutes: before },
    { from, minutes: after },
  ]);

it("keeps the evening west of Greenwich in its own day", () => {
  const clock = createLocalClock([{ from: isoTime(0), minutes: -600 }]);
  const evening = Date.parse("2025-06-11T07:30:00Z");
  expect(clock.format(evening, "ddd HH:mm")).toBe("Tue 21:30");
  expect(isoTime(clock.startOfDay(clock.dayOf(evening)))).toBe("2025-06-10T10:00:00.000Z");
});

it("starts a day at one o'clock where the clocks skip midnight", () => {
  const clock = changing("2018-11-04T03:00:00Z", -180, -120);
  const start = clock.startOfDay(clock.dayOf(Date.parse("2018-11-04T15:00:00Z")));
  expect(clock.format(start, "ddd HH:mm")).toBe("Sun 01:00");
});

it.each([
  ["America/Los_Angeles", "2025-03-09T10:00:00Z", -480, -420],
  ["Europe/Lisbon", "2025-10-26T01:00:00Z", 60, 0],
  ["Pacific/Auckland", "2025-04-05T14:00:00Z", 780, 720],
])("agrees with the zone %s around its clock change", (timeZone, change, before, after) => {
  const clock = changing(change, before, after);
  const zoned = new Intl.DateTimeFormat("sv", { timeZone, dateStyle: "short", timeStyle: "short" });
  fc.assert(
    fc.property(fc.integer({ min: -72 * HOUR_MS, max: 72 * HOUR_MS }), (offset) => {
      const ms = Date.parse(change) + offset;
      const day = clock.dayOf(ms);
      expect(clock.format(ms, "YYYY-MM-DD HH:mm")).toBe(zoned.format(ms));
      expect(clock.dayOf(clock.startOfDay(day))).toBe(day);
      expect(clock.dayOf(clock.startOfDay(day) - 1)).toBe(day - 1);
    }),
    { seed: 3 },
  );
});
