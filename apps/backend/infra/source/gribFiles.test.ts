import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { gribMessage } from "../grib/test/writeGrib";
import { readInPieces } from "./gribFiles";

test("a big file is read in pieces that end where a message does", async () => {
  const message = gribMessage("0.0.0", [Buffer.alloc(20e6)]);
  const path = join(await scratchFolder(), "big.grib2");
  await writeFile(path, [message, message, Buffer.alloc(8), message]);
  const lengths = Array.from(readInPieces(path), (piece) => piece.length);
  expect(lengths).toEqual([2 * message.length, 8 + message.length]);
});
