import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, onTestFinished, test } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { startTestServer } from "../../test/testServer";
import { openStandIn } from "./standIn";

const hourAt = (hour, readings) => ({
  spotId: "x",
  time: `2025-06-10T${hour}:00:00Z`,
  ...readings,
});

async function standInWith(text) {
  const path = join(await scratchFolder(), "hours.json");
  await writeFile(path, text);
  return path;
}

test("its rows are served for every point, with their own tide, and again after a change", async () => {
  const rows = [0.9, 1.2, 1.2, 0.9].map((seaLevelM, index) => hourAt(10 + index, { seaLevelM }));
  const path = await standInWith(`\uFEFF${JSON.stringify(rows.toReversed())}`);
  const server = await startTestServer({ FORECAST_SOURCE: path, FIXED_NOW: "2025-06-10T10:00Z" });
  onTestFinished(server.stop);
  const inland = "/forecast?spotId=a&lat=39&lon=-100";

  expect(await server.json(inland)).toMatchObject({
    hours: rows.map((row) => ({ ...row, spotId: "a", waveHeightM: null })),
    tides: [{ spotId: "a", type: "high", time: "2025-06-10T11:30:00.000Z" }],
    sources: { weather: { kind: "sample" } },
  });

  await writeFile(path, "[{");
  expect((await server.fetch(inland)).status).toBe(503);
  await writeFile(path, JSON.stringify([hourAt(10, { waveHeightM: 3 })]));
  expect((await server.json(inland)).hours).toMatchObject([{ waveHeightM: 3 }]);
});

test.each([
  [{ hours: [] }, "an array of forecast hours"],
  [[hourAt(10), hourAt(11, { waveHeightM: -1 })], "row 2: waveHeightM"],
  [[{ time: "noon" }], "row 1: time"],
  [[hourAt(10), { time: "2025-06-10T12:30:00+02:00" }], "row 2: the hour of"],
])("a bad file is refused: %j", async (content, cause) => {
  const path = await standInWith(JSON.stringify(content));
  expect(() => openStandIn(path)).toThrow(cause);
});

test("a missing file is refused by name", async () => {
  const path = join(await scratchFolder(), "absent.json");
  expect(() => openStandIn(path)).toThrow(`${path}: there is no such file`);
});
