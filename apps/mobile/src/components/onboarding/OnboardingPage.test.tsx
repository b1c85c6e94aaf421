import { act, fireEvent, screen } from "@testing-library/react-native";
import Constants from "expo-constants";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { renderApp, savedData } from "../../test/renderApp";
import { fill, press } from "../../test/userSteps";
import { MAP_TEST_IDS } from "../../testing/mapTestIds";

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock("expo-location", () => ({
  Accuracy: { Low: 2 },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockReset();
  jest.mocked(Location.getCurrentPositionAsync).mockReset();
  Constants.expoConfig.extra = {};
});

async function locate(granted, fix?) {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.getCurrentPositionAsync.mockReturnValue(fix ? { coords: fix } : new Promise(() => {}));
  await renderApp({ profile: null, now: "2025-06-10T12:00:00Z" });
  await press("Get started");
  await press("Use my location");
}

async function setManually() {
  await renderApp({ profile: null });
  await press("Get started");
  await press("Set manually");
}

test("a granted location becomes a rough home, with that region's units", async () => {
  await locate(true, { latitude: 37.77493, longitude: -122.41942 });
  await press("Continue");
  await press("Fish", "checkbox");
  await press("Surf", "checkbox");
  await press("Continue");
  await press("Finish");
  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(await savedData("profile")).toMatchObject({
    homeLat: 37.77,
    homeLon: -122.42,
    regionId: "norcal",
    locationSource: "gps",
    favourites: ["surf", "fish"],
    units: { height: "ft", temp: "F", wind: "kn" },
  });
});

test("a fix that comes late does not replace a home set by hand", async () => {
  let giveFix = null;
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockReturnValue(
    new Promise((resolve) => {
      giveFix = resolve;
    }),
  );
  await renderApp({ profile: null });
  for (const step of ["Get started", "Use my location", "Set manually"]) await press(step);
  await fill({ Latitude: "38.7", Longitude: "-9.4" });
  await act(async () => giveFix({ coords: { latitude: 37.77, longitude: -122.42 } }));
  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("38.7");
});

test("a denied location leads to the manual path", async () => {
  await locate(false);
  expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Latitude")).toBeOnTheScreen();
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a fix that never comes leads to the manual path", async () => {
  await locate(true);
  await act(() => jest.advanceTimersByTimeAsync(15_000));
  expect(await screen.findByText(/could not be found/)).toBeOnTheScreen();
});

test("a location far inland cannot go on", async () => {
  await locate(true, { latitude: 39.74, longitude: -104.99 });
  expect(await screen.findByText(/^Outside supported coast/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
});

test("bad coordinates are named at their fields, and going back keeps good ones", async () => {
  await setManually();
  await fill({ Latitude: "44,5 W" });
  await press("Continue");
  expect(screen.getByText(/^Latitude is N or S/)).toBeOnTheScreen();
  expect(screen.getByText("Enter a longitude.")).toBeOnTheScreen();

  await fill({ Latitude: "-23,13", Longitude: "44,5 W" });
  await press("Continue");
  await press("Back");
  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("-23,13");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("without a key for this platform, the coastline is drawn", async () => {
  Constants.expoConfig.extra = { googleMaps: { ios: true, android: true, [Platform.OS]: false } };
  await setManually();
  await press("Choose a region");
  await fill({ "Search regions": "sao paulo" });
  await press(/^Rio/);
  expect(screen.getByText("© OpenStreetMap contributors")).toBeOnTheScreen();
  expect(screen.queryByTestId(MAP_TEST_IDS.google)).toBeNull();
  await fill({ Latitude: "-23", Longitude: "-43.3" });
  expect(screen.getByTestId(MAP_TEST_IDS.pin)).toBeOnTheScreen();
});

test("with a key, a tap or a drag on Google's map moves the pin", async () => {
  Constants.expoConfig.extra = { googleMaps: { [Platform.OS]: true } };
  await setManually();
  await press("Choose a region");
  await press("Hawaii");
  const at = (latitude) => ({ nativeEvent: { coordinate: { latitude, longitude: -158.05 } } });

  fireEvent.press(screen.getByTestId(MAP_TEST_IDS.google), at(21.66512));
  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("21.6651");
  fireEvent(screen.getByTestId(MAP_TEST_IDS.pin), "dragEnd", at(21.6));
  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("21.6");
  expect(screen.queryByText("© OpenStreetMap contributors")).toBeNull();
});
