import type { ReactElement } from "react";
import { View } from "react-native";

import type { Rating } from "@packages/domain/verdict/grade";

import { usePalette } from "../../theme/usePalette";
import { AppText } from "../common/AppText";
import { Glyph } from "../common/Glyph";
import { useGradeLook } from "../verdict/useGradeLook";

/** A score in its grade's colour and icon, where a `GradeBadge` has no room. */
export function ScoreChip({ rating }: { rating: Rating }): ReactElement {
  const palette = usePalette();
  const { icon, fill, onFill } = useGradeLook(rating);
  return (
    <View
      className="min-h-6 flex-row items-center gap-0.5 rounded-full px-1.5"
      style={fill ? { backgroundColor: palette[fill] } : undefined}
    >
      <AppText variant="caption" weight="semibold" tone={onFill}>
        {rating.value}
      </AppText>
      {/* In front, the dash of "Marginal" would read as a minus sign. */}
      <Glyph icon={icon} size={fill ? 13 : 18} tone={onFill} />
    </View>
  );
}
