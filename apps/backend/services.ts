import type { Settings } from "./config";
import { createForecaster, type Forecaster } from "./feature/forecast/forecaster";
import { createPredictedSea } from "./feature/forecast/predictedSea";
import { createSampleWeather } from "./feature/forecast/sampleWeather";
import { openStandIn } from "./feature/forecast/standIn";
import { type Landings, openLandings } from "./feature/landings/landings";
import type { Coastline } from "./infra/coast/coastline";
import { loadCoastline } from "./infra/coast/loadCoastline";
import { connectDatabase } from "./infra/database/connectDatabase";
import type { DatabaseConnection } from "./infra/database/database";
import type { Now } from "./lib/clock";
import type { Log } from "./lib/log";
import { Refusal } from "./lib/refusal";

export type Services = DatabaseConnection & {
  coastline: Coastline;
  landings: Landings;
  forecaster: Forecaster;
};

export async function openServices(settings: Settings, now: Now, _log: Log): Promise<Services> {
  const source = settings.forecastSource;
  if (source.kind === "path" || source.kind === "url")
    throw new Refusal("Model files are not served yet");
  const coastline = loadCoastline();
  const landings = openLandings(settings.landingsDir);
  const sea =
    source.kind === "standIn"
      ? openStandIn(source.path)
      : createPredictedSea(createSampleWeather(coastline), coastline);
  const connection = await connectDatabase(settings);
  return {
    ...connection,
    coastline,
    landings,
    forecaster: createForecaster({ sea, landings, now }),
  };
}
