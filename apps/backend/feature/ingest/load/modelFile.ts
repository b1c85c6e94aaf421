import type { Slice } from "../model/slice";
import type { DecoderPool } from "./decoderPool";

/** One file of a forecast source. */
export type ModelFile = {
  /** As an operator would know it; safe to log and publish. */
  name: string;
  /** The same for as long as the content is. */
  key: string;
  read(decode: DecoderPool["decode"]): Promise<Slice[]>;
};

/** The files that make up a source's present forecast. Those already decoded need not be opened. */
export type ListFiles = (
  isDecoded: (key: string) => boolean,
  signal: AbortSignal,
) => Promise<ModelFile[]>;
