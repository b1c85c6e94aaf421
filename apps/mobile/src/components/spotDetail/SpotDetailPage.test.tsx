import { act, screen, userEvent } from "@testing-library/react-native";

import { sampleForecast, sampleTide } from "@packages/domain/forecast/test/sampleForecast";
import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";
import { isoTime } from "@packages/domain/time/durations";

import { deleteSpot } from "../../repositories/spotStore";
import { serving } from "../../test/forecastRoutes";
import { openScreen, renderApp } from "../../test/renderApp";

const spot = sampleSpot();

async function openDetail(launch, siteId = spot.id, activity = "surf") {
  await renderApp({ spots: [spot], ...launch });
  await openScreen("SpotDetail", { siteId, activity });
  await screen.findByText(/^Hour by hour/);
}

const press = (name, role = "button") => userEvent.press(screen.getByRole(role, { name }));
const hourRows = () => screen.getAllByLabelText(/^Time \d\d:\d\d/);

test("it shows the failed factor, the tides with their source, and the hours left", async () => {
  const forecast = sampleForecast(({ hour }) => ({
    windSpeedKmh: hour === 9 ? null : 35,
    windDirDeg: 270,
    seaLevelM: sampleTide(hour, 10),
  }));
  await openDetail(serving(forecast));
  expect(screen.getAllByRole("listitem")[0]).toHaveTextContent(/^Wind 35 km\/h W, onshore.*Fails$/);
  for (const text of [
    "Surf · Now",
    "Low 10:00",
    "High 16:00",
    "Tide: La Jolla, 3 km, above MLLW",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText(/open-water wave height/)).toHaveLength(1);
  expect(hourRows()).toHaveLength(16);
  expect(hourRows()[1]).toHaveAccessibleName(/^Time 09:00, No data/);
  expect(hourRows()[15]).toHaveAccessibleName(/^Time 23:00, Dark/);

  await press("Edit");
  expect(screen.getByDisplayValue("North Reef")).toBeOnTheScreen();
});

test("the day that the clocks go forward has 23 rows", async () => {
  const nowMs = Date.parse("2025-03-08T08:20:00-08:00");
  const utcOffsets = [
    { from: isoTime(0), minutes: -480 },
    { from: "2025-03-09T10:00:00.000Z", minutes: -420 },
  ];
  await openDetail(serving(sampleForecast(undefined, { nowMs, utcOffsets }), nowMs));
  await press(/^Sun 9/, "radio");
  expect(hourRows()).toHaveLength(23);
  expect(screen.queryByLabelText(/^Time 02:00/)).toBeNull();
});

test("a point without tides says to move the pin", async () => {
  const forecast = sampleForecast(() => ({ seaLevelM: null }));
  forecast.sources.tide = null;
  await openDetail(serving(forecast));
  expect(screen.getByText("No tide data for this point, move pin offshore")).toBeOnTheScreen();
});

test("the home coast can be read, but not edited or deleted", async () => {
  await openDetail(serving(sampleForecast()), "home", "beach");
  expect(screen.getByRole("heading", { name: "Home coast" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Edit|Delete/ })).toBeNull();
  expect(screen.queryByText(/open-water/)).toBeNull();
});

test("deleting the spot goes back", async () => {
  await openDetail(serving(sampleForecast()));
  await press("Delete");
  await press("Delete spot");
  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("a spot deleted elsewhere leaves a way to its tab", async () => {
  await openDetail(serving(sampleForecast()));
  await act(() => deleteSpot(spot.id));
  expect(screen.getByText("This spot is no longer in your list.")).toBeOnTheScreen();
  await press("Go to Surf");
  expect(screen.getByRole("tab", { name: "Surf", selected: true })).toBeOnTheScreen();
});

test("a later day has reasons of its own", async () => {
  await openDetail(serving(sampleForecast(({ day }) => (day === 1 ? { waveHeightM: 0.1 } : {}))));
  expect(screen.queryByText("Fails")).toBeNull();
  await press(/^Wed 11/, "radio");
  expect(screen.getByText("Tomorrow at 06:00")).toBeOnTheScreen();
  expect(screen.getByText("Fails")).toBeOnTheScreen();
});
