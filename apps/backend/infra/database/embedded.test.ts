import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { promisify } from "node:util";

import { sql } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { openEmbedded, openInMemory } from "./embedded";

const nodeRunning = (script, dataDir) => [
  "--import=tsx",
  "--input-type=module",
  "-e",
  script,
  dataDir,
];

test("a folder in use is refused, and opens with its rows as soon as its holder is killed", async () => {
  const dataDir = await scratchFolder();
  const script = `
    const { openEmbedded } = await import("${new URL("./embedded.ts", import.meta.url)}");
    const { database } = await openEmbedded(process.argv[1]);
    await database.execute("create table kept as select 7 as n");
    console.log("ready");
    process.stdin.resume();`;
  const holder = spawn(process.execPath, nodeRunning(script, dataDir));
  await once(holder.stdout, "data");

  await expect(openEmbedded(dataDir)).rejects.toThrow(/in use by another process/);

  holder.kill("SIGKILL");
  await once(holder, "exit");
  const { database, close } = await openEmbedded(dataDir);
  expect((await database.execute(sql`select n from kept`)).rows).toEqual([{ n: 7 }]);
  await close();
  await (await openEmbedded(dataDir)).close();
});

// The limit on file size stands in for a full disk, and binds the whole process.
test.runIf(process.platform === "linux")(
  "a full disk fails one write, and then it recovers",
  async () => {
    const script = `
    const { execSync } = await import("node:child_process");
    const { openEmbedded } = await import("${new URL("./embedded.ts", import.meta.url)}");
    const { database, close } = await openEmbedded(process.argv[1]);
    const insert = (n) => database.execute("insert into kept values (" + n + ")");
    const limitFiles = (bytes) => execSync("prlimit --pid " + process.pid + " --fsize=" + bytes + ":");
    await database.execute("create table kept as select 1 as n");
    process.on("SIGXFSZ", () => {});
    limitFiles(1000);
    console.log(await insert(2).catch((error) => error.cause.message));
    limitFiles("unlimited");
    await insert(3);
    console.log(JSON.stringify((await database.execute("select n from kept")).rows));
    await close();`;
    const { stdout } = await promisify(execFile)(
      process.execPath,
      nodeRunning(script, await scratchFolder()),
      { timeout: 50_000 },
    );
    expect(stdout).toMatch(/could not write to log file.*\n\[\{"n":1\},\{"n":3\}\]/);
  },
);

test("a DATA_DIR that is a file is refused by name", async () => {
  const file = join(await scratchFolder(), "notes.txt");
  await writeFile(file, "");
  await expect(openEmbedded(file)).rejects.toThrow(`Cannot open DATA_DIR ${file}`);
});

describe("on its own thread", async () => {
  const { database, close } = await openInMemory();
  afterAll(() => close());

  const rowsOf = async (query) => (await database.execute(query)).rows;

  test("a slow statement leaves the caller's thread free", async () => {
    const slow = rowsOf(sql`select pg_sleep(1)`).then(() => "statement");
    expect(await Promise.race([slow, sleep(20, "timer")])).toBe("timer");
    await slow;
  });

  test("failing queries among sound ones each get their own answer", async () => {
    const divisors = [1, 0, 2, 0, 0, 3, "three", 6];
    const answers = await Promise.all(
      divisors.map((divisor) =>
        rowsOf(sql`select 6 / ${divisor}::integer as n`).then(
          ([{ n }]) => n,
          ({ cause }) => cause.code,
        ),
      ),
    );
    expect(answers).toEqual([6, "22012", 3, "22012", "22012", 2, "22P02", 1]);
  });

  test("a transaction that fails takes no other caller's write with it", async () => {
    await database.execute(sql`create table numbers (n integer primary key)`);
    let outside = null;
    const failing = database.transaction(async (transaction) => {
      await transaction.execute(sql`insert into numbers values (${1})`);
      outside = rowsOf(sql`insert into numbers values (${2})`);
      await sleep(20);
      await transaction.execute(sql`insert into numbers values (${1})`);
    });
    await expect(failing).rejects.toMatchObject({ cause: { code: "23505" } });
    await outside;
    expect(await rowsOf(sql`select n from numbers`)).toEqual([{ n: 2 }]);
  });

  test("megabytes of text go there and back whole", async () => {
    const text = "Praia do Guincho 🌊 ".repeat(300_000);
    const [{ echo }] = await rowsOf(sql`select ${text}::text as echo`);
    expect(echo === text).toBe(true);
  });
});
