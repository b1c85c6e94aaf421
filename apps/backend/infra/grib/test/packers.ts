import { float, gribSection, int, type Packer } from "./writeGrib";

/** Stands for a value that complex packing marks as missing itself, with no bitmap. */
export const HOLE = Number.POSITIVE_INFINITY;

type ComplexOptions = {
  decimals: number;
  /** 0 writes template 5.2, and 1 or 2 write 5.3. */
  order: number;
  /** Used in turn. */
  groupLengths: number[];
};

const SEED_BYTES = 4;

export function complexPacker({ decimals, order, groupLengths }: ComplexOptions): Packer {
  return (values) => {
    const { integers, scale } = quantise(values, decimals);
    const { codes, descriptors } = difference(integers, order);
    const missingCodes = codes.includes(HOLE) ? 1 : 0;

    const groups: { codes: number[]; base: number; width: number }[] = [];
    for (let start = 0; start < codes.length; ) {
      const end = start + (groupLengths[groups.length % groupLengths.length] ?? 1);
      const group = codes.slice(start, end);
      const base = Math.min(...group);
      const span = highest(group) - base;
      const isUniform = group.every((code) => code === base);
      groups.push({ codes: group, base, width: isUniform ? 0 : bitsFor(span + missingCodes) });
      start = end;
    }

    const baseWidth = bitsFor(highest(groups.map(({ base }) => base)) + missingCodes);
    const lengthWidth = bitsFor(highest(groupLengths));
    const header = gribSection(
      5,
      [...int(values.length, 4), 0, order > 0 ? 3 : 2, ...scale, baseWidth, 0, 1, missingCodes],
      Buffer.alloc(8),
      [...int(groups.length, 4), 0, 6, ...int(0, 4), 1],
      [...int(groups.at(-1)?.codes.length ?? 0, 4), lengthWidth],
      order > 0 ? [order, SEED_BYTES] : [],
    );
    const data = gribSection(
      7,
      ...descriptors.map((descriptor) => int(descriptor, SEED_BYTES)),
      packBits([[groups.map(({ base }) => base), baseWidth]]),
      packBits([[groups.map(({ width }) => width), 6]]),
      packBits([[groups.map((group) => group.codes.length), lengthWidth]]),
      packBits(groups.map((group) => [group.codes.map((code) => code - group.base), group.width])),
    );
    return [header, data];
  };
}

/** Template 5.40, around whatever makes a codestream of the integers. */
export function jpeg2000Packer(
  decimals: number,
  encode: (integers: number[], width: number) => Buffer,
): Packer {
  return (values) => {
    const { integers, scale } = quantise(values, decimals);
    const width = bitsFor(highest(integers));
    return [
      gribSection(5, int(values.length, 4), [0, 40], scale, [width, 0, 0, 255]),
      gribSection(7, encode(integers, width)),
    ];
  };
}

function quantise(values: number[], decimals: number): { integers: number[]; scale: number[] } {
  const scaled = values.map((value) => Math.round(value * 10 ** decimals));
  const reference = lowest(scaled);
  return {
    integers: scaled.map((value) => value - reference),
    scale: [...float(reference), 0, 0, ...int(decimals, 2)],
  };
}

function difference(integers: number[], order: number): { codes: number[]; descriptors: number[] } {
  if (order === 0) return { codes: integers, descriptors: [] };
  const present = integers.filter((value) => value !== HOLE);
  let changes = present;
  for (let pass = 0; pass < order; pass++) {
    changes = changes.slice(1).map((value, before) => value - (changes[before] ?? 0));
  }
  const minimum = lowest(changes);
  let next = -order;
  return {
    codes: integers.map((value) =>
      value === HOLE ? HOLE : (changes[next++] ?? minimum) - minimum,
    ),
    descriptors: [...Array.from({ length: order }, (_, nth) => present[nth] ?? 0), minimum],
  };
}

/** Lists of integers of one width each, back to back. A hole is written as all ones. */
function packBits(lists: [integers: number[], width: number][]): Buffer {
  const total = lists.reduce((sum, [integers, width]) => sum + integers.length * width, 0);
  const bytes = Buffer.alloc(Math.ceil(total / 8));
  let at = 0;
  for (const [integers, width] of lists) {
    for (const integer of integers) {
      for (let bit = width - 1; bit >= 0; bit--, at++) {
        const isSet = integer === HOLE || (integer >>> bit) & 1;
        if (isSet) bytes[at >> 3] = (bytes[at >> 3] ?? 0) | (0x80 >> (at & 7));
      }
    }
  }
  return bytes;
}

function lowest(values: number[]): number {
  const found = values.reduce((a, b) => Math.min(a, b), HOLE);
  return found === HOLE ? 0 : found;
}

function highest(values: number[]): number {
  return values.reduce((a, b) => (b === HOLE ? a : Math.max(a, b)), 0);
}

function bitsFor(value: number): number {
  return 32 - Math.clz32(value);
}
