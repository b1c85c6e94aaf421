import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, userEvent } from "@testing-library/react-native";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { openScreen, relaunchApp, renderApp, savedData } from "../test/renderApp";
import { stored } from "../test/seed";
import version1 from "../test/storedVersion1.json";
import { saveSpot } from "./spotStore";

// The sample is never edited: a later version has to migrate it.
test("data saved by version 1 opens", async () => {
  const entries = Object.entries(version1).map(([key, value]) => [key, JSON.stringify(value)]);
  await renderApp({ storage: Object.fromEntries(entries), now: "2025-06-10T12:00:00Z" });
  expect(await screen.findByLabelText(/^Surf, Guincho: Good. 1.2–1.5 m, 13 s W/)).toBeOnTheScreen();
  await openScreen("Alerts");
  expect(screen.getByText("1.5 m")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Guincho" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Morning digest" })).toBeChecked();
  await openScreen("Spots");
  expect(screen.getByRole("button", { name: "Edit Guincho" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Edit São João" })).toBeOnTheScreen();
  await openScreen("Settings");
  expect(screen.getByText("38.72, -9.14")).toBeOnTheScreen();
  expect(screen.getByText(/^Subscribed until .* 2026$/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Usage reporting" })).not.toBeChecked();
  await openScreen("EventLog");
  expect(screen.getByText("TypeError on Spots")).toBeOnTheScreen();
});

test.each([
  ["cut short", '{"version":1,"data":[{"id', /is damaged/],
  ["of the wrong shape", stored([{ name: "Reef" }]), /is damaged/],
  ["from a newer version", '{"version":2,"data":{}}', /newer version/],
])(
  "spots that are %s stay untouched until the user goes on without them",
  async (_, text, cause) => {
    await renderApp({ storage: { spots: text } });
    expect(screen.getByText(cause)).toBeOnTheScreen();
    await act(async () => expect(await saveSpot(sampleSpot())).toBe(false));
    expect(await AsyncStorage.getItem("spots")).toBe(text);

    await userEvent.press(screen.getByRole("button", { name: "Go on without it" }));
    expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
    expect(await AsyncStorage.getItem("spots.unreadable")).toBe(text);
  },
);

test("spots that the device will not hand over cannot be given up, and open once it does", async () => {
  await renderApp({ spots: [sampleSpot()] });
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation((key) =>
    key === "spots" ? Promise.reject(new Error("locked")) : getItem(key),
  );
  await relaunchApp();
  AsyncStorage.getItem.mockImplementation(getItem);
  expect(screen.queryByRole("button", { name: "Go on without it" })).toBeNull();

  await userEvent.press(screen.getByRole("button", { name: "Try again" }));
  await screen.findByRole("heading", { name: "Today" });
  expect(await savedData("spots")).toHaveLength(1);
});

test("a damaged log is dropped without a question", async () => {
  await renderApp({ storage: { events: "{" } });
  expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("changes made at the same moment are all kept", async () => {
  await renderApp();
  const spots = ["A", "B", "C"].map((name) => sampleSpot({ name }));
  await act(() => Promise.all(spots.map(saveSpot)));
  expect(await savedData("spots")).toEqual(spots);
});
