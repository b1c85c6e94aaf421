import { afterAll, beforeEach, describe, expect, it } from "vitest";

import { alertPrefs, alertSends, devices, pushes } from "@infra/drizzle/schema/devices";
import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { openTestDatabase } from "../../infra/database/test/testDatabase";
import { createAlertRig, freshIdentity, PLAN, samplePrefs } from "../alert/test/alertRig";

const NOW = "2025-06-10T15:20:00.000Z";
const { database, empty, close } = await openTestDatabase();
let rig: ReturnType<typeof createAlertRig>;

afterAll(close);
beforeEach(async () => {
  await empty();
  rig = createAlertRig(database, NOW);
});

describe("identity", () => {
  it("registers a device, again if asked again, and keeps only its key's hash", async () => {
    const identity = freshIdentity();
    const registered = { status: 201, body: { deviceId: identity.deviceId } };
    expect(await rig.call("POST /devices", null, identity)).toEqual(registered);
    expect(await rig.call("POST /devices", null, identity)).toEqual(registered);
    const rows = await database.select().from(devices);
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(identity.restoreKey);
  });

  it("refuses a known ID with another key, and sends a known key to restore", async () => {
    const { deviceId, restoreKey } = await rig.subscribe();
    const register = async (json) => (await rig.call("POST /devices", null, json)).status;
    expect(await register({ ...freshIdentity(), deviceId })).toBe(401);
    expect(await register({ ...freshIdentity(), restoreKey })).toBe(409);
  });

  it.each([
    ["PUT /alerts", samplePrefs()],
    ["DELETE /alerts"],
    ["POST /restore", {}],
    ["GET /entitlement"],
    ["PUT /entitlement", PLAN],
    ["GET /pushes"],
    ["DELETE /pushes/1"],
  ])("%s gives every stranger the same 401", async (route, body) => {
    const [{ deviceId }, other] = [await rig.subscribe(), await rig.subscribe()];
    const strangers = [
      null,
      freshIdentity(),
      { ...freshIdentity(), deviceId },
      { deviceId, restoreKey: other.restoreKey },
      { deviceId: "1", restoreKey: "x" },
    ];
    for (const stranger of strangers) {
      expect(await rig.call(route, stranger, body)).toEqual({
        status: 401,
        body: { message: "This device ID and restore key are not recognised." },
      });
    }
    expect(await database.$count(alertPrefs)).toBe(2);
  });

  it.each(["deviceId", "restoreKey"])("names a malformed %s", async (field) => {
    const reply = await rig.call("POST /devices", null, { ...freshIdentity(), [field]: "abc" });
    expect(reply).toMatchObject({ status: 400, body: { field } });
  });
});

describe("PUT /alerts", () => {
  it("leaves the digest off, keeps only chosen spots, and writes lastSent itself", async () => {
    const identity = await rig.subscribe();
    const spots = [sampleSpot(), sampleSpot({ name: "Secret" })];
    const lastSent = [{ kind: "swell", at: NOW }];
    const sent = samplePrefs({ ...identity, spots, spotIds: [spots[0].id], lastSent });
    const { body } = await rig.call("PUT /alerts", identity, sent);
    expect(body).toMatchObject({ digest: false, lastSent: [], spots: [{ name: "North Reef" }] });
    expect(JSON.stringify(await database.select().from(alertPrefs))).not.toMatch(
      new RegExp(`Secret|${identity.restoreKey}`),
    );
  });

  const twice = sampleSpot();
  it.each([
    ["swellThresholdM", { swellThresholdM: -1 }],
    ["visMinM", { visMinM: "5" }],
    ["digestTime", { digestTime: "24:00" }],
    ["digestTime", { digestTime: "6:30" }],
    ["timezone", { timezone: "Mars/Olympus" }],
    ["pushToken", { pushToken: "a\u0000b" }],
    ["spotIds", { spotIds: ["elsewhere"] }],
    ["spots", { spots: [twice, twice] }],
    ["spots", { spots: Array.from({ length: 55 }, () => sampleSpot()) }],
    ["spots.0", { spots: [sampleSpot({ lat: 39, lon: -100 })] }],
    ["spots.0.facingDeg", { spots: [sampleSpot({ facingDeg: 360 })] }],
    ["spots.0.name", { spots: [sampleSpot({ name: "x".repeat(41) })] }],
    ["units.height", { units: { height: "yd", temp: "C", wind: "kn" } }],
  ])("names a bad %s and changes nothing", async (field, changes) => {
    const identity = await rig.subscribe();
    const before = await database.select().from(alertPrefs);
    const reply = await rig.call("PUT /alerts", identity, samplePrefs(changes));
    expect(reply).toMatchObject({ status: 400, body: { field } });
    expect(await database.select().from(alertPrefs)).toEqual(before);
  });
});

