import type { RowCoding } from "./codestream";
import { decodeRowBlock } from "./rowBlock";
import { type Band, readRowBands } from "./rowPackets";

/** The samples of one resolution, from `from` up to `to`. */
type Resolution = (from: number, to: number) => number[];

/** Samples this close together are cheaper to make in one go. */
const MAX_GAP = 16;

/**
 * Chosen samples of a lossless image one row high, which is how NOAA stores a field under a bitmap.
 * Most of the row is open ocean, so only the code blocks that those samples depend on are decoded.
 */
export function rowSamplesAt(coding: RowCoding, width: number, ranks: Uint32Array): Float64Array {
  let finest: Resolution = () => [];
  let finestWidth = 0;
  for (const band of readRowBands(coding, width)) {
    const coefficientAt = lazyCoefficients(coding, band);
    if (finestWidth === 0) {
      finest = (from, to) => Array.from({ length: to - from }, (_, x) => coefficientAt(from + x));
    } else if (band.width > 0) {
      finest = doubled(finest, finestWidth, coefficientAt);
    }
    finestWidth += band.width;
  }

  const samples = new Float64Array(ranks.length);
  const rankAt = (slot: number): number => ranks[slot] ?? 0;
  for (let slot = 0; slot < ranks.length; ) {
    let last = slot;
    while (last + 1 < ranks.length && rankAt(last + 1) - rankAt(last) <= MAX_GAP) last++;
    const from = rankAt(slot);
    const run = finest(from, rankAt(last) + 1);
    for (; slot <= last; slot++) samples[slot] = run[rankAt(slot) - from] ?? Number.NaN;
  }
  return samples;
}

/** The wavelet mirrors the row at its ends, which for a band is to repeat its end coefficients. */
function lazyCoefficients({ packets, blockWidth }: RowCoding, band: Band): (x: number) => number {
  const coefficients = new Int32Array(band.width);
  const undecoded = [...band.blocks];
  return (x) => {
    const within = Math.max(0, Math.min(x, band.width - 1));
    const nth = Math.floor(within / blockWidth);
    const block = undecoded[nth];
    if (block) {
      decodeRowBlock(
        packets,
        block,
        coefficients.subarray(nth * blockWidth, (nth + 1) * blockWidth),
      );
      undecoded[nth] = null;
    }
    return coefficients[within] ?? 0;
  };
}

/** One level of the inverse 5/3 wavelet, T.800 F.3.8. */
function doubled(
  coarse: Resolution,
  coarseWidth: number,
  detailAt: (x: number) => number,
): Resolution {
  return (from, to) => {
    const first = from >> 1;
    const evens = coarse(first, Math.min(coarseWidth, (to >> 1) + 1)).map(
      (value, nth) => value - ((detailAt(first + nth - 1) + detailAt(first + nth) + 2) >> 2),
    );
    const samples = [];
    for (let x = from; x < to; x++) {
      const even = evens[(x >> 1) - first] ?? 0;
      const nextEven = evens[(x >> 1) - first + 1] ?? even;
      samples.push(x & 1 ? detailAt(x >> 1) + ((even + nextEven) >> 1) : even);
    }
    return samples;
  };
}
