// Tailwind's classes are made from these values: `bg-card`, `text-quiet`, `bg-goodBar`.

const grades = {
  good: "#0f766e",
  onGood: "#ffffff",
  goodBar: "#0d9488",
  marginal: "#fcd34d",
  onMarginal: "#451a03",
  marginalBar: "#fbbf24",
  poor: "#ffe4e6",
  onPoor: "#9f1239",
  poorBar: "#fda4af",
  unsafe: "#b91c1c",
  onUnsafe: "#ffffff",
  unsafeBar: "#dc2626",
};

const light = {
  ...grades,
  page: "#f5f5f4",
  card: "#ffffff",
  divider: "#e7e5e4",
  /** The edge of a control, which needs more contrast than a divider. */
  edge: "#8c857f",
  ink: "#1c1917",
  quiet: "#57534e",
  primary: "#1c1917",
  onPrimary: "#ffffff",
  accent: "#b45309",
  notice: "#fef3c7",
  onNotice: "#78350f",
  /** Error text. */
  danger: "#b91c1c",
  /** The ground of a chart over time. */
  day: "#fafaf9",
  night: "#e7e5e4",
  sea: "#c5dfe6",
  land: "#efe9dc",
  scrim: "#0c0a09a6",
};

export type Palette = typeof light;
export type ColourName = keyof Palette;

const dark: Palette = {
  ...grades,
  page: "#1c1917",
  card: "#292524",
  divider: "#44403c",
  edge: "#8c857f",
  ink: "#fafaf9",
  quiet: "#d6d3d1",
  primary: "#f5f5f4",
  onPrimary: "#1c1917",
  accent: "#fbbf24",
  notice: "#3a2314",
  onNotice: "#fde68a",
  danger: "#fca5a5",
  day: "#35312e",
  night: "#1c1917",
  sea: "#14262c",
  land: "#44403c",
  scrim: "#000000b3",
};

export const PALETTES = { light, dark };

export const FONT_FAMILIES = {
  regular: "Outfit_400Regular",
  medium: "Outfit_500Medium",
  semibold: "Outfit_600SemiBold",
};

export const TEXT_SIZES = {
  title: { size: 30, line: 36 },
  headline: { size: 28, line: 34 },
  heading: { size: 17, line: 22 },
  body: { size: 15, line: 21 },
  caption: { size: 13, line: 18 },
};

export const CARD_SHADOW = "0 1px 3px rgba(28, 25, 23, 0.08)";
