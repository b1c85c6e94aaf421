import { damaged } from "./gribError";

/** Which of some grid positions hold a value, and where those values are among the stored ones. */
type Presence = {
  /** For each value present, its place in the request. */
  slots: Uint32Array;
  /** For each value present, how many stored values come before it. */
  ranks: Uint32Array;
  /** How many values the whole bitmap promises. */
  total: number;
};

export function findPresent(bitmap: Buffer, nodes: number, positions: Uint32Array): Presence {
  if (bitmap.length * 8 < nodes) throw damaged("the bitmap is smaller than the grid");
  // A copy padded to whole words lets the count go 32 nodes at a time.
  const padded = new Uint8Array(((nodes >>> 5) + 1) * 4);
  padded.set(bitmap.subarray(0, padded.length));
  const words = new DataView(padded.buffer);

  let word = 0;
  let before = 0;
  const rankOf = (position: number): number => {
    for (; word < position >>> 5; word++) before += countOnes(words.getInt32(word * 4));
    return before + countOnes(words.getInt32(word * 4) & ~(-1 >>> (position & 31)));
  };

  const slots = new Uint32Array(positions.length);
  const ranks = new Uint32Array(positions.length);
  let found = 0;
  for (let slot = 0; slot < positions.length; slot++) {
    const position = positions[slot] ?? 0;
    if (words.getUint8(position >>> 3) & (0x80 >>> (position & 7))) {
      slots[found] = slot;
      ranks[found++] = rankOf(position);
    }
  }
  return { slots: slots.subarray(0, found), ranks: ranks.subarray(0, found), total: rankOf(nodes) };
}

function countOnes(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}
