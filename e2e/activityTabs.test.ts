import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { scratchFolder } from "@apps/backend/test/scratchFolder";
import { ACTIVITIES } from "@packages/domain/activity/activity";
import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { SUBSCRIBED } from "../apps/mobile/src/test/seed";
import { activityIds } from "../apps/mobile/src/testing/activityIds";
import { inspectScreen } from "./helpers/inspectScreen";
import { openApp, press, see } from "./helpers/openApp";
import { writeStandIn } from "./helpers/standIn";
import { startTestServer } from "./setup/server";

const TABS = ["Surf", "Beach", "Dive", "Fish"];
const LONG_NAME = "Windansea and the Long Reef to the North";
const LONG_WORD = "Taumatawhakatangihangakoauauotamateaturi";
const IMPERIAL = { units: { height: "ft", temp: "F", wind: "kn" } } as const;

async function startCalmServer() {
  return startTestServer({ FORECAST_SOURCE: await writeStandIn() });
}

const openTab = (page, name) => page.getByRole("tab", { name }).click();

test("acceptance check 4: a surf spot with 0.8 m waves shows 2–3 ft on the Surf tab", async () => {
  const spot = sampleSpot();
  const page = await openApp(await startCalmServer(), {
    profile: IMPERIAL,
    spots: [spot],
    path: "/surf",
  });
  await expect
    .poll(() => page.getByTestId(activityIds.site(spot.id)).textContent())
    .toContain("2–3 ft");
  await see(page, /^2–3 ft$/);
});

test("acceptance check 6: a free user who taps day 5 is prompted to upgrade", async () => {
  const page = await openApp(await startCalmServer(), { path: "/surf" });
  const fifth = page.getByTestId(activityIds.day(5));
  expect(await fifth.textContent()).toBe("Sat 14Locked");
  await fifth.click();
  await see(page, "Unlock all 10 days");
  await inspectScreen(page, "upgrade-prompt");

  await press(page, "Not now");
  expect(await page.getByRole("radio").count()).toBe(3);
  expect(await page.getByRole("radio", { checked: true }).textContent()).toContain("Today");
});

test("acceptance check 7: a sandbox purchase unlocks all 10 days on all four tabs", async () => {
  const page = await openApp(await startCalmServer(), { path: "/dive" });
  await page.getByTestId(activityIds.day(5)).click();
  await press(page, "Upgrade");
  await press(page, "Buy");
  await page.getByRole("tab", { name: "Dive", selected: true }).waitFor();

  for (const tab of TABS) {
    await openTab(page, tab);
    await page.getByRole("heading", { name: tab, exact: true }).waitFor();
    await expect.poll(() => page.getByRole("radio", { name: /score \d+$/ }).count()).toBe(10);
    await page.getByRole("radio", { name: /^Thu 19/ }).click();
    await see(page, /^Hour by hour on Thu 19$/);
  }
});

test("acceptance check 12: a deleted spot leaves its tab, and its forecast the device", async () => {
  const [gone, kept] = [sampleSpot(), sampleSpot({ name: "South Point" })];
  const page = await openApp(await startCalmServer(), { spots: [gone, kept], path: "/surf" });
  const isStored = ({ id }) =>
    page.evaluate((part) => JSON.stringify(localStorage).includes(part), id);
  await see(page, /^Hour by hour/);
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain(gone.id);

  await page.getByTestId(activityIds.site(gone.id)).click();
  await press(page, "Delete");
  await press(page, "Delete spot");

  await page.getByRole("button", { name: /^South Point/ }).waitFor();
  expect(await page.getByText("North Reef").count()).toBe(0);
  await expect.poll(() => isStored(gone)).toBe(false);
  expect(await isStored(kept)).toBe(true);
});

