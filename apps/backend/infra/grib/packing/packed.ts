import { damaged } from "../gribError";
import type { Octets } from "../octets";

/** A field's stored values, still packed. */
export type Packed = {
  /** Section 5, which says how. */
  header: Octets;
  count: number;
  data: Buffer;
};

/** Gives the stored values at these ascending ranks, with work in proportion where it can. */
export type Unpacker = (packed: Packed, ranks: Uint32Array) => Float64Array;

/** Turns packed integers into the field's units, in place. */
export function rescale(header: Octets, integers: Float64Array): Float64Array {
  const reference = header.float(12);
  const binary = 2 ** header.signed(16, 2);
  const decimal = 10 ** header.signed(18, 2);
  if (!(binary > 0 && decimal > 0 && Number.isFinite(reference + binary + decimal))) {
    throw damaged("the scale of the values is impossible");
  }
  for (let slot = 0; slot < integers.length; slot++) {
    integers[slot] = (reference + (integers[slot] ?? 0) * binary) / decimal;
  }
  return integers;
}

/** A field stored without data. Encoders leave its one value unscaled, whatever scale they state. */
export function constantValues(header: Octets, ranks: Uint32Array): Float64Array {
  return new Float64Array(ranks.length).fill(header.float(12));
}

export function requireBits(data: Buffer, bits: number): void {
  if (bits > data.length * 8) throw damaged("a field has less data than its header promises");
}
