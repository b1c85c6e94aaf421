import { isRealSource, type Settings } from "../config";
import { startServer } from "../server";
import { askedToStop } from "./askedToStop";

/** Serves until a signal says to stop. */
export async function serve(settings: Settings): Promise<void> {
  const stopAsked = askedToStop();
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
