import { damaged } from "../gribError";

/** The widest integer that lies within four bytes wherever it starts. */
export const NARROW_BITS = 25;

/** A view that may be read a word past the data: a message's end mark always lies beyond it. */
export function viewBits(data: Buffer): DataView {
  return new DataView(data.buffer, data.byteOffset, data.length + 4);
}

export function checkedWidth(width: number): number {
  if (width > 32) throw damaged(`a value is said to take ${width} bits`);
  return width;
}

/** The unsigned integer of `width` bits (0 to 32) that starts at this bit. */
export function bitsAt(view: DataView, bit: number, width: number): number {
  if (width === 0) return 0;
  const skipped = bit & 7;
  const head = view.getInt32(bit >>> 3) << skipped;
  const tail = width > NARROW_BITS ? view.getUint8((bit >>> 3) + 4) >>> (8 - skipped) : 0;
  return (head | tail) >>> (32 - width);
}
