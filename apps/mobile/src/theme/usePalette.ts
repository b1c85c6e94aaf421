import { useColorScheme } from "react-native";

import { PALETTES, type Palette } from "./look";

/** The colours in force, for what takes no class: SVG, icons and native controls. */
export function usePalette(): Palette {
  return useColorScheme() === "dark" ? PALETTES.dark : PALETTES.light;
}
