import { getTimes } from "suncalc";

import type { Daylight } from "@packages/domain/forecast/forecast";
import type { Position } from "@packages/domain/geo/position";
import { DAY_MS, isoTime, MINUTE_MS } from "@packages/domain/time/durations";

/** Each whole span from civil dawn to civil dusk that overlaps the period, to the minute. */
export function daylightBetween(point: Position, fromMs: number, toMs: number): Daylight[] {
  const solarLeadMs = (point.lon / 360) * DAY_MS;
  const solarDayOf = (ms: number): number => Math.floor((ms + solarLeadMs) / DAY_MS);

  const spans: Daylight[] = [];
  for (let day = solarDayOf(fromMs); day <= solarDayOf(toMs); day++) {
    const noon = new Date((day + 0.5) * DAY_MS - solarLeadMs);
    const { dawn, dusk } = getTimes(noon, point.lat, point.lon);
    if (dawn && dusk && dusk.getTime() > fromMs && dawn.getTime() < toMs) {
      spans.push({ dawn: toTheMinute(dawn), dusk: toTheMinute(dusk) });
    }
  }
  return spans;
}

function toTheMinute(time: Date): string {
  return isoTime(Math.round(time.getTime() / MINUTE_MS) * MINUTE_MS);
}
