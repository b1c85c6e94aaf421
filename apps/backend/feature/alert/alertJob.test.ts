import { eq } from "drizzle-orm";
import { afterAll, afterEach, beforeEach, describe, expect, it } from "vitest";

import { alertPrefs, pushes } from "@infra/drizzle/schema/devices";
import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";

import { openTestDatabase } from "../../infra/database/test/testDatabase";
import { createAlertRig, PLAN, samplePrefs } from "./test/alertRig";

const TUESDAY_MORNING = "2025-06-10T08:20-07:00";
const { database, empty, close } = await openTestDatabase();
let rig: ReturnType<typeof createAlertRig>;

afterAll(close);
afterEach(() => rig.job.stop());
beforeEach(async () => {
  await empty();
  rig = createAlertRig(database, TUESDAY_MORNING);
});

function wallTime(time, timeZone = "America/Los_Angeles") {
  return new Date(time).toLocaleString("sv", { timeZone }).slice(5, 16);
}

/** Runs the job every half hour, restarting now and then, and returns each device's pushes. */
async function live(days, ...identities) {
  const received = identities.map(() => []);
  for (let step = 0; step < days * 48; step++) {
    if (step % 13 === 0) {
      await rig.restart();
      rig.job.start();
    }
    await rig.job.runPass();
    for (const [index, identity] of identities.entries()) {
      if (step % 24 === 23) received[index].push(...(await rig.collect(identity)));
    }
    rig.clock.nowMs += 30 * MINUTE_MS;
  }
  return received;
}

const logOf = (sent, zone?) => sent.map(({ kind, sentAt }) => `${wallTime(sentAt, zone)} ${kind}`);

describe.each([
  { starts: "2025-03-08T02:00-08:00", days: ["03-08", "03-09", "03-10"], odd: ["02:30", "03:00"] },
  { starts: "2025-11-01T01:00-07:00", days: ["11-01", "11-02", "11-03"], odd: ["01:30", "01:30"] },
])("over the clock change after $starts", ({ starts, days, odd: [oddTime, oddSentAt] }) => {
  beforeEach(() => {
    rig.clock.nowMs = Date.parse(starts);
  });

  it("sends each alert once a local day, when quiet hours end", async () => {
    const spots = ["surf", "dive", "beach"].map((activity) => sampleSpot({ activity }));
    const [sent] = await live(3, await rig.subscribe({ spots, visMinM: 5, beachWindows: true }));
    expect(logOf(sent)).toEqual(
      days.flatMap((day) => ["swell", "visibility", "beach"].map((kind) => `${day} 06:00 ${kind}`)),
    );
  });

  it("sends one digest a day at its time", async () => {
    const digestAt = (digestTime) =>
      rig.subscribe({ swellThresholdM: null, digest: true, digestTime });
    const identities = [await digestAt("06:30"), await digestAt("23:30"), await digestAt(oddTime)];
    const [morning, night, odd] = await live(3, ...identities);
    expect(logOf(morning)).toEqual(days.map((day) => `${day} 06:30 digest`));
    expect(logOf(night)).toEqual(days.map((day) => `${day} 23:30 digest`));
    expect(logOf(odd).slice(0, 3)).toEqual(
      [oddTime, oddSentAt, oddTime].map((time, index) => `${days[index]} ${time} digest`),
    );
  });
});

