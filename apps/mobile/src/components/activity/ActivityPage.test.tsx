import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import {
  sampleForecast,
  sampleTide,
  TUESDAY_MORNING,
} from "@packages/domain/forecast/test/sampleForecast";
import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";
import { isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import { entitlementStore } from "../../repositories/entitlementStore";
import { serving } from "../../test/forecastRoutes";
import { openScreen, renderApp } from "../../test/renderApp";
import { SUBSCRIBED } from "../../test/seed";
import { activityIds } from "../../testing/activityIds";

async function openTab(activity, launch) {
  const app = await renderApp(launch);
  await openScreen("Tabs", { screen: activity });
  await screen.findByText(/^Hour by hour/);
  return app;
}

const press = (name, role = "button") => userEvent.press(screen.getByRole(role, { name }));
const charts = () => screen.getByTestId(activityIds.charts);
const cardOf = ({ id }) => screen.getByTestId(activityIds.site(id));
const cards = () => screen.getAllByTestId(/^activity\.site\./);

test("with no spots a tab shows the home coast, and offers to add one", async () => {
  await openTab("surf", serving(sampleForecast()));
  expect(cardOf({ id: "home" })).toHaveTextContent(/Home coast100GoodAt 08:000.9–1.2 m/);
  expect(screen.queryByRole("button", { name: "Change spot" })).toBeNull();
  await press("Add a surf spot");
  expect(screen.getByRole("radio", { name: "Surf", checked: true })).toBeOnTheScreen();
});

test("the charts are for the best spot until another is picked", async () => {
  const spots = [sampleSpot({ name: "Flat Bay" }), sampleSpot()];
  const forecastFor = (id) =>
    sampleForecast(() => (id === spots[0].id ? { waveHeightM: 0.1 } : {}));
  await openTab("surf", { ...serving(forecastFor), spots });
  expect(cards()[0]).toHaveTextContent(/^North Reef/);
  expect(cardOf(spots[0])).toHaveTextContent(/Not worth it.*The sea is flat/);
  expect(screen.getByRole("heading", { name: "North Reef" })).toBeOnTheScreen();

  await press("Change spot");
  await press("Flat Bay", "radio");
  expect(screen.getByRole("heading", { name: "Flat Bay" })).toBeOnTheScreen();
  expect(charts()).toHaveTextContent(/Waves0.0–0.3 m/);
});

test("a long list is cut short, and a spot without a forecast is still in it", async () => {
  const spots = Array.from({ length: 18 }, (_, index) => sampleSpot({ name: `Reef ${index}` }));
  const forecastFor = (id) =>
    id === spots[0].id ? new Response("", { status: 500 }) : sampleForecast();
  await openTab("surf", { ...serving(forecastFor), spots });
  await waitFor(() => expect(cardOf(spots[0])).toHaveTextContent(/No data/));
  expect(cards()).toHaveLength(6);
  await press("Show more (12 left)");
  await press("Show more (2 left)");
  expect(cards()).toHaveLength(18);
  await press(/^Wed 11/, "radio");
  expect(cards()).toHaveLength(6);
});

test("a spot's card opens its detail on the chosen day", async () => {
  await openTab("surf", serving(sampleForecast()));
  await press(/^Thu 12/, "radio");
  await userEvent.press(cardOf({ id: "home" }));
  expect(screen.getByRole("heading", { name: "Tide on Thu 12" })).toBeOnTheScreen();
});

test("a spot on another coast is listed apart, and does not score the days at home", async () => {
  const spots = [sampleSpot({ name: "Ocean Beach", lat: 37.76, lon: -122.51, regionId: "norcal" })];
  const forecastFor = (id) => sampleForecast(() => (id === "home" ? { waveHeightM: 0.1 } : {}));
  await openTab("surf", { ...serving(forecastFor), spots });
  await screen.findByRole("heading", { name: "Far from home, in local time" });
  await screen.findByRole("heading", { name: "Home coast" });
  expect(screen.getByRole("radio", { name: /^Wed 11.*Not worth it/ })).toBeOnTheScreen();
  expect(cardOf(spots[0])).toHaveTextContent(/Good/);
});

test("a good day ahead names its unsafe hours", async () => {
  const gale = ({ day, hour }) => (day === 1 && hour >= 7 && hour < 11 ? { windSpeedKmh: 55 } : {});
  await openTab("surf", serving(sampleForecast(gale)));
  await press(/^Wed 11/, "radio");
  expect(cardOf({ id: "home" })).toHaveTextContent(/Good.*07:00–11:00 · Unsafe: strong wind/);
});

test("a missing reading is not reported as bad fishing", async () => {
  await openTab(
    "fish",
    serving(sampleForecast(({ hour }) => ({ seaTempC: null, seaLevelM: sampleTide(hour, 9) }))),
  );
  expect(screen.getByText("Too little data to find a window today.")).toBeOnTheScreen();
});

test("a good afternoon does not hide a hazard now", async () => {
  const forecast = sampleForecast(({ day, hour }) =>
    day === 0 && hour < 12 ? { weatherCode: 95 } : {},
  );
  await openTab("surf", serving(forecast));
  expect(cardOf({ id: "home" })).toHaveTextContent(
    /GoodAt 13:00.*08:00–\d\d:00 · Unsafe: thunderstorms/,
  );
});

test("after dark the tab opens on tomorrow", async () => {
  await openTab("surf", serving(sampleForecast(), Date.parse("2025-06-10T21:30:00-07:00")));
  expect(screen.getByRole("radio", { name: "Today, Over" })).not.toBeChecked();
  expect(screen.getByRole("radio", { name: /^Wed 11, Good/ })).toBeChecked();
  expect(screen.getByText("Now · Dark")).toBeOnTheScreen();
});

test("a scrub reads each of a 25-hour day's hours, and a gap reads as no data", async () => {
  const nowMs = Date.parse("2025-11-02T08:20:00-08:00");
  const utcOffsets = [
    { from: isoTime(0), minutes: -420 },
    { from: "2025-11-02T09:00:00.000Z", minutes: -480 },
  ];
  const forecast = sampleForecast(({ hour }) => (hour === 23 ? "absent" : {}), {
    nowMs,
    utcOffsets,
  });
  await openTab("surf", serving(forecast, nowMs));
  fireEvent(charts(), "layout", { nativeEvent: { layout: { width: 250 } } });
  await act(() => jest.advanceTimersByTimeAsync(0));
  const scrubTo = (slot) =>
    act(() => {
      const x = 10 * slot + 5;
      fireGestureHandler(getByGestureTestId(activityIds.scrub), [{ x }, { x }, { x }]);
    });

  scrubTo(1);
  expect(screen.getByText("01:00")).toBeOnTheScreen();
  await press("Later hour");
  expect(screen.getByText("01:00")).toBeOnTheScreen();
  await press("Later hour");
  expect(screen.getByText("02:00")).toBeOnTheScreen();
  scrubTo(24);
  expect(screen.getByText("23:00")).toBeOnTheScreen();
  expect(charts()).toHaveTextContent(/WavesNo data.*WindNo data/);
  expect(screen.getByRole("button", { name: "Later hour" })).toBeDisabled();
});

test("Beach ranks the 7 best of ten days, and only three once the plan lapses", async () => {
  const forecast = sampleForecast(({ day, hour }) => ({
    seaLevelM: sampleTide(hour, 13),
    windSpeedKmh: day === 5 ? 5 : 28,
  }));
  await openTab("beach", { ...serving(forecast), entitlement: SUBSCRIBED });
  const ranking = () => screen.getAllByText(/^\d\. /).map(({ children }) => children.join(""));
  expect(ranking()).toHaveLength(7);
  expect(ranking()[0]).toBe("1. Sun 15");
  expect(screen.getByText("Low 13:00, 0.0 m")).toBeOnTheScreen();
  expect(screen.getByText("10:12–15:49")).toBeOnTheScreen();

  await press(/^Sun 15/, "radio");
  await act(() => entitlementStore.update(() => ({ ...SUBSCRIBED, active: false })));
  expect(ranking()).toEqual(["1. Today", "2. Tomorrow", "3. Thu 12"]);
  expect(screen.getByRole("button", { name: "Sun 15, Locked" })).toHaveTextContent("Sun 15Locked");
  expect(screen.getByRole("radio", { name: /^Today/ })).toBeChecked();
});

test("a dive site's card has visibility now and ahead, and a recommendation", async () => {
  const forecast = sampleForecast(({ day }) => ({ waveHeightM: day === 1 ? 2.5 : 0.5 }));
  await openTab("dive", serving(forecast));
  const card = () => cardOf({ id: "home" });
  expect(card()).toHaveTextContent(
    /Clear enough to dive 08:00–19:45Now7–12 mTomorrow · Unsafe2–4 m/,
  );
  await press(/^Wed 11/, "radio");
  expect(card()).toHaveTextContent(/Unsafe: big wavesStay out of the water/);
});

test("Fish shows windows, the moon, and catches by count, weight or both", async () => {
  const forecast = sampleForecast(({ hour }) => ({ seaLevelM: hour % 2 }));
  const landing = { regionId: "socal", date: "2025-06-09", port: "Point Loma" };
  forecast.sources.landings = true;
  forecast.catches = [
    { ...landing, species: "Yellowtail", count: 42, quantityKg: 100 },
    { ...landing, species: "Bass", count: 7, quantityKg: null },
    { ...landing, species: "Tuna", count: null, quantityKg: 10, date: "2025-06-01" },
  ];
  const profile = { units: { height: "ft", temp: "F", wind: "kn" } };
  await openTab("fish", { ...serving(forecast), profile });
  for (const text of ["08:00–00:00", "Full moon", "42 landed · 220.5 lb", "7 landed", "22 lb"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByText("Sun 1 Jun · Point Loma")).toBeOnTheScreen();
});

test.each([
  [false, "This region has no landings feed."],
  [true, "No catches reported in the last 14 days."],
])("Fish explains an empty catch list (feed: %s)", async (hasFeed, message) => {
  const forecast = sampleForecast();
  forecast.sources.landings = hasFeed;
  await openTab("fish", serving(forecast));
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test.each(["beach", "fish"])("without tides, %s says to move the pin", async (activity) => {
  await openTab(activity, serving(sampleForecast(() => ({ seaLevelM: null }))));
  expect(screen.getByText("No tide data for this point, move pin offshore")).toBeOnTheScreen();
  expect(screen.queryByText(/Try another day/)).toBeNull();
});

test("a pull fetches a new forecast only once half an hour has passed", async () => {
  let waveHeightM = 1;
  await openTab(
    "surf",
    serving(() => sampleForecast(() => ({ waveHeightM }))),
  );
  const pull = () => act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  waveHeightM = 2;

  await pull();
  expect(await screen.findByText(/^Up to date/)).toBeOnTheScreen();
  expect(charts()).toHaveTextContent(/0.9–1.2 m/);

  jest.setSystemTime(Date.now() + 31 * MINUTE_MS);
  await pull();
  await waitFor(() => expect(charts()).toHaveTextContent(/1.8–2.1 m/));
});

test("with no connection and nothing saved, a tab offers a retry", async () => {
  await renderApp({ spots: [sampleSpot()], now: isoTime(TUESDAY_MORNING) });
  await openScreen("Tabs", { screen: "surf" });
  expect(await screen.findByText("No connection – retry")).toBeOnTheScreen();
  expect(cards()[0]).toHaveTextContent(/North ReefNo data/);
});
