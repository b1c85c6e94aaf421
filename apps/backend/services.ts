import type { ForecastSource, Settings } from "./config";
import { createPredictedSea } from "./feature/forecast/predictedSea";
import { createSampleWeather } from "./feature/forecast/sampleWeather";
import type { SeaSource } from "./feature/forecast/seaSource";
import { openStandIn } from "./feature/forecast/standIn";
import { createForecastKeeper, type ForecastKeeper } from "./feature/ingest/forecastKeeper";
import type { Coastline } from "./infra/coast/coastline";
import { connectDatabase } from "./infra/database/connectDatabase";
import type { DatabaseConnection } from "./infra/database/database";
import type { Now } from "./lib/clock";
import type { Log } from "./lib/log";

/** The database, and the keeper of the forecast in it. */
export type Store = DatabaseConnection & { keeper: ForecastKeeper };

type StoreDependencies = { settings: Settings; coastline: Coastline; now: Now; log: Log };

export async function openStore(dependencies: StoreDependencies): Promise<Store> {
  const { database, close } = await connectDatabase(dependencies.settings);
  try {
    const keeper = await createForecastKeeper({ ...dependencies, database });
    return { database, keeper, close: () => keeper.stop().finally(close) };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Null for a real source, with which nothing is ever made up. */
export function madeUpSea(source: ForecastSource, coastline: Coastline): SeaSource | null {
  if (source.kind === "standIn") return openStandIn(source.path);
  if (source.kind === "sample")
    return createPredictedSea(createSampleWeather(coastline), coastline);
  return null;
}
