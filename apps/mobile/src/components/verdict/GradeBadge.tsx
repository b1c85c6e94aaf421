import { type ReactElement, useContext } from "react";
import { View } from "react-native";

import { isWorthGoing, type Rating } from "@packages/domain/verdict/grade";
import { gradeText } from "@packages/i18n/wording/headlineText";

import { usePalette } from "../../theme/usePalette";
import { AppText } from "../common/AppText";
import { Glyph } from "../common/Glyph";
import { GRADE_LOOKS, lookOf } from "./gradeLooks";
import { StaleContext } from "./staleContext";

export function GradeBadge({
  rating,
}: {
  rating: Pick<Rating, "verdict" | "unsafe">;
}): ReactElement {
  const palette = usePalette();
  const isStale = useContext(StaleContext);
  const look = lookOf(rating);
  // An old invitation must not look like a fresh one; an old warning may.
  const { icon, fill, onFill } =
    isStale && isWorthGoing(rating) ? { ...GRADE_LOOKS.unknown, icon: look.icon } : look;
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
