import { expect, test } from "vitest";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { inspectScreen } from "./helpers/inspectScreen";
import { openApp, press, savedData, see } from "./helpers/openApp";
import { startTestServer } from "./setup/server";

const LONG_NAME = "W".repeat(40);

async function fillPlace(page, name) {
  await page.getByLabel("Name").fill(name);
  await page.getByLabel("Latitude").fill("32.8570");
  await page.getByLabel("Longitude").fill("117.2580 W");
}

test("acceptance check 3: a beach spot without its tide maximum is not saved", async () => {
  const page = await openApp(await startTestServer());
  await press(page, "Spots");
  await inspectScreen(page, "spots-empty");
  await press(page, "Add your first spot");
  await page.getByRole("radio", { name: "Beach" }).click();
  await fillPlace(page, "The Shores");
  await see(page, "Suggested from the coastline.");
  expect(Number(await page.getByLabel("Facing direction").inputValue())).toBeGreaterThan(260);
  await see(page, /Tides here usually run from 0\.\d m to 1\.\d m/);
  await inspectScreen(page, "spot-form");

  await press(page, "Save");
  await see(page, "A beach needs its accessible tide maximum.");
  const maxTide = page.getByLabel("Accessible tide maximum");
  expect(await maxTide.getAttribute("aria-invalid")).toBe("true");
  expect(await savedData(page, "spots")).toBeUndefined();
  await inspectScreen(page, "spot-form-flagged");

  await maxTide.fill("1,2");
  await press(page, "Save");
  await page.getByRole("button", { name: "Edit The Shores" }).waitFor();
  expect(await savedData(page, "spots")).toMatchObject([{ activity: "beach", maxTideM: 1.2 }]);
});

test("a spot can be added with no connection", async () => {
  const page = await openApp(await startTestServer(), { path: "/spots/edit" });
  await page.context().setOffline(true);
  await fillPlace(page, "<b>Reef</b> {{name}}");
  await see(page, "the coastline could not be looked up");
  await page.getByLabel("Facing direction").fill("285");
  await press(page, "Save");
  await press(page, "Spots");
  await press(page, "Delete <b>Reef</b> {{name}}");
  await see(page, "Delete <b>Reef</b> {{name}}?");
});

test("the browser's Back asks before it drops typed text, and then works as usual", async () => {
  const page = await openApp(await startTestServer());
  await press(page, "Spots");
  await press(page, "Add your first spot");
  await page.getByLabel("Name").fill("Half typed");
  await page.goBack();
  await press(page, "Keep editing");
  expect(await page.getByLabel("Name").inputValue()).toBe("Half typed");
  await page.goBack();
  await press(page, "Discard");
  await see(page, "Add your first spot");
  await page.goBack();
  await page.getByRole("heading", { name: "Today" }).waitFor();
});

test("the list and the delete question hold a 40-character name", async () => {
  const spots = [
    sampleSpot({ name: LONG_NAME }),
    sampleSpot(),
    sampleSpot({ name: "The Cove", activity: "dive", facingDeg: 340 }),
  ];
  const page = await openApp(await startTestServer(), { spots, path: "/spots" });
  await inspectScreen(page, "spots");
  await press(page, `Delete ${LONG_NAME}`);
  await inspectScreen(page, "spots-delete");
  await press(page, "Delete spot");
  await expect.poll(() => savedData(page, "spots")).toEqual(spots.slice(1));
});
