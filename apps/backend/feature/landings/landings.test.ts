import { rm, symlink, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { startTestServer } from "../../test/testServer";
import { openLandings } from "./landings";

const HEADINGS = "date,port,species,count\n";
const LA_JOLLA = { lat: 32.85, lon: -117.27 };
const MARCH_20 = Date.UTC(2025, 2, 20) / 86_400_000;

test("a server sends the last 14 local days, and follows the file as it changes", async () => {
  const folder = await scratchFolder();
  const file = join(folder, "socal.csv");
  // Still the 20th in California.
  const server = await startTestServer({ LANDINGS_DIR: folder, FIXED_NOW: "2025-03-21T03:00Z" });
  onTestFinished(server.stop);
  const served = async () => {
    const { catches, sources } = await server.json("/forecast?spotId=a&lat=32.85&lon=-117.27");
    return sources.landings ? catches.map(({ date }) => date.slice(-2)) : "no feed";
  };
  const reported = async () => (await server.json("/health")).sources.landings;

  expect(await served()).toBe("no feed");

  const rows = ["06", "07", "20", "21", "32"].map((day) => `2025-03-${day},Oceanside,Bonito,1`);
  await writeFile(file, HEADINGS + rows.join("\n"));
  expect(await served()).toEqual(["20", "07"]);
  expect(await reported()).toMatchObject([
    { file: "socal.csv", rows: 4, problems: [expect.stringMatching(/^line 6: /)] },
  ]);

  await writeFile(file, "half a fi");
  expect(await served()).toEqual(["20", "07"]);
  expect(await reported()).toMatchObject([{ problems: [expect.stringContaining("headings")] }]);

  await rm(file);
  // A link to itself fails as a folder without permission does, even for root.
  await symlink(file, file);
  expect(await served()).toEqual(["20", "07"]);
  expect(await reported()).toMatchObject([{ problems: [expect.stringContaining("ELOOP")] }]);

  await rm(file);
  expect(await served()).toBe("no feed");
});

test("a forecast with a full list of catches is under 10 KB compressed", async () => {
  const folder = await scratchFolder();
  const rows = Array.from(
    { length: 300 },
    (_, n) => `2025-03-${10 + (n % 11)},Port ${n % 7},Fish ${(n * n) % 23},${(n ** 3 % 499) + 1}`,
  );
  await writeFile(join(folder, "socal.csv"), HEADINGS + rows.join("\n"));
  const server = await startTestServer({ LANDINGS_DIR: folder, FIXED_NOW: "2025-03-21T03:00Z" });
  onTestFinished(server.stop);

  const reply = await server.fetch(`/forecast?spotId=${crypto.randomUUID()}&lat=32.85&lon=-117.27`);
  expect((await reply.json()).catches).toHaveLength(200);
  expect(Number(reply.headers.get("Content-Length"))).toBeLessThan(10_000);
});

test("a busy harbour's catches and faults are cut short, and a huge file is refused", async () => {
  const folder = await scratchFolder();
  const landings = openLandings(folder);
  const pair = "2025-03-19,Oceanside,Bonito,1\n2025-03-19,Oceanside,Bonito,some\n";

  await writeFile(join(folder, "socal.csv"), HEADINGS + pair.repeat(500));
  expect(landings.catchesNear(LA_JOLLA, MARCH_20)).toHaveLength(200);
  expect(landings.reports()[0].problems.at(-1)).toBe("and 480 more");

  await writeFile(join(folder, "socal.csv"), HEADINGS + pair.repeat(40_000));
  expect(landings.reports()[0].problems).toEqual([expect.stringContaining("over 2 MB")]);
});

test("a LANDINGS_DIR that is not there is refused by name", async () => {
  const folder = join(await scratchFolder(), "absent");
  expect(() => openLandings(folder)).toThrow(`LANDINGS_DIR ${folder}`);
});
