import fc from "fast-check";
import { expect, test } from "vitest";

import { parseTypedNumber } from "./parseNumber";

test.each([
  ["1.2", 1.2],
  ["1,2", 1.2],
  [" +3 ", 3],
  [",5", 0.5],
  ["2.", 2],
  ["−0,5", -0.5],
  ["– 1", -1],
  ["-0", 0],
  ["１．５", 1.5],
  ["1,2 M", 1.2],
])("reads %j as %d", (text, value) => {
  expect(parseTypedNumber(text, "m")).toBe(value);
});

test.each(["", " ", "m", "-", "1.2.3", "1,200.5", "1 2", "1e3", "0x10", "4 ft", "9".repeat(400)])(
  "refuses %j",
  (text) => {
    expect(parseTypedNumber(text, "m")).toBeNull();
  },
);

test("a decimal comma reads like a decimal point", () => {
  fc.assert(
    fc.property(fc.integer({ min: -99_999, max: 99_999 }), (hundredths) => {
      const text = (hundredths / 100).toFixed(2).replace(".", ",");
      expect(parseTypedNumber(text)).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});
