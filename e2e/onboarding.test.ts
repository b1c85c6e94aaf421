import { expect, test } from "vitest";

import { MAP_TEST_IDS } from "../apps/mobile/src/testing/mapTestIds";
import { inspectScreen } from "./helpers/inspectScreen";
import { openApp, press, savedData, see } from "./helpers/openApp";
import { startTestServer } from "./setup/server";

async function firstLaunch(browser = {}) {
  const page = await openApp(await startTestServer(), { profile: null, browser });
  return { page, map: page.getByRole("img", { name: /^Map of/ }) };
}

async function openMapOf(page, region) {
  await press(page, "Get started");
  await press(page, "Set manually");
  await press(page, "Choose a region");
  await press(page, region);
}

async function pinOf(page) {
  const [lat, lon] = await Promise.all(
    ["Latitude", "Longitude"].map((label) => page.getByLabel(label).inputValue()),
  );
  return { lat: Number(lat), lon: Number(lon) };
}

async function drag(page, from, by) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 10 });
  await page.mouse.up();
}

test("acceptance check 1: with location denied, a manual pin leads to a card per favourite", async () => {
  const { page, map } = await firstLaunch({ permissions: [] });
  await inspectScreen(page, "onboarding-welcome");
  await press(page, "Get started");
  await inspectScreen(page, "onboarding-location");
  await press(page, "Use my location");
  await see(page, "Location is off for this app");
  await inspectScreen(page, "onboarding-denied");

  await press(page, "Choose a region");
  await inspectScreen(page, "regions");
  await page.getByLabel("Search regions").fill("nazare");
  await press(page, /^Portugal/);
  await map.tap();
  await inspectScreen(page, "onboarding-map");
  await press(page, "Continue");

  await press(page, "Continue");
  await see(page, "Choose at least one activity.");
  await page.getByRole("checkbox", { name: "Dive" }).click();
  await page.getByRole("checkbox", { name: "Surf" }).click();
  await inspectScreen(page, "onboarding-favourites");
  await press(page, "Continue");
  await page.getByRole("radio", { name: "Knots" }).click();
  await inspectScreen(page, "onboarding-units");
  await press(page, "Finish");

  const cards = page.getByRole("button", { name: /Home coast/ });
  await expect.poll(() => cards.count()).toBe(2);
  expect(await cards.allInnerTexts()).toEqual([
    expect.stringContaining("Surf"),
    expect.stringContaining("Dive"),
  ]);
  expect(await savedData(page, "profile")).toMatchObject({
    regionId: "portugal",
    locationSource: "manual",
    units: { height: "m", temp: "C", wind: "kn" },
  });
  await page.reload();
  await page.getByRole("heading", { name: "Today" }).waitFor();
});

test("acceptance check 2: a pin far inland is outside the supported coast and cannot go on", async () => {
  const { page, map } = await firstLaunch();
  await openMapOf(page, /^Portugal/);
  await map.tap({ position: { x: 345, y: 150 } });
  await see(page, "Outside supported coast");
  const next = page.getByRole("button", { name: "Continue" });
  expect(await next.isDisabled()).toBe(true);
  await inspectScreen(page, "onboarding-outside");

  await page.getByLabel("Latitude").fill("38.7, -9.4");
  await expect.poll(() => next.isDisabled()).toBe(false);
  await page.getByLabel("Latitude").fill("39.74 N 104.99 W");
  await see(page, "Outside supported coast");
  await next.click({ force: true });
  await see(page, "Where is home?");
  expect(await savedData(page, "profile")).toBeUndefined();
});

test("a granted location is kept only roughly", async () => {
  const geolocation = { latitude: -33.89123, longitude: 151.27456 };
  const { page } = await firstLaunch({ permissions: ["geolocation"], geolocation });
  await press(page, "Get started");
  await press(page, "Use my location");
  await see(page, "Australia East");
  expect(await pinOf(page)).toEqual({ lat: -33.89, lon: 151.27 });
});

test("the drawn map zooms to a beach, pans, and lets the pin be dragged", async () => {
  const { page, map } = await firstLaunch();
  await openMapOf(page, "Hawaii");
  await page.getByLabel("Longitude").fill("-33,891; 151,277");
  await page.getByLabel("Longitude").blur();
  await see(page, "Australia East");
  const bondi = await pinOf(page);
  expect(bondi).toEqual({ lat: -33.891, lon: 151.277 });

  for (let step = 0; step < 3; step++) await press(page, "Zoom in");
  await page.screenshot({ path: "e2e/screenshots/map-beach.png" });
  const box = await map.boundingBox();
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };

  await drag(page, { x: middle.x, y: middle.y - 20 }, { x: 40, y: 0 });
  const dragged = await pinOf(page);
  expect(dragged.lat).toBe(bondi.lat);
  expect(dragged.lon - bondi.lon).toBeGreaterThan(0.001);
  expect(dragged.lon - bondi.lon).toBeLessThan(0.004);

  await drag(page, { x: middle.x - 100, y: middle.y }, { x: 0, y: 100 });
  expect(await pinOf(page)).toEqual(dragged);
  await map.click();
  expect((await pinOf(page)).lat).toBeGreaterThan(bondi.lat + 0.003);
});

test("a pinch zooms the drawn map about the fingers, and leaves the pin alone", async () => {
  const { page, map } = await firstLaunch();
  await openMapOf(page, "Hawaii");
  await map.tap({ position: { x: 200, y: 150 } });
  const pin = await pinOf(page);
  const box = await map.boundingBox();
  const touchscreen = await page.context().newCDPSession(page);
  const focus = { x: box.x + 170, y: box.y + 150 };
  const pinOffset = async () => {
    const placed = await page.getByTestId(MAP_TEST_IDS.pin).getAttribute("transform");
    const [x, y] = placed.match(/-?[\d.]+/g).map(Number);
    return { x: box.x + x - focus.x, y: box.y + y - focus.y };
  };
  const pinch = async (from, to) => {
    for (let step = 0; step <= 20; step++) {
      const reach = from + ((to - from) * step) / 20;
      await touchscreen.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [-1, 1].map((side, id) => ({ id, x: focus.x, y: focus.y + side * reach })),
      });
    }
    await touchscreen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  };

  // The pin starts 30 pt to the right of the fingers. Their first 30 pt or so only begin the pinch.
  await pinch(30, 120);
  await expect.poll(async () => (await pinOffset()).x).toBeGreaterThan(2 * 30);
  expect(Math.abs((await pinOffset()).y)).toBeLessThan(15);
  await pinch(120, 30);
  await expect.poll(async () => (await pinOffset()).x).toBeLessThan(30);
  expect(await pinOf(page)).toEqual(pin);
});
