import { describe, expect, test } from "vitest";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";

import { GribError } from "./gribError";
import { allValues, RUN_AT_MS, readAll, sampleField } from "./test/samples";
import { gribMessage, gribSection, gribSections, int, writeGrib } from "./test/writeGrib";

const field = sampleField(3, [1, 2, 3, 4, 5, 6]);
const file = writeGrib(field);
const summed = { ...field, startMs: RUN_AT_MS + HOUR_MS, statistic: "sum" };

/** The field's message with some bytes replaced, each given as [section, octet, bytes]. */
function altered(base, ...edits) {
  const sections = gribSections(base);
  for (const [number, octet, bytes] of edits) {
    sections.find((section) => section[4] === number).set(bytes, octet - 1);
  }
  return gribMessage(base.code, sections);
}

/** The field under another product template, which inserts some octets after the levels. */
function underTemplate(base, template, inserted) {
  const sections = gribSections(base);
  const product = sections[2];
  sections[2] = gribSection(
    4,
    [0, 0, 0, template],
    product.subarray(9, 34),
    inserted,
    product.subarray(34),
  );
  return readAll(gribMessage(base.code, sections))[0];
}

describe("headers", () => {
  test("say what, where and when a field is", () => {
    const stated = { ...summed, code: "0.1.193", centre: 98, levelType: 103, level: 10 };
    const { values, ...headers } = stated;
    expect(readAll(writeGrib(stated))).toMatchObject([headers]);
  });

  test("scale a level, and leave a missing one null", () => {
    expect(readAll(altered({ ...field, level: 25 }, [4, 24, [1]]))[0].level).toBe(2.5);
    expect(readAll(writeGrib({ ...field, level: null }))[0].level).toBeNull();
  });

  test.each([
    [0, MINUTE_MS],
    [1, HOUR_MS],
    [2, DAY_MS],
    [10, 3 * HOUR_MS],
    [11, 6 * HOUR_MS],
    [12, 12 * HOUR_MS],
    [13, 1000],
  ])("count time in unit %i", (unit, unitMs) => {
    const edits = [
      [4, 18, [unit, ...int(2, 4)]],
      [4, 49, [unit, ...int(3, 4)]],
    ];
    expect(readAll(altered(summed, ...edits))).toMatchObject([
      { startMs: RUN_AT_MS + 2 * unitMs, endMs: RUN_AT_MS + 5 * unitMs },
    ]);
  });

  test.each([
    ["an ensemble member", field, 1, [3, 1, 30], "instant"],
    ["an ensemble mean", field, 2, [0, 30], "instant"],
    ["an ensemble member's sum", summed, 11, [3, 1, 30], "sum"],
    ["an ensemble's mean sum", summed, 12, [0, 30], "sum"],
  ])("time %s", (_, base, template, inserted, statistic) => {
    expect(underTemplate(base, template, inserted)).toMatchObject({ statistic, endMs: base.endMs });
  });

  test("never pass off a spread, a probability, a maximum or a monthly step as a forecast", () => {
    const others = [
      underTemplate(field, 2, [4, 30]),
      underTemplate(field, 5, Buffer.alloc(13)),
      ...readAll(altered(summed, [4, 47, [2]])),
      ...readAll(altered(field, [4, 18, [3]])),
    ];
    expect(others.map(({ statistic }) => statistic)).toEqual(["other", "other", "other", "other"]);
  });

  test("tell a span with no stated statistic from a sum", () => {
    expect(readAll(altered(summed, [4, 47, [255]]))[0].statistic).toBe("unstated");
  });

  test("give no length to a span that ends at the start of the run", () => {
    const empty = { ...summed, startMs: RUN_AT_MS, endMs: RUN_AT_MS };
    expect(readAll(altered(empty, [4, 49, [1, ...int(3, 4)]]))[0].endMs).toBe(RUN_AT_MS);
  });
});

