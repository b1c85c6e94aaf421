import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, cleanupAsync, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking, NativeModules, Platform } from "react-native";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { watchNewSpot } from "../../alerts/alertSync";
import { fakeDeviceServer, refusal } from "../../alerts/test/fakeDeviceServer";
import { phone, tapNotification } from "../../alerts/test/fakePhone";
import { navigationRef } from "../../navigation/routes";
import { changeProfile } from "../../repositories/profileStore";
import { deleteSpot, saveSpot } from "../../repositories/spotStore";
import { fakeServer, openScreen, relaunchApp, renderApp, savedData } from "../../test/renderApp";
import { SUBSCRIBED, storageEntries } from "../../test/seed";

const reef = sampleSpot();
let server: ReturnType<typeof fakeDeviceServer>;

async function openAlerts() {
  server = fakeDeviceServer();
  const seed = { entitlement: SUBSCRIBED, spots: [reef] };
  await renderApp({ ...seed, routes: server.routes, now: "2025-06-10T15:20Z" });
  await openScreen("Alerts");
  await waitFor(() => expect(server.held.entitlement).toEqual(SUBSCRIBED));
}

async function press(role, name) {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

const serverHolds = (prefs) => waitFor(() => expect(server.held.prefs).toMatchObject(prefs));
const switchIs = (name, checked) => screen.findByRole("switch", { name, checked });

async function openWithSwellOn() {
  await openAlerts();
  await press("switch", "Swell alert");
  await serverHolds({ swellThresholdM: 1.2, pushToken: expect.any(String) });
}

async function returnToApp() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

/** iOS keeps the keychain, and Android's backup keeps the file. */
async function reinstall() {
  await cleanupAsync();
  (Platform.OS === "ios" ? phone.files : phone.keychain).clear();
  phone.isAllowed = false;
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storageEntries({}));
  await relaunchApp();
  await openScreen("Alerts");
}

test("a free user is offered the plan, and is not asked for permission", async () => {
  await renderApp();
  await openScreen("Alerts");
  expect(screen.getByRole("button", { name: "See the annual plan" })).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
  expect(phone.timesAsked).toBe(0);
});

test("the first alert asks for permission, and later ones do not", async () => {
  await openAlerts();
  expect(phone.timesAsked).toBe(0);
  await press("switch", "Swell alert");
  await press("button", "Raise the swell threshold");
  await press("switch", "Visibility alert");
  await serverHolds({ swellThresholdM: 1.5, visMinM: 5, spotIds: ["home", reef.id] });
  expect(phone.timesAsked).toBe(1);
});

test("a denial sends no token and links to the settings, until it is lifted there", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openAlerts();
  phone.allows = false;
  await press("switch", "Beach window alert");
  await screen.findByText(/Notifications are off/);
  await serverHolds({ beachWindows: true, pushToken: null });
  await press("button", "Open settings");
  expect(openSettings).toHaveBeenCalled();

  phone.isAllowed = true;
  await returnToApp();
  await serverHolds({ pushToken: expect.any(String) });
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
});

test("the digest's time comes from the platform's picker", async () => {
  await openAlerts();
  const nativeEvent = { timestamp: Date.parse("2001-01-01T07:15Z"), utcOffset: 0 };
  if (Platform.OS === "ios") {
    await act(async () =>
      fireEvent(screen.getByLabelText("Digest time"), "change", { nativeEvent }),
    );
  } else {
    NativeModules.RNCTimePicker.open.mockResolvedValue({ action: "timeSetAction", ...nativeEvent });
    await press("button", "Digest time, 06:30");
  }
  await serverHolds({ digest: false, digestTime: "07:15" });
});

test("a new spot is watched while all the others are", async () => {
  const add = (id) =>
    act(async () => {
      await saveSpot({ ...reef, id, name: id });
      await watchNewSpot(id);
    });
  await openWithSwellOn();
  await press("switch", "Swell alert");
  await add("second");
  await press("switch", "Swell alert");
  await serverHolds({ spotIds: ["home", reef.id, "second"] });
  await press("switch", reef.name);
  await add("third");
  await switchIs("third", false);
  await serverHolds({ spotIds: ["home", "second"] });
});

test("an alert with no spot to watch says so", async () => {
  await openWithSwellOn();
  await press("switch", "Home coast");
  await press("switch", "Visibility alert");
  expect(screen.getByText(/Choose a dive spot/)).toBeOnTheScreen();
  expect(screen.queryByText(/Choose a surf spot/)).toBeNull();
  await serverHolds({ visMinM: 5, spots: [{ id: reef.id }] });
});

test.each([
  ["no connection", {}, "No connection to the server."],
  ["a refusal", { "PUT /alerts": () => refusal(429, "Too many.") }, "Too many."],
])("%s changes nothing", async (_, routes, cause) => {
  await openWithSwellOn();
  fakeServer(routes);
  await press("switch", "Swell alert");
  await screen.findByText(`${cause} Nothing was changed.`);
  await switchIs("Swell alert", true);
  expect((await savedData("alerts")).settings.swellThresholdM).toBe(1.2);
});

