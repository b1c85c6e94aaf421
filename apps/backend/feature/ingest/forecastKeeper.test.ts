import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { HOUR_MS, isoTime } from "@packages/domain/time/durations";

import { readSettings } from "../../config";
import { connectDatabase } from "../../infra/database/connectDatabase";
import { silentLog } from "../../lib/log";
import { scratchFolder } from "../../test/scratchFolder";
import { createForecastKeeper } from "./forecastKeeper";
import { coastline, column, RUN } from "./test/fields";
import { startGfsServer } from "./test/gfsServer";
import { forecastOf, keepersOnOneDatabase } from "./test/keeper";

const { database, url, openKeeper } = await keepersOnOneDatabase();

const CLI = fileURLToPath(new URL("../../cli/main.ts", import.meta.url));
const PATIENTLY = { timeout: 100_000 };
const heights = (keeper) => [
  ...new Set(column(forecastOf(keeper, { hourCount: 241 }), "waveHeightM")),
];
const timesFetched = (gfs, ending) =>
  gfs.requests.filter(({ path }) => path.endsWith(ending)).length;

test("two servers fetch a run once, and both serve it", PATIENTLY, async () => {
  const gfs = await startGfsServer();
  gfs.runs.set(RUN, { waveHeightM: 2 });
  const env = { FORECAST_SOURCE: gfs.url };
  const keepers = [await openKeeper(env), await openKeeper(env), await openKeeper({})];
  for (const keeper of keepers) keeper.start();

  await expect.poll(() => keepers.map(heights), PATIENTLY).toEqual([[2], [2], [2]]);
  expect(new Set(keepers.map(({ weather }) => weather.revision())).size).toBe(1);
  expect([timesFetched(gfs, "f000.grib2"), timesFetched(gfs, "f240.grib2.idx")]).toEqual([1, 1]);
});

test("a process killed in mid-ingest leaves the old run, and the next carries on", {
  timeout: 240_000,
}, async () => {
  const gfs = await startGfsServer();
  const env = {
    FORECAST_SOURCE: gfs.url,
    FIXED_NOW: isoTime(RUN),
    ...(url ? { DATABASE_URL: url } : { DATA_DIR: await scratchFolder() }),
  };
  async function withKeeper(use) {
    const settings = readSettings(env);
    const { database, close } = await connectDatabase(settings);
    const keeper = await createForecastKeeper({
      settings,
      database,
      coastline,
      now: () => RUN,
      log: silentLog,
    });
    await use(keeper).finally(close);
  }
  gfs.runs.set(RUN - 6 * HOUR_MS, { waveHeightM: 1 });
  await withKeeper((keeper) => keeper.refresh());

  gfs.runs.set(RUN, { waveHeightM: 2 });
  const victim = spawn(process.execPath, ["--import=tsx", CLI, "ingest"], { env, stdio: "ignore" });
  onTestFinished(() => victim.kill("SIGKILL"));
  gfs.fault = ({ path }) => path.endsWith("f060.grib2") && victim.kill("SIGKILL");
  expect(await once(victim, "exit")).toEqual([null, "SIGKILL"]);
  gfs.fault = () => false;

  await withKeeper(async (keeper) => {
    expect(heights(keeper)).toEqual([1]);
    await keeper.refresh();
    expect(heights(keeper)).toEqual([2]);
  });
  expect(timesFetched(gfs, "t12z.global.0p25.f000.grib2")).toBe(1);
});

test.runIf(url)(
  "an ingest that loses its database connections is finished by the next",
  PATIENTLY,
  async () => {
    const gfs = await startGfsServer();
    gfs.runs.set(RUN, { waveHeightM: 2 });
    const keeper = await openKeeper({ FORECAST_SOURCE: gfs.url });
    const first = keeper.refresh().catch(() => {});
    await expect.poll(() => keeper.health().forecast.progress?.done, PATIENTLY).toBeGreaterThan(20);
    await database.execute(sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`);
    await first;
    await keeper.refresh();
    expect(heights(keeper)).toEqual([2]);
  },
);

test("buoys load although the model fails, and a bad table leaves the last good one", async () => {
  const folder = await scratchFolder();
  const path = join(folder, "obs.txt");
  await writeFile(
    path,
    `#STN LAT LON YYYY MM DD hh mm WVHT
    NEAR 37.76 -122.6 2024 11 24 11 30 2.2
    NOWHERE 0 -30 2024 11 24 11 50 1.0`,
  );
  const keeper = await openKeeper({ FORECAST_SOURCE: folder, BUOY_SOURCE: path });
  await expect(keeper.refresh()).rejects.toThrow(/^FORECAST_SOURCE: .*no GRIB files$/);
  expect(keeper.health().buoys).toMatchObject({ ageMinutes: 30, lastError: null });

  await writeFile(path, "Service unavailable");
  await expect(keeper.refresh()).rejects.toThrow("BUOY_SOURCE: obs.txt: not a table");
  const { hours, buoys } = forecastOf(await openKeeper({}));
  expect([hours[0].waveHeightM, buoys[0].station]).toEqual([2.2, "NEAR"]);
});
