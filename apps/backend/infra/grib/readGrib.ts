import { damaged } from "./gribError";
import type { GribField } from "./gribField";
import { readGridLayout } from "./grid";
import { splitMessages, splitSections } from "./messages";
import type { Octets } from "./octets";
import { readProduct, readRun } from "./product";
import { readValues, type StoredField } from "./values";

const DATA_SECTION = 7;

/** The sections that may follow each one. A message with several fields repeats 2, 3 or 4 to 7. */
const NEXT_SECTIONS = [[1], [2, 3], [3], [4], [5], [6], [7], [2, 3, 4]];

/** Code table 6.0. */
const BITMAP_FOLLOWS = 0;
const BITMAP_AS_BEFORE = 254;
const NO_BITMAP = 255;

/**
 * The fields of a GRIB2 file, or of any run of whole messages, in order. They keep `bytes` and read
 * from it later. Throws a `GribError` while iterating, or from `valuesAt` if only values are at fault.
 */
export function* readGribFields(bytes: Uint8Array): Iterable<GribField> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  for (const { discipline, body } of splitMessages(file)) yield* readMessage(discipline, body);
}

function* readMessage(discipline: number, body: Buffer): Generator<GribField> {
  const latest = new Map<number, Octets>();
  const section = (number: number): Octets => {
    const found = latest.get(number);
    if (!found) throw damaged(`section ${number} is missing`);
    return found;
  };

  let previous = 0;
  let lastBitmap: StoredField["bitmap"] = null;
  for (const [number, octets] of splitSections(body)) {
    if (!NEXT_SECTIONS[previous]?.includes(number)) throw damaged("sections are out of order");
    previous = number;
    latest.set(number, octets);
    if (number !== DATA_SECTION) continue;

    const run = readRun(section(1));
    const bitmap = readBitmap(section(6), lastBitmap);
    lastBitmap = bitmap ?? lastBitmap;
    const stored = {
      layout: readGridLayout(section(3)),
      bitmap,
      packed: { header: section(5), count: section(5).unsigned(6, 4), data: octets.from(6) },
    };
    yield {
      ...run,
      ...readProduct(section(4), discipline, run.runAtMs),
      grid: stored.layout.grid,
      valuesAt: (indices) => readValues(stored, indices),
    };
  }
  if (previous !== DATA_SECTION) throw damaged("a message ends before its data");
}

function readBitmap(section: Octets, earlier: StoredField["bitmap"]): StoredField["bitmap"] {
  const indicator = section.unsigned(6);
  if (indicator === NO_BITMAP) return null;
  if (indicator === BITMAP_FOLLOWS) return section.from(7);
  if (indicator !== BITMAP_AS_BEFORE) return "predefined";
  if (!earlier) throw damaged("a field reuses a bitmap that was never given");
  return earlier;
}
