import { availableParallelism } from "node:os";

import { Tinypool } from "tinypool";

import type { Slice } from "../model/slice";
import type { DecodeTask } from "./decodeTask";

/** Each thread may hold a decoded global field and a piece of a file. */
const MAX_THREADS = 4;
/** For requests and the database. With only one, forecasts wait twice as long during an ingest. */
const CORES_LEFT_FREE = 2;

export type DecoderPool = {
  /** Takes over the memory of the task's pieces. */
  decode(task: DecodeTask): Promise<Slice[]>;
  /** Ends the threads at once, failing whatever they were decoding. */
  close(): Promise<void>;
};

export function openDecoderPool(fileCount: number): DecoderPool {
  const spareCores = Math.max(1, availableParallelism() - CORES_LEFT_FREE);
  const threads = Math.min(MAX_THREADS, spareCores, fileCount);
  const pool = new Tinypool({
    filename: new URL("./decodeWorker.mjs", import.meta.url).href,
    minThreads: threads,
    maxThreads: threads,
    execArgv: [],
  });
  return {
    decode: (task) =>
      pool.run(task, {
        transferList: "pieces" in task ? task.pieces.map(({ buffer }) => buffer) : [],
      }),
    close: () => pool.destroy(),
  };
}
