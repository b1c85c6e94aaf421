import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { expect, test } from "vitest";

import { modelFiles } from "@infra/drizzle/schema/forecast";
import { DAY_MS, HOUR_MS, isoTime } from "@packages/domain/time/durations";

import { writeGrib } from "../../infra/grib/test/writeGrib";
import { silentLog } from "../../lib/log";
import { scratchFolder } from "../../test/scratchFolder";
import { column, field, GRID, RUN } from "./test/fields";
import { forecastOf, keepersOnOneDatabase } from "./test/keeper";

const { database, openKeeper } = await keepersOnOneDatabase();

const waves = (metres, overrides) => writeGrib(field("HTSGW", 0, metres, overrides));
const heightNow = (keeper) => forecastOf(keeper).hours[0].waveHeightM;

async function folderOf(files) {
  const folder = await scratchFolder();
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  return folder;
}

test("GRIB files are found by content in nested folders, and other files are left alone", async () => {
  const folder = await folderOf({
    "runs/today/no extension": waves(1.5),
    "air.GRB2": writeGrib(field("TMP", 0, 288.15)),
    "air.GRB2.idx": "1:0:d=2024112412:TMP:2 m above ground:anl:",
    "README.txt": "GRIB files go here.",
    "._air.grb2": "resource fork",
    "next.grb2.part": waves(9).subarray(0, 50),
  });
  const keeper = await openKeeper({ FORECAST_SOURCE: folder }, { now: () => RUN + HOUR_MS });
  expect(forecastOf(keeper).origin).toEqual({ kind: "preparing" });
  await keeper.refresh();
  expect(forecastOf(keeper).hours[0]).toMatchObject({ waveHeightM: 1.5, airTempC: 15 });
  expect(keeper.health().forecast).toEqual({
    asOf: isoTime(RUN),
    ageMinutes: 60,
    progress: null,
    lastError: null,
  });
});

test("one file, years old, is stored for a later process that has no source", async () => {
  const folder = await folderOf({ "a.grb2": waves(1.5) });
  const years = { now: () => RUN + 1000 * DAY_MS };
  await (await openKeeper({ FORECAST_SOURCE: join(folder, "a.grb2") }, years)).refresh();
  expect(heightNow(await openKeeper({}))).toBe(1.5);
});

test("a changed file is read again, an unchanged one is not, and the last run fills the past", async () => {
  const earlier = { runAtMs: RUN - 2 * HOUR_MS };
  const folder = await folderOf({
    "a.grb2": writeGrib(field("HTSGW", 0, 1, earlier), field("HTSGW", 3, 1, earlier)),
  });
  const lines = [];
  const log = { ...silentLog, info: (line) => lines.push(line) };
  const keeper = await openKeeper({ FORECAST_SOURCE: folder }, { log });
  await keeper.refresh();
  const [revision, lineCount] = [keeper.weather.revision(), lines.length];
  await keeper.refresh();
  expect([keeper.weather.revision(), lines.length]).toEqual([revision, lineCount]);

  await writeFile(join(folder, "a.grb2"), waves(2));
  await keeper.refresh();
  expect(column(forecastOf(keeper, { from: -2, hourCount: 4 }), "waveHeightM")).toEqual([
    1, 1, 2, 1,
  ]);
  expect(keeper.weather.revision()).not.toBe(revision);
});

const editionOne = Buffer.from(waves(1).fill(1, 7, 8));

test.each([
  ["GRIB1", editionOne, /GRIB1/],
  ["cut off", waves(1).subarray(0, 100), /cut off/],
  ["empty", "", /not a GRIB file/],
  ["an error page", "<html>Not found</html>", /not a GRIB file/],
  ["out of range", waves(80), /waveHeight for 2024-11-24T12:00:00.000Z reads 80/],
])("a file that is %s fails the whole ingest by name", async (_, content, cause) => {
  const folder = await folderOf({ "a.grb2": waves(1) });
  const keeper = await openKeeper({ FORECAST_SOURCE: folder });
  await keeper.refresh();
  await writeFile(join(folder, "a.grb2"), waves(2));
  await writeFile(join(folder, "bad.grb2"), content);

  await expect(keeper.refresh()).rejects.toThrow(cause);
  const restarted = await openKeeper({});
  expect([heightNow(keeper), heightNow(restarted)]).toEqual([1, 1]);
  expect(restarted.health().forecast.lastError).toMatch(/^FORECAST_SOURCE: bad\.grb2: /);

  await rm(join(folder, "bad.grb2"));
  await keeper.refresh();
  expect([heightNow(keeper), keeper.health().forecast.lastError]).toEqual([2, null]);
});

test("a source with nothing to give says why, every time", async () => {
  const elsewhere = waves(1, { grid: { ...GRID, firstLat: -60 } });
  const sources = [
    [join(await scratchFolder(), "missing"), /cannot be read: .*no such file/],
    [await folderOf({ "notes.txt": "" }), /holds no GRIB files/],
    [await folderOf({ "a.grb2": elsewhere }), /near any region/],
  ];
  for (const [path, cause] of sources) {
    const keeper = await openKeeper({ FORECAST_SOURCE: path });
    await expect(keeper.refresh()).rejects.toThrow(cause);
    await expect(keeper.refresh()).rejects.toThrow(cause);
  }
});

test("what was stored in another format is never read, and is decoded again", async () => {
  const env = { FORECAST_SOURCE: await folderOf({ "a.grb2": waves(1) }) };
  await (await openKeeper(env)).refresh();
  await database.update(modelFiles).set({ format: "0" });
  const keeper = await openKeeper(env);
  expect(heightNow(keeper)).toBeNull();
  await keeper.refresh();
  expect(heightNow(keeper)).toBe(1);
});

test("a running keeper notices a file that arrives later", async () => {
  const folder = await scratchFolder();
  const keeper = await openKeeper({ FORECAST_SOURCE: folder });
  keeper.start();
  await expect
    .poll(() => keeper.health().forecast.lastError, { timeout: 10_000 })
    .toMatch(/no GRIB/);
  await writeFile(join(folder, "a.grb2"), waves(1));
  await expect.poll(() => heightNow(keeper), { timeout: 30_000 }).toBe(1);
});
