import type { Activity } from "../../activity/activity";
import type { Site } from "../../spot/site";
import { findTideEvents } from "../../tide/tideEvents";
import { DAY_MS, HOUR_MS, isoTime } from "../../time/durations";
import { createLocalClock, type UtcOffset } from "../../time/localClock";
import { FINE_READINGS } from "../../verdict/test/sampleConditions";
import type { Coast, Forecast, Readings } from "../forecast";

/** A Tuesday, 08:20 in California. */
export const TUESDAY_MORNING = Date.parse("2025-06-10T08:20:00-07:00");

export const SAMPLE_COAST: Coast = {
  lat: 32.87,
  lon: -117.255,
  facingDeg: 270,
  regionId: "socal",
  distanceKm: 1,
  meanHighWaterM: 1.4,
  meanLowWaterM: 0.3,
  tideAtPoint: { meanHighWaterM: 1.4, meanLowWaterM: 0.3 },
};

export function sampleSite(activity: Activity, changes: Partial<Site> = {}): Site {
  const { lat, lon, facingDeg } = SAMPLE_COAST;
  return {
    id: "reef",
    name: "North Reef",
    activity,
    lat,
    lon,
    facingDeg,
    maxTideM: 1.4,
    ...changes,
  };
}

/** `day` is 0 for today, and `hour` is on the local clock. */
export type HourChanges = (when: {
  day: number;
  hour: number;
  ms: number;
}) => Partial<Readings> | "absent";

type Options = { nowMs?: number; utcOffsets?: UtcOffset[] };

/** Fine weather from two days back to the tenth day, with light from 05:45 to 19:45. */
export function sampleForecast(
  changes: HourChanges = () => ({}),
  { nowMs = TUESDAY_MORNING, utcOffsets = [{ from: isoTime(0), minutes: -420 }] }: Options = {},
): Forecast {
  const clock = createLocalClock(utcOffsets);
  const today = clock.dayOf(nowMs);
  const hours: Forecast["hours"] = [];
  for (let ms = clock.startOfDay(today - 2); ms < clock.startOfDay(today + 10); ms += HOUR_MS) {
    const changed = changes({ day: clock.dayOf(ms) - today, hour: clock.minuteOfDay(ms) / 60, ms });
    if (changed !== "absent")
      hours.push({ spotId: "reef", time: isoTime(ms), ...FINE_READINGS, ...changed });
  }
  const daylight = Array.from({ length: 12 }, (_, index) => {
    // Counted back from midnight, since the clocks change before dawn.
    const dayStartMs = clock.startOfDay(today - 1 + index) - DAY_MS;
    return {
      dawn: isoTime(dayStartMs + 5.75 * HOUR_MS),
      dusk: isoTime(dayStartMs + 19.75 * HOUR_MS),
    };
  });
  return {
    hours,
    tides: findTideEvents(hours),
    catches: [],
    timeZone: "America/Los_Angeles",
    utcOffsets,
    daylight,
    sources: {
      weather: { kind: "model", name: "GFS", runAt: isoTime(nowMs - 5 * HOUR_MS) },
      buoys: [],
      tide: { station: "La Jolla", distanceKm: 3, datum: "MLLW", credit: "NOAA" },
      landings: false,
    },
  };
}

/** A tide of twelve hours from 0 to 2 m, low at `lowHour`. */
export function sampleTide(hour: number, lowHour: number): number {
  return 1 - Math.cos((2 * Math.PI * (hour - lowHour)) / 12);
}