test("a finger scrubs the charts sideways, and scrolls the page up and down", async () => {
  const FORECAST_SOURCE = await writeStandIn((hoursFromNow) => ({
    windSpeedKmh: hoursFromNow === 10 ? 27 : 6,
  }));
  const page = await openApp(await startTestServer({ FORECAST_SOURCE }), { path: "/surf" });
  const charts = page.getByTestId(activityIds.charts);
  await charts.scrollIntoViewIfNeeded();
  const touchscreen = await page.context().newCDPSession(page);
  const box = await charts.boundingBox();
  const swipe = async ([fromX, fromY], [toX, toY]) => {
    for (let step = 0; step <= 10; step++) {
      await touchscreen.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: [
          { x: fromX + ((toX - fromX) * step) / 10, y: fromY + ((toY - fromY) * step) / 10 },
        ],
      });
    }
    await touchscreen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  };
  const xAt = (hour) => box.x + (box.width * (hour + 0.5)) / 24;
  const y = box.y + 100;

  await swipe([xAt(4), y], [xAt(18), y + 20]);
  await see(page, /^18:00$/);
  await see(page, "27 km/h E, offshore");
  expect((await charts.boundingBox()).y).toBe(box.y);

  await swipe([xAt(4), y], [xAt(5), y + 150]);
  await expect.poll(async () => (await charts.boundingBox()).y).toBeGreaterThan(box.y + 50);
  expect(await charts.textContent()).toContain("27 km/h E, offshore");
});

test("the keyboard stays out of the tabs behind, which keep their place", async () => {
  const page = await openApp(await startCalmServer(), { path: "/surf" });
  const charts = page.getByTestId(activityIds.charts).first();
  await charts.scrollIntoViewIfNeeded();
  const before = await charts.boundingBox();

  await openTab(page, "Dive");
  for (let step = 0; step < 30; step++) {
    await page.keyboard.press("Shift+Tab");
    expect(await page.locator("[aria-hidden=true] :focus").count()).toBe(0);
  }
  await openTab(page, "Surf");
  expect(await charts.boundingBox()).toEqual(before);
});

test("every tab and Spot Detail holds up in light, in dark and at 320 pt", async () => {
  const LANDINGS_DIR = await scratchFolder();
  await writeFile(
    join(LANDINGS_DIR, "socal.csv"),
    "date,port,species,count,kg\n2025-06-09,Point Loma,Yellowtail,42,310\n2025-06-08,Oceanside,Calico bass,118,\n2025-06-07,Point Loma,Bluefin tuna,,96.5\n",
  );
  const FORECAST_SOURCE = await writeStandIn((hours) => ({
    waveHeightM: hours === 13 || hours === 14 ? null : 1.3 + 0.9 * Math.sin(hours / 11 - 0.6),
    swellPeriodS: 11 + 3 * Math.cos(hours / 7),
    windSpeedKmh: 20 - 16 * Math.cos(hours / 3.4),
    windDirDeg: (450 + 20 * hours + 3600) % 360,
    airTempC: 19 + 4 * Math.sin(hours / 3.8),
    weatherCode: { 6: 2, 7: 3, 8: 61, 9: 95 }[hours] ?? 0,
  }));
  const spots = ACTIVITIES.flatMap((activity) => [
    sampleSpot({ activity, name: activity === "dive" ? LONG_WORD : LONG_NAME }),
    sampleSpot({ activity, name: "The Cove", facingDeg: 350 }),
    sampleSpot({ activity, name: "Ocean Beach", lat: 37.76, lon: -122.511, regionId: "norcal" }),
  ]);
  const page = await openApp(await startTestServer({ FORECAST_SOURCE, LANDINGS_DIR }), {
    spots,
    entitlement: SUBSCRIBED,
  });
  const inspectWhole = async (name) => {
    await see(page, /^Hour by hour/);
    await page.setViewportSize({ width: 390, height: 2300 });
    await inspectScreen(page, name);
  };

  for (const tab of TABS) {
    await openTab(page, tab);
    await inspectWhole(`tab-${tab.toLowerCase()}`);
  }
  await see(page, "42 landed · 310 kg");
  await page.goto(`/spot/surf/${spots[0].id}`);
  await inspectWhole("spot-detail");
  await page.goto(`/spot/dive/${spots.find(({ activity }) => activity === "dive").id}`);
  await inspectWhole("spot-detail-dive");

  await page.goto("/surf");
  await page.getByTestId(activityIds.day(7)).click();
  await page.getByTestId(activityIds.site(spots[0].id)).click();
  await see(page, /^\w{3} \d+ at \d\d:00$/);
  const chosenDay = await page.getByRole("radio", { checked: true }).last().boundingBox();
  expect(chosenDay.x + chosenDay.width).toBeLessThan(390);
  await inspectScreen(page, "spot-detail-later");
}, 240_000);
