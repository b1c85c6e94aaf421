import { expect, test } from "vitest";

import { sampleForecast, sampleSite, TUESDAY_MORNING } from "../forecast/test/sampleForecast";
import { HOUR_MS, isoTime } from "../time/durations";
import {
  bestDayScores,
  dayScoreOn,
  goodWindowsOn,
  hoursOn,
  rankSitesOn,
  tellingHour,
} from "./dayPicks";
import { dayScores } from "./dayScores";
import { outlookFor } from "./outlook";

function surfOutlook(id, changes, options = {}) {
  return outlookFor(
    sampleSite("surf", { id }),
    sampleForecast(changes, options),
    TUESDAY_MORNING,
    3,
  );
}

const flatToday = surfOutlook("flatToday", ({ day }) => (day === 0 ? { waveHeightM: 0.1 } : {}));
const stormy = surfOutlook("stormy", () => ({ weatherCode: 95 }));
const blind = surfOutlook("blind", () => ({ waveHeightM: null }));
const today = stormy.timeline.clock.dayOf(TUESDAY_MORNING);

test("sites rank by score, then hazards, then those without data", () => {
  const ranked = rankSitesOn([blind, stormy, flatToday], today);
  expect(ranked.map(({ outlook }) => outlook.site.id)).toEqual(["flatToday", "stormy", "blind"]);
});

test("each day takes its best site's score, and no day lies beyond the plan", () => {
  const scores = bestDayScores(blind, [blind, stormy, flatToday]);
  expect(scores.map(({ verdict }) => verdict)).toEqual(["poor", "good", "good"]);
  expect(scores).toEqual(dayScores(flatToday));
  expect(dayScoreOn(flatToday, today + 3)).toMatchObject({ value: null, isOver: false });
});

test("a site that is a day ahead adds no day, and its yesterday is over", () => {
  const sydney = surfOutlook("sydney", () => ({}), {
    utcOffsets: [{ from: isoTime(0), minutes: 600 }],
  });
  const scores = bestDayScores(stormy, [sydney, stormy]);
  expect(scores.map(({ verdict }) => verdict)).toEqual(["poor", "good", "good"]);
  expect(dayScoreOn(sydney, today)).toMatchObject({ value: null, isOver: true });
});

test("a day without a score is told by an hour that lacks a reading", () => {
  const hour = tellingHour(blind, dayScoreOn(blind, today + 1));
  expect(hour).toMatchObject({ verdict: "unknown", usable: true, conditions: { day: today + 1 } });
});

test("a fishing window that runs through midnight is cut at each day's ends", () => {
  const running = sampleForecast(({ hour }) => ({ seaLevelM: hour % 2 }));
  const outlook = outlookFor(sampleSite("fish"), running, TUESDAY_MORNING, 3);
  const startMs = outlook.timeline.clock.startOfDay(today + 1);
  expect(goodWindowsOn(outlook, today + 1)).toMatchObject([
    { startMs, endMs: startMs + 24 * HOUR_MS },
  ]);
  expect(hoursOn(outlook, today)).toHaveLength(24);
});
