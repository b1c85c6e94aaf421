import { act, screen } from "@testing-library/react-native";

import { openScreen, renderApp, savedData } from "../../test/renderApp";
import { SUBSCRIBED } from "../../test/seed";
import { press } from "../../test/userSteps";

const now = "2025-06-10T12:00:00Z";

test("Buy grants a year and returns to where the user was", async () => {
  await renderApp({ now });
  await openScreen("Spots");
  await openScreen("Upgrade");
  expect(await screen.findByText(/^Sandbox purchase/)).toBeOnTheScreen();
  await press("Buy");
  expect(await screen.findByRole("heading", { name: "Spots" })).toBeOnTheScreen();
  expect(await savedData("entitlement")).toMatchObject({
    active: true,
    expiresAt: expect.stringMatching(/^2026-06-10T12/),
  });
});

test("Restore with no connection does not claim that there is no purchase", async () => {
  await renderApp();
  await openScreen("Upgrade");
  await press("Restore");
  expect(await screen.findByText(/did not go through/)).toBeOnTheScreen();
  expect(await savedData("entitlement")).toBeUndefined();
});

test("a plan that lapses while the app is open is offered again", async () => {
  await renderApp({ now, entitlement: { ...SUBSCRIBED, expiresAt: "2025-06-10T12:05:00.000Z" } });
  await openScreen("Upgrade");
  expect(screen.queryByText("Buy")).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(6 * 60_000));
  expect(screen.getByText(/^Your plan has ended/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Buy" })).toBeOnTheScreen();
});
