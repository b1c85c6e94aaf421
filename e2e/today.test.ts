import { expect, test } from "vitest";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { todayIds } from "../apps/mobile/src/testing/todayIds";
import { inspectScreen } from "./helpers/inspectScreen";
import { openApp, press, see } from "./helpers/openApp";
import { writeStandIn } from "./helpers/standIn";
import { startTestServer } from "./setup/server";

const IMPERIAL = { units: { height: "ft", temp: "F", wind: "kn" } };
/** From 08:00 on Tuesday to 09:00 on Thursday. */
const HOURS_TO_THURSDAY_NINE = 49;

const cardText = (page, activity) =>
  expect.poll(() =>
    page
      .getByTestId(todayIds.card(activity))
      .innerText()
      .then((text) => text.replace(/\s+/g, " ")),
  );

async function openToday(changesAt, launch = {}, now = undefined) {
  const server = await startTestServer({
    FORECAST_SOURCE: await writeStandIn(changesAt, now),
    FIXED_NOW: now,
  });
  return openApp(server, { profile: IMPERIAL, ...launch });
}

test("acceptance check 4: 0.8 m of surf reads 2–3 ft on Today", async () => {
  const page = await openToday(() => ({ waveHeightM: 0.8 }), { spots: [sampleSpot()] });
  await cardText(page, "surf").toMatch(/North Reef\s+Good\s+2–3 ft/);
});

test("acceptance check 5: two poor days, and the card names the first good hour of the third", async () => {
  const page = await openToday((hours) => ({
    waveHeightM: hours < HOURS_TO_THURSDAY_NINE ? 0.1 : 1.2,
  }));
  await cardText(page, "surf").toMatch(/Not worth it.*Improves around Thu 09:00/s);
});

test("a morning's cards say until when and why, and lead to their tabs", async () => {
  const spots = [sampleSpot(), sampleSpot({ activity: "dive", name: "The Cove" })];
  const page = await openToday(
    (hours) => ({
      waveHeightM: 1.05,
      swellPeriodS: 11,
      weatherCode: hours === -20 ? 63 : 0,
      ...(hours >= 3 && hours < 9 && { windSpeedKmh: hours < 6 ? 32 : 43, windDirDeg: 275 }),
      seaLevelM: 0.9 + 0.8 * Math.cos((hours + 1) / 2),
    }),
    { spots },
  );
  await cardText(page, "surf").toContain("Until 11:00, then the wind blows it out");
  await cardText(page, "beach").toContain("Tide is over the sand. Improves around 09:00");
  await cardText(page, "dive").toContain("Rain yesterday clouds the water");
  await see(page, "Sample weather, not a forecast");
  await inspectScreen(page, "today");

  await press(page, /^Beach reasons/);
  await cardText(page, "beach").toMatch(
    /Tide 5\.3 ft\s+Covered above about 4\.\d ft, an estimate from mean high water\s+Fails/,
  );
  await inspectScreen(page, "today-why");

  await press(page, /Dive, The Cove: Marginal\./);
  await expect.poll(() => page.getByRole("tab", { selected: true }).innerText()).toBe("Dive");
});

test("a stormy night shows tomorrow's hazards, in the coast's time whatever the phone's", async () => {
  const page = await openToday(
    (hours) => ({
      seaTempC: null,
      ...(hours < 20 && { waveHeightM: 4.4, windSpeedKmh: 57, windDirDeg: 280 }),
    }),
    {
      browser: { timezoneId: "Asia/Tokyo" },
      spots: [sampleSpot({ name: "The long left behind the old harbor mole" })],
    },
    "2025-06-11T04:35:00Z",
  );
  await see(page, "Southern California · Tue 21:35");
  await cardText(page, "surf").toContain(
    "Tomorrow 05:00 · Unsafe: big waves, strong wind. Improves around tomorrow 17:00",
  );
  await inspectScreen(page, "today-night");
});

test("Today moves on with the clock", async () => {
  const page = await openToday((hours) => ({ waveHeightM: hours < 1 ? 1 : 0.1 }));
  await cardText(page, "surf").toMatch(/Good.*Until 09:00, then the sea goes flat/s);
  await page.clock.fastForward("41:00");
  await see(page, "Tue 09:01");
  await cardText(page, "surf").toMatch(/Not worth it.*Not in the next 3 days/s);
});

test("a home up an estuary is told how far its open shore is", async () => {
  const profile = { homeLat: 51.34, homeLon: -2.98, regionId: "uk-southwest" };
  const page = await openToday(undefined, { profile });
  await see(page, /Verdicts and tides are for an open shore \d+ km \w+ of home/);
  await inspectScreen(page, "today-far-coast");
});
