import { fireEventAsync, screen, userEvent } from "@testing-library/react-native";

export async function press(name: string | RegExp, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Replaces the text of each field, by its label. */
export async function fill(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    await fireEventAsync.changeText(screen.getByLabelText(label), text);
  }
}
