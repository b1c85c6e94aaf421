import fc from "fast-check";
import { expect, test } from "vitest";

import { rangesOf, readGribIndex } from "./gribIndex";
import { mutationsOf } from "./test/mutations";

const INDEX = `1:0:d=2030010206:TMP:surface:9 hour fcst:
2.1:100:d=2030010206:UGRD:10 m above ground:9 hour fcst:
2.2:100:d=2030010206:VGRD:10 m above ground:9 hour fcst:
3:250:d=2030010206:GUST:surface:9 hour fcst:
4:400:d=2030010206:PRATE:surface:6-9 hour ave fcst:
`;

test("a field ends before the next message, and the last at the end of the file", () => {
  const entries = readGribIndex(INDEX.replaceAll("\n", "\r\n"));
  expect(entries.map(({ last }) => last)).toEqual([99, 249, 249, 399, null]);
  expect(entries[4]).toMatchObject({
    run: "2030010206",
    name: "PRATE",
    timing: "6-9 hour ave fcst",
  });
  expect(rangesOf(entries.filter(({ name }) => name !== "GUST"))).toEqual([
    { first: 0, last: 249 },
    { first: 400, last: null },
  ]);
});

test.each([
  ["", "the index is empty"],
  ["<html>", "line 1 is not an index entry"],
  [INDEX.replace(":250:", ":50:"), "the offset in line 4 runs backwards"],
])("a bad index is refused with the cause (%#)", (text, cause) => {
  expect(() => readGribIndex(text)).toThrow(cause);
});

test("any damage ends in a clear error or in ascending ranges", () => {
  fc.assert(
    fc.property(mutationsOf(INDEX), (text) => {
      let ranges = [];
      try {
        ranges = rangesOf(readGribIndex(text).filter((_, place) => place % 2 === 0));
      } catch (error) {
        expect(error.message).toMatch(/line \d+|empty/);
      }
      const bounds = ranges.flatMap(({ first, last }) => (last === null ? [first] : [first, last]));
      expect(bounds.every((bound) => Number.isSafeInteger(bound) && bound >= 0)).toBe(true);
      expect(bounds).toEqual(bounds.toSorted((a, b) => a - b));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
