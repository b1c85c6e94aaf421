import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { type ColourName, PALETTES } from "../../theme/look";
import { usePalette } from "../../theme/usePalette";

const VARIANTS = {
  title: { size: "text-title", weight: "semibold" },
  headline: { size: "text-headline", weight: "semibold" },
  heading: { size: "text-heading", weight: "semibold" },
  body: { size: "text-body", weight: "regular" },
  caption: { size: "text-caption", weight: "regular" },
} as const;

const WEIGHTS = { regular: "font-regular", medium: "font-medium", semibold: "font-semibold" };

/** By colour. A browser gets a shared class for each, which is quicker than a style on every text. */
const INKS = StyleSheet.create(
  Object.fromEntries(
    Object.values(PALETTES)
      .flatMap((palette) => Object.values(palette))
      .map((color) => [color, { color }]),
  ),
);

type AppTextProps = TextProps & {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHTS;
  tone?: ColourName;
};

/** Set size, weight and colour by the props, and only layout by `className`. It may be nested. */
export function AppText({
  variant = "body",
  weight = VARIANTS[variant].weight,
  tone = "ink",
  className = "",
  style,
  ...rest
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      className={`${VARIANTS[variant].size} ${WEIGHTS[weight]} ${className}`}
      style={[INKS[palette[tone]], style]}
      {...rest}
    />
  );
}
