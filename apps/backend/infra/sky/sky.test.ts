import { describe, expect, test } from "vitest";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";

import { daylightBetween } from "./daylight";
import { timeZoneAt } from "./timeZone";
import { utcOffsetsBetween } from "./utcOffsets";

const at = Date.parse;

describe("time zones", () => {
  test.each([
    ["the Gold Coast", -28.0, 153.43, "Australia/Brisbane"],
    ["Byron Bay, in the same region", -28.64, 153.62, "Australia/Sydney"],
    ["far off California", 33.0, -120.9, "America/Los_Angeles"],
    ["the middle of Biscay", 45.5, -3.2, "Europe/Paris"],
    ["far off Hawaii", 19.0, -160.0, "Pacific/Honolulu"],
  ])("%s", (_place, lat, lon, zone) => {
    expect(timeZoneAt({ lat, lon })).toBe(zone);
  });

  test("the far ocean keeps its nautical zone, even beside the date line", () => {
    expect(timeZoneAt({ lat: 40, lon: 179.99 })).toBe("Etc/GMT-12");
  });
});

describe("offsets from UTC", () => {
  test.each([
    ["America/Los_Angeles", "2025-03-09T10:00:00.000Z", -480, -420],
    ["America/Los_Angeles", "2025-11-02T09:00:00.000Z", -420, -480],
    ["Europe/London", "2025-03-30T01:00:00.000Z", 0, 60],
    ["Australia/Lord_Howe", "2025-10-04T15:30:00.000Z", 630, 660],
  ])("%s changes at %s", (zone, change, before, after) => {
    const minutesIn = (fromMs, toMs) => utcOffsetsBetween(zone, fromMs, toMs).map((o) => o.minutes);
    const ms = at(change);

    expect(utcOffsetsBetween(zone, ms - 3 * DAY_MS, ms + 9 * DAY_MS).slice(1)).toEqual([
      { from: change, minutes: after },
    ]);
    expect(minutesIn(ms - MINUTE_MS, ms)).toEqual([before, after]);
    expect(minutesIn(ms - DAY_MS, ms - MINUTE_MS)).toEqual([before]);
    expect(minutesIn(ms, ms + DAY_MS)).toEqual([after]);
  });
});

describe("daylight", () => {
  test("London's midsummer runs from civil dawn to civil dusk", () => {
    const london = { lat: 51.507, lon: -0.128 };
    const [day, ...others] = daylightBetween(london, at("2025-06-21"), at("2025-06-22"));
    expect(others).toEqual([]);
    expect(Math.abs(at(day.dawn) - at("2025-06-21T02:55Z"))).toBeLessThanOrEqual(2 * MINUTE_MS);
    expect(Math.abs(at(day.dusk) - at("2025-06-21T21:09Z"))).toBeLessThanOrEqual(2 * MINUTE_MS);
  });

  test.each([
    ["Kauai", 22.2, -159.5, "2025-01-10T02:00Z"],
    ["Gisborne", -38.7, 178.1, "2025-01-10T23:00Z"],
  ])("%s gets every day once, with the one under way", (_place, lat, lon, from) => {
    const days = daylightBetween({ lat, lon }, at(from), at(from) + 12 * DAY_MS);
    expect(days).toHaveLength(13);
    expect(at(days[0].dawn)).toBeLessThan(at(from));
    for (const [index, { dawn }] of days.slice(1).entries()) {
      expect((at(dawn) - at(days[index].dawn)) / HOUR_MS).toBeCloseTo(24, 1);
    }
  });
});
