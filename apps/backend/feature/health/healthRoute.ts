import { Hono } from "hono";

import { isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import { isRealSource, type Settings } from "../../config";
import type { Now } from "../../lib/clock";
import type { ForecastKeeper } from "../ingest/forecastKeeper";
import type { Landings } from "../landings/landings";

type Dependencies = { settings: Settings; keeper: ForecastKeeper; landings: Landings; now: Now };

/** Answers 200 whatever state the sources are in, since the last good forecast is still served. */
export function createHealthRoute({ settings, keeper, landings, now }: Dependencies) {
  const isSample = !isRealSource(settings.forecastSource);

  return new Hono().get("/health", (c) => {
    const { forecast, buoys } = keeper.health();
    const feeds = landings.reports().map(({ modifiedMs, ...feed }) => ({
      ...feed,
      asOf: isoTime(modifiedMs),
      ageMinutes: Math.max(0, Math.round((now() - modifiedMs) / MINUTE_MS)),
    }));
    const model = { kind: forecast.asOf === null ? "preparing" : "model", ...forecast };
    const sources = {
      forecast: isSample ? { kind: "sample" } : model,
      buoys: settings.buoySource && buoys,
      landings: feeds,
    };
    return c.json({ status: "ok", sources });
  });
}
