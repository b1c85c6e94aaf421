import { sql } from "drizzle-orm";

import { MINUTE_MS } from "@packages/domain/time/durations";

import { isRealSource, type Settings, type SourceLocation } from "../../config";
import type { Database } from "../../infra/database/database";
import { connectFileServer, type Patience } from "../../infra/source/fileServer";
import type { Now } from "../../lib/clock";
import type { Log } from "../../lib/log";
import { createBuoyRepository } from "./buoy/buoyRepository";
import { loadBuoyReports } from "./buoy/loadBuoyReports";
import { folderSource } from "./load/folderSource";
import { gfsSource } from "./load/gfsSource";
import { ingestModelFiles } from "./load/ingestModelFiles";
import { createModelRepository } from "./modelRepository";
import type { SourceJob } from "./sourceJob";

export type JobDependencies = {
  settings: Pick<Settings, "forecastSource" | "gfsPaths" | "buoySource" | "databaseUrl">;
  database: Database;
  now: Now;
  log: Log;
  /** With a file server that is slow or failing. */
  patience?: Patience;
};

const CHECK_EVERY_MS = { path: 10_000, url: 5 * MINUTE_MS };

/** The embedded database has no background processes, so it would grow by a run every six hours. */
async function reclaimSpace(database: Database): Promise<void> {
  await database.execute(sql`vacuum`);
  await database.execute(sql`checkpoint`);
}

function forecastJob(
  location: SourceLocation,
  { settings, database, now, log, patience }: JobDependencies,
): SourceJob {
  const listFiles =
    location.kind === "path"
      ? folderSource(location.path)
      : gfsSource(connectFileServer(location.url, patience), settings.gfsPaths, now);
  const ingest = { listFiles, repository: createModelRepository(database), now, log };
  return {
    source: "forecast",
    setting: "FORECAST_SOURCE",
    everyMs: CHECK_EVERY_MS[location.kind],
    async run(context) {
      const hasLanded = await ingestModelFiles(ingest, context);
      if (hasLanded && settings.databaseUrl === null) await reclaimSpace(database);
    },
  };
}

function buoyJob(
  location: SourceLocation,
  { database, log, patience }: JobDependencies,
): SourceJob {
  const repository = createBuoyRepository(database);
  return {
    source: "buoys",
    setting: "BUOY_SOURCE",
    everyMs: CHECK_EVERY_MS[location.kind],
    async run({ signal }) {
      const { reports, badLines } = await loadBuoyReports(location, signal, patience);
      if (!(await repository.replace(reports))) return;
      log.info(`Loaded ${reports.length} buoy reports`);
      if (badLines.length > 0) {
        log.warn(`Left out ${badLines.length} bad buoy rows, the first at line ${badLines[0]}`);
      }
    },
  };
}

/** A job for each real source that is set. */
export function sourceJobs(dependencies: JobDependencies): SourceJob[] {
  const { forecastSource, buoySource } = dependencies.settings;
  return [
    ...(isRealSource(forecastSource) ? [forecastJob(forecastSource, dependencies)] : []),
    ...(buoySource ? [buoyJob(buoySource, dependencies)] : []),
  ];
}
