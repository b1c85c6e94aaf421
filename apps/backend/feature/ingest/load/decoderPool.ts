import { availableParallelism } from "node:os";

import { Tinypool } from "tinypool";

import type { Slice } from "../model/slice";
import type { DecodeTask } from "./decodeTask";

/** Each thread may hold a decoded global field and a piece of a file. */
const MAX_THREADS = 4;

export type DecoderPool = {
  /** Takes over the memory of the task's pieces. */
  decode(task: DecodeTask): Promise<Slice[]>;
  /** Ends the threads at once, failing whatever they were decoding. */
  close(): Promise<void>;
};

export function openDecoderPool(fileCount: number): DecoderPool {
  // One core is left to the request thread.
  const threads = Math.min(MAX_THREADS, Math.max(1, availableParallelism() - 1), fileCount);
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
