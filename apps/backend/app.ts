import { Hono } from "hono";
import { bodyLimit } from "hono/body-limit";
import { cors } from "hono/cors";

import type { Settings } from "./config";
import { createCoastRoute } from "./feature/coast/coastRoute";
import { createDeviceRoutes } from "./feature/device/deviceRoute";
import type { Forecaster } from "./feature/forecast/forecaster";
import { createForecastRoute } from "./feature/forecast/forecastRoute";
import { createHealthRoute } from "./feature/health/healthRoute";
import type { ForecastKeeper } from "./feature/ingest/forecastKeeper";
import type { Landings } from "./feature/landings/landings";
import { createWebRoute } from "./feature/web/webRoute";
import type { Coastline } from "./infra/coast/coastline";
import type { Database } from "./infra/database/database";
import type { Now } from "./lib/clock";
import type { Log } from "./lib/log";
import { Refusal } from "./lib/refusal";
import { replyToFailure } from "./middleware/failures";
import { limitPerMinute } from "./middleware/rateLimit";

const MAX_BODY_KB = 64;

/** For one address, which several phones may share. A phone with 50 spots makes 52 reads at once. */
export const CALLS_PER_MINUTE = { reads: 3000, device: 600, identity: 60 };

type Dependencies = {
  settings: Settings;
  database: Database;
  coastline: Coastline;
  forecaster: Forecaster;
  landings: Landings;
  keeper: ForecastKeeper;
  wakeAlertJob(): void;
  now: Now;
  log: Log;
};

function createGuards({ trustedProxies, corsOrigins }: Settings): Hono {
  const guards = new Hono();
  if (corsOrigins.length > 0) guards.use(cors({ origin: corsOrigins, maxAge: 7200 }));

  const limit = (calls: number) => limitPerMinute(calls, trustedProxies);
  guards.on("GET", ["/forecast", "/coast"], limit(CALLS_PER_MINUTE.reads));
  guards.on("ALL", ["/alerts", "/entitlement", "/pushes/*"], limit(CALLS_PER_MINUTE.device));
  guards.on("POST", ["/devices", "/restore"], limit(CALLS_PER_MINUTE.identity));

  return guards.on(
    ["POST", "PUT", "DELETE"],
    "*",
    bodyLimit({
      maxSize: MAX_BODY_KB * 1024,
      onError() {
        throw new Refusal(`The body is over ${MAX_BODY_KB} KB.`, { status: 413 });
      },
    }),
  );
}

// The return type is left to inference, because the app's typed client is built from it.
export function createApi(dependencies: Dependencies) {
  const { settings, coastline, forecaster, log } = dependencies;
  return new Hono()
    .onError(replyToFailure(log))
    .notFound(() => {
      throw new Refusal("There is no such route.", { status: 404 });
    })
    .route("/", createGuards(settings))
    .route("/", createForecastRoute(forecaster))
    .route("/coast", createCoastRoute(coastline))
    .route("/", createHealthRoute(dependencies))
    .route("/", createDeviceRoutes({ ...dependencies, billing: settings.billing }))
    .route("/", createWebRoute());
}

export type Api = ReturnType<typeof createApi>;
