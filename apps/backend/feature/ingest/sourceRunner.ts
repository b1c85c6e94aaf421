import { describeError } from "../../lib/describeError";
import { Refusal } from "../../lib/refusal";
import type { CheckRepository } from "./checkRepository";
import type { Progress, SourceJob } from "./sourceJob";

const RENEW_EVERY_MS = 2000;

/** Runs one source's job, on one server at a time. */
export type SourceRunner = {
  job: SourceJob;
  /** False if another server is at it. A call during a check joins that check. */
  check(): Promise<boolean>;
  /** Of a check on this server. */
  progress(): Progress | null;
};

export function createSourceRunner(
  job: SourceJob,
  checks: CheckRepository,
  stopping: AbortSignal,
): SourceRunner {
  let progress: Progress | null = null;
  let running: Promise<boolean> | null = null;

  async function runWhileHeld(): Promise<void> {
    const cancel = new AbortController();
    const stop = (): void => cancel.abort(new Error("the ingest was stopped"));
    stopping.addEventListener("abort", stop);
    if (stopping.aborted) stop();

    let renewal = Promise.resolve();
    const renewing = setInterval(() => {
      renewal = checks.renew(job.source, progress).then(
        (isHeld) => {
          if (!isHeld) cancel.abort(new Error("another server took over this ingest"));
        },
        // The job meets a database that is down by itself, and reports it.
        () => {},
      );
    }, RENEW_EVERY_MS);

    try {
      await job.run({
        signal: cancel.signal,
        onProgress(latest) {
          progress = latest;
        },
      });
    } finally {
      // Ends any request that a failure left behind.
      cancel.abort();
      clearInterval(renewing);
      stopping.removeEventListener("abort", stop);
      progress = null;
      await renewal;
    }
  }

  async function check(): Promise<boolean> {
    if (!(await checks.acquire(job.source))) return false;
    try {
      await runWhileHeld();
    } catch (cause) {
      const lastError = `${job.setting}: ${describeError(cause)}`;
      await checks.release(job.source, stopping.aborted ? {} : { lastError });
      throw new Refusal(lastError, { cause });
    }
    await checks.release(job.source, { lastError: null });
    return true;
  }

  return {
    job,
    check() {
      running ??= check().finally(() => {
        running = null;
      });
      return running;
    },
    progress: () => progress,
  };
}