describe("the job", () => {
  it("goes by the user's day and night, not the spot's", async () => {
    const [sent] = await live(2, await rig.subscribe({ timezone: "Australia/Adelaide" }));
    expect(logOf(sent, "Australia/Adelaide")).toEqual(["06-11 06:20 swell", "06-12 06:20 swell"]);
  });

  it("sends nothing after a lapse, and again after a renewal", async () => {
    const plan = { ...PLAN, expiresAt: "2025-06-11T12:00:00.000Z" };
    const identity = await rig.subscribe({ digest: true }, plan);
    expect(logOf((await live(2, identity))[0])).toEqual(["06-10 08:20 swell"]);
    await rig.call("PUT /entitlement", identity, PLAN);
    await rig.job.runPass();
    expect(logOf(await rig.collect(identity))).toEqual(["06-12 08:20 swell"]);
  });

  it("sends nothing after deletion, or without a token", async () => {
    const deleted = await rig.subscribe({ digest: true });
    await rig.call("DELETE /alerts", deleted);
    const tokenless = await rig.subscribe({ digest: true, pushToken: null });
    expect(await live(1, deleted, tokenless)).toEqual([[], []]);
  });

  it("tells of a spot that qualifies later, and not again of one that is chosen anew", async () => {
    const spots = [sampleSpot(), sampleSpot({ name: "South Point", lat: 32.7 })];
    rig.sea.changesAt = (_, { lat }) => (lat === 32.7 ? { waveHeightM: 0.4 } : {});
    const identity = await rig.subscribe({ spots });
    await rig.job.runPass();
    await rig.call("PUT /alerts", identity, samplePrefs({ spots: [spots[1]] }));
    await rig.call("PUT /alerts", identity, samplePrefs({ spots }));
    await rig.job.runPass();
    rig.sea.changesAt = undefined;
    rig.clock.nowMs += HOUR_MS;
    await rig.job.runPass();
    expect((await rig.collect(identity)).map(({ body }) => body)).toEqual([
      "North Reef: from Tue 08:00, up to 0.6–0.9 m.",
      "South Point: from Tue 09:00, up to 0.6–0.9 m.",
    ]);
  });

  it("checks a device as soon as it saves", async () => {
    rig.job.start();
    await rig.job.runPass();
    await rig.subscribe();
    await expect.poll(() => database.$count(pushes), { timeout: 5000 }).toBe(1);
  });

  it("goes on past a device with bad data, and logs nothing of it but its row", async () => {
    await rig.subscribe();
    const [{ deviceId, prefs }] = await database.select().from(alertPrefs);
    const damaged = { prefs: { ...prefs, spots: [{ ...prefs.spots[0], lat: 132.8665 }] } };
    await database.update(alertPrefs).set(damaged).where(eq(alertPrefs.deviceId, deviceId));
    const sound = await rig.subscribe();
    await rig.job.runPass();
    expect(await rig.collect(sound)).toHaveLength(1);
    expect(rig.logged[0]).toContain(`skipped device ${deviceId}`);
    expect(rig.logged.join()).not.toMatch(/32\.8|117\.2|token/);
  });
});

