import {
  sampleForecast,
  sampleSite,
  TUESDAY_MORNING,
} from "@packages/domain/forecast/test/sampleForecast";
import { outlookFor } from "@packages/domain/outlook/outlook";

import { layOutChart, slotAt } from "./chartLayout";
import { SERIES } from "./series";

const [WAVES, , WIND] = SERIES;

function layOut(series, changes) {
  const { hours } = outlookFor(sampleSite("surf"), sampleForecast(changes), TUESDAY_MORNING, 1);
  return layOutChart(hours, series, 240);
}

test("a missing reading breaks the line, where a flat sea does not", () => {
  const gap = layOut(WAVES, ({ hour }) => ({ waveHeightM: hour === 9 ? null : 1 }));
  const flat = layOut(WAVES, ({ hour }) => ({ waveHeightM: hour === 9 ? 0 : 1 }));
  expect(gap.line.match(/M/g)).toHaveLength(2);
  expect(gap.points[9]).toBeNull();
  expect(flat.line.match(/M/g)).toHaveLength(1);
});

test("a day without readings draws nothing", () => {
  expect(layOut(WIND, () => "absent")).toMatchObject({ line: "", arrows: "", peak: null });
});

test("the ten dark hours are shaded", () => {
  expect(layOut(WAVES, () => ({})).shade.match(/M/g)).toHaveLength(10);
});

test.each([
  [270, 12, 0],
  [0, 0, 12],
  [90, -12, 0],
])("wind from %i° has an arrow that runs %i right and %i down", (windDirDeg, right, down) => {
  const { arrows } = layOut(WIND, () => ({ windDirDeg }));
  const [tailX, tailY, tipX, tipY] = arrows.match(/-?[\d.]+/g).map(Number);
  expect([tipX - tailX, tipY - tailY]).toEqual([right, down]);
});

test("a finger past either edge reads the hour at that edge", () => {
  expect([-30, 0, 125, 900].map((x) => slotAt(x, 25, 250))).toEqual([0, 0, 12, 24]);
});