describe("grids", () => {
  test.each([
    ["south to north", { firstLat: -3, latStep: 0.25 }],
    ["east to west", { lonStep: -0.5 }],
    ["across the meridian", { firstLon: 359.5 }],
    ["westward across the meridian", { firstLon: 0.5, lonStep: -0.5 }],
    ["round the globe and back to its start", { firstLon: 180, lonStep: 180 }],
    ["of one column", { columns: 1, rows: 6 }],
  ])("may run %s", (_, change) => {
    const grid = { ...field.grid, ...change };
    expect(readAll(writeGrib({ ...field, grid }))[0].grid).toEqual(grid);
  });

  test("may state longitudes as negative", () => {
    const [{ grid }] = readAll(altered(field, [3, 51, int(-5e6, 4)], [3, 60, int(-4e6, 4)]));
    expect(grid).toMatchObject({ firstLon: 355, lonStep: 0.5 });
  });

  test.each([
    ["by column", 0x20, [1, 3, 5, 2, Number.NaN, 6]],
    ["in alternating rows", 0x10, [1, 2, 3, 6, 5, Number.NaN]],
    ["in alternating columns", 0x30, [1, Number.NaN, 5, 2, 3, 6]],
  ])("stored %s are read by row", (_, scanMode, byRow) => {
    const masked = sampleField(3, [1, 2, 3, Number.NaN, 5, 6]);
    expect(allValues(readAll(altered(masked, [3, 72, [scanMode]]))[0])).toEqual(byRow);
  });

  test.each([[[2, 1]], [[6]]])("refuse the node indices %j", (indices) => {
    expect(() => readAll(file)[0].valuesAt(Uint32Array.from(indices))).toThrow(RangeError);
  });
});

describe("files", () => {
  test("may have padding and bulletin headings around their messages", () => {
    const heading = Buffer.from("\r\r\nHTPA85 KWBC 200600\r\r\n");
    const padded = Buffer.concat([heading, file, Buffer.alloc(7), file, Buffer.alloc(3)]);
    expect(readAll(padded).map(allValues)).toEqual([field.values, field.values]);
  });

  test("may hold several fields in a message, which may share a bitmap", () => {
    const first = sampleField(3, [1, Number.NaN, 3, 4, 5, 6]);
    const second = { ...sampleField(3, [7, Number.NaN, 9, 10, 11, 12]), code: "10.0.11" };
    const [, , product, header, , data] = gribSections(second);
    const sections = [...gribSections(first), product, header, gribSection(6, [254]), data];
    const fields = readAll(gribMessage(first.code, sections));
    expect(fields.map(({ code }) => code)).toEqual(["10.0.3", "10.0.11"]);
    expect(fields.map(allValues)).toEqual([first.values, second.values]);
  });

  test.each([
    ["GRIB1", Buffer.from(file).fill(1, 7, 8), /GRIB1/],
    [
      "a Lambert grid",
      altered(field, [3, 13, [0, 30]]),
      /Lambert conformal grids are not supported/,
    ],
    ["a reduced grid", altered(field, [3, 11, [2]]), /reduced grid/],
    ["a huge grid", altered(field, [3, 31, int(2e9, 4)]), /over the limit of 10 million/],
    ["an empty file", Buffer.alloc(0), /not a GRIB file/],
    ["an error page", Buffer.from("<h1>No such GRIB file on this server</h1>"), /not a GRIB file/],
    ["a cut message", file.subarray(0, -1), /cut off/],
    ["a cut in the next start mark", Buffer.concat([file, Buffer.from("GR")]), /cut off/],
    ["a lost start mark", Buffer.concat([file, file.subarray(1), file]), /damaged.*start/],
    ["a lost end mark", Buffer.from(file).fill(0, file.length - 1), /damaged.*end mark/],
    ["30 February", altered(field, [1, 15, [2, 30]]), /damaged.*date/],
    ["a missing section", gribMessage("0.0.0", gribSections(field).slice(1)), /damaged.*order/],
  ])("are refused for %s", (_, bytes, cause) => {
    expect(() => readAll(bytes)).toThrow(GribError);
    expect(() => readAll(bytes)).toThrow(cause);
  });

  test.each([
    [[5, 10, [0, 42]], /CCSDS packing/],
    [[5, 10, [0, 41]], /PNG packing/],
    [[6, 6, [7]], /predefined bitmap/],
    [[5, 6, int(5, 4)], /damaged.*number of values/],
    [[5, 20, [32]], /damaged.*less data/],
  ])("are not spoiled by a field whose values cannot be read (%j)", (edit, cause) => {
    const [bad, good] = readAll(Buffer.concat([altered(field, edit), file]));
    expect(() => allValues(bad)).toThrow(cause);
    expect(allValues(good)).toEqual(field.values);
  });
});
