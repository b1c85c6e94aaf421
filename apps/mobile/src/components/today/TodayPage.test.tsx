import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { AppState, RefreshControl } from "react-native";

import { NO_WEATHER } from "@packages/domain/forecast/forecast";
import {
  SAMPLE_COAST,
  sampleForecast,
  sampleTide,
  TUESDAY_MORNING,
} from "@packages/domain/forecast/test/sampleForecast";
import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";
import { HOUR_MS, isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import { changeProfile } from "../../repositories/profileStore";
import { saveSpot } from "../../repositories/spotStore";
import { serving } from "../../test/forecastRoutes";
import { fakeServer, relaunchApp, renderApp } from "../../test/renderApp";
import { todayIds } from "../../testing/todayIds";

const SURFER = { favourites: ["surf"] };

const card = async (activity) => within(await screen.findByTestId(todayIds.card(activity)));
const forecastCalls = (fetch) =>
  fetch.mock.calls.filter(([url]) => String(url).includes("/forecast"));
const pullToRefresh = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

function from(weather, changes) {
  const forecast = sampleForecast(changes);
  return { ...forecast, sources: { ...forecast.sources, weather } };
}

/** As if the app had slept: the clock jumps, and no timer has run. */
async function returnAfter(ms) {
  jest.setSystemTime(Date.now() + ms);
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === "change") listener("active");
    }
  });
}

beforeEach(() => AppState.addEventListener.mockClear());

test("each favourite has a card that is heard as one sentence, above the tide and the sources", async () => {
  const forecast = sampleForecast(({ hour }) => ({ seaLevelM: sampleTide(hour, 11) }));
  forecast.sources.buoys = [
    {
      station: "46225",
      observedAt: isoTime(TUESDAY_MORNING - 24 * MINUTE_MS),
      distanceKm: 9,
      measures: ["waves"],
    },
  ];
  await renderApp({ ...serving(forecast), profile: { favourites: ["beach", "surf"] } });

  await screen.findByRole("button", {
    name: "Surf, Home coast: Good. 0.9–1.2 m, 15 s W, 6 km/h offshore. All day.",
  });
  expect(screen.getAllByTestId(/^today\.card/).map(({ props }) => props.testID)).toEqual([
    todayIds.card("surf"),
    todayIds.card("beach"),
  ]);
  expect(screen.getByText("0.8 m and falling")).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Tide chart\. High 05:00, 2\.0 m\. Low 11:00, 0\.0 m/),
  ).toBeOnTheScreen();
  expect(screen.getByText("GFS forecast from today 03:20")).toBeOnTheScreen();
  expect(screen.getByText("Waves from buoy 46225, 24 min ago")).toBeOnTheScreen();
  expect(screen.getByText("Tide: La Jolla, 3 km, above MLLW")).toBeOnTheScreen();
});

test("the best spot near home answers, and its reason opens to every factor", async () => {
  const spots = [
    sampleSpot({ name: "Lee side", facingDeg: 90 }),
    sampleSpot({ name: "The Point" }),
  ];
  await renderApp({
    ...serving(sampleForecast(() => ({ swellPeriodS: 5 }))),
    profile: SURFER,
    spots,
  });

  await screen.findByText("The Point");
  fireEvent.press(screen.getByRole("button", { name: /^Surf reasons: Short, choppy waves/ }));
  const surf = await card("surf");
  expect(surf.getByText("Holds it back")).toBeOnTheScreen();
  expect(surf.getAllByText("OK")).toHaveLength(4);
});

test("an old run is stale even when just fetched, and a screen reader is told", async () => {
  const runAt = isoTime(TUESDAY_MORNING - 25 * HOUR_MS);
  await renderApp({ ...serving(from({ kind: "model", name: "GFS", runAt })), profile: SURFER });
  await screen.findByRole("button", { name: /^Stale · Forecast from Mon 07:20\. Surf/ });
});

