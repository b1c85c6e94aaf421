import { fsyncSync } from "node:fs";

import { PGlite } from "@electric-sql/pglite";
import { expect, onTestFinished, test, vi } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { FLUSH_EACH_COMMIT } from "./flushing";

vi.mock("node:fs", { spy: true });

test("a commit to the embedded database is flushed to disk before it returns", async () => {
  const engine = await PGlite.create(await scratchFolder(), FLUSH_EACH_COMMIT);
  onTestFinished(() => engine.close());
  await engine.exec("create table kept (n int)");
  fsyncSync.mockClear();
  await engine.exec("insert into kept values (1)");
  expect(fsyncSync).toHaveBeenCalled();
});
