import fc from "fast-check";
import { expect, it } from "vitest";

import { ACTIVITIES } from "../activity/activity";
import { NO_WEATHER } from "../forecast/forecast";
import {
  sampleForecast,
  sampleSite,
  sampleTide,
  TUESDAY_MORNING,
} from "../forecast/test/sampleForecast";
import { HOUR_MS, MINUTE_MS } from "../time/durations";
import { isWorthGoing } from "../verdict/grade";
import { answerFor, improvesAt } from "./answer";
import { beachWindows } from "./beachWindows";
import { dayScores } from "./dayScores";
import { outlookFor } from "./outlook";
import { isFleeting } from "./windows";

const SPELLS = [
  {},
  {},
  { swellPeriodS: 5, weatherCode: 51 },
  { windSpeedKmh: 36 },
  { waveHeightM: 0.1 },
  { waveHeightM: 5 },
  NO_WEATHER,
];
const weather = fc.array(fc.constantFrom(...SPELLS), { minLength: 1, maxLength: 30 });

const anyAnswer = fc
  .record({
    activity: fc.constantFrom(...ACTIVITIES),
    sites: fc.array(weather, { minLength: 1, maxLength: 3 }),
    minutes: fc.nat(24 * 60),
    lowHour: fc.nat(11),
  })
  .map(({ activity, sites, minutes, lowHour }) => {
    const nowMs = TUESDAY_MORNING + minutes * MINUTE_MS;
    const outlooks = sites.map((spells, index) => {
      const changes = ({ ms, hour }) => ({
        ...spells[Math.floor(ms / HOUR_MS / 3) % spells.length],
        seaLevelM: sampleTide(hour, lowHour),
      });
      return outlookFor(
        sampleSite(activity, { id: `site${index}`, maxTideM: 1.4 - 0.3 * index }),
        sampleForecast(changes, { nowMs }),
        nowMs,
        3,
      );
    });
    return {
      answer: answerFor(outlooks),
      usable: outlooks.flatMap((outlook) =>
        outlook.ahead.filter(
          (hour) =>
            hour.usable && (hour.ms <= nowMs || !isWorthGoing(hour) || !isFleeting(outlook, hour)),
        ),
      ),
    };
  });

const forAnyAnswer = (check) => fc.assert(fc.property(anyAnswer, check), { seed: 4, numRuns: 300 });
const earliest = (hours) => (hours.length > 0 ? Math.min(...hours.map(({ ms }) => ms)) : null);

it("answers for the first usable hour, and is good if any site then is", () => {
  forAnyAnswer(({ answer: { hour }, usable }) => {
    expect(hour.ms).toBe(earliest(usable));
    expect(hour.verdict === "good").toBe(
      usable.some(({ ms, verdict }) => ms === hour.ms && verdict === "good"),
    );
  });
});

it("returns at the first good hour of any site, or else the first marginal one", () => {
  forAnyAnswer(({ answer, usable }) => {
    if (answer.hour.verdict !== "poor") return;
    const later = usable.filter((hour) => hour.ms > answer.hour.ms);
    const first = (grade) => earliest(later.filter(({ verdict }) => verdict === grade));
    expect(improvesAt(answer)).toBe(first("good") ?? first("marginal"));
  });
});

it("gives a beach no window that is graded above its day", () => {
  forAnyAnswer(({ answer: { outlook } }) => {
    if (outlook.site.activity !== "beach") return;
    for (const { day, verdict } of dayScores(outlook).slice(1)) {
      for (const { score } of beachWindows(outlook).filter((window) => window.day === day)) {
        expect(score >= 70 ? ["good"] : ["good", "marginal"]).toContain(verdict);
      }
    }
  });
});

it("promises a grade only for hours that have it, and never until a time gone by", () => {
  forAnyAnswer(({ answer: { outlook, hour, hold } }) => {
    if (!hold) return;
    const promised = outlook.ahead.filter(({ ms }) => ms >= hour.ms && ms < hold.untilMs);
    expect(promised.every(({ verdict, usable }) => usable && verdict === hour.verdict)).toBe(true);
    expect(hold.untilMs).toBeGreaterThanOrEqual(Math.max(hour.ms, outlook.nowMs));
  });
});
