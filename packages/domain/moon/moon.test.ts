import fc from "fast-check";
import { getMoonIllumination } from "suncalc";
import { expect, test } from "vitest";

import { HOUR_MS } from "../time/durations";
import { moonPhaseAt } from "./moon";

const fishPoints = (phase) => 25 * Math.abs(Math.cos(2 * Math.PI * phase));

test("the phase gives the exact one's fishing points to within 0.15", () => {
  const hours = fc.integer({ min: 480_000, max: 530_000 });
  const property = fc.property(hours, (hour) => {
    const exact = getMoonIllumination(new Date(hour * HOUR_MS)).phase;
    expect(Math.abs(fishPoints(moonPhaseAt(hour * HOUR_MS)) - fishPoints(exact))).toBeLessThan(
      0.15,
    );
  });
  fc.assert(property, { seed: 29, numRuns: 3000 });
});
