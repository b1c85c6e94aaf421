import { setImmediate as yieldToRequests } from "node:timers/promises";

import { Cron } from "croner";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

import { ALERT_DAYS, type OutlookSource } from "@packages/domain/alert/findings";
import type { PushMessage } from "@packages/domain/alert/pushMessage";
import type { Forecast } from "@packages/domain/forecast/forecast";
import type { Position } from "@packages/domain/geo/position";
import { groupBy } from "@packages/domain/list/groupBy";
import { gradeSite } from "@packages/domain/outlook/outlook";
import { buildTimeline, type Timeline } from "@packages/domain/outlook/timeline";
import { HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";

import type { Database } from "../../infra/database/database";
import type { Now } from "../../lib/clock";
import { describeError } from "../../lib/describeError";
import type { Log } from "../../lib/log";
import {
  addPushes,
  type Queue,
  recordNewSends,
  requeueAll,
  reschedule,
  takeDueDevices,
} from "./alertQueue";
import { checkDevice, type DeviceCheck, type WantedSend } from "./checkDevice";
import { removeExpiredPushes } from "./pushRepository";
import { wordPush } from "./wordPush";

type AlertJobDeps = {
  database: Database;
  forecastAt(point: Position, spotId: string): Forecast;
  now: Now;
  log: Log;
};

export type AlertJob = {
  /** Checks every device, and from then on each one as it falls due. */
  start(): void;
  /** Waits for the batch in hand. What is still due stays in the queue. */
  stop(): Promise<void>;
  /** Asks for a pass soon. */
  wake(): void;
  /** Works until no device is due. */
  runPass(): Promise<void>;
};

type Tally = { checks: number; pushes: number };

const EVERY_15_SECONDS = "*/15 * * * * *";
const TIMELINES_KEPT = 2000;
/** A timeline is for one local day, and every zone's midnight falls on a quarter hour. */
const TIMELINE_LIFE_MS = 15 * MINUTE_MS;

export function createAlertJob({ database, forecastAt, now, log }: AlertJobDeps): AlertJob {
  const oneAtATime = pLimit(1);
  const timelines = new LRUCache<string, Timeline>({ max: TIMELINES_KEPT });
  let ticker: Cron | null = null;
  let isStopped = false;
  let owesFullCheck = false;

  function outlooksAt(nowMs: number): OutlookSource {
    return (site) => {
      const key = `${site.lat} ${site.lon} ${Math.floor(nowMs / TIMELINE_LIFE_MS)}`;
      const timeline =
        timelines.get(key) ?? buildTimeline(forecastAt(site, site.id), nowMs, ALERT_DAYS);
      timelines.set(key, timeline);
      return gradeSite(site, timeline, nowMs);
    };
  }

  /** One device's trouble must not roll back the batch, which would then block the queue. */
  function unlessItFails<Result>(deviceId: number, work: () => Result): Result | null {
    try {
      return work();
    } catch (error) {
      log.warn(`Alerts skipped device ${deviceId}: ${describeError(error)}`);
      return null;
    }
  }

  /** The spots that qualify together share one push per kind. */
  function pushesFor(sends: readonly WantedSend[]): { deviceId: number; message: PushMessage }[] {
    const groups = groupBy(sends, ({ deviceId, kind }) => `${deviceId} ${kind}`);
    return [...groups.values()].flatMap(([{ deviceId, finding, units }, ...others]) => {
      const message = unlessItFails(deviceId, () =>
        wordPush([finding, ...others.map((other) => other.finding)], units),
      );
      return message ? { deviceId, message } : [];
    });
  }

  /** One transaction, so a server that dies in it leaves the whole batch due and nothing sent. */
  function runBatch(queue: Queue): Promise<Tally> {
    return database.transaction(async (transaction) => {
      const nowMs = now();
      const checks: DeviceCheck[] = [];
      for (const device of await takeDueDevices(transaction, queue, nowMs)) {
        const { deviceId } = device;
        const check = unlessItFails(deviceId, () =>
          checkDevice(device, queue, outlooksAt(nowMs), nowMs),
        );
        checks.push(check ?? { deviceId, wanted: [], nextAtMs: nowMs + HOUR_MS });
        await yieldToRequests();
      }
      const wanted = checks.flatMap((check) => check.wanted);
      const sends = await recordNewSends(transaction, wanted, nowMs);
      const pushes = pushesFor(sends);
      await addPushes(transaction, pushes, nowMs);
      await reschedule(transaction, queue, checks);
      return { checks: checks.length, pushes: pushes.length };
    });
  }

  async function drain(): Promise<void> {
    if (owesFullCheck) await requeueAll(database, now());
    owesFullCheck = false;
    const pass: Tally = { checks: 0, pushes: 0 };
    try {
      while (!isStopped) {
        // Digests go first, so that the hour's alerts never make one late.
        const digests = await runBatch("digestDueAt");
        const batch = digests.checks > 0 ? digests : await runBatch("alertsDueAt");
        if (batch.checks === 0) break;
        pass.checks += batch.checks;
        pass.pushes += batch.pushes;
      }
    } finally {
      timelines.clear();
    }
    if (pass.pushes > 0) log.info(`Alerts done: checks ${pass.checks}, pushes ${pass.pushes}`);
    await removeExpiredPushes(database, now());
  }

  function wake(): void {
    if (ticker === null || oneAtATime.pendingCount > 0) return;
    oneAtATime(drain).catch((error) => log.error(`Alerts failed: ${describeError(error)}`));
  }

  return {
    wake,
    runPass: () => oneAtATime(drain),
    start() {
      owesFullCheck = true;
      ticker = new Cron(EVERY_15_SECONDS, wake);
      wake();
    },
    async stop() {
      isStopped = true;
      ticker?.stop();
      ticker = null;
      await oneAtATime(() => {});
    },
  };
}
