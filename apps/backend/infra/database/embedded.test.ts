import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { openEmbedded } from "./embedded";

test("a folder in use is refused, and opens with its rows as soon as its holder is killed", async () => {
  const dataDir = await scratchFolder();
  const script = `
    const { openEmbedded } = await import("${new URL("./embedded.ts", import.meta.url)}");
    const { database } = await openEmbedded(process.argv[1]);
    await database.execute("create table kept as select 7 as n");
    console.log("ready");
    process.stdin.resume();`;
  const holder = spawn(process.execPath, [
    "--import=tsx",
    "--input-type=module",
    "-e",
    script,
    dataDir,
  ]);
  await once(holder.stdout, "data");

  await expect(openEmbedded(dataDir)).rejects.toThrow(/in use by another process/);

  holder.kill("SIGKILL");
  await once(holder, "exit");
  const { database, close } = await openEmbedded(dataDir);
  expect((await database.execute(sql`select n from kept`)).rows).toEqual([{ n: 7 }]);
  await close();
  await (await openEmbedded(dataDir)).close();
});

test("a DATA_DIR that is a file is refused by name", async () => {
  const file = join(await scratchFolder(), "notes.txt");
  await writeFile(file, "");
  await expect(openEmbedded(file)).rejects.toThrow(`Cannot open DATA_DIR ${file}`);
});
