import { afterAll, beforeEach, onTestFinished } from "vitest";

import { readSettings } from "../../../config";
import { openTestDatabase } from "../../../infra/database/test/testDatabase";
import { silentLog } from "../../../lib/log";
import { createForecastKeeper } from "../forecastKeeper";
import { coastline, OCEAN_BEACH, queryAt, RUN } from "./fields";

/** Gives a test file one database, emptied before each test, and a way to open keepers on it. */
export async function keepersOnOneDatabase() {
  const { database, url, empty, close } = await openTestDatabase();
  beforeEach(empty);
  afterAll(close);

  async function openKeeper(env, { now = () => RUN, log = silentLog, silenceMs = 10_000 } = {}) {
    const settings = readSettings({ DATABASE_URL: url ?? undefined, ...env });
    const patience = { silenceMs, firstPauseMs: 1 };
    const keeper = await createForecastKeeper({
      settings,
      database,
      coastline,
      now,
      log,
      patience,
    });
    onTestFinished(keeper.stop);
    return keeper;
  }
  return { database, url, openKeeper };
}

export function forecastOf(keeper, options = {}) {
  return keeper.weather.seriesAt(queryAt(OCEAN_BEACH, options));
}
