import fc from "fast-check";
import { expect, test } from "vitest";

import { NO_WEATHER } from "../forecast/forecast";
import {
  sampleForecast,
  sampleSite,
  sampleTide,
  TUESDAY_MORNING,
} from "../forecast/test/sampleForecast";
import { MINUTE_MS } from "../time/durations";
import { answerFor, improvesAt } from "./answer";
import { beachWindows } from "./beachWindows";
import { dayScores } from "./dayScores";
import { outlookFor } from "./outlook";
import { seaLevelAt } from "./seaLevel";
import { goodWindows } from "./windows";

function beachAt(nowMs, lowHour, maxTideM) {
  const forecast = sampleForecast(({ day, hour }) => ({
    seaLevelM: sampleTide(day * 24 + hour, lowHour),
  }));
  return outlookFor(sampleSite("beach", { maxTideM }), forecast, nowMs, 1);
}

// High water is 2 m at 12:30, and over 1.98 m for 23 minutes either side. Both hours read 1.97 m.
test.each([
  ["08:20", "good", "12:08", "worse"],
  ["12:30", "poor", undefined, undefined],
  ["12:55", "good", "19:00", "closing"],
])("a high water between two open hours, at %s: %s until %s", (time, verdict, until, ends) => {
  const outlook = beachAt(Date.parse(`2025-06-10T${time}:00-07:00`), 6.5, 1.98);
  const { hour, hold } = answerFor([outlook]);
  expect(hour.verdict).toBe(verdict);
  expect(hold ? outlook.timeline.clock.format(hold.untilMs, "HH:mm") : undefined).toBe(until);
  expect(hold?.ends).toBe(ends);
});

test("no window or promise holds a minute at which the beach is covered", () => {
  const cases = [fc.nat(600), fc.nat(119), fc.integer({ min: 185, max: 200 })];
  const property = fc.property(...cases, (minutes, lowTenths, maxTideCm) => {
    const nowMs = TUESDAY_MORNING + minutes * MINUTE_MS;
    const outlook = beachAt(nowMs, lowTenths / 10, maxTideCm / 100);
    const answer = answerFor([outlook]);
    const promised = answer?.hold ? [{ startMs: answer.hour.ms, endMs: answer.hold.untilMs }] : [];
    for (const span of [...promised, ...goodWindows(outlook), ...beachWindows(outlook)]) {
      const levels = [];
      for (let ms = Math.max(span.startMs, nowMs); ms < span.endMs; ms += MINUTE_MS) {
        levels.push(seaLevelAt(outlook.timeline, ms));
      }
      expect(Math.max(...levels)).toBeLessThanOrEqual(maxTideCm / 100);
    }
  });
  fc.assert(property, { seed: 9, numRuns: 300 });
});

/** Rain today. Tomorrow the tide passes the limit at `floodHour`, on its way to a high at 12:00. */
function beachTomorrow(floodHour) {
  const forecast = sampleForecast(({ day, hour }) => ({
    weatherCode: day === 1 && hour < 13 ? 0 : 65,
    seaLevelM: sampleTide(hour, 6),
  }));
  const site = sampleSite("beach", { maxTideM: sampleTide(floodHour, 6) });
  return outlookFor(site, forecast, TUESDAY_MORNING, 2);
}

test("a few minutes of sand are no return time, and no second hour of a day's score", () => {
  expect(improvesAt(answerFor([beachTomorrow(8.05)]))).toBeNull();
  expect(improvesAt(answerFor([beachTomorrow(8.75)]))).toBe(Date.parse("2025-06-11T08:00-07:00"));
  expect(dayScores(beachTomorrow(9.05))[1].verdict).toBe("poor");
  expect(dayScores(beachTomorrow(9.75))[1].verdict).toBe("good");
});

test("nor are they the second hour of a window", () => {
  expect(beachWindows(beachTomorrow(9.05))).toEqual([]);
});

test("a beach's last full hour is the day's score when the next one is cut short", () => {
  const outlook = beachAt(Date.parse("2025-06-10T17:05-07:00"), 15, sampleTide(18.3, 15));
  expect(dayScores(outlook)[0].verdict).toBe("good");
});

test("a day with tides and no weather has no score, though some of its hours are covered", () => {
  const forecast = sampleForecast(({ day, hour }) => ({
    ...(day > 0 && NO_WEATHER),
    seaLevelM: sampleTide(hour, 10),
  }));
  const days = dayScores(outlookFor(sampleSite("beach"), forecast, TUESDAY_MORNING, 3));
  expect(days.map(({ verdict }) => verdict)).toEqual(["good", "unknown", "unknown"]);
});
