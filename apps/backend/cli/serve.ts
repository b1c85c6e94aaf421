import { once } from "node:events";

import { isRealSource, type Settings } from "../config";
import { startServer } from "../server";

/** Serves until a signal says to stop. */
export async function serve(settings: Settings): Promise<void> {
  // Ctrl-C arrives twice under npm, from the terminal and from npm, so the handlers stay on.
  const stopping = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopping.abort());
  const stopAsked = once(stopping.signal, "abort");

  const server = await startServer(settings);
  console.log(`Ocean Conditions is at ${server.url}`);
  if (!isRealSource(settings.forecastSource)) {
    console.log(
      "The weather is a sample. For a forecast, set FORECAST_SOURCE to GRIB2 model files.",
    );
  }
  await stopAsked;
  await server.stop();
}
