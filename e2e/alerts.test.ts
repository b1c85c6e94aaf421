import type { Page } from "playwright-core";
import { expect, test } from "vitest";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";
import { DAY_MS, HOUR_MS } from "@packages/domain/time/durations";

import { SUBSCRIBED } from "../apps/mobile/src/test/seed";
import { inspectScreen } from "./helpers/inspectScreen";
import { openApp, press, savedData, see } from "./helpers/openApp";
import { writeStandIn } from "./helpers/standIn";
import { startTestServer, type TestServer } from "./setup/server";

const BACKED_UP_KEY = "backup.restoreKey";
const ALERTS = "/settings/alerts";
const reef = sampleSpot();

async function serveBigWaves() {
  return startTestServer({ FORECAST_SOURCE: await writeStandIn(() => ({ waveHeightM: 2 })) });
}

function subscriber(changes = {}) {
  const browser = { permissions: ["notifications"] };
  return { entitlement: SUBSCRIBED, spots: [reef], path: ALERTS, browser, ...changes };
}

const switchNamed = (page: Page, name: string) => page.getByRole("switch", { name, exact: true });

/** Every body that the server has accepted, from now on. */
function watchSaves(page: Page) {
  const saved = [];
  page.on("response", (reply) => {
    const request = reply.request();
    if (request.method() === "PUT" && reply.url().endsWith("/alerts") && reply.ok()) {
      saved.push(request.postDataJSON());
    }
  });
  return saved;
}

/** The browser's notifications are outside the page, so this notes each one that the app makes. */
async function watchNotifications(page: Page) {
  const shown = [];
  await page.exposeFunction("noteShown", (title, body) => shown.push({ title, body }));
  await page.addInitScript(`window.Notification = class extends Notification {
    constructor(title, options) {
      super(title, options);
      window.lastNotification = this;
      noteShown(title, options.body);
    }
  }`);
  await page.reload();
  return shown;
}

async function signedCall(server: TestServer, page: Page, path: string, init = {}) {
  const headers = {
    "Content-Type": "application/json",
    "X-Device-Id": (await savedData(page, "alerts")).install.id,
    "X-Restore-Key": await page.evaluate((name) => localStorage.getItem(name), BACKED_UP_KEY),
  };
  return (await fetch(server.url + path, { ...init, headers })).json();
}

/** Moves the server's clock, and has its job run at once by saving the plan again. */
async function passTime(server: TestServer, page: Page, ms: number) {
  server.clock.nowMs += ms;
  await signedCall(server, page, "/entitlement", {
    method: "PUT",
    body: JSON.stringify(SUBSCRIBED),
  });
}

async function reopenUntil(page: Page, shown: unknown[], count: number) {
  await expect
    .poll(() =>
      page
        .evaluate('document.dispatchEvent(new Event("visibilitychange"))')
        .then(() => shown.length),
    )
    .toBe(count);
}

test("acceptance check 8: denying notifications shows a banner and sends no token", async () => {
  const page = await openApp(await serveBigWaves(), subscriber({ browser: { permissions: [] } }));
  const saved = watchSaves(page);
  expect(await page.getByText("Notifications are off").count()).toBe(0);

  await switchNamed(page, "Swell alert").click();
  await see(page, "Notifications are off for this app");
  await expect.poll(() => saved).toMatchObject([{ swellThresholdM: 1.2, pushToken: null }]);
  await inspectScreen(page, "alerts-denied");
  expect(saved).toHaveLength(1);
});

test("acceptance check 9: waves above the threshold give exactly one push that day", async () => {
  const server = await serveBigWaves();
  const page = await openApp(server, subscriber({ entitlement: undefined }));
  const shown = await watchNotifications(page);
  await see(page, "Hear when it is worth going");
  await inspectScreen(page, "alerts-locked");
  await press(page, "See the annual plan");
  await press(page, "Buy");
  await switchNamed(page, "Swell alert").click();

  await expect.poll(() => shown.length).toBe(1);
  expect(shown[0].title).toBe("Swell alert");
  expect(shown[0].body.split("\n")).toEqual([
    "Sample weather, not a forecast.",
    "North Reef: from Tue 08:00, up to 1.8–2.1 m.",
    "Home coast: from Tue 08:00, up to 1.8–2.1 m.",
  ]);
  await page.evaluate('lastNotification.dispatchEvent(new Event("click"))');
  await page.getByRole("tab", { name: "Surf", selected: true }).waitFor();

  for (let hour = 9; hour < 24; hour++) await passTime(server, page, HOUR_MS);
  await passTime(server, page, 7 * HOUR_MS);
  // Pushes come in order, so Wednesday's being second shows that Tuesday had only the one.
  await reopenUntil(page, shown, 2);
  expect(shown[1].body).toContain("from Wed 06:00");
});

