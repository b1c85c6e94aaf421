import fc from "fast-check";
import { expect, test } from "vitest";

import { GribError } from "./gribError";
import { readGribFields } from "./readGrib";
import { complexPacker, HOLE } from "./test/packers";
import { imageField, readAll, sampleField } from "./test/samples";
import { gribMessage, gribSections, int, writeGrib } from "./test/writeGrib";

const MEMORY_LIMIT_KB = 500_000;

const values = Array.from({ length: 120 }, (_, nth) => (nth % 7 ? Math.sin(nth) : Number.NaN));
const masked = sampleField(12, values);
const complex = (order) => complexPacker({ decimals: 2, order, groupLengths: [5, 11] });
const withHoles = sampleField(
  12,
  values.map((value) => value || HOLE),
);

const FIELDS = {
  simple: { ...masked, startMs: masked.runAtMs, statistic: "mean" },
  complex: { ...withHoles, pack: complex(0) },
  differenced: { ...masked, pack: complex(2) },
  "JPEG 2000 row": imageField("row"),
  "JPEG 2000 rectangle": imageField("rectangle"),
};

/** Headers are where damage does most harm, so half of it lands there. */
const place = fc.oneof(fc.nat(330), fc.nat());
const damage = fc.oneof(
  fc.uint8Array({ minLength: 1, maxLength: 4 }),
  fc.constantFrom([0], [1], [255], [0, 0, 0, 0], [255, 255, 255, 255], [127, 255, 255, 255]),
);

/** Reads a spread of nodes from every field; anything but a GribError escapes. */
function expectClearErrorOrNumbers(bytes) {
  try {
    for (const field of readGribFields(bytes)) {
      const { grid, runAtMs, startMs, endMs } = field;
      expect([...Object.values(grid), runAtMs, startMs, endMs].every(Number.isFinite)).toBe(true);
      const last = grid.rows * grid.columns - 1;
      const found = field.valuesAt(new Uint32Array(40).map((_, nth) => (last * nth) / 39));
      expect(found).toHaveLength(40);
      expect(found.some((value) => Math.abs(value) === Number.POSITIVE_INFINITY)).toBe(false);
    }
  } catch (error) {
    if (!(error instanceof GribError)) throw error;
  }
  expect(process.resourceUsage().maxRSS).toBeLessThan(MEMORY_LIMIT_KB);
}

test.each(Object.entries(FIELDS))("a mutated %s message is refused or read", (_, field) => {
  const file = writeGrib(field);
  const edits = fc.array(fc.tuple(place, damage), { minLength: 1, maxLength: 3 });
  fc.assert(
    fc.property(edits, (edits) => {
      const mutated = Buffer.from(file);
      for (const [at, bytes] of edits) Buffer.from(bytes).copy(mutated, at % file.length);
      expectClearErrorOrNumbers(mutated);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test.each(Object.entries(FIELDS))(
  "a %s message with a shortened section is refused or read",
  (_, field) => {
    const sections = gribSections(field);
    sections.forEach((section, nth) => {
      for (let length = 5; length < Math.min(section.length, 200); length++) {
        const shortened = Buffer.concat([int(length, 4), section.subarray(4, length)]);
        expectClearErrorOrNumbers(gribMessage(field.code, sections.with(nth, shortened)));
      }
    });
  },
);

test.each(Object.entries(FIELDS))(
  "a %s message that claims the largest grid throughout stays small",
  (name, field) => {
    const [run, grid, product, header, bitmap, data] = gribSections(field);
    const nodes = int(10_000_000, 4);
    grid.set(nodes, 6);
    grid.set([...int(5000, 4), ...int(2000, 4)], 30);
    header.set(nodes, 5);
    bitmap[5] = 255;
    const height = name.endsWith("row") ? 1 : 2;
    const size = [...int(10_000_000 / height, 4), ...int(height, 4)];
    if (header[10] === 40) for (const at of [13, 29]) data.set(size, at);
    else if (header[10] > 0) header.set(nodes, 31);
    expectClearErrorOrNumbers(gribMessage(field.code, [run, grid, product, header, bitmap, data]));
  },
);

test("a file cut anywhere inside a message is refused", () => {
  const message = writeGrib(masked);
  for (let length = 1; length < message.length; length++) {
    const cut = Buffer.concat([message, message.subarray(0, length)]);
    expect(() => readAll(cut)).toThrow(/cut off/);
  }
});
