import { expect, it } from "vitest";

import { METRIC_UNITS } from "@packages/domain/units/units";
import { FINE_READINGS } from "@packages/domain/verdict/test/sampleConditions";

import { heightText, surfRangeText, tempText, visibilityText, windText } from "./measures";

const IMPERIAL = { height: "ft", temp: "F", wind: "kn" };

it.each([
  [0.8, "2–3 ft", "0.6–0.9 m"],
  [0, "0–1 ft", "0.0–0.3 m"],
  [0.6, "1–2 ft", "0.6–0.9 m"],
  [0.9144, "3–4 ft", "0.9–1.2 m"],
  [2.1, "6–7 ft", "2.1–2.4 m"],
])("shows %f m of surf as %s or %s", (metres, feet, metric) => {
  expect([surfRangeText(metres, IMPERIAL), surfRangeText(metres, METRIC_UNITS)]).toEqual([
    feet,
    metric,
  ]);
});

it("never shows minus zero", () => {
  expect(heightText(-0.01, METRIC_UNITS)).toBe("0.0 m");
  expect(tempText(-0.3, METRIC_UNITS)).toBe("0 °C");
  expect(heightText(-0.3, IMPERIAL)).toBe("−1.0 ft");
});

it("never rounds visibility up to a better grade", () => {
  expect(visibilityText({ minM: 4.7, maxM: 7.9 }, METRIC_UNITS)).toBe("4–7 m");
  expect(visibilityText({ minM: 0.42, maxM: 0.7 }, METRIC_UNITS)).toBe("0–1 m");
});

it.each([
  [270, "10 kn W, onshore"],
  [0, "10 kn N, cross-shore"],
  [100, "10 kn E, offshore"],
  [null, "10 kn"],
])("reads wind from %s at a west-facing spot as %s", (windDirDeg, text) => {
  expect(windText({ ...FINE_READINGS, windSpeedKmh: 18.5, windDirDeg }, 270, IMPERIAL)).toBe(text);
});
