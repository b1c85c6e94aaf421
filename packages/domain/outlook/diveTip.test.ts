import fc from "fast-check";
import { expect, test } from "vitest";

import { sampleForecast, sampleSite, TUESDAY_MORNING } from "../forecast/test/sampleForecast";
import { HOUR_MS } from "../time/durations";
import { dayScores } from "./dayScores";
import { diveTipFor } from "./diveTip";
import { outlookFor } from "./outlook";

function todaysTip(changes, nowMs = TUESDAY_MORNING) {
  const outlook = outlookFor(sampleSite("dive"), sampleForecast(changes), nowMs, 1);
  return { outlook, tip: diveTipFor(outlook, dayScores(outlook)[0]) };
}

const at = (time) => Date.parse(`2025-06-10T${time}:00-07:00`);

test.each([
  ["clear", { waveHeightM: 0.5 }],
  ["hazy", { waveHeightM: 1.8 }],
  ["murky", { waveHeightM: 1.9, windSpeedKmh: 35, weatherCode: 63 }],
  ["unsafe", { waveHeightM: 0.2, weatherCode: 95 }],
  ["unknown", { waveHeightM: null }],
  ["unknown", { waveHeightM: 0.2, weatherCode: null }],
])("a day is %s with %o", (kind, readings) => {
  expect(todaysTip(() => readings).tip.kind).toBe(kind);
});

test("after dusk the day is dark, however clear the water", () => {
  expect(todaysTip(() => ({ waveHeightM: 0.2 }), at("19:50")).tip).toEqual({ kind: "dark" });
});

test("a clear afternoon begins after the morning's gale, and ends at dusk", () => {
  const { tip } = todaysTip(({ hour }) => ({ waveHeightM: 0.5, windSpeedKmh: hour < 13 ? 45 : 5 }));
  expect(tip).toEqual({
    kind: "clear",
    span: { startMs: at("13:00"), endMs: at("19:45") },
  });
});

test("no suggested hour is unsafe, poor, dark, past or short of a reading", () => {
  const readings = fc.record({
    waveHeightM: fc.constantFrom(0.3, 0.3, 0.3, 1.8, 1.8, 2.5, null),
    windSpeedKmh: fc.constantFrom(5, 5, 5, 5, 20, 45, null),
    weatherCode: fc.constantFrom(0, 0, 0, 0, 0, 61, 95, null),
  });
  let suggested = 0;
  fc.assert(
    fc.property(
      fc.array(readings, { minLength: 24, maxLength: 24 }),
      fc.integer({ min: at("00:00"), max: at("23:59") }),
      (day, nowMs) => {
        const { outlook, tip } = todaysTip(({ hour }) => day[hour], nowMs);
        if (!("span" in tip)) return;
        suggested++;
        const { startMs, endMs } = tip.span;
        expect(startMs).toBeGreaterThanOrEqual(Math.max(at("05:45"), nowMs - HOUR_MS));
        expect(endMs).toBeLessThanOrEqual(at("19:45"));
        for (const hour of outlook.hours.filter(({ ms }) => ms + HOUR_MS > startMs && ms < endMs)) {
          expect(hour).toMatchObject({ usable: true, unsafe: false });
          expect(hour.verdict).toBe(tip.kind === "clear" ? "good" : "marginal");
          expect(hour.conditions.readings.weatherCode).not.toBeNull();
        }
      },
    ),
    { seed: 4, numRuns: 200 },
  );
  expect(suggested).toBeGreaterThan(20);
});
