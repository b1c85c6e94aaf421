import { expect, test } from "vitest";

import {
  sampleForecast,
  sampleSite,
  sampleTide,
  TUESDAY_MORNING,
} from "../forecast/test/sampleForecast";
import { accessSpans } from "./accessSpans";
import { outlookFor } from "./outlook";

function spansToday(seaLevelAt, nowMs = TUESDAY_MORNING) {
  const forecast = sampleForecast(({ hour }) => ({ seaLevelM: seaLevelAt(hour) }));
  const outlook = outlookFor(sampleSite("beach", { maxTideM: 1.4 }), forecast, nowMs, 1);
  const { clock } = outlook.timeline;
  return accessSpans(outlook, clock.dayOf(nowMs)).map(
    ({ access, startMs, endMs }) =>
      `${access} ${clock.format(startMs, "HH:mm")}–${clock.format(endMs, "HH:mm")}`,
  );
}

test("access changes within about a minute of the tide passing 0.9 m and 1.4 m", () => {
  // The curve passes them 2 h 48.5 min and 3 h 47.2 min either side of low water.
  expect(spansToday((hour) => sampleTide(hour, 10))).toEqual([
    "exposed 08:00–12:49",
    "narrow 12:49–13:47",
    "covered 13:47–18:14",
    "narrow 18:14–19:00",
  ]);
});

test("what has passed is left out", () => {
  const nowMs = Date.parse("2025-06-10T13:55:00-07:00");
  expect(spansToday((hour) => sampleTide(hour, 10), nowMs)[0]).toBe("covered 13:47–18:14");
});

test("a gap in the tide is a gap in access", () => {
  expect(spansToday((hour) => (hour === 12 ? null : 0))).toEqual([
    "exposed 08:00–11:01",
    "exposed 13:00–19:00",
  ]);
  expect(spansToday(() => null)).toEqual([]);
});
