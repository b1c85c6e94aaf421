import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { PGlite } from "@electric-sql/pglite";
import { expect, onTestFinished, test } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { startTestServer } from "../../test/testServer";
import { embeddedFolder } from "./embedded";

const headers = {
  "X-Device-Id": "0b9f4c1e-7a52-4d36-9c80-2e1f6a7b8c9d",
  "X-Restore-Key": "5a".repeat(32),
  "Content-Type": "application/json",
};

test("a database saved by version 1 opens whole", async () => {
  const dataDir = await scratchFolder();
  const saved = await PGlite.create(embeddedFolder(dataDir));
  await saved.exec(await readFile(new URL("./test/storedVersion1.sql", import.meta.url), "utf8"));
  await saved.close();
  // A PGlite with another PostgreSQL inside cannot open the folders that users have.
  expect(await readFile(join(embeddedFolder(dataDir), "PG_VERSION"), "utf8")).toBe("19\n");

  const server = await startTestServer({
    DATA_DIR: dataDir,
    DATABASE_URL: "",
    BILLING: "sandbox",
    FORECAST_SOURCE: await scratchFolder(),
    FIXED_NOW: "2025-06-10T15:20Z",
  });
  onTestFinished(server.stop);
  const ask = async (path, init) => (await server.fetch(path, { headers, ...init })).json();

  const { pushes } = await ask("/pushes");
  expect(pushes).toMatchObject([{ body: `Año's "Reef": from Tue 08:00, up to 4–5 ft.` }]);

  const body = JSON.stringify({ pushToken: "local-1" });
  expect(await ask("/restore", { method: "POST", body })).toMatchObject({
    entitlement: { active: true, expiresAt: "2026-06-01T09:00:00.000Z" },
    prefs: {
      swellThresholdM: 0.9,
      digestTime: "06:30",
      spots: [{ id: "reef", name: `Año's "Reef"`, lat: 32.87, lon: -117.26, facingDeg: 270 }],
      lastSent: [{ kind: "swell", spotId: "reef", at: "2025-06-10T15:20:00.000Z" }],
    },
  });

  const { hours } = await ask("/forecast?spotId=reef&lat=32.87&lon=-117.26");
  expect(hours.find(({ time }) => time === "2025-06-10T15:00:00.000Z")).toMatchObject({
    waveHeightM: 1.34,
    swellPeriodS: 12.9,
    swellDirDeg: 264,
    windSpeedKmh: 5.7,
    airTempC: 17.5,
    seaTempC: 19.5,
  });
});
