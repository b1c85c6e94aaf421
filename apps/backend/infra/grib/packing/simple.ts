import { GribError } from "../gribError";
import { bitsAt, checkedWidth, viewBits } from "./bits";
import { constantValues, type Packed, requireBits, rescale } from "./packed";

/** Template 5.0: integers of one width. */
export function unpackSimple({ header, count, data }: Packed, ranks: Uint32Array): Float64Array {
  const width = checkedWidth(header.unsigned(20));
  if (width === 0) return constantValues(header, ranks);
  requireBits(data, count * width);
  const view = viewBits(data);
  return rescale(
    header,
    new Float64Array(ranks).map((rank) => bitsAt(view, rank * width, width)),
  );
}

/** Template 5.4: IEEE floats. */
export function unpackFloats({ header, count, data }: Packed, ranks: Uint32Array): Float64Array {
  const precision = header.unsigned(12);
  if (precision !== 1 && precision !== 2) {
    throw new GribError("floats of other than 32 or 64 bits are not supported");
  }
  requireBits(data, count * precision * 32);
  return new Float64Array(ranks).map((rank) =>
    precision === 1 ? data.readFloatBE(rank * 4) : data.readDoubleBE(rank * 8),
  );
}