test("acceptance check 10: after a reinstall the prefs reappear and pushes arrive", async () => {
  const server = await serveBigWaves();
  const old = await openApp(server, subscriber());
  const saved = watchSaves(old);
  const shownBefore = await watchNotifications(old);
  await switchNamed(old, "Swell alert").click();
  await press(old, "Raise the swell threshold");
  await switchNamed(old, "Morning digest").click();
  await old.getByLabel("Digest time").fill("05:45");
  await expect
    .poll(() => saved.at(-1))
    .toMatchObject({ swellThresholdM: 1.5, digestTime: "05:45" });
  await expect.poll(() => shownBefore.length).toBe(1);
  await expect.poll(() => signedCall(server, old, "/pushes")).toEqual({ pushes: [] });
  const key = await old.evaluate((name) => localStorage.getItem(name), BACKED_UP_KEY);
  await old.close();

  const page = await openApp(server, {
    profile: null,
    storage: { [BACKED_UP_KEY]: key },
    browser: {
      permissions: ["notifications", "geolocation"],
      geolocation: { latitude: 32.86, longitude: -117.26 },
    },
  });
  const shown = await watchNotifications(page);
  await press(page, "Get started");
  await press(page, "Use my location");
  await press(page, "Continue");
  await page.getByRole("checkbox", { name: "Surf" }).check();
  await press(page, "Continue");
  await page.getByRole("radio", { name: "Metres (m)" }).check();
  await press(page, "Finish");
  await press(page, "Alerts");

  for (const name of ["Swell alert", "Morning digest", reef.name]) {
    await page.getByRole("switch", { name, checked: true }).waitFor();
  }
  await see(page, "1.5 m");
  expect(await page.getByLabel("Digest time").inputValue()).toBe("05:45");
  await passTime(server, page, DAY_MS - 2 * HOUR_MS);
  await reopenUntil(page, shown, 2);
  expect(shown.map(({ title }) => title)).toEqual(["Best on Wednesday: Surf", "Swell alert"]);
});

test("acceptance check 12: a deleted spot leaves the alerts' spotIds", async () => {
  const server = await serveBigWaves();
  const page = await openApp(server, subscriber());
  const saved = watchSaves(page);
  await switchNamed(page, "Swell alert").click();
  await expect.poll(() => saved.at(-1)?.spotIds).toEqual(["home", reef.id]);

  await page.goto("/spots");
  await press(page, `Delete ${reef.name}`);
  await press(page, "Delete spot");
  await expect.poll(() => saved.at(-1).spotIds).toEqual(["home"]);
  const { prefs } = await signedCall(server, page, "/restore", { method: "POST", body: "{}" });
  expect(JSON.stringify(prefs)).not.toContain(reef.id);
  expect((await savedData(page, "alerts")).settings.spotIds).toEqual(["home"]);
});

test("every alert can be set, survives no connection, and is deleted from Settings", async () => {
  const server = await serveBigWaves();
  const long = sampleSpot({ name: "Windansea Outer Reef North of the Shack!", activity: "dive" });
  const profile = { units: { height: "ft", temp: "F", wind: "kn" } };
  const page = await openApp(server, subscriber({ spots: [reef, long], profile }));
  const saved = watchSaves(page);
  for (const name of ["Swell alert", "Visibility alert", "Beach window alert", "Morning digest"]) {
    await switchNamed(page, name).click();
  }
  await expect.poll(() => saved.at(-1)).toMatchObject({ digest: true, digestTime: "06:30" });
  await inspectScreen(page, "alerts");
  await switchNamed(page, "Home coast").click();
  await expect.poll(() => saved.at(-1).spots).toHaveLength(2);

  await page.context().setOffline(true);
  await switchNamed(page, long.name).click();
  await see(page, "No connection to the server. Nothing was changed.");
  expect(await switchNamed(page, long.name).isChecked()).toBe(true);
  await page.getByText("the beach alert stays silent").scrollIntoViewIfNeeded();
  await inspectScreen(page, "alerts-offline");
  await page.context().setOffline(false);

  await page.goto("/settings");
  await press(page, /^Delete alert data/);
  await inspectScreen(page, "alerts-delete");
  await press(page, "Delete");
  await see(page, "Alert data deleted.");
  const { prefs } = await signedCall(server, page, "/restore", { method: "POST", body: "{}" });
  expect(prefs).toBeNull();
  await page.goto(ALERTS);
  await switchNamed(page, "Swell alert").waitFor();
  expect(await page.getByRole("switch", { checked: true }).count()).toBe(0);
});
