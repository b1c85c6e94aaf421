import { describe, expect, it } from "vitest";

import { heightIn, roundTo } from "../units/units";
import { ALERTS_OFF, alertSettingsSchema } from "./alertSettings";
import { firstThresholdM, steppedThresholdM } from "./thresholds";

function walk(threshold, unit, direction) {
  const passed = [];
  let metres = firstThresholdM(threshold, unit);
  while (metres !== null) {
    passed.push(metres);
    metres = steppedThresholdM(threshold, unit, metres, direction);
  }
  return passed;
}

describe("a threshold's steps", () => {
  it.each([
    ["swellThresholdM", "m", 0.3, 9],
    ["swellThresholdM", "ft", 1, 30],
    ["visMinM", "m", 1, 8],
    ["visMinM", "ft", 3, 27],
  ])("of %s in %s run from %d to %d, and the server takes each", (threshold, unit, low, high) => {
    const steps = [...walk(threshold, unit, -1).reverse(), ...walk(threshold, unit, 1)];
    const shown = steps.map((metres) => roundTo(heightIn(unit, metres), 6));
    expect([shown[0], shown.at(-1)]).toEqual([low, high]);
    for (const metres of steps) {
      expect(alertSettingsSchema.safeParse({ ...ALERTS_OFF, [threshold]: metres }).success).toBe(
        true,
      );
    }
  });

  it("come back to round values after a change of unit", () => {
    expect(
      steppedThresholdM("swellThresholdM", "m", firstThresholdM("swellThresholdM", "ft"), 1),
    ).toBe(1.5);
  });
});
