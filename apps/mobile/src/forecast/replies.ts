import type { Coast, Forecast } from "@packages/domain/forecast/forecast";
import type { Position } from "@packages/domain/geo/position";
import type { Profile } from "@packages/domain/profile/profile";
import { HOME_COAST_ID } from "@packages/domain/spot/site";
import { DAY_MS, MINUTE_MS } from "@packages/domain/time/durations";
import { roundTo } from "@packages/domain/units/units";
import { translator } from "@packages/i18n/translator";
import { coastSchema, forecastSchema } from "@packages/types/forecast";

import { askServer } from "../api/askServer";
import type { KeptReply } from "./keptReply";
import { packedForecast } from "./packedForecast";

const ASK_AGAIN_AFTER_MS = 30 * MINUTE_MS;
/** The coast changes only when the server's data is corrected. */
const COAST_LASTS_MS = 7 * DAY_MS;

export type Pin = Position & { id: string };

/** Absolute, so that setting the phone's clock back cannot freeze a reply. */
function ageMs(fetchedAtMs: number, nowMs: number): number {
  return Math.abs(nowMs - fetchedAtMs);
}

export function homePin({ lat, lon }: Coast): Pin {
  return { id: HOME_COAST_ID, lat, lon };
}

export function coastReply({ homeLat, homeLon }: Profile): KeptReply<Coast> {
  // About a kilometre: the server need not know which house.
  const query = { lat: String(roundTo(homeLat, 2)), lon: String(roundTo(homeLon, 2)) };
  return {
    key: `coast/${query.lat},${query.lon}`,
    request: () => askServer((api) => api.coast.$get({ query }), coastSchema),
    isDue: ({ fetchedAtMs }, nowMs) => ageMs(fetchedAtMs, nowMs) >= COAST_LASTS_MS,
    storedAs: coastSchema,
  };
}

export function forecastReply({ id, lat, lon }: Pin): KeptReply<Forecast> {
  const query = { spotId: id, lat: String(lat), lon: String(lon) };
  return {
    key: `forecast/${id}@${lat},${lon}`,
    async request(previous) {
      const forecast = await askServer((api) => api.forecast.$get({ query }), forecastSchema);
      // A server that has started afresh must not wipe out a real forecast.
      if (
        forecast.sources.weather.kind === "preparing" &&
        previous?.sources.weather.kind === "model"
      ) {
        throw new Error(translator.t("verdict:source.preparing"));
      }
      return forecast;
    },
    isDue: ({ value, fetchedAtMs }, nowMs) =>
      value.sources.weather.kind === "preparing" || ageMs(fetchedAtMs, nowMs) >= ASK_AGAIN_AFTER_MS,
    storedAs: packedForecast,
  };
}
