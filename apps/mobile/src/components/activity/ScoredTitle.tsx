import type { ReactElement } from "react";
import { View } from "react-native";

import type { Rating } from "@packages/domain/verdict/grade";

import { AppText } from "../common/AppText";
import { GradeBadge } from "../verdict/GradeBadge";

/** A name with its score and grade, which drop below it when it needs the room. */
export function ScoredTitle({ title, rating }: { title: string; rating?: Rating }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
      <AppText variant="heading" className="max-w-full">
        {title}
      </AppText>
      {rating && (
        <View className="flex-row items-center gap-2">
          <AppText weight="semibold">{rating.value}</AppText>
          <GradeBadge rating={rating} />
        </View>
      )}
    </View>
  );
}