test("a change whose reply was lost is undone on the server too", async () => {
  await openWithSwellOn();
  const loseReply = (url, init) => {
    server.routes["PUT /alerts"](url, init);
    throw new TypeError("Network request failed");
  };
  fakeServer({ "PUT /alerts": loseReply });
  await press("switch", "Morning digest");
  await screen.findByText(/Nothing was changed/);
  expect(server.held.prefs.digest).toBe(true);
  // On disk, so that it outlasts the app.
  expect((await savedData("alerts")).acceptedPrefs).toBe("");
  fakeServer(server.routes);
  await relaunchApp();
  await serverHolds({ digest: false });
});

test("a timeout keeps the change as not synced, until the next launch", async () => {
  await openWithSwellOn();
  const stall = (_url, { signal }) =>
    new Promise((_, reject) => signal.addEventListener("abort", reject));
  fakeServer({ "PUT /alerts": stall });
  await press("switch", "Morning digest");
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await screen.findByText("Not synced. The server took too long to answer.");
  await switchIs("Morning digest", true);

  await cleanupAsync();
  fakeServer(server.routes);
  await relaunchApp();
  await serverHolds({ digest: true });
  await openScreen("Alerts");
  await waitFor(() => expect(screen.queryByText(/Not synced/)).toBeNull());
});

test("changes elsewhere in the app follow, and a spot deleted offline follows on retry", async () => {
  await openWithSwellOn();
  const units = { height: "ft", temp: "F", wind: "kn" };
  await act(() => changeProfile({ units, favourites: ["dive"] }));
  await act(() => saveSpot({ ...reef, name: "Renamed" }));
  await serverHolds({ units, favourites: ["dive"] });
  await waitFor(() => expect(server.held.prefs.spots[0].name).toBe("Renamed"));

  fakeServer({});
  await act(() => deleteSpot(reef.id));
  await screen.findByText("Not synced. No connection to the server.");
  expect((await savedData("alerts")).settings.spotIds).toEqual(["home"]);
  fakeServer(server.routes);
  await press("button", "Retry");
  await serverHolds({ spotIds: ["home"] });
});

test("a reinstall sends nothing until it has restored, even if that fails at first", async () => {
  await openWithSwellOn();
  const before = { ...server.held.prefs };
  fakeServer({ ...server.routes, "POST /restore": () => refusal(503) });
  await reinstall();
  await screen.findByText(/Not synced/);
  expect(server.held.prefs).toEqual(before);

  fakeServer(server.routes);
  await press("button", "Retry");
  await switchIs("Swell alert", true);
  await switchIs(reef.name, true);
  await serverHolds({ ...before, pushToken: `local-${server.held.identity.deviceId}` });
  expect(server.held.prefs.pushToken).not.toBe(before.pushToken);
});

test("going on without damaged spots brings the watched ones back from the server", async () => {
  await openWithSwellOn();
  await cleanupAsync();
  await AsyncStorage.setItem("spots", "{");
  fakeServer({});
  await relaunchApp();
  await press("button", "Go on without it");
  await screen.findByRole("heading", { name: "Today" });

  fakeServer(server.routes);
  await relaunchApp();
  await openScreen("Alerts");
  await switchIs(reef.name, true);
  await serverHolds({ swellThresholdM: 1.2, spotIds: ["home", reef.id] });
});

test("a server that has lost its data is told everything again", async () => {
  await openWithSwellOn();
  server = fakeDeviceServer();
  fakeServer(server.routes);
  await returnToApp();
  await serverHolds({ swellThresholdM: 1.2 });
  await waitFor(() => expect(server.held.entitlement).toEqual(SUBSCRIBED));
});

test("an install whose key was restored elsewhere turns its alerts off", async () => {
  await openWithSwellOn();
  const { restoreKey } = server.held.identity;
  server.held.identity.deviceId = "another install";
  await returnToApp();
  await screen.findByText(/restored on another device/);
  await switchIs("Swell alert", false);
  await waitFor(() => expect(server.held.identity.restoreKey).not.toBe(restoreKey));
});

test("Settings deletes the alert data and turns the alerts off", async () => {
  await openWithSwellOn();
  await openScreen("Settings");
  await press("button", /Delete alert data/);
  await press("button", "Delete");
  await screen.findByText("Alert data deleted.");
  expect(server.held.prefs).toBeNull();
  expect((await savedData("alerts")).settings).toBeNull();
});

test("a push that waited on the server says how long", async () => {
  await openWithSwellOn();
  const push = { id: 1, kind: "swell", activity: "surf", title: "Swell alert", body: "Reef." };
  server.held.pushes = [{ ...push, sentAt: "2025-06-09T19:00:00Z" }];
  await returnToApp();
  await waitFor(() => expect(phone.shown[0].content.body).toBe("Sent 20 h ago.\nReef."));
});

test("a push is shown once, and a tap opens its activity, even from a closed app", async () => {
  await openWithSwellOn();
  const words = { title: "Dive visibility alert", body: "The Cove" };
  const sentAt = "2025-06-10T15:20:00Z";
  server.held.pushes = [{ id: 1, sentAt, kind: "visibility", activity: "dive", ...words }];
  await returnToApp();
  await returnToApp();
  await waitFor(() => expect(server.held.pushes).toEqual([]));
  expect(phone.shown).toMatchObject([{ content: words }]);

  await act(async () => tapNotification(phone.shown[0]));
  expect(navigationRef.getRootState().routes).toHaveLength(1);
  expect(navigationRef.getCurrentRoute().name).toBe("dive");

  await cleanupAsync();
  tapNotification(phone.shown[0]);
  await relaunchApp();
  await screen.findByRole("tab", { name: "Dive", selected: true });
});
