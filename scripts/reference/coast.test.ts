import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, test } from "vitest";

import { loadCoastline } from "@apps/backend/infra/coast/loadCoastline";
import { tideStationFor } from "@apps/backend/infra/tide/tideStations";
import { angleBetween } from "@packages/domain/geo/angles";
import { findTideEvents } from "@packages/domain/tide/tideEvents";
import { HOUR_MS, isoTime, MINUTE_MS, startOfHour } from "@packages/domain/time/durations";

const folder = process.env.REFERENCE_DATA;
const readJson = (...path) => JSON.parse(readFileSync(join(folder, ...path), "utf8"));
const percentile = (values, share) =>
  values.toSorted((a, b) => a - b)[Math.ceil(values.length * share) - 1];

const coastline = loadCoastline();

test.each(readdirSync(join(folder, "tide-tables")))("highs and lows against %s", (name) => {
  const table = readJson("tide-tables", name);
  const fromMs = startOfHour(Date.parse(table.events[0].time)) - 12 * HOUR_MS;
  const hourCount = Math.ceil((Date.parse(table.events.at(-1).time) - fromMs) / HOUR_MS) + 12;
  const station = tideStationFor(coastline.waterfrontAt(table), coastline);
  const predicted = findTideEvents(
    station.levels(fromMs, hourCount).map((seaLevelM, hour) => ({
      spotId: "",
      time: isoTime(fromMs + hour * HOUR_MS),
      seaLevelM,
    })),
  );

  const errors = table.events.map(
    ({ type, time, heightM }) =>
      predicted
        .filter((event) => event.type === type)
        .map((event) => ({
          minutes: Math.abs(Date.parse(event.time) - Date.parse(time)) / MINUTE_MS,
          metres: Math.abs(event.heightM - heightM),
        }))
        .sort((a, b) => a.minutes - b.minutes)[0],
  );
  const [minutes, metres] = ["minutes", "metres"].map((unit) =>
    percentile(
      errors.map((error) => error[unit]),
      0.95,
    ),
  );
  console.log(`${station.origin.station}: p95 ${minutes} min, ${metres.toFixed(2)} m`);

  expect(minutes).toBeLessThanOrEqual(10);
  // Outside the US, chart datum is derived from the harmonics and not published with them.
  expect(metres).toBeLessThanOrEqual(table.datum === "MLLW" ? 0.1 : 0.15);
});

test("facings against labelled beaches, each of which is open to swell", () => {
  const beaches = readJson("beaches.json");
  const errorsDeg = beaches.map((beach) =>
    angleBetween(coastline.nearestOpenShore(beach).facingDeg, beach.facingDeg),
  );
  const [median, p90] = [percentile(errorsDeg, 0.5), percentile(errorsDeg, 0.9)];
  console.log(`${beaches.length} facings: median ${median}°, p90 ${p90}°`);

  expect(median).toBeLessThanOrEqual(10);
  expect(p90).toBeLessThanOrEqual(25);
  expect(beaches.filter((beach) => !coastline.waterfrontAt(beach)?.isOpen)).toEqual([]);
});
