import { brokenImage, type RowCoding } from "./codestream";

/** Where a block's coded bits are, how many bit planes it has, and how many passes were kept. */
export type CodeBlock = { start: number; end: number; planes: number; passes: number };

/** One level's wavelet coefficients. A block that is null holds only zeros. */
export type Band = { width: number; blocks: (CodeBlock | null)[] };

/** A packet covers this many samples of its resolution. */
const PRECINCT_WIDTH = 2 ** 15;
const MAX_PLANES = 30;

/** T.800 annex B for one row: the coarsest band, then the detail that doubles it, level by level. */
export function readRowBands(coding: RowCoding, width: number): Band[] {
  const bits = new HeaderBits(coding.packets);
  const bands = coding.bandPlanes.map((planes, level): Band => {
    const resolution = Math.ceil(width / 2 ** (coding.bandPlanes.length - 1 - level));
    const halving = level === 0 ? 0 : 1;
    const blockCount = Math.ceil((resolution >> halving) / coding.blockWidth);
    const perPacket = (PRECINCT_WIDTH >> halving) / coding.blockWidth;

    const blocks: Band["blocks"] = [];
    for (let covered = 0; covered < resolution; covered += PRECINCT_WIDTH) {
      blocks.push(...readPacket(bits, Math.min(perPacket, blockCount - blocks.length), planes));
    }
    return { width: resolution >> halving, blocks };
  });
  if (bits.at !== coding.packets.length) throw brokenImage();
  return bands;
}

function readPacket(bits: HeaderBits, count: number, bandPlanes: number): Band["blocks"] {
  const isEmpty = bits.read(1) === 0;
  const firstLayers = tagTree(bits, count);
  const blankPlanes = tagTree(bits, count);

  const blocks: Band["blocks"] = [];
  let length = 0;
  for (let nth = 0; nth < count; nth++) {
    if (isEmpty || firstLayers(nth, 1) > 0) {
      blocks.push(null);
      continue;
    }
    const planes = bandPlanes - blankPlanes(nth, bandPlanes);
    const passes = readPassCount(bits);
    if (planes > MAX_PLANES || passes > 3 * planes - 2) throw brokenImage();
    let lengthBits = 3 + (31 - Math.clz32(passes));
    while (bits.read(1) === 1) lengthBits++;
    const start = length;
    length += bits.read(lengthBits);
    blocks.push({ start, end: length, planes, passes });
  }

  const bodyStart = bits.skipBody(length);
  for (const block of blocks) {
    if (!block) continue;
    block.start += bodyStart;
    block.end += bodyStart;
  }
  return blocks;
}

/** Table B.4. */
function readPassCount(bits: HeaderBits): number {
  if (bits.read(1) === 0) return 1;
  if (bits.read(1) === 0) return 2;
  const short = bits.read(2);
  if (short < 3) return 3 + short;
  const long = bits.read(5);
  return long < 31 ? 6 + long : 37 + bits.read(7);
}

/** Numbers coded as steps up from the least of each half of the row. Reading stops at `limit`. */
function tagTree(bits: HeaderBits, count: number): (leaf: number, limit: number) => number {
  const depth = 32 - Math.clz32(Math.max(0, count - 1));
  const floors = new Uint8Array(2 << depth);
  const isExact = new Uint8Array(2 << depth);
  return (leaf, limit) => {
    let value = 0;
    for (let height = depth; height >= 0; height--) {
      const node = ((1 << depth) + leaf) >> height;
      value = Math.max(value, floors[node] ?? 0);
      while (value < limit && !isExact[node]) {
        if (bits.read(1) === 1) isExact[node] = 1;
        else value++;
      }
      floors[node] = value;
    }
    return value;
  };
}

/** In a packet's header, the byte after 0xff carries only seven bits. */
class HeaderBits {
  at = 0;
  private byte = 0;
  private left = 0;

  constructor(private readonly data: Buffer) {}

  read(count: number): number {
    let value = 0;
    for (let bit = 0; bit < count; bit++) {
      if (this.left === 0) {
        if (this.at >= this.data.length) throw brokenImage();
        this.left = this.byte === 0xff ? 7 : 8;
        this.byte = this.data[this.at++] ?? 0;
      }
      value = 2 * value + ((this.byte >> --this.left) & 1);
    }
    return value;
  }

  /** Ends the header and steps over the packet's body, whose start it gives. */
  skipBody(length: number): number {
    const start = this.at + (this.byte === 0xff ? 1 : 0);
    this.at = start + length;
    this.byte = 0;
    this.left = 0;
    return start;
  }
}
