import { expect, test } from "vitest";

import { inspectScreen } from "./helpers/inspectScreen";
import { openApp, press, savedData, see } from "./helpers/openApp";
import { startTestServer } from "./setup/server";

test("a sandbox purchase returns to where the user was, and lasts a year", async () => {
  const page = await openApp(await startTestServer(), { path: "/settings" });
  await inspectScreen(page, "settings");
  await press(page, /^Manage subscription/);
  await see(page, "Sandbox purchase");
  await inspectScreen(page, "upgrade");
  await press(page, "Restore");
  await see(page, "There is no current purchase to restore.");

  await press(page, "Buy");
  await page.getByRole("heading", { name: "Settings" }).waitFor();
  await see(page, "Subscribed until 10 June 2026");
  await page.reload();
  await see(page, "Subscribed until 10 June 2026");

  await page.clock.setSystemTime("2026-06-11T00:00:00Z");
  await page.clock.fastForward("01:00");
  await see(page, "Your plan has ended");
});

test("home moves to another region, and Today follows", async () => {
  const page = await openApp(await startTestServer());
  await press(page, "Settings");
  await press(page, /^Region/);
  await press(page, "Bali and Lombok");
  await page.getByRole("img", { name: "Map of Bali" }).tap();
  await inspectScreen(page, "home-location");
  await press(page, "Save");
  await page.getByRole("heading", { name: "Settings" }).waitFor();
  await press(page, "Back");
  await see(page, /Bali and Lombok ·/);
});

test("the log shows opened screens until usage reporting is switched off", async () => {
  const page = await openApp(await startTestServer(), { path: "/settings" });
  await press(page, "Usage and crash log");
  await see(page, "Opened Settings");
  await inspectScreen(page, "event-log");
  await press(page, "Back");
  await page.getByRole("switch", { name: "Usage reporting" }).click();
  await page.getByText("Data credits").scrollIntoViewIfNeeded();
  await inspectScreen(page, "settings-privacy");
  await press(page, "Usage and crash log");
  await see(page, "Nothing is logged.");
  expect(await savedData(page, "events")).toEqual([]);
});

test("damaged spots are kept aside only when the user says so", async () => {
  const page = await openApp(await startTestServer(), { storage: { spots: '{"version":1,"da' } });
  await inspectScreen(page, "unreadable-data");
  await press(page, "Go on without it");
  await page.getByRole("heading", { name: "Today" }).waitFor();
});
