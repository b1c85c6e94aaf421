import type { ByteRange } from "./fileServer";

/** One line of a `.idx` file, such as `5:2883772:d=2025021900:HTSGW:surface:24 hour fcst:`. */
export type IndexEntry = ByteRange & {
  /** YYYYMMDDHH. */
  run: string;
  name: string;
  level: string;
  timing: string;
};

/** Fields that share a message are numbered 4.1, 4.2 and so on, and share its offset. */
const LINE = /^\d+(?:\.\d+)?:(\d{1,12}):d=(\d{10})\d*:([^:]+):([^:]*):([^:]*)(?::|$)/;

export function readGribIndex(text: string): IndexEntry[] {
  const entries: IndexEntry[] = [];
  let sameMessage: IndexEntry[] = [];
  text.split("\n").forEach((line, index) => {
    if (line.trim() === "") return;
    const [, offset, run, name, level = "", timing = ""] = LINE.exec(line.trim()) ?? [];
    if (!offset || !run || !name) throw new Error(`line ${index + 1} is not an index entry`);

    const first = Number(offset);
    const previous = sameMessage[0]?.first ?? first;
    if (first < previous) throw new Error(`the offset in line ${index + 1} runs backwards`);
    if (first > previous) {
      for (const entry of sameMessage) entry.last = first - 1;
      sameMessage = [];
    }
    const entry = { first, last: null, run, name, level, timing };
    entries.push(entry);
    sameMessage.push(entry);
  });
  if (entries.length === 0) throw new Error("the index is empty");
  return entries;
}

/** The fewest ranges that hold exactly these entries. */
export function rangesOf(entries: IndexEntry[]): ByteRange[] {
  const ranges: ByteRange[] = [];
  for (const { first, last } of entries.toSorted((a, b) => a.first - b.first)) {
    const previous = ranges.at(-1);
    if (previous && (previous.last === null || first <= previous.last + 1)) previous.last = last;
    else ranges.push({ first, last });
  }
  return ranges;
}