test("a forecast in preparation says so, and is asked for again within minutes", async () => {
  let forecast = from({ kind: "preparing" }, () => NO_WEATHER);
  await renderApp({ ...serving(() => forecast), profile: SURFER });
  await screen.findAllByText("The forecast is being prepared");
  expect((await card("surf")).getByText("No data")).toBeOnTheScreen();

  forecast = sampleForecast();
  await returnAfter(MINUTE_MS);
  await (await card("surf")).findByText("Good");
});

test("while it is in preparation, one spot asks each minute for all of them", async () => {
  let forecast = from({ kind: "preparing" }, () => NO_WEATHER);
  const spots = ["A", "B", "C"].map((name) => sampleSpot({ name }));
  const { fetch } = await renderApp({ ...serving(() => forecast), profile: SURFER, spots });
  await (await card("surf")).findByText("No data");
  fetch.mockClear();
  await returnAfter(MINUTE_MS);
  expect(forecastCalls(fetch)).toHaveLength(1);

  forecast = sampleForecast();
  await returnAfter(MINUTE_MS);
  await waitFor(() => expect(screen.queryByText("The forecast is being prepared")).toBeNull());
  expect(forecastCalls(fetch)).toHaveLength(5);
});

test("a home coast far from home says where it is", async () => {
  const { now, routes } = serving(sampleForecast());
  const coast = { ...SAMPLE_COAST, lat: 32.25, distanceKm: 68.2 };
  await renderApp({ now, routes: { ...routes, "GET /coast": () => coast }, profile: SURFER });
  expect(await screen.findByText(/open shore 68 km S of home/)).toBeOnTheScreen();
});

test("coming back to the app moves Today on, and renews a forecast that is due", async () => {
  const fading = sampleForecast(({ hour }) => ({ waveHeightM: hour < 10 ? 1 : 0.1 }));
  const { fetch } = await renderApp({ ...serving(fading), profile: SURFER });
  await (await card("surf")).findByText("Good");

  await returnAfter(2 * HOUR_MS);
  await (await card("surf")).findByText("Not worth it");
  expect(forecastCalls(fetch)).toHaveLength(2);
});

test("pulling to refresh within half an hour asks nothing, even after a restart", async () => {
  const { fetch } = await renderApp({ ...serving(sampleForecast()), profile: SURFER });
  await card("surf");
  await relaunchApp();
  await card("surf");
  await pullToRefresh();
  expect(screen.getByText("Up to date · Last updated 08:20")).toBeOnTheScreen();
  expect(forecastCalls(fetch)).toHaveLength(1);
});

test.each([
  ["a refusal", () => new Response("{}", { status: 500 })],
  ["a sign-in page", () => new Response("<html>")],
  ["an impossible reading", () => sampleForecast(() => ({ waveHeightM: -1 }))],
  ["a server that has lost its forecast", () => from({ kind: "preparing" }, () => NO_WEATHER)],
])("%s leaves the saved forecast whole, with its age", async (_, reply) => {
  await renderApp({ ...serving(sampleForecast()), profile: SURFER });
  await card("surf");
  fakeServer({ "GET /forecast": reply });
  await returnAfter(HOUR_MS);
  await screen.findByText("Last updated 08:20");

  await relaunchApp();
  await (await card("surf")).findByText("Good");
});

test("a moved pin's forecast is dropped, even offline", async () => {
  const spot = sampleSpot();
  await renderApp({ ...serving(sampleForecast()), profile: SURFER, spots: [spot] });
  await screen.findByText("North Reef");
  fakeServer({});
  await act(() => saveSpot({ ...spot, lat: 32.9 }));

  await screen.findByText("No connection – retry");
  expect(screen.queryByText("Good")).toBeNull();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(spot.id))).toEqual([]);
});

test("a home that is moved without a connection keeps its spots' cards", async () => {
  await renderApp({ ...serving(sampleForecast()), profile: SURFER, spots: [sampleSpot()] });
  await (await card("surf")).findByText("Good");
  fakeServer({});
  await act(() => changeProfile({ homeLat: 32.9 }));
  await screen.findByText("No connection – retry");
  await (await card("surf")).findByText("Good");
});
