import { availableParallelism } from "node:os";

import { Tinypool } from "tinypool";

import type { Slice } from "../model/slice";
import type { DecodeTask } from "./decodeTask";

/** Each thread may hold a decoded global field and a piece of a file. */
const MAX_THREADS = 4;

export type DecoderPool = {
  decode(task: DecodeTask): Promise<Slice[]>;
  /** Ends the threads at once, failing whatever they were decoding. */
  close(): Promise<void>;
};

export function openDecoderPool(fileCount: number): DecoderPool {
  const threads = Math.min(MAX_THREADS, availableParallelism(), fileCount);
  const pool = new Tinypool({
    filename: new URL("./decodeWorker.mjs", import.meta.url).href,
    minThreads: threads,
    maxThreads: threads,
    execArgv: [],
  });
  return { decode: (task) => pool.run(task), close: () => pool.destroy() };
}
