import { screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../test/renderApp";

test("each tab opens its screen", async () => {
  await renderApp();
  for (const name of ["Surf", "Beach", "Dive", "Fish", "Today"]) {
    await userEvent.press(screen.getByRole("tab", { name }));
    expect(screen.getByRole("tab", { name, selected: true })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  }
});
