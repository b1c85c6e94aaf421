import { Platform } from "react-native";
import resolveConfig from "tailwindcss/resolveConfig";

import { PALETTES } from "./look";

test("no colour shares its class with a size of the phone's own theme", () => {
  process.env.NATIVEWIND_OS = Platform.OS;
  const { theme } = resolveConfig(require("../../tailwind.config").default);
  expect(theme.borderWidth).toHaveProperty("hairline");
  const sizes = Object.keys({ ...theme.borderWidth, ...theme.fontSize, ...theme.backgroundSize });
  expect(Object.keys(PALETTES.light).filter((colour) => sizes.includes(colour))).toEqual([]);
});