describe("a push", () => {
  async function pushesFor(changes, changesAt?) {
    rig.sea.changesAt = changesAt;
    const identity = await rig.subscribe({ swellThresholdM: null, ...changes });
    await rig.job.runPass();
    return (await rig.collect(identity)).map(({ activity, title, body }) => [
      activity,
      title,
      body,
    ]);
  }
  const from = (time, changes) => (ms) => (ms >= Date.parse(time) ? changes : {});
  const swell = { swellThresholdM: 1.5, units: { height: "ft", temp: "F", wind: "kn" } };
  const dive = { visMinM: 6, spots: [sampleSpot({ name: "The Cove", activity: "dive" })] };
  const beach = { beachWindows: true, spots: [sampleSpot({ name: "Shores", activity: "beach" })] };
  const digest = { digest: true, digestTime: "08:20", spots: [sampleSpot(), ...dive.spots] };

  it("tells of swell that reaches the threshold within 24 h, in the user's units", async () => {
    expect(await pushesFor(swell, from("2025-06-11T08:00-07:00", { waveHeightM: 1.5 }))).toEqual([
      ["surf", "Swell alert", "North Reef: from Wed 08:00, up to 4–5 ft."],
    ]);
    expect(await pushesFor(swell, from("2025-06-11T09:00-07:00", { waveHeightM: 1.5 }))).toEqual(
      [],
    );
  });

  it("is shared by spots, and names a hazard first", async () => {
    const spots = [..."ABCDEF"].map((name, index) => sampleSpot({ name, lat: 32.8 + index / 100 }));
    const [[, , body], ...others] = await pushesFor({ ...swell, spots }, (_, { lat }) => ({
      waveHeightM: lat === spots[5].lat ? 4.5 : 2,
    }));
    expect(others).toEqual([]);
    expect(body.split("\n")).toEqual([
      "F: from Tue 08:00, up to 14–15 ft. Unsafe: big waves, from Tue 08:00.",
      ...[..."ABC"].map((name) => `${name}: from Tue 08:00, up to 6–7 ft.`),
      "And 2 more spots.",
    ]);
  });

  it("tells of visibility only in daylight and without a hazard", async () => {
    const murkyUntil = (time) => (ms) => (ms < Date.parse(time) ? { waveHeightM: 1.8 } : {});
    expect(await pushesFor(dive, murkyUntil("2025-06-10T23:00-07:00"))).toEqual([
      ["dive", "Dive visibility alert", "The Cove: about 6–11 m from Wed 05:00."],
    ]);
    expect(await pushesFor({ ...dive, visMinM: 7 })).toEqual([]);
    expect(await pushesFor({ ...dive, visMinM: 1 }, () => ({ weatherCode: 95 }))).toEqual([]);
  });

  it("tells of tomorrow's beach window only if it is good", async () => {
    expect(await pushesFor(beach)).toEqual([
      ["beach", "Beach window on Wednesday", "Shores: good 09:00–15:44."],
    ]);
    expect(await pushesFor(beach, from("2025-06-11T00:00-07:00", { weatherCode: 51 }))).toEqual([]);
  });

  it("names only the good hours of a beach's window, and a hazard that day", async () => {
    const bodyWith = async (weatherCode) =>
      (await pushesFor(beach, from("2025-06-11T13:00-07:00", { weatherCode })))[0][2];
    expect(await bodyWith(51)).toMatch(/^Shores: good \d\d:00–13:00\.$/);
    expect(await bodyWith(95)).toMatch(
      /–13:00\. Unsafe: thunderstorms possible, from Wed 13:00\.$/,
    );
  });

  it("leaves a spot far from home out of the digest", async () => {
    const far = sampleSpot({ name: "Pipeline", lat: 21.66, lon: -158.05 });
    const spots = [far, sampleSpot({ id: "home", name: null })];
    const poorAtHome = (_, { lat }) => (lat > 30 ? { waveHeightM: 0.2 } : {});
    const [[, title]] = await pushesFor({ ...digest, spots }, poorAtHome);
    expect(title).toBe("Not worth it on Tuesday");
  });

  it("names the favourite with the best day score", async () => {
    expect(await pushesFor(digest)).toEqual([
      [
        "surf",
        "Best on Tuesday: Surf",
        "North Reef: Good, score 97, around 08:00.\n0.6–0.9 m · 13 s W · 6 km/h offshore",
      ],
    ]);
    const diving = [["dive", "Best on Tuesday: Dive", expect.stringContaining("The Cove: Good")]];
    expect(await pushesFor({ ...digest, favourites: ["dive", "fish"] })).toEqual(diving);
    expect(await pushesFor(digest, () => ({ waveHeightM: 0.2 }))).toEqual(diving);
  });

  it("recommends nothing on a dangerous day", async () => {
    const [[, title, body]] = await pushesFor(digest, () => ({ windSpeedKmh: 70 }));
    expect(title).toBe("Not worth it on Tuesday");
    expect(body).toContain("Unsafe: strong wind.");
  });

  it("looks to tomorrow in the evening", async () => {
    rig.clock.nowMs = Date.parse("2025-06-10T23:30-07:00");
    const [[, title]] = await pushesFor({ ...digest, digestTime: "23:30" });
    expect(title).toBe("Best on Wednesday: Surf");
  });

  const everything = {
    ...dive,
    ...beach,
    ...digest,
    swellThresholdM: 0.6,
    spots: [...digest.spots, ...beach.spots],
  };

  it("is not sent for unknown hours or a stale run", async () => {
    expect(await pushesFor(everything, () => ({ windSpeedKmh: null }))).toEqual([]);
    const runAt = new Date(rig.clock.nowMs - DAY_MS - 1).toISOString();
    rig.sea.origin = { kind: "model", name: "GFS", runAt };
    expect(await pushesFor(everything)).toEqual([]);
  });

  it("says first that its weather is a sample", async () => {
    rig.sea.origin = { kind: "sample" };
    const firstLines = (await pushesFor(everything)).map(([, , body]) => body.split("\n")[0]);
    expect(firstLines).toEqual(Array(4).fill("Sample weather, not a forecast."));
  });

  it.each(["{{time}} $t(line.more) $& <b>'\"", "a\u0000b\ud800"])(
    "keeps %j as text",
    async (name) => {
      const [[, , body]] = await pushesFor({ swellThresholdM: 0.6, spots: [sampleSpot({ name })] });
      expect(body).toBe(`${name}: from Tue 08:00, up to 0.6–0.9 m.`);
    },
  );
});

it("names the day's hazard in the digest", async () => {
  const noon = Date.parse("2025-06-10T12:00-07:00");
  rig.sea.changesAt = (ms) => (ms >= noon ? { weatherCode: 95 } : {});
  const identity = await rig.subscribe({
    swellThresholdM: null,
    digest: true,
    digestTime: "08:20",
  });
  await rig.job.runPass();
  const [{ body }] = await rig.collect(identity);
  expect(body).toMatch(/Good, score \d+, around 08:00\. Unsafe: thunder.*, from Tue 12:00\./);
});

it("sends no visibility alert while thunder cannot be ruled out", async () => {
  rig.sea.changesAt = () => ({ weatherCode: null });
  const identity = await rig.subscribe({ spots: [sampleSpot({ activity: "dive" })], visMinM: 5 });
  await rig.job.runPass();
  expect(await rig.collect(identity)).toEqual([]);
});
