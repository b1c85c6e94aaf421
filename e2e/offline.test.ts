import { expect, test } from "vitest";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { inspectScreen } from "./helpers/inspectScreen";
import { openApp, press, savedData, see } from "./helpers/openApp";
import { writeStandIn } from "./helpers/standIn";
import { startTestServer } from "./setup/server";

const API_CALLS = /\/(forecast|coast)\?/;

async function openWithForecast(launch = {}) {
  const page = await openApp(
    await startTestServer({ FORECAST_SOURCE: await writeStandIn() }),
    launch,
  );
  await see(page, "0.6–0.9 m");
  return page;
}

/** The web build's own files still load, as an installed app's would. */
const cutOffApi = (page) => page.route(API_CALLS, (route) => route.abort("internetdisconnected"));
const keptRows = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("kept/")));

test("acceptance check 11: offline with a cache shows its age, and past a day marks it stale", async () => {
  const page = await openWithForecast();
  await page.context().setOffline(true);
  await see(page, /^Last updated 08:20$/);
  await see(page, "0.6–0.9 m");

  await page.context().setOffline(false);
  await cutOffApi(page);
  await page.clock.fastForward("25:00:00");
  await page.reload();
  await see(page, "Stale · Last updated Tue 08:20");
  await see(page, "Wed 09:20");
  await see(page, "0.6–0.9 m");
  await inspectScreen(page, "today-stale");
});

test("acceptance check 11: offline without a cache offers a retry, which works", async () => {
  const page = await openWithForecast();
  await cutOffApi(page);
  await page.evaluate(
    (rows) => rows.map((row) => localStorage.removeItem(row)),
    await keptRows(page),
  );
  await page.reload();
  await see(page, "No connection – retry");
  await inspectScreen(page, "today-no-connection");

  await page.unroute(API_CALLS);
  await press(page, "Retry");
  await see(page, "0.6–0.9 m");
  expect(await page.getByText("No connection").count()).toBe(0);
});

test("a spot is asked for once in half an hour, across restarts and refreshes", async () => {
  const spot = sampleSpot();
  const page = await openWithForecast({ spots: [spot] });
  await expect.poll(() => keptRows(page)).toHaveLength(3);
  const asked = [];
  page.on(
    "request",
    (request) =>
      API_CALLS.test(request.url()) &&
      asked.push(new URL(request.url()).searchParams.get("spotId")),
  );

  await page.clock.fastForward("28:00");
  await page.reload();
  await press(page, "Refresh");
  await see(page, "Up to date · Last updated 08:20");
  expect(asked).toEqual([]);

  await page.clock.fastForward("03:00");
  await expect.poll(() => asked.toSorted()).toEqual([spot.id, "home"]);
});

test("a damaged cache row is dropped, and takes nothing else with it", async () => {
  const spot = sampleSpot();
  const page = await openWithForecast({ spots: [spot] });
  await expect.poll(() => keptRows(page)).toHaveLength(3);
  const damaged = (await keptRows(page)).find((row) => row.includes(spot.id));
  await cutOffApi(page);
  await page.evaluate(
    (row) => localStorage.setItem(row, localStorage.getItem(row).slice(0, 900)),
    damaged,
  );
  await page.reload();

  await see(page, "No connection – retry");
  await see(page, "Sand exposed");
  expect(await keptRows(page)).not.toContain(damaged);
  expect(await savedData(page, "spots")).toEqual([spot]);
});
