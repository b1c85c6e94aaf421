import { describe, expect, it } from "vitest";

import {
  SAMPLE_COAST,
  sampleForecast,
  sampleSite,
  sampleTide,
  TUESDAY_MORNING,
} from "../forecast/test/sampleForecast";
import { sitesNearHome } from "../spot/site";
import { HOUR_MS, isoTime, MINUTE_MS } from "../time/durations";
import { beachWindows, rankBeachDays } from "./beachWindows";
import { dayScores } from "./dayScores";
import { byLocalDay, outlookFor } from "./outlook";
import { seaLevelAt, tideTrendAt } from "./seaLevel";
import { goodWindows } from "./windows";

const outlook = (activity, changes, { nowMs = TUESDAY_MORNING, days = 3, ...options } = {}) =>
  outlookFor(sampleSite(activity), sampleForecast(changes, { nowMs, ...options }), nowMs, days);
const at = (time) => Date.parse(`2025-06-10T${time}:00-07:00`);
const usableToday = ({ hours }) =>
  hours.slice(0, 24).flatMap(({ usable, conditions }) => (usable ? conditions.hourOfDay : []));
const spans = ({ timeline: { clock } }, windows) =>
  windows.map(
    ({ startMs, endMs }) => `${clock.format(startMs, "ddd HH:mm")}–${clock.format(endMs, "HH:mm")}`,
  );
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

describe("hours", () => {
  it("are usable by daylight, the beach's also by the clock, and fishing's always", () => {
    expect(usableToday(outlook("surf"))).toEqual(range(6, 19));
    expect(usableToday(outlook("dive"))).toEqual(range(6, 19));
    expect(usableToday(outlook("beach"))).toEqual(range(8, 18));
    expect(usableToday(outlook("fish"))).toEqual(range(0, 23));
  });

  it("past the forecast's end have no data, and are not dark or over", () => {
    const later = TUESDAY_MORNING + 20 * 24 * HOUR_MS;
    const ended = outlookFor(sampleSite("surf"), sampleForecast(), later, 2);
    expect(ended.ahead[0]).toMatchObject({ verdict: "unknown", usable: true });
    expect(usableToday(ended)).toEqual(range(6, 19));
    expect(dayScores(ended)).toMatchObject(Array(2).fill({ verdict: "unknown", isOver: false }));
  });

  it("stop being usable once dusk has fallen within them", () => {
    expect(outlook("surf", undefined, { nowMs: at("19:40") }).ahead[0].usable).toBe(true);
    expect(outlook("surf", undefined, { nowMs: at("19:50") }).ahead[0].usable).toBe(false);
  });

  it.each([
    ["2025-03-08T20:00:00Z", "2025-03-09T10:00:00Z", -480, -420, [24, 23, 24]],
    ["2025-11-01T20:00:00Z", "2025-11-02T09:00:00Z", -420, -480, [24, 25, 24]],
  ])("fill the days around the clock change after %s", (now, from, before, after, lengths) => {
    const utcOffsets = [
      { from: isoTime(0), minutes: before },
      { from, minutes: after },
    ];
    const days = [
      ...byLocalDay(
        outlook("beach", undefined, { nowMs: Date.parse(now), utcOffsets }).hours,
      ).values(),
    ];
    expect(days.map((hours) => hours.length)).toEqual(lengths);
    expect(
      days[1].filter(({ usable }) => usable).map(({ conditions }) => conditions.hourOfDay),
    ).toEqual(range(8, 18));
  });

  it("are unknown, not calm, where the forecast has none", () => {
    const { ahead } = outlook("dive", ({ day }) => (day > 0 ? "absent" : {}));
    expect(new Set(ahead.slice(16).map(({ verdict }) => verdict))).toEqual(new Set(["unknown"]));
  });

  it("remember rain for 48 hours, and thunder for one", () => {
    const stormy = ({ day, hour }) => ({ weatherCode: day === -1 && hour === 23 ? 95 : 0 });
    const { hours } = outlook("dive", stormy);
    expect(hours.slice(0, 2).map(({ unsafe }) => unsafe)).toEqual([true, false]);
    expect(hours.slice(47, 49).map(({ verdict }) => verdict)).toEqual(["marginal", "good"]);
  });

  it("hold nothing of a locked day", () => {
    const { hours, timeline } = outlook("surf", ({ hour }) => ({ seaLevelM: sampleTide(hour, 3) }));
    const planEndMs = at("00:00") + 72 * HOUR_MS;
    expect(hours).toHaveLength(72);
    expect(Math.max(...timeline.tides.map(({ ms }) => ms))).toBeLessThan(planEndMs);
    expect(Math.max(...timeline.daylight.map(({ endMs }) => endMs))).toBeLessThan(planEndMs);
  });
});

