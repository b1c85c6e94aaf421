import fc from "fast-check";
import { expect, test } from "vitest";

import { ACTIVITIES } from "@packages/domain/activity/activity";
import { outlookFor } from "@packages/domain/outlook/outlook";
import { REGIONS } from "@packages/domain/region/region";
import { homeCoastSite } from "@packages/domain/spot/site";
import { forecastSchema } from "@packages/types/forecast";

import { loadCoastline } from "../../infra/coast/loadCoastline";
import { findCoast } from "../coast/coastUsecase";
import { openLandings } from "../landings/landings";
import { createForecaster } from "./forecaster";
import { createPredictedSea } from "./predictedSea";
import { createSampleWeather } from "./sampleWeather";

const coastline = loadCoastline();
const sea = createPredictedSea(createSampleWeather(coastline), coastline);
const coasts = REGIONS.map(({ bbox: [south, west, north, east] }) =>
  findCoast(coastline, { lat: (south + north) / 2, lon: (west + east) / 2 }),
);

const forecastAt = (point, nowMs) =>
  createForecaster({ sea, landings: openLandings(null), now: () => nowMs }).forecastAt(
    point,
    "home",
  );

test("any three days on any coast show every grade", () => {
  const hours = fc.integer({ min: 480_000, max: 520_000 });
  fc.assert(
    fc.property(fc.constantFrom(...coasts), hours, (coast, hour) => {
      const nowMs = hour * 3_600_000;
      const forecast = forecastSchema.parse(forecastAt(coast, nowMs));
      for (const activity of ACTIVITIES) {
        // No tide covers this beach, since the tide is real and not the sample's to vary.
        const site = { ...homeCoastSite(coast, activity), maxTideM: 20 };
        const { ahead } = outlookFor(site, forecast, nowMs, 3);
        const grades = new Set(ahead.filter(({ usable }) => usable).map(({ verdict }) => verdict));
        // A quarter moon, which is real too, can keep fishing from being good.
        const least = activity === "fish" ? 2 : 3;
        expect(grades).not.toContain("unknown");
        expect(grades.size, activity).toBeGreaterThanOrEqual(least);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});

test("an hour reads the same whenever it is asked for", () => {
  const nowMs = Date.parse("2025-06-10T18:10Z");
  const dayLater = forecastAt(coasts[0], nowMs + 24 * 3_600_000);
  expect(dayLater.hours[0]).toEqual(forecastAt(coasts[0], nowMs).hours[24]);
});

test("the water is warmer in the tropics, and in each hemisphere's summer", () => {
  const water = (point, month) => forecastAt(point, Date.UTC(2025, month, 10)).hours[0].seaTempC;
  const [waikiki, newquay, bondi] = [
    { lat: 21.27, lon: -157.83 },
    { lat: 50.42, lon: -5.1 },
    { lat: -33.89, lon: 151.28 },
  ];
  expect(water(waikiki, 1)).toBeGreaterThan(water(newquay, 7));
  expect(water(newquay, 7)).toBeGreaterThan(water(newquay, 1));
  expect(water(bondi, 1)).toBeGreaterThan(water(bondi, 7));
});