describe("POST /restore", () => {
  it("refuses a body that is not sent as JSON, rather than lose its token", async () => {
    const { deviceId, restoreKey } = await rig.subscribe();
    const headers = { "X-Device-Id": deviceId, "X-Restore-Key": restoreKey };
    const body = '{"pushToken":"new"}';
    const reply = await rig.api.request("/restore", { method: "POST", headers, body });
    expect([reply.status, (await reply.json()).field]).toEqual([400, "Content-Type"]);
  });

  it("moves the prefs, spots, plan and send history to the new install", async () => {
    const spot = sampleSpot();
    const old = await rig.subscribe({ spots: [spot] });
    await rig.job.runPass();
    await rig.collect(old);

    const reinstall = { ...freshIdentity(), restoreKey: old.restoreKey };
    const restored = await rig.call("POST /restore", reinstall, { pushToken: "token-2" });
    expect(restored.body).toMatchObject({
      entitlement: PLAN,
      prefs: {
        swellThresholdM: 0.6,
        pushToken: "token-2",
        spots: [{ id: spot.id, name: spot.name, lat: spot.lat, lon: spot.lon }],
        lastSent: [{ kind: "swell", spotId: spot.id, at: NOW }],
      },
    });
    expect(await rig.call("POST /restore", reinstall, { pushToken: "token-2" })).toEqual(restored);
    await rig.job.runPass();
    expect(await rig.collect(reinstall)).toEqual([]);

    rig.clock.nowMs = Date.parse("2025-06-11T15:00Z");
    await rig.job.runPass();
    expect((await rig.call("GET /pushes", old)).status).toBe(401);
    expect(await rig.collect(reinstall)).toHaveLength(1);
  });
});

describe("DELETE /alerts", () => {
  it("leaves none of the device's alert data, and all of another's", async () => {
    const [leaving, staying] = [
      await rig.subscribe({ digest: true, digestTime: "08:20" }),
      await rig.subscribe(),
    ];
    await rig.job.runPass();
    expect((await rig.call("DELETE /alerts", leaving)).status).toBe(204);
    await rig.job.runPass();

    const [{ deviceId }] = await database.select().from(alertPrefs);
    for (const table of [alertPrefs, alertSends, pushes]) {
      expect(await database.select().from(table)).toMatchObject([{ deviceId }]);
    }
    expect(await rig.collect(staying)).toHaveLength(1);
    expect((await rig.call("POST /restore", leaving, {})).body).toEqual({
      prefs: null,
      entitlement: PLAN,
    });
  });
});

describe("the entitlement", () => {
  it("is inactive once it has expired", async () => {
    const plan = { ...PLAN, expiresAt: "2025-06-11T00:00:00.000Z" };
    const identity = await rig.subscribe({}, plan);
    expect((await rig.call("GET /entitlement", identity)).body).toEqual(plan);
    rig.clock.nowMs = Date.parse(plan.expiresAt);
    expect((await rig.call("GET /entitlement", identity)).body).toEqual({ ...plan, active: false });
  });

  it("from the sandbox is inactive outside it", async () => {
    const identity = await rig.subscribe();
    rig = createAlertRig(database, NOW, { billing: "off" });
    expect((await rig.call("GET /entitlement", identity)).body.active).toBe(false);
  });

  it("cannot be claimed outside the sandbox, where nothing is then sent", async () => {
    rig = createAlertRig(database, NOW, { billing: "off" });
    const identity = await rig.subscribe();
    expect((await rig.call("PUT /entitlement", identity, PLAN)).status).toBe(403);
    expect((await rig.call("GET /entitlement", identity)).body.active).toBe(false);
    await rig.job.runPass();
    expect(await rig.collect(identity)).toEqual([]);
  });
});

describe("waiting pushes", () => {
  it("stay until their own device removes them, or for a day", async () => {
    const [owner, other] = [await rig.subscribe(), await rig.subscribe({ swellThresholdM: null })];
    await rig.job.runPass();
    const waiting = async () => (await rig.call("GET /pushes", owner)).body.pushes;
    const [push] = await waiting();
    await rig.call(`DELETE /pushes/${push.id}`, other);
    expect(await waiting()).toEqual([push]);
    rig.clock.nowMs = Date.parse("2025-06-11T15:20Z");
    expect(await waiting()).toEqual([]);
    await rig.job.runPass();
    expect(await database.$count(pushes)).toBe(1);
  });
});
