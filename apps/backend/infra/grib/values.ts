import { findPresent } from "./bitmap";
import { damaged, GribError } from "./gribError";
import type { GridLayout } from "./grid";
import { unpackComplex } from "./packing/complex";
import { unpackJpeg2000 } from "./packing/jpeg2000/unpack";
import type { Packed, Unpacker } from "./packing/packed";
import { unpackFloats, unpackSimple } from "./packing/simple";

const UNPACKERS: Record<number, Unpacker> = {
  0: unpackSimple,
  2: unpackComplex,
  3: unpackComplex,
  4: unpackFloats,
  40: unpackJpeg2000,
};

const OTHER_PACKINGS: Record<number, string> = { 41: "PNG", 42: "CCSDS" };

export type StoredField = {
  layout: GridLayout;
  /** One bit per node, set where a value is stored. "predefined" is one that only its centre has. */
  bitmap: Buffer | "predefined" | null;
  packed: Packed;
};

export function readValues(field: StoredField, indices: Uint32Array): Float64Array {
  const { grid, positionOf } = field.layout;
  const nodes = grid.columns * grid.rows;
  checkIndices(indices, nodes);
  if (!positionOf) return valuesInFileOrder(field, nodes, indices);

  const positions = indices.map(positionOf);
  const slots = positions
    .map((_, slot) => slot)
    .sort((a, b) => (positions[a] ?? 0) - (positions[b] ?? 0));
  return scatter(valuesInFileOrder(field, nodes, positions.toSorted()), slots, indices.length);
}

function checkIndices(indices: Uint32Array, nodes: number): void {
  for (let slot = 0, previous = 0; slot < indices.length; slot++) {
    const index = indices[slot] ?? 0;
    if (index < previous || index >= nodes) {
      throw new RangeError("Node indices must ascend and lie within the grid");
    }
    previous = index;
  }
}

function valuesInFileOrder(
  { bitmap, packed }: StoredField,
  nodes: number,
  positions: Uint32Array,
): Float64Array {
  if (bitmap === "predefined") throw new GribError("a predefined bitmap is not supported");
  const present = bitmap && findPresent(bitmap, nodes, positions);
  if (packed.count !== (present?.total ?? nodes)) {
    throw damaged("the number of values does not match the grid and its bitmap");
  }
  if (!present) return unpack(packed, positions);
  return scatter(unpack(packed, present.ranks), present.slots, positions.length);
}

function unpack(packed: Packed, ranks: Uint32Array): Float64Array {
  const template = packed.header.unsigned(10, 2);
  const unpacker = UNPACKERS[template];
  if (!unpacker) {
    throw new GribError(
      `${OTHER_PACKINGS[template] ?? "this"} packing (template 5.${template}) is not supported; ` +
        "repack the file with: grib_set -r -s packingType=grid_simple",
    );
  }
  if (ranks.length === 0) return new Float64Array();
  const values = unpacker(packed, ranks);
  if (values.includes(Infinity) || values.includes(-Infinity)) throw damaged("a value is infinite");
  return values;
}

function scatter(values: Float64Array, slots: Uint32Array, length: number): Float64Array {
  const scattered = new Float64Array(length).fill(Number.NaN);
  for (let nth = 0; nth < slots.length; nth++) scattered[slots[nth] ?? 0] = values[nth] ?? 0;
  return scattered;
}
