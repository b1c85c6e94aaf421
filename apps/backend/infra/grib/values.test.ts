import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { complexPacker, HOLE } from "./test/packers";
import { allValues, IMAGE_VALUES, imageField, readAll, sampleField } from "./test/samples";
import { float, gribSection, int, writeGrib } from "./test/writeGrib";

const seeded = { seed: 2, numRuns: 200 };
const roundTrip = (field) => readAll(writeGrib(field))[0];
const someNodes = fc.array(fc.nat(), { maxLength: 12 });

/** The values at some nodes are the same as when all are read. */
function expectValues(field, values, picks) {
  const indices = Uint32Array.from(picks, (pick) => pick % values.length).sort();
  expect([...field.valuesAt(indices)]).toEqual(Array.from(indices, (index) => values[index]));
}

/** Runs of equal values, so that some groups have no width. */
function runsOf(value) {
  return fc
    .array(fc.tuple(value, fc.integer({ min: 1, max: 6 })), { minLength: 1, maxLength: 40 })
    .map((runs) => runs.flatMap(([repeated, length]) => Array(length).fill(repeated)));
}

describe("simple packing", () => {
  test("keeps any values under any bitmap", () => {
    const value = fc.oneof(fc.integer({ min: -9999, max: 9999 }), fc.constant(Number.NaN));
    fc.assert(
      fc.property(runsOf(value), someNodes, (values, picks) => {
        const field = roundTrip(sampleField(values.length, values));
        expect(allValues(field)).toEqual(values);
        expectValues(field, values, picks);
      }),
      seeded,
    );
  });

  test("applies the reference, the binary scale and the decimal scale", () => {
    // The 27-bit integers 1 and 2^27 − 1, the second of which straddles five bytes.
    const pack = () => [
      gribSection(5, int(2, 4), [0, 0], float(-5), int(-1, 2), int(1, 2), [27, 0]),
      gribSection(7, [0, 0, 0, 0x3f, 0xff, 0xff, 0xfc]),
    ];
    expect(allValues(roundTrip({ ...sampleField(2, [0, 0]), pack }))).toEqual([-0.45, 6710885.85]);
  });

  test("reads a constant field, which has no data", () => {
    expect(allValues(roundTrip(sampleField(3, [2.5, 2.5, 2.5])))).toEqual([2.5, 2.5, 2.5]);
  });
});

describe("complex packing", () => {
  test.each([0, 1, 2])("keeps any values and holes, with differences of order %i", (order) => {
    const value = fc.oneof(
      { weight: 4, arbitrary: fc.integer({ min: -50, max: 50 }) },
      fc.nat(2 ** 28).map((large) => large - (large % 32)),
      fc.constantFrom(HOLE, Number.NaN),
    );
    const groupLengths = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 });
    fc.assert(
      fc.property(runsOf(value), groupLengths, someNodes, (values, groupLengths, picks) => {
        const pack = complexPacker({ decimals: 0, order, groupLengths });
        const field = roundTrip({ ...sampleField(values.length, values), pack });
        const expected = values.map((value) => (value === HOLE ? Number.NaN : value));
        expect(allValues(field)).toEqual(expected);
        expectValues(field, expected, picks);
      }),
      seeded,
    );
  });

  test("takes the second-highest code as missing too, when the header says so", () => {
    const packer = complexPacker({ decimals: 0, order: 0, groupLengths: [4] });
    const pack = (values) => {
      const [header, data] = packer(values);
      return [header.fill(2, 22, 23), data];
    };
    const field = roundTrip({ ...sampleField(4, [0, 1, 2, 3]), pack });
    expect(allValues(field)).toEqual([0, 1, Number.NaN, Number.NaN]);
  });
});

test.each([
  [1, Float32Array],
  [2, Float64Array],
])("floats of precision %i are read as they are", (precision, Floats) => {
  const values = [1.5, -2.25, 300];
  const bigEndian = Buffer.from(Floats.from(values.toReversed()).buffer).reverse();
  const pack = () => [gribSection(5, int(3, 4), [0, 4, precision]), gribSection(7, bigEndian)];
  expect(allValues(roundTrip({ ...sampleField(3, values), pack }))).toEqual(values);
});

describe("JPEG 2000 packing", () => {
  test.each(["row", "longRow", "rectangle"])("keeps every bit of a %s", (shape) => {
    const field = imageField(shape);
    expect(allValues(roundTrip(field))).toEqual(field.values);
  });

  test("gives the same values when it skips code blocks", () => {
    const field = roundTrip(imageField("row"));
    // Either side of every block edge, where a sample depends on its neighbouring blocks.
    for (let edge = 0; edge < IMAGE_VALUES.length; edge += 128) {
      for (const offset of [0, 1, 2, 125, 126, 127]) {
        expectValues(field, IMAGE_VALUES, [edge + offset]);
      }
    }
    fc.assert(
      fc.property(someNodes, (picks) => expectValues(field, IMAGE_VALUES, picks)),
      seeded,
    );
  });

  test.each([
    ["a huge image", 8, int(2e9, 4), /damaged.*not the size of the field/],
    ["tiny tiles", 24, int(1, 4), /tiles/],
    ["many components", 40, [255, 255], /colour/],
    ["many layers", 51, [255, 255], /layers/],
    ["tiny code blocks", 55, [0, 0], /code blocks/],
    ["a coding option that the decoder lacks", 57, [1], /code blocks/],
  ])("refuses a header that claims %s", (_, offset, bytes, cause) => {
    const file = writeGrib(imageField("row"));
    file.set(bytes, file.indexOf("ff4fff51", "hex") + offset);
    expect(() => allValues(readAll(file)[0])).toThrow(cause);
  });
});
