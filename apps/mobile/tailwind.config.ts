import type { Config } from "tailwindcss";
import plugin from "tailwindcss/plugin";

import { FONT_FAMILIES, PALETTES, type Palette, TEXT_SIZES } from "./src/theme/look";

function mapEntries<Value, Result>(
  record: Record<string, Value>,
  entryFor: (name: string, value: Value) => [string, Result],
): Record<string, Result> {
  return Object.fromEntries(Object.entries(record).map(([name, value]) => entryFor(name, value)));
}

function variables(palette: Palette): Record<string, string> {
  return mapEntries(palette, (name, colour) => [`--${name}`, colour]);
}

export default {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "media",
  theme: {
    colors: {
      transparent: "transparent",
      ...mapEntries(PALETTES.light, (name) => [name, `var(--${name})`]),
    },
    fontFamily: mapEntries(FONT_FAMILIES, (name, family) => [
      name,
      [family, "system-ui", "sans-serif"],
    ]),
    // Each weight is a family of its own, which `font-medium` and `font-semibold` choose.
    fontWeight: {},
    fontSize: mapEntries(TEXT_SIZES, (name, { size, line }): [string, [string, string]] => [
      name,
      [`${size}px`, `${line}px`],
    ]),
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": variables(PALETTES.light),
        "@media (prefers-color-scheme: dark)": { ":root": variables(PALETTES.dark) },
      }),
    ),
  ],
} satisfies Config;
