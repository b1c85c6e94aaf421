import { closeSync, fstatSync, openSync, readSync } from "node:fs";
import { open, readdir, stat } from "node:fs/promises";
import { basename, join } from "node:path";

export type GribFile = {
  /** Relative to the folder. */
  name: string;
  path: string;
  /** Changes when the file does. */
  version: string;
};

const GRIB_NAME = /\.(gri?b[12]?|gb2|f\d{3})(\.(gz|bz2|zip))?$/i;
/** Hidden files and folders, indexes, and downloads under way. */
const IGNORED_NAME = /^\.|^lost\+found$|\.(idx|index|part|partial|tmp|crdownload)$/i;
/** Room for a bulletin heading before the first message. */
const OPENING_BYTES = 256;
const MAX_DEPTH = 8;

const INDICATOR_BYTES = 16;
/** Also the longest message that can be read. */
const PIECE_BYTES = 48 * 2 ** 20;

async function opensAsGrib(path: string): Promise<boolean> {
  const file = await open(path);
  const { buffer } = await file
    .read(Buffer.alloc(OPENING_BYTES), 0, OPENING_BYTES, 0)
    .finally(() => file.close());
  const start = buffer.indexOf("GRIB");
  const edition = buffer[start + 7];
  return start >= 0 && (edition === 1 || edition === 2);
}

async function findBelow(path: string, names: string[]): Promise<GribFile[]> {
  const stats = await stat(path);
  if (stats.isDirectory()) {
    const entries = names.length < MAX_DEPTH ? await readdir(path) : [];
    const found: GribFile[][] = [];
    for (const entry of entries.filter((name) => !IGNORED_NAME.test(name)).sort()) {
      found.push(await findBelow(join(path, entry), [...names, entry]));
    }
    return found.flat();
  }
  // A file that was named as the source, or is named like GRIB, fails later if it is anything else.
  const isGrib =
    stats.isFile() && (names.length === 0 || GRIB_NAME.test(path) || (await opensAsGrib(path)));
  const version = [stats.size, stats.mtimeMs, stats.ctimeMs].join();
  return isGrib ? [{ name: names.join("/") || basename(path), path, version }] : [];
}

/** The GRIB files in a folder and its sub-folders, or the one file at `path`. */
export function findGribFiles(path: string): Promise<GribFile[]> {
  return findBelow(path, []);
}

/** Zero if the bytes do not begin with a whole message. */
function wholeMessagesEnd(bytes: Buffer): number {
  for (let end = 0; ; ) {
    const start = bytes.indexOf("GRIB", end);
    if (start < 0 || start + INDICATOR_BYTES > bytes.length) return end;
    const next = start + Number(bytes.readBigUInt64BE(start + 8));
    if (next <= start || next > bytes.length) return end;
    end = next;
  }
}

/**
 * A file of any size as runs of whole messages, each valid until the next is asked for. Bytes that
 * are not messages are passed on as they are, for the GRIB reader to name the fault.
 */
export function* readInPieces(path: string): Generator<Uint8Array> {
  const file = openSync(path, "r");
  try {
    const { size } = fstatSync(file);
    const buffer = Buffer.allocUnsafeSlow(Math.min(size, PIECE_BYTES));
    for (let position = 0; ; ) {
      const bytes = buffer.subarray(0, readSync(file, buffer, 0, buffer.length, position));
      if (position + buffer.length >= size || bytes.length < buffer.length) return yield bytes;
      const end = wholeMessagesEnd(bytes) || bytes.length;
      yield bytes.subarray(0, end);
      position += end;
    }
  } finally {
    closeSync(file);
  }
}
