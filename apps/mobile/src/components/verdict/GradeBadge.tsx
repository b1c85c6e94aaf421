import type { ReactElement } from "react";
import { View } from "react-native";

import type { Rating } from "@packages/domain/verdict/grade";
import { gradeText } from "@packages/i18n/wording/headlineText";

import { usePalette } from "../../theme/usePalette";
import { AppText } from "../common/AppText";
import { Glyph } from "../common/Glyph";
import { useGradeLook } from "./useGradeLook";

export function GradeBadge({
  rating,
}: {
  rating: Pick<Rating, "verdict" | "unsafe">;
}): ReactElement {
  const palette = usePalette();
  const { icon, fill, onFill } = useGradeLook(rating);
  return (
    <View
      className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${fill ? "" : "border border-dashed border-edge"}`}
      style={fill ? { backgroundColor: palette[fill] } : undefined}
    >
      <Glyph icon={icon} size={15} tone={onFill} />
      <AppText weight="semibold" tone={onFill}>
        {gradeText(rating.verdict)}
      </AppText>
    </View>
  );
}
