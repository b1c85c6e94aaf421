import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";

import { pushes } from "@infra/drizzle/schema/devices";
import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { openTestDatabase } from "../../infra/database/test/testDatabase";
import { createAlertRig } from "./test/alertRig";

const NOW = "2025-06-10T15:20:00Z";
const DEVICES = 350;
const JOB_PROCESS = fileURLToPath(new URL("./test/jobProcess.ts", import.meta.url));

const latOf = (device) => 32.7 + device / 10_000;

describe.runIf(process.env.TEST_DATABASE_URL)("two servers on PostgreSQL", () => {
  let store: Awaited<ReturnType<typeof openTestDatabase>>;
  beforeAll(async () => {
    store = await openTestDatabase();
  });
  afterAll(() => store.close());
  beforeEach(async () => {
    await store.empty();
    const rig = createAlertRig(store.database, NOW);
    for (let device = 0; device < DEVICES; device++) {
      const spots = [sampleSpot({ lat: latOf(device) })];
      await rig.subscribe({ spots, digest: true, digestTime: "08:20" });
    }
  });

  async function expectEachPushOnce() {
    const rows = await store.database.select().from(pushes);
    expect(rows).toHaveLength(2 * DEVICES);
    expect(new Set(rows.map((row) => `${row.deviceId} ${row.message.kind}`)).size).toBe(
      rows.length,
    );
  }

  it("send each push once when they start together", async () => {
    const rigs = [0, 1].map(() => createAlertRig(store.database, NOW));
    for (const { job } of rigs) job.start();
    await Promise.all(rigs.map(({ job }) => job.runPass().then(job.stop)));
    await expectEachPushOnce();
    expect(rigs.flatMap(({ logged }) => logged)).toEqual([]);
  });

  it("send each push once when one is killed in mid-batch", async () => {
    const options = ["--import", "tsx", JOB_PROCESS, store.url, NOW, String(latOf(150))];
    const doomed = spawn(process.execPath, options, { stdio: ["ignore", "pipe", "inherit"] });
    onTestFinished(() => void doomed.kill("SIGKILL"));
    await once(doomed.stdout, "data");

    const { job } = createAlertRig(store.database, NOW);
    await job.runPass();
    const whileHeld = await store.database.$count(pushes);
    expect(whileHeld).toBeGreaterThan(0);
    expect(whileHeld).toBeLessThan(2 * DEVICES);

    doomed.kill("SIGKILL");
    await expect
      .poll(() => job.runPass().then(() => store.database.$count(pushes)), { timeout: 20_000 })
      .toBe(2 * DEVICES);
    await expectEachPushOnce();
  });
});
