import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColourName } from "../../theme/look";
import { usePalette } from "../../theme/usePalette";

export type GlyphProps = { icon: LucideIcon; size?: number; tone?: ColourName };

/** A Lucide icon in a theme colour. Screen readers skip it, so put words beside it. */
export function Glyph({ icon: Icon, size = 20, tone = "ink" }: GlyphProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Icon size={size} color={palette[tone]} />
    </View>
  );
}
