import { screen } from "@testing-library/react-native";

import { openScreen, renderApp, savedData } from "../../test/renderApp";
import { press } from "../../test/userSteps";

jest.mock("../spots/SpotsPage", () => ({
  SpotsPage() {
    throw new TypeError("cannot draw");
  },
}));

test("a screen that fails to draw is logged, and the app can be entered again", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp();
  await openScreen("Spots");
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  await press("Try again");
  expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  expect(await savedData("events")).toContainEqual(
    expect.objectContaining({ kind: "crash", error: "TypeError" }),
  );
});
