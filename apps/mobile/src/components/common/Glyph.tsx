import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColourName } from "../../theme/look";
import { usePalette } from "../../theme/usePalette";

export type GlyphProps = { icon: LucideIcon; size?: number; tone?: ColourName };

const styles = StyleSheet.create({ rigid: { flexShrink: 0 } });

/** A Lucide icon in a theme colour. Screen readers skip it, so put words beside it. */
export const Glyph = memo(function Glyph({
  icon: Icon,
  size = 20,
  tone = "ink",
}: GlyphProps): ReactElement {
  const palette = usePalette();
  return <Icon aria-hidden size={size} color={palette[tone]} style={styles.rigid} />;
});
