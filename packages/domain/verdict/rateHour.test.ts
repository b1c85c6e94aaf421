import { describe, expect, it } from "vitest";

import { rateHour } from "./rateHour";
import { reasonsFor, whatWorsened } from "./reasons";
import { visibilityOf } from "./rules/dive";
import { sampleConditions } from "./test/sampleConditions";

const WEST = { facingDeg: 270, maxTideM: 1.4 };

const rate = (activity, readings, around) =>
  rateHour(activity, sampleConditions(readings, around), WEST);
const reasons = (activity, readings, around) =>
  reasonsFor(activity, sampleConditions(readings, around), WEST);

describe("the formulas", () => {
  it.each([
    ["surf", {}, {}, 100],
    ["surf", { waveHeightM: 0.45 }, {}, 83],
    ["surf", { waveHeightM: 3.25 }, {}, 83],
    ["surf", { swellPeriodS: 8 }, {}, 81],
    ["surf", { swellDirDeg: 330 }, {}, 90],
    ["surf", { windSpeedKmh: 25, windDirDeg: 315 }, {}, 85],
    ["surf", { windSpeedKmh: 30, windDirDeg: 0 }, {}, 90],
    ["surf", { windSpeedKmh: 40, windDirDeg: 135 }, {}, 100],
    ["beach", { seaLevelM: 0.9 }, {}, 100],
    ["beach", { seaLevelM: 1.15 }, {}, 88],
    ["beach", { seaLevelM: 1.4 }, {}, 75],
    ["beach", { windSpeedKmh: 29 }, {}, 85],
    ["dive", { waveHeightM: 0, windSpeedKmh: 0 }, {}, 100],
    ["dive", { waveHeightM: 1.75, windSpeedKmh: 0 }, {}, 70],
    ["dive", { waveHeightM: 1.525, windSpeedKmh: 10 }, {}, 70],
    ["dive", { waveHeightM: 1.76, windSpeedKmh: 0 }, {}, 69],
    ["dive", { waveHeightM: 1.9, windSpeedKmh: 40 }, {}, 38],
    ["dive", { waveHeightM: 1.25, windSpeedKmh: 0 }, { rainedAtMs: 0 }, 62],
    ["fish", {}, { moonPhase: 0.5 }, 100],
    ["fish", {}, { moonPhase: 0.75 }, 75],
    ["fish", {}, { tideMovement: 0 }, 70],
    ["fish", { seaTempC: 8 }, {}, 88],
    ["fish", { seaTempC: 33 }, {}, 75],
  ])("%s with %o %o scores %i", (activity, readings, around, score) => {
    expect(rate(activity, readings, around).value).toBe(score);
  });

  it("estimates visibility from waves, wind and rain, never under a metre before rain", () => {
    const after = (waveHeightM, rainedAtMs) =>
      visibilityOf(sampleConditions({ waveHeightM, windSpeedKmh: 20 }, { rainedAtMs }));
    expect(after(0.8, null)).toEqual({ minM: expect.closeTo(6), maxM: expect.closeTo(10) });
    expect(after(0.8, 0)?.maxM).toBeCloseTo(7);
    expect(after(9, null)?.maxM).toBe(1);
  });
});

describe("limits", () => {
  it.each([
    ["surf", { windSpeedKmh: 50 }, "unsafe", "strongWind"],
    ["surf", { waveHeightM: 4 }, "unsafe", "bigWaves"],
    ["surf", { weatherCode: 96 }, "unsafe", "thunder"],
    ["surf", { waveHeightM: 0.3 }, "pointless", "flat"],
    ["surf", { swellDirDeg: 45 }, "pointless", "swellBlocked"],
    ["surf", { windSpeedKmh: 30, windDirDeg: 225 }, "pointless", "blownOut"],
    ["surf", { swellPeriodS: 6 }, "spoiled", "shortPeriod"],
    ["surf", { swellDirDeg: 0 }, "spoiled", "swellPassing"],
    ["surf", { windSpeedKmh: 41 }, "spoiled", "windy"],
    ["beach", { windSpeedKmh: 41 }, "unsafe", "strongWind"],
    ["beach", { waveHeightM: 3 }, "unsafe", "bigWaves"],
    ["beach", { seaLevelM: 1.41 }, "pointless", "covered"],
    ["beach", { weatherCode: 63 }, "pointless", "rain"],
    ["beach", { weatherCode: 80 }, "spoiled", "lightRain"],
    ["beach", { windSpeedKmh: 35 }, "spoiled", "windy"],
    ["beach", { waveHeightM: null }, "unchecked", "noReading"],
    ["dive", { waveHeightM: 2 }, "unsafe", "bigWaves"],
    ["dive", { waveHeightM: 0, windSpeedKmh: 41 }, "unsafe", "strongWind"],
    ["dive", { weatherCode: null }, "unchecked", "noReading"],
    ["fish", { waveHeightM: 3 }, "unsafe", "bigWaves"],
    ["fish", { windSpeedKmh: 35 }, "spoiled", "windy"],
  ])("%s with %o is %s, and says %s first", (activity, readings, standing, cause) => {
    const cap = standing === "unsafe" || standing === "pointless" ? 39 : 69;
    expect(rate(activity, readings)).toMatchObject({ value: cap, unsafe: standing === "unsafe" });
    expect(reasons(activity, readings)[0]).toMatchObject({ standing, cause });
  });

  it.each(["surf", "beach", "dive", "fish"])(
    "keeps %s unsafe for the hour after thunder",
    (activity) => {
      expect(rate(activity, { weatherCode: null }, { thunderHourBefore: true })).toMatchObject({
        verdict: "poor",
        unsafe: true,
      });
    },
  );
});

describe("missing readings", () => {
  it.each([
    ["surf", { swellPeriodS: null }, "period"],
    ["surf", { windSpeedKmh: 11, windDirDeg: null }, "wind"],
    ["beach", { weatherCode: null }, "weather"],
    ["dive", { windSpeedKmh: null }, "wind"],
    ["fish", { seaTempC: null }, "water"],
  ])("leave %s with %o ungraded, and are named", (activity, readings, factor) => {
    expect(rate(activity, readings)).toEqual({ value: null, verdict: "unknown", unsafe: false });
    expect(reasons(activity, readings)[0]).toMatchObject({ factor, standing: "missing" });
  });

  it("do not hide what already rules the hour out", () => {
    const readings = { waveHeightM: 0.1, swellPeriodS: null };
    expect(rate("surf", readings)).toEqual({ value: 0, verdict: "poor", unsafe: false });
    expect(reasons("surf", readings)[0].cause).toBe("flat");
  });

  it("are not blamed for an hour that is poor anyway", () => {
    const murky = { waveHeightM: 1.9, windSpeedKmh: 40, weatherCode: null };
    expect(reasons("dive", murky)[0].cause).toBe("stirredByWaves");
  });
});

it("blames the factor that changed, not the one that was always worst", () => {
  const before = reasons("fish", {}, { moonPhase: 0.25, tideMovement: 1 });
  const after = reasons("fish", {}, { moonPhase: 0.25, tideMovement: 0.6 });
  expect(after[0].factor).toBe("moon");
  expect(whatWorsened(before, after)?.cause).toBe("slackTide");
});
