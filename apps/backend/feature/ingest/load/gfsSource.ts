import { HOUR_MS, isoTime } from "@packages/domain/time/durations";

import { type ByteRange, type FileServer, NotPublished } from "../../../infra/source/fileServer";
import { readGribIndex } from "../../../infra/source/gribIndex";
import type { Now } from "../../../lib/clock";
import { describeError } from "../../../lib/describeError";
import { batchesOf } from "../batchesOf";
import { type GfsProduct, wantedRanges } from "./gfsFields";
import type { ListFiles, ModelFile } from "./modelFile";

const RUN_EVERY_MS = 6 * HOUR_MS;
const RUNS_SEARCHED = 9;

const LAST_HOURLY_STEP = 120;
/** A run is complete with ten days. */
const LAST_NEEDED_STEP = 240;
/** A day more, taken as it appears, keeps the tenth local day whole even if two runs are missed. */
const LAST_STEP = 264;

const STEPS_ASKED_TOGETHER = 10;
const MAX_INDEX_BYTES = 2e6;
const MAX_RANGE_BYTES = 48e6;

const STEPS = Array.from({ length: LAST_STEP + 1 }, (_, step) => step).filter(
  (step) => step <= LAST_HOURLY_STEP || step % 3 === 0,
);
/** Steps are published in order, so asking for the last first soon shows a run to be unfinished. */
const NEEDED_STEPS = [
  [LAST_NEEDED_STEP],
  ...batchesOf(STEPS.filter((step) => step < LAST_NEEDED_STEP).reverse(), STEPS_ASKED_TOGETHER),
];
const SPARE_STEPS = STEPS.filter((step) => step > LAST_NEEDED_STEP).map((step) => [step]);

const PRODUCTS: GfsProduct[] = ["atmos", "wave"];

type Part = { runAtMs: number; step: number; product: GfsProduct };

/** The files of the leading steps that are there, and why the next is not. */
type Published = { files: ModelFile[]; missing?: NotPublished };

/** As NOAA writes it: YYYYMMDDHH. */
export function stampOf(runAtMs: number): string {
  return isoTime(runAtMs).replace(/\D/g, "").slice(0, 10);
}

/** The newest complete run on a file server laid out like NOAA's. */
export function gfsSource(
  server: FileServer,
  patterns: Record<GfsProduct, string>,
  now: Now,
): ListFiles {
  function pathOf({ runAtMs, step, product }: Part): string {
    const stamp = stampOf(runAtMs);
    return patterns[product]
      .replaceAll("{date}", stamp.slice(0, 8))
      .replaceAll("{hour}", stamp.slice(8))
      .replaceAll("{step}", String(step).padStart(3, "0"));
  }

  async function rangesFor(part: Part, signal: AbortSignal): Promise<ByteRange[]> {
    const path = `${pathOf(part)}.idx`;
    try {
      const bytes = await server.download(path, { maxBytes: MAX_INDEX_BYTES, signal });
      // A mirror makes the file before it fills it.
      if (bytes.length === 0) throw new NotPublished("the index is empty");
      const index = readGribIndex(bytes.toString());
      if (index.some(({ run }) => run !== stampOf(part.runAtMs))) {
        throw new Error("it is the index of another run");
      }
      return wantedRanges(index, part.product, part.step);
    } catch (cause) {
      const Failure = cause instanceof NotPublished ? NotPublished : Error;
      throw new Failure(`${path}: ${describeError(cause)}`, { cause });
    }
  }

  function fileOf(part: Part, ranges: ByteRange[], signal: AbortSignal): ModelFile {
    const name = pathOf(part);
    return {
      name,
      key: name,
      async read(decode) {
        const pieces: Uint8Array<ArrayBuffer>[] = [];
        for (const range of ranges) {
          pieces.push(await server.download(name, { range, maxBytes: MAX_RANGE_BYTES, signal }));
        }
        const slices = await decode({ pieces });
        const validMs = part.runAtMs + part.step * HOUR_MS;
        if (slices.some(({ runAtMs, endMs }) => runAtMs !== part.runAtMs || endMs !== validMs)) {
          throw new Error("it holds another run or step than its name says");
        }
        return slices;
      },
    };
  }

  return async (isDecoded, signal) => {
    /** Throws `NotPublished` unless every file of these steps is there. */
    function filesOf(runAtMs: number, steps: number[]): Promise<ModelFile[]> {
      const parts = steps.flatMap((step) =>
        PRODUCTS.map((product) => ({ runAtMs, step, product })),
      );
      return Promise.all(
        parts.map(async (part) =>
          fileOf(part, isDecoded(pathOf(part)) ? [] : await rangesFor(part, signal), signal),
        ),
      );
    }

    async function published(runAtMs: number, batches: number[][]): Promise<Published> {
      const files: ModelFile[] = [];
      try {
        for (const steps of batches) files.push(...(await filesOf(runAtMs, steps)));
        return { files };
      } catch (error) {
        if (error instanceof NotPublished) return { files, missing: error };
        throw error;
      }
    }

    const latestMs = Math.floor(now() / RUN_EVERY_MS) * RUN_EVERY_MS;
    let fullest: Published | undefined;
    for (let age = 0; age < RUNS_SEARCHED; age++) {
      const runAtMs = latestMs - age * RUN_EVERY_MS;
      const needed = await published(runAtMs, NEEDED_STEPS);
      if (!needed.missing) {
        const spare = await published(runAtMs, SPARE_STEPS);
        return [...needed.files.reverse(), ...spare.files];
      }
      if (!fullest || needed.files.length > fullest.files.length) fullest = needed;
    }
    throw new Error(`no complete run in the last two days (${fullest?.missing?.message})`);
  };
}
