import { readInPieces } from "../../../infra/source/gribFiles";
import type { Slice } from "../model/slice";
import { extractSlices } from "./extractSlices";

/** A file on disk, or the byte ranges that were fetched of one. */
export type DecodeTask = { path: string } | { pieces: Uint8Array<ArrayBuffer>[] };

/** Runs in a worker thread. */
export default function decode(task: DecodeTask): Slice[] {
  return extractSlices("path" in task ? readInPieces(task.path) : task.pieces);
}
