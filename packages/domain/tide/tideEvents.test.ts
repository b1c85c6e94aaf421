import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { HOUR_MS, isoTime, MINUTE_MS } from "../time/durations";
import { findTideEvents } from "./tideEvents";

const START_MS = Date.parse("2025-03-01T10:00Z");
const LUNAR_HOURS = 12.42;

const hoursOf = (levels) =>
  levels.map((seaLevelM, hour) => ({
    spotId: "reef",
    time: isoTime(START_MS + hour * HOUR_MS),
    seaLevelM,
  }));
const sampled = (count, levelAt) => hoursOf(Array.from({ length: count }, (_, h) => levelAt(h)));
const wave = (hour, periodHours = LUNAR_HOURS) => Math.cos((2 * Math.PI * hour) / periodHours);
const brief = (hours) =>
  findTideEvents(hours).map(({ type, time }) => `${type} ${time.slice(11, 16)}`);

describe("highs and lows", () => {
  test("two equal hours are one high between them", () => {
    expect(findTideEvents(hoursOf([0.9, 1.2, 1.2, 0.9]))).toEqual([
      { spotId: "reef", time: "2025-03-01T11:30:00.000Z", type: "high", heightM: 1.24 },
    ]);
  });

  test("a long stand turns at its middle", () => {
    expect(brief(hoursOf([1, 0.4, 0.4, 0.4, 0.4, 1]))).toEqual(["low 12:30"]);
  });

  test("a pause on the way up is no turn", () => {
    expect(brief(hoursOf([0, 0.5, 0.5, 0.48, 1, 1.5, 1]))).toEqual(["high 15:00"]);
  });

  test("the first and last hours are never turns", () => {
    expect(brief(hoursOf([2, 1.5, 1, 0.5]))).toEqual([]);
    expect(brief([])).toEqual([]);
  });

  test("no turn is guessed across missing levels or missing hours", () => {
    const levels = [0.2, 0.8, 1.2, 1.4, 1.2, 0.8, 0.2, 0.8];
    expect(brief(hoursOf(levels))).toEqual(["high 13:00", "low 16:00"]);
    expect(brief(hoursOf(levels.with(3, null)))).toEqual(["low 16:00"]);
    expect(brief(hoursOf(levels).toSpliced(3, 1))).toEqual(["low 16:00"]);
  });

  test("a height just under the datum is not negative zero", () => {
    expect(findTideEvents(hoursOf([0.5, -0.001, 0.5]))[0].heightM).toBe(0);
  });

  test("a nearly tideless sea has none, and a small tide keeps its own", () => {
    expect(brief(sampled(72, (hour) => 0.3 + 0.012 * wave(hour)))).toEqual([]);
    const small = sampled(48, (hour) => 0.08 * wave(hour - 6, 24) + 0.01 * wave(hour, 3));
    expect(findTideEvents(small).map(({ type }) => type)).toEqual(["high", "low", "high", "low"]);
  });

  test("a double high water is two highs, unless the dip between is a wiggle", () => {
    const typesWith = (overtideM) =>
      findTideEvents(
        sampled(13, (hour) => wave(hour - 6) - overtideM * wave(hour - 6, LUNAR_HOURS / 2)),
      ).map(({ type }) => type);
    expect(typesWith(0.45)).toEqual(["high", "low", "high"]);
    expect(typesWith(0.28)).toEqual(["high"]);
  });
});

describe("for any levels", () => {
  const seeded = { seed: 7, numRuns: 200 };
  const anyLevels = fc.array(fc.integer({ min: -20, max: 20 }), { maxLength: 60, size: "max" });

  test("highs and lows alternate in time order, each high above the lows beside it", () => {
    fc.assert(
      fc.property(anyLevels, (steps) => {
        const events = findTideEvents(hoursOf(steps.map((step) => step / 50)));
        for (const [index, event] of events.slice(1).entries()) {
          const before = events[index];
          expect(event.type).not.toBe(before.type);
          expect(event.time > before.time).toBe(true);
          expect(event.heightM > before.heightM).toBe(event.type === "high");
        }
      }),
      seeded,
    );
  });

  test("turning the sea upside down swaps highs and lows at the same times", () => {
    fc.assert(
      fc.property(anyLevels, (steps) => {
        const flipped = brief(hoursOf(steps.map((step) => -step / 50)));
        const swap = (word) => (word === "high" ? "low" : "high");
        expect(flipped.map((event) => event.replace(/high|low/, swap))).toEqual(
          brief(hoursOf(steps.map((step) => step / 50))),
        );
      }),
      seeded,
    );
  });

  test("a plain tide's high is found within 2 minutes and 2 cm", () => {
    const peakMinute = fc.integer({ min: 180, max: 480 });
    fc.assert(
      fc.property(peakMinute, fc.integer({ min: 2, max: 50 }), (minute, decimetres) => {
        const hours = sampled(13, (hour) => (decimetres / 10) * wave(hour - minute / 60));
        const high = findTideEvents(hours).find(({ type }) => type === "high");
        const offMs = Date.parse(high.time) - START_MS - minute * MINUTE_MS;
        expect(Math.abs(offMs)).toBeLessThanOrEqual(2 * MINUTE_MS);
        expect(Math.abs(high.heightM - decimetres / 10)).toBeLessThan(0.02);
      }),
      seeded,
    );
  });
});
