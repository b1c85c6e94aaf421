import type { Forecast } from "@packages/domain/forecast/forecast";
import type { Position } from "@packages/domain/geo/position";
import { SUBSCRIBER_DAYS } from "@packages/domain/plan/entitlement";
import { DAY_MS, HOUR_MS, MINUTE_MS, startOfHour } from "@packages/domain/time/durations";
import { createLocalClock } from "@packages/domain/time/localClock";

import { daylightBetween } from "../../infra/sky/daylight";
import { timeZoneAt } from "../../infra/sky/timeZone";
import { utcOffsetsBetween } from "../../infra/sky/utcOffsets";
import type { Now } from "../../lib/clock";
import type { Landings } from "../landings/landings";
import type { SeaSource } from "./seaSource";

/** Rain this long ago still clouds the water. */
const PAST_HOURS = 48;

export type Forecaster = {
  forecastAt(point: Position, spotId: string): Forecast;
  /** While this stays the same, so does the point's forecast. */
  revisionAt(point: Position): string;
};

type Dependencies = { sea: SeaSource; landings: Landings; now: Now };

export function createForecaster({ sea, landings, now }: Dependencies): Forecaster {
  return {
    revisionAt: (point) =>
      `${Math.floor(now() / MINUTE_MS)} ${sea.revision()} ${landings.revisionAt(point)}`,

    forecastAt(point, spotId) {
      const nowMs = now();
      const firstHourMs = startOfHour(nowMs) - PAST_HOURS * HOUR_MS;
      const timeZone = timeZoneAt(point);
      const pastTheEndMs = nowMs + (SUBSCRIBER_DAYS + 1) * DAY_MS;
      const utcOffsets = utcOffsetsBetween(timeZone, firstHourMs, pastTheEndMs);
      const clock = createLocalClock(utcOffsets);
      const today = clock.dayOf(nowMs);
      const endMs = clock.startOfDay(today + SUBSCRIBER_DAYS);
      const hourCount = Math.ceil((endMs - firstHourMs) / HOUR_MS);

      const { hours, tides, sources } = sea.seaAt({ point, spotId, firstHourMs, hourCount, nowMs });
      const catches = landings.catchesNear(point, today);
      return {
        hours,
        tides,
        catches: catches ?? [],
        timeZone,
        utcOffsets,
        daylight: daylightBetween(point, firstHourMs, endMs),
        sources: { ...sources, landings: catches !== null },
      };
    },
  };
}
