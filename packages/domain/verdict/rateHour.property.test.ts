import fc from "fast-check";
import { expect, it } from "vitest";

import { ACTIVITIES } from "../activity/activity";
import { rateHour } from "./rateHour";
import { reasonsFor } from "./reasons";

fc.configureGlobal({ seed: 2, numRuns: 3000 });

const orMissing = (arbitrary) => fc.option(arbitrary, { freq: 12 });
const hundredths = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const direction = fc.integer({ min: 0, max: 359 });
const readings = fc.record({
  waveHeightM: orMissing(fc.oneof(hundredths(0, 2), hundredths(0, 6))),
  swellPeriodS: orMissing(hundredths(2, 20)),
  swellDirDeg: orMissing(direction),
  windSpeedKmh: orMissing(fc.oneof(hundredths(0, 20), hundredths(0, 70))),
  windDirDeg: orMissing(direction),
  weatherCode: orMissing(fc.constantFrom(0, 1, 2, 3, 45, 51, 61, 63, 80, 95)),
  seaTempC: orMissing(hundredths(0, 35)),
  airTempC: orMissing(hundredths(0, 35)),
  seaLevelM: orMissing(hundredths(-1, 3)),
});
const anyHour = fc.record({
  activity: fc.constantFrom(...ACTIVITIES),
  hour: fc.record({
    readings,
    rainedAtMs: fc.constantFrom(null, 0),
    thunderHourBefore: fc.constantFrom(false, false, false, false, true),
    tideMovement: orMissing(hundredths(0, 1)),
    moonPhase: hundredths(0, 1),
  }),
  siting: fc.record({ facingDeg: direction, maxTideM: hundredths(0, 3) }),
});

const forAnyHour = (check, ...more) => fc.assert(fc.property(anyHour, ...more, check));

it("gives a whole score from 0 to 100 that agrees with its grade, or neither", () => {
  forAnyHour(({ activity, hour, siting }) => {
    const { value, verdict } = rateHour(activity, hour, siting);
    if (value === null) return verdict === "unknown";
    const grade = value >= 70 ? "good" : value >= 40 ? "marginal" : "poor";
    return (
      Number.isInteger(value) &&
      !Object.is(value, -0) &&
      value >= 0 &&
      value <= 100 &&
      verdict === grade
    );
  });
});

it("never grades an hour with a hazard above poor", () => {
  const HAZARDS = { surf: [50, 4], beach: [41, 3], dive: [41, 2], fish: [41, 3] };
  forAnyHour(({ activity, hour, siting }) => {
    const { windSpeedKmh, waveHeightM, weatherCode } = hour.readings;
    const [wind, waves] = HAZARDS[activity];
    const isHazard =
      windSpeedKmh >= wind || waveHeightM >= waves || weatherCode >= 95 || hour.thunderHourBefore;
    const { unsafe, verdict } = rateHour(activity, hour, siting);
    return unsafe === isHazard && (!unsafe || verdict === "poor");
  });
});

it("is unchanged when every direction turns together", () => {
  forAnyHour(({ activity, hour, siting }, turn) => {
    const turned = (degrees) => (degrees === null ? null : (degrees + turn) % 360);
    const { swellDirDeg, windDirDeg } = hour.readings;
    const turnedHour = {
      ...hour,
      readings: {
        ...hour.readings,
        swellDirDeg: turned(swellDirDeg),
        windDirDeg: turned(windDirDeg),
      },
    };
    expect(
      rateHour(activity, turnedHour, { ...siting, facingDeg: turned(siting.facingDeg) }),
    ).toEqual(rateHour(activity, hour, siting));
  }, direction);
});

it("never becomes good by losing a reading", () => {
  forAnyHour(({ activity, hour, siting }) => {
    if (rateHour(activity, hour, siting).verdict === "good") return true;
    return Object.keys(hour.readings).every((name) => {
      const without = { ...hour, readings: { ...hour.readings, [name]: null } };
      return rateHour(activity, without, siting).verdict !== "good";
    });
  });
});

it("has reasons that account for the grade", () => {
  forAnyHour(({ activity, hour, siting }) => {
    const { value, verdict, unsafe } = rateHour(activity, hour, siting);
    const reasons = reasonsFor(activity, hour, siting);
    const first = reasons[0].standing;
    expect(first === "unsafe").toBe(unsafe);
    expect(first === "missing").toBe(verdict === "unknown");
    if (verdict !== "good") expect(first).not.toBe("met");
    if (reasons.every(({ standing }) => standing === "weak" || standing === "met")) {
      const lost = reasons.reduce((sum, { pointsLost }) => sum + pointsLost, 0);
      expect(Math.abs(100 - lost - value)).toBeLessThan(0.501);
    }
  });
});
