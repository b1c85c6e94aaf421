import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

import { SkyPath } from "./SkyPath";

function outlineOf(weatherCode, isLight) {
  render(<SkyPath hour={{ isLight, readings: { weatherCode } }} />);
  return screen.UNSAFE_getByType(Path).props.d;
}

test("every weather code's icon, by day and by night, becomes one well-formed path", () => {
  const codes = Array.from({ length: 100 }, (_, code) => code);
  const outlines = new Set(
    codes.flatMap((code) => [outlineOf(code, true), outlineOf(code, false)]),
  );
  expect(outlines.size).toBe(10);
  for (const outline of outlines) expect(outline).toMatch(/^M[\d .,mlhvcsqtaz-]+$/i);
});
