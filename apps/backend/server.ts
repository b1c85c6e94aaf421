import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { isIPv6 } from "node:net";

import { getRequestListener } from "@hono/node-server";

import { createApi } from "./app";
import type { Settings } from "./config";
import { createAlertJob } from "./feature/alert/alertJob";
import { createForecaster } from "./feature/forecast/forecaster";
import { createPredictedSea } from "./feature/forecast/predictedSea";
import { warmUp } from "./feature/forecast/warmUp";
import { openLandings } from "./feature/landings/landings";
import { loadCoastline } from "./infra/coast/loadCoastline";
import { clockAt, type Now } from "./lib/clock";
import { describeError } from "./lib/describeError";
import { type Log, stderrLog } from "./lib/log";
import { Refusal } from "./lib/refusal";
import { madeUpSea, openStore } from "./services";

/** How long a request in hand may hold up a stop. */
const STOP_GRACE_MS = 3000;

export type RunningServer = { url: string; stop(): Promise<void> };

/** Gives the address that it then answers on. */
async function listen(server: Server, { host, port }: Settings): Promise<string> {
  try {
    await once(server.listen(port, host), "listening");
  } catch (cause) {
    throw new Refusal(`Cannot listen on HOST ${host}, PORT ${port}: ${describeError(cause)}`);
  }
  const address = server.address();
  const boundPort = typeof address === "object" ? address?.port : port;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`;
}

async function close(server: Server): Promise<void> {
  const cutOff = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  await once(server.close(), "close");
  clearTimeout(cutOff);
}

/** The API, the web build and the background jobs. */
export async function startServer(
  settings: Settings,
  { log = stderrLog, now = clockAt(settings.fixedNowMs) }: { log?: Log; now?: Now } = {},
): Promise<RunningServer> {
  const coastline = loadCoastline();
  const landings = openLandings(settings.landingsDir);
  // Reads the feeds now, so that no request waits for its region's.
  landings.reports();
  const sampleSea = madeUpSea(settings.forecastSource, coastline);
  const store = await openStore({ settings, coastline, now, log });
  const { database, keeper } = store;

  const sea = sampleSea ?? createPredictedSea(keeper.weather, coastline);
  const forecaster = createForecaster({ sea, landings, now });
  const alertJob = createAlertJob({ database, forecastAt: forecaster.forecastAt, now, log });
  const api = createApi({
    settings,
    database,
    coastline,
    forecaster,
    landings,
    keeper,
    wakeAlertJob: alertJob.wake,
    now,
    log,
  });
  const server = createServer(getRequestListener(api.fetch));

  const url = await listen(server, settings).catch(async (error) => {
    await store.close();
    throw error;
  });
  keeper.start();
  // Without billing no device is entitled, whatever it bought in the sandbox before.
  if (settings.billing !== "off") alertJob.start();
  const warming = new AbortController();
  // Once real forecasts are asked for, it would only be in their way.
  server.on("request", function endWarmUp({ url: path }) {
    if (!path?.startsWith("/forecast")) return;
    warming.abort();
    server.off("request", endWarmUp);
  });
  warmUp(forecaster, coastline, warming.signal).catch((error) => log.error(describeError(error)));

  return {
    url,
    async stop() {
      warming.abort();
      await Promise.all([close(server), alertJob.stop(), keeper.stop()]);
      await store.close();
    },
  };
}
