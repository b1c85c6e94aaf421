import { setTimeout as sleep } from "node:timers/promises";

import { isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import type { Coastline } from "../../infra/coast/coastline";
import { describeError } from "../../lib/describeError";
import { Refusal } from "../../lib/refusal";
import type { WeatherSource } from "../forecast/weatherSource";
import { createBuoyRepository } from "./buoy/buoyRepository";
import { type CheckState, createCheckRepository } from "./checkRepository";
import { createModelRepository } from "./modelRepository";
import type { SourceName } from "./sourceJob";
import { type JobDependencies, sourceJobs } from "./sourceJobs";
import { createSourceRunner, type SourceRunner } from "./sourceRunner";
import { createStoredWeather } from "./storedWeather";

export type SourceHealth = CheckState & {
  /** The time of the newest run or report. */
  asOf: string | null;
  ageMinutes: number | null;
};

/** Keeps the stored forecast current, and answers from it. */
export type ForecastKeeper = {
  weather: WeatherSource;
  /** Loads whichever sources are set, waiting its turn if another server is at it. */
  refresh(): Promise<void>;
  /** Checks the sources on a schedule, and takes up what other servers load. */
  start(): void;
  /** Breaks off any ingest. The files decoded so far are kept for the next. */
  stop(): Promise<void>;
  health(): Record<SourceName, SourceHealth>;
};

const CATCH_UP_EVERY_MS = 5000;
const WAIT_FOR_LEASE_MS = 2000;
const FIRST_RETRY_MS = 5000;

export async function createForecastKeeper(
  dependencies: JobDependencies & { coastline: Coastline },
): Promise<ForecastKeeper> {
  const { settings, database, coastline, now, log } = dependencies;
  const stopping = new AbortController();
  const { signal } = stopping;
  const checks = createCheckRepository(database);
  const runners = sourceJobs(dependencies).map((job) => createSourceRunner(job, checks, signal));
  const weather = createStoredWeather(
    createModelRepository(database),
    createBuoyRepository(database),
    coastline,
  );
  const tasks: Promise<unknown>[] = [];
  let states = new Map<string, CheckState>();

  async function catchUp(): Promise<void> {
    await weather.catchUp();
    states = await checks.states();
  }

  async function check(runner: SourceRunner): Promise<void> {
    try {
      while (!(await runner.check())) await sleep(WAIT_FOR_LEASE_MS, null, { signal });
    } finally {
      if (!signal.aborted) await catchUp();
    }
  }

  /** Until stopped. A failure is logged once, and retried soon and then ever less often. */
  async function repeat(task: () => Promise<void>, everyMs: number): Promise<void> {
    let lastFailure: string | null = null;
    let retryMs = FIRST_RETRY_MS;
    while (!signal.aborted) {
      const failure = await task().then(() => null, describeError);
      if (failure !== null && failure !== lastFailure && !signal.aborted) log.error(failure);
      lastFailure = failure;
      const pauseMs = failure === null ? everyMs : Math.min(everyMs, retryMs);
      retryMs = failure === null ? FIRST_RETRY_MS : 2 * pauseMs;
      await sleep(pauseMs, null, { signal }).catch(() => {});
    }
  }

  function healthOf(source: SourceName): SourceHealth {
    const asOfMs = weather.asOfMs(source);
    const runner = runners.find(({ job }) => job.source === source);
    return {
      asOf: asOfMs === null ? null : isoTime(asOfMs),
      ageMinutes: asOfMs === null ? null : Math.round((now() - asOfMs) / MINUTE_MS),
      progress: runner?.progress() ?? states.get(source)?.progress ?? null,
      lastError: states.get(source)?.lastError ?? null,
    };
  }

  // Only one process can have the embedded database open, so a lease in it is a dead one's.
  if (settings.databaseUrl === null) await checks.releaseEveryLease();
  await catchUp();

  return {
    weather,
    async refresh() {
      const checking = Promise.allSettled(runners.map(check));
      tasks.push(checking);
      const failures = (await checking).flatMap((outcome) =>
        outcome.status === "rejected" ? [describeError(outcome.reason)] : [],
      );
      if (failures.length > 0) throw new Refusal(failures.join("\n"));
    },
    start() {
      tasks.push(
        repeat(catchUp, CATCH_UP_EVERY_MS),
        ...runners.map((runner) => repeat(() => check(runner), runner.job.everyMs)),
      );
    },
    async stop() {
      stopping.abort();
      await Promise.all(tasks);
    },
    health: () => ({ forecast: healthOf("forecast"), buoys: healthOf("buoys") }),
  };
}
