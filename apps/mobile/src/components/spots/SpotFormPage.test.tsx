import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { sampleSpot } from "@packages/domain/spot/test/sampleSpot";

import { openScreen, renderApp, savedData } from "../../test/renderApp";
import { fill, press } from "../../test/userSteps";

const FACING = "Facing direction (°)";
const PLACE = { Latitude: "32.85", Longitude: "-117.27" };

/** Faces west south of 33°, south north of it, and is far from open water north of 34°. */
function coastAt({ searchParams }) {
  const lat = Number(searchParams.get("lat"));
  return {
    lat,
    lon: -117.27,
    facingDeg: lat < 33 ? 270 : 180,
    regionId: "socal",
    distanceKm: lat < 34 ? 0.1 : 12,
    meanHighWaterM: 1.43,
    meanLowWaterM: 0.27,
    tideAtPoint: lat < 34 ? { meanHighWaterM: 1.43, meanLowWaterM: 0.27 } : null,
  };
}

async function openForm(spots = [], params?) {
  await renderApp({ spots, routes: { "GET /coast": coastAt } });
  await openScreen("Spots");
  await openScreen("SpotForm", params);
}

test("every error is shown at once, and goes when it is put right", async () => {
  await openForm([sampleSpot({ name: "The Cove", activity: "beach" })], { activity: "beach" });
  await fill({ Name: " the COVE ", Latitude: "40", Longitude: "-100", [FACING]: "360" });
  await press("Save");
  expect(screen.getByText(/already have a spot of this name/)).toBeOnTheScreen();
  expect(screen.getByText(/^Outside supported coast/)).toBeOnTheScreen();
  expect(screen.getByText("Use whole degrees from 0 to 359.")).toBeOnTheScreen();
  expect(screen.getByText("A beach needs its accessible tide maximum.")).toBeOnTheScreen();

  await press("Dive", "radio");
  await fill({ ...PLACE, [FACING]: "0" });
  expect(screen.queryAllByRole("alert")).toEqual([]);
  await press("Save");
  expect(await screen.findByRole("button", { name: "Edit the COVE" })).toBeOnTheScreen();
});

test("a pin with no salt water near it is told so before it is saved", async () => {
  await openForm();
  await fill({ Latitude: "34.1", Longitude: "-118" });
  expect(await screen.findByText(/move pin offshore/)).toBeOnTheScreen();
});

test("the facing follows the pin until the user types one", async () => {
  await openForm();
  await fill(PLACE);
  await screen.findByDisplayValue("270");
  await fill({ Latitude: "34.5" });
  await screen.findByText(/nearest open shore is 12 km away/);
  expect(screen.getByLabelText(FACING)).toHaveDisplayValue("");

  await fill({ [FACING]: "200", Latitude: "33.5" });
  await screen.findByText("Use the suggested 180°");
  expect(screen.getByLabelText(FACING)).toHaveDisplayValue("200");
  await press("Use the suggested 180°");
  expect(screen.getByLabelText(FACING)).toHaveDisplayValue("180");
});

test("editing changes only what was edited", async () => {
  const spots = [sampleSpot({ facingDeg: 300 }), sampleSpot({ name: "Pier" })];
  await openForm(spots, { spotId: spots[0].id });
  await screen.findByText("Use the suggested 270°");
  await fill({ Name: "NORTH REEF" });
  await press("Save");
  await screen.findByRole("heading", { name: "Spots" });
  expect(await savedData("spots")).toEqual([{ ...spots[0], name: "NORTH REEF" }, spots[1]]);
});

test("a failed save is shown, and keeps the form as it was", async () => {
  await openForm();
  await fill({ Name: "Reef", ...PLACE, [FACING]: "270" });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
  await press("Save");
  expect(await screen.findByText(/was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Reef");

  await press("Save");
  expect(await screen.findByRole("button", { name: "Edit Reef" })).toBeOnTheScreen();
  expect(screen.queryByText(/was not saved/)).toBeNull();
});

test("going back asks before it drops typed text", async () => {
  await openForm();
  await fill({ Name: "Reef" });
  await press("Back");
  await press("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Reef");
  await press("Back");
  await press("Discard");
  expect(await screen.findByText("Add your first spot")).toBeOnTheScreen();
});

test("a full list takes no more until a spot is deleted, which is confirmed first", async () => {
  await renderApp({
    spots: Array.from({ length: 50 }, (_, n) => sampleSpot({ name: `Spot ${n}` })),
  });
  await openScreen("Spots");
  expect(screen.queryByText("Add spot")).toBeNull();
  await press("Delete Spot 7");
  await press("Cancel");
  expect(await savedData("spots")).toHaveLength(50);
  await press("Delete Spot 7");
  await press("Delete spot");
  expect(await screen.findByText("Add spot")).toBeOnTheScreen();
  expect(await savedData("spots")).toHaveLength(49);
});
