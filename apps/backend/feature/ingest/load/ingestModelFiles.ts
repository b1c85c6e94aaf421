import pLimit from "p-limit";

import type { Now } from "../../../lib/clock";
import { describeError } from "../../../lib/describeError";
import type { Log } from "../../../lib/log";
import type { ModelRepository } from "../modelRepository";
import type { JobContext } from "../sourceJob";
import { openDecoderPool } from "./decoderPool";
import type { ListFiles, ModelFile } from "./modelFile";
import { spentSlices } from "./prune";

/** Enough to keep the network, the decoders and the database all at work. */
const FILES_AT_ONCE = 8;
const PROGRESS_LINES = 10;

type Ingest = { listFiles: ListFiles; repository: ModelRepository; now: Now; log: Log };

/** After a failure no more files are begun, but those under way are kept for the next attempt. */
async function stageFiles(
  files: ModelFile[],
  { repository, log }: Ingest,
  { signal, onProgress }: JobContext,
): Promise<void> {
  signal.throwIfAborted();
  const total = files.length;
  log.info(`Loading ${total} model ${total === 1 ? "file" : "files"}`);
  onProgress({ done: 0, total });

  const pool = openDecoderPool(total);
  let closing: Promise<void> | undefined;
  const close = (): Promise<void> => (closing ??= pool.close());
  signal.addEventListener("abort", close);

  const failures: Error[] = [];
  let done = 0;
  await pLimit(FILES_AT_ONCE).map(files, async (file) => {
    if (failures.length > 0 || signal.aborted) return;
    try {
      const slices = await file.read((task) => {
        signal.throwIfAborted();
        return pool.decode(task);
      });
      if (slices.length === 0) log.warn(`${file.name} holds no usable field near any region`);
      await repository.stage(file.key, slices);
      onProgress({ done: ++done, total });
      if (done % Math.ceil(total / PROGRESS_LINES) === 0) log.info(`Loaded ${done} of ${total}`);
    } catch (cause) {
      failures.push(new Error(`${file.name}: ${describeError(cause)}`, { cause }));
    }
  });

  signal.removeEventListener("abort", close);
  await close();
  signal.throwIfAborted();
  if (failures[0]) throw failures[0];
}

/** Loads what is new in a source, whole or not at all. Tells whether anything landed. */
export async function ingestModelFiles(ingest: Ingest, context: JobContext): Promise<boolean> {
  const { listFiles, repository, now, log } = ingest;
  const before = await repository.files();
  const files = await listFiles((key) => before.has(key), context.signal);
  if (files.every(({ key }) => before.get(key)?.landed)) return false;

  const fresh = files.filter(({ key }) => !before.has(key));
  if (fresh.length > 0) await stageFiles(fresh, ingest, context);

  const staged = await repository.files();
  if (files.every(({ key }) => staged.get(key)?.sliceCount === 0)) {
    throw new Error("no file holds waves, wind, weather or water near any region");
  }
  const keys = new Set(files.map(({ key }) => key));
  await repository.land([...keys], (slices) => spentSlices(slices, keys, now()));
  log.info("The new forecast is in");
  return true;
}