describe("the tide", () => {
  const tidal = ({ hour }) => ({ seaLevelM: sampleTide(hour, 12) });

  it("moves by its share of the day's strongest hour", () => {
    const flows = outlook("fish", tidal).hours.map(({ conditions }) => conditions.tideMovement);
    expect(flows[14]).toBeCloseTo(1);
    expect(flows[12]).toBeCloseTo(0.268);
  });

  it("hardly moves in a nearly tideless sea", () => {
    const { hours } = outlook("fish", ({ hour }) => ({ seaLevelM: sampleTide(hour, 12) / 50 }));
    expect(Math.max(...hours.map(({ conditions }) => conditions.tideMovement))).toBeCloseTo(0.1);
  });

  it("follows the curve between hours, and turns slack", () => {
    const { timeline } = outlook("beach", tidal);
    expect(seaLevelAt(timeline, at("12:30"))).toBeCloseTo(sampleTide(12.5, 12), 2);
    expect(["10:00", "12:05", "14:00"].map((time) => tideTrendAt(timeline, at(time)))).toEqual([
      "falling",
      "slack",
      "rising",
    ]);
  });

  it("covers a beach at a high water that lies between two open hours", () => {
    const peaking = ({ hour }) => ({ seaLevelM: hour === 12 || hour === 13 ? 1.37 : 0.9 });
    expect(outlook("beach", peaking, { nowMs: at("12:30") }).ahead[0].verdict).toBe("poor");
  });

  it("takes a beach within the hour, from the minute that it passes the limit", () => {
    expect(outlook("beach", tidal, { nowMs: at("15:45") }).ahead[0].verdict).toBe("good");
    expect(outlook("beach", tidal, { nowMs: at("15:50") }).ahead[0].verdict).toBe("poor");
  });
});

describe("a day's score", () => {
  const values = (changes, options) =>
    dayScores(outlook("surf", changes, options)).map(({ value }) => value);

  it("must hold for two usable hours running", () => {
    const goodAt = { 0: [12], 1: [12, 13], 2: [2, 3, 4, 5, 6] };
    expect(
      values(({ day, hour }) => (goodAt[day]?.includes(hour) ? {} : { swellPeriodS: 5 })),
    ).toEqual([69, 100, 69]);
  });

  it("counts only what is left of today", () => {
    expect(values(({ hour }) => (hour < 8 ? {} : { waveHeightM: 0.1 }))).toEqual([39, 100, 100]);
    expect(values(undefined, { nowMs: at("19:10") })[0]).toBe(100);
    expect(dayScores(outlook("surf", undefined, { nowMs: at("21:00") }))[0]).toMatchObject({
      value: null,
      isOver: true,
    });
  });

  it("is absent for a day without data", () => {
    expect(dayScores(outlook("surf", ({ day }) => (day === 2 ? "absent" : {})))[2]).toMatchObject({
      verdict: "unknown",
      isOver: false,
    });
  });
});

describe("windows", () => {
  it("merge good hours, and end when the last one does", () => {
    const surf = outlook("surf", ({ day, hour }) =>
      day === 0 && hour >= 10 && hour <= 13 ? {} : { waveHeightM: 0 },
    );
    expect(spans(surf, goodWindows(surf))).toEqual(["Tue 10:00–14:00"]);
  });

  it("on a beach end when the tide passes its limit", () => {
    const beach = outlook("beach", ({ hour }) => ({ seaLevelM: sampleTide(hour, 12) }), {
      days: 1,
    });
    const [window] = beachWindows(beach);
    expect(window).toMatchObject({
      startMs: at("09:00"),
      low: { ms: at("12:00") },
    });
    expect(window.score).toBeGreaterThanOrEqual(70);
    expect(Math.abs(window.endMs - at("15:47"))).toBeLessThanOrEqual(MINUTE_MS);
  });

  it("on a beach hold no poor hour, and must touch a low tide", () => {
    const showery = ({ hour }) => ({
      seaLevelM: sampleTide(hour, 12),
      weatherCode: hour === 13 ? 63 : 0,
    });
    const beach = outlook("beach", showery, { days: 1 });
    expect(spans(beach, beachWindows(beach))).toEqual(["Tue 09:00–13:00"]);
  });

  it.each([{ weatherCode: 61 }, { windSpeedKmh: 39 }, { waveHeightM: null }])(
    "on a beach are good only if most of their hours, and two in a row, escape %o",
    (spoiler) => {
      const windowWithFine = (fineHours) => {
        const changes = ({ hour }) => ({
          seaLevelM: sampleTide(hour, 12),
          ...(fineHours.includes(hour) ? {} : spoiler),
        });
        return beachWindows(outlook("beach", changes, { days: 1 }))[0];
      };
      expect(windowWithFine([12, 13]).score).toBe(69);
      expect(windowWithFine([9, 11, 13, 15]).score).toBe(69);
      expect(windowWithFine([9, 10, 11, 13, 14, 15]).score).toBeGreaterThan(80);
    },
  );

  it("on a beach keep their last hour once under way", () => {
    const beach = outlook("beach", ({ hour }) => ({ seaLevelM: sampleTide(hour, 12) }), {
      days: 1,
      nowMs: at("15:10"),
    });
    expect(beachWindows(beach).map(({ startMs }) => startMs)).toEqual([at("15:00")]);
  });

  it("rank beach days by hours times score", () => {
    const changes = ({ day, hour }) => ({
      seaLevelM: sampleTide(hour, day === 0 ? 18 : 12),
      windSpeedKmh: day === 1 ? 30 : 5,
    });
    const beach = outlook("beach", changes);
    const today = beach.hours[0].conditions.day;
    expect(
      rankBeachDays(beach).map(({ day, windows }) => [day - today, windows[0].hours.length]),
    ).toEqual([
      [2, 7],
      [1, 7],
      [0, 4],
    ]);
  });
});

it("weighs the spots within 100 km of home, or else the home coast", () => {
  const spots = [
    sampleSite("surf", { lat: 33.7 }),
    sampleSite("surf", { id: "far", lat: 33.8 }),
    sampleSite("beach", { lat: 34 }),
  ];
  expect(sitesNearHome(spots, SAMPLE_COAST, "surf")).toEqual([spots[0]]);
  expect(sitesNearHome(spots, SAMPLE_COAST, "beach")).toMatchObject([
    { id: "home", maxTideM: 1.4, facingDeg: 270 },
  ]);
});
