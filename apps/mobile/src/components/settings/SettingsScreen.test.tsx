import { act, screen } from "@testing-library/react-native";

import { sampleForecast } from "@packages/domain/forecast/test/sampleForecast";

import { recordCrash } from "../../reporting/eventLog";
import { serving } from "../../test/forecastRoutes";
import { openScreen, renderApp, savedData } from "../../test/renderApp";
import { fill, press } from "../../test/userSteps";

test("units and favourites are saved at once, but the last favourite stays", async () => {
  await renderApp({ profile: { favourites: ["dive"] } });
  await press("Settings");
  await press("Dive", "checkbox");
  expect(screen.getByText("Choose at least one activity.")).toBeOnTheScreen();
  await press("Surf", "checkbox");
  await press("Feet (ft)", "radio");
  expect(await savedData("profile")).toMatchObject({
    favourites: ["surf", "dive"],
    units: { height: "ft", temp: "C", wind: "kmh" },
  });
});

test("a typed home brings its region with it", async () => {
  await renderApp({ profile: { locationSource: "gps" } });
  await press("Settings");
  await press(/^Home location/);
  await fill({ Latitude: "33.9 S, 18.4 E" });
  await press("Save");
  expect(await screen.findByText("-33.9, 18.4")).toBeOnTheScreen();
  expect(await savedData("profile")).toMatchObject({
    regionId: "south-africa",
    locationSource: "manual",
  });
});

test("each privacy switch stops and erases its own events, which name no spot or place", async () => {
  const crash = () => act(async () => recordCrash(new RangeError("at 32.86, -117.26")));
  const kinds = async () => [...new Set((await savedData("events")).map(({ kind }) => kind))];
  await renderApp();
  await openScreen("SpotForm", { spotId: "secret-id" });
  await crash();
  expect(await kinds()).toEqual(["crash", "usage"]);
  expect(JSON.stringify(await savedData("events"))).not.toMatch(/secret|117\.26/);

  await openScreen("Settings");
  await press("Crash reporting", "switch");
  await crash();
  expect(await kinds()).toEqual(["usage"]);
  await press("Usage reporting", "switch");
  await press("Usage and crash log");
  expect(await kinds()).toEqual([]);
});

test("sample weather is labelled here too, and the tide station's notice is shown in full", async () => {
  const forecast = sampleForecast();
  forecast.sources.weather = { kind: "sample" };
  forecast.sources.tide.credit = "Harbour board, under its own licence";
  await renderApp(serving(forecast));
  await openScreen("Settings");
  expect(await screen.findByText("Harbour board, under its own licence")).toBeOnTheScreen();
  expect(screen.getByText("Sample weather, not a forecast")).toBeOnTheScreen();
});
