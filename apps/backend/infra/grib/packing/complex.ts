import { damaged } from "../gribError";
import { Octets } from "../octets";
import { bitsAt, checkedWidth, NARROW_BITS, viewBits } from "./bits";
import { constantValues, type Packed, requireBits, rescale } from "./packed";

/** Values come in groups, each with its own base and width. Bit offsets count from the data's start. */
type Groups = { bases: Uint32Array; widths: Uint32Array; lengths: Uint32Array; firstBit: number };

/** With an order of 1 or 2, the groups hold differences, or differences of differences. */
type Differencing = { order: number; seeds: number[]; minimum: number; bits: number };

/** Templates 5.2 and 5.3. */
export function unpackComplex(packed: Packed, ranks: Uint32Array): Float64Array {
  const { header, data } = packed;
  if (header.unsigned(32, 4) === 0 || (data.length === 0 && header.unsigned(20) === 0)) {
    return constantValues(header, ranks);
  }
  const differencing = readDifferencing(packed);
  const groups = readGroups(packed, differencing.bits);
  return rescale(header, integersAt(packed, groups, differencing, ranks));
}

function readDifferencing({ header, data }: Packed): Differencing {
  const order = header.unsigned(10, 2) === 3 ? header.unsigned(48) : 0;
  if (order === 0) return { order, seeds: [], minimum: 0, bits: 0 };
  const size = header.unsigned(49);
  if (order > 2 || size < 1 || size > 4) throw damaged("the spatial differencing is impossible");

  const bits = (order + 1) * size * 8;
  requireBits(data, bits);
  const octets = new Octets(data);
  const seeds = Array.from({ length: order }, (_, nth) => octets.unsigned(1 + nth * size, size));
  return { order, seeds, minimum: octets.signed(1 + order * size, size), bits };
}

function readGroups({ header, count, data }: Packed, startBit: number): Groups {
  const groupCount = header.unsigned(32, 4);
  if (groupCount > count) throw damaged("a field has more groups than values");
  const view = viewBits(data);

  let bit = startBit;
  const readList = (width: number, offset: number, step: number): Uint32Array => {
    const start = bit;
    bit += Math.ceil((groupCount * checkedWidth(width)) / 8) * 8;
    requireBits(data, bit);
    const list = new Uint32Array(groupCount);
    for (let group = 0; group < groupCount; group++) {
      list[group] = offset + step * bitsAt(view, start + group * width, width);
    }
    return list;
  };
  const bases = readList(header.unsigned(20), 0, 1);
  const widths = readList(header.unsigned(37), header.unsigned(36), 1);
  const lengths = readList(header.unsigned(47), header.unsigned(38, 4), header.unsigned(42));
  lengths[groupCount - 1] = header.unsigned(43, 4);

  let values = 0;
  let bits = 0;
  for (let group = 0; group < groupCount; group++) {
    const length = lengths[group] ?? 0;
    values += length;
    bits += length * checkedWidth(widths[group] ?? 0);
  }
  if (values !== count) throw damaged("a field's groups do not add up to its size");
  requireBits(data, bit + bits);
  return { bases, widths, lengths, firstBit: bit };
}

/**
 * Each value depends on all before it, so this walks from the start to the last wanted rank.
 * Nearly all of an air field's time is spent here.
 */
function integersAt(
  { header, data }: Packed,
  { bases, widths, lengths, firstBit }: Groups,
  { order, seeds, minimum }: Differencing,
  ranks: Uint32Array,
): Float64Array {
  const integers = new Float64Array(ranks.length);
  const view = viewBits(data);
  // The top one or two codes of each width may stand for "missing".
  const missingCodes = header.unsigned(23);
  if (missingCodes > 2) throw damaged("the coding of missing values is unknown");
  const lastBase = 2 ** header.unsigned(20) - 1 - missingCodes;

  let slot = 0;
  let rank = 0;
  let bit = firstBit;
  let seeded = 0;
  // The sums of the codes so far, and the sum of those sums; 32-bit arithmetic keeps them fast.
  let slope = 0;
  let level = 0;
  for (let group = 0; slot < ranks.length; group++) {
    const base = bases[group] ?? 0;
    const width = widths[group] ?? 0;
    const end = rank + (lengths[group] ?? 0);
    const offset = (base + minimum) | 0;
    const mask = (1 << width) - 1;
    // A group of no width is all there, or all missing, as its base says.
    const lastCode = width > 0 ? (-1 >>> (32 - width)) - missingCodes : base > lastBase ? -1 : 0;

    while (rank < end && slot < ranks.length) {
      if (seeded === order && width <= NARROW_BITS) {
        // Up to the next wanted rank, only the sums have to move on.
        const stop = Math.min(end, ranks[slot] ?? 0);
        for (; rank < stop; rank++, bit += width) {
          const code = (view.getInt32(bit >>> 3) >> (32 - width - (bit & 7))) & mask;
          if (code > lastCode) continue;
          slope = (slope + offset + code) | 0;
          level = (level + slope) | 0;
        }
        if (rank === end) break;
      }

      const code = bitsAt(view, bit, width);
      let value = Number.NaN;
      if (code <= lastCode && seeded < order) {
        value = seeds[seeded++] ?? 0;
        slope = (value - level) | 0;
        level = value | 0;
      } else if (code <= lastCode) {
        slope = (slope + offset + code) | 0;
        level = (level + slope) | 0;
        value = order === 0 ? base + code : order === 1 ? slope : level;
      }
      while (slot < ranks.length && ranks[slot] === rank) integers[slot++] = value;
      rank++;
      bit += width;
    }
  }
  return integers;
}
