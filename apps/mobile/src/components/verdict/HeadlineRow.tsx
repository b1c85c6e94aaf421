import type { ReactElement } from "react";
import { View } from "react-native";

import type { Headline } from "@packages/i18n/wording/headlineText";

import { AppText } from "../common/AppText";

export function HeadlineRow({ figure, details }: Headline): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      {figure !== null && <AppText variant="headline">{figure}</AppText>}
      {details !== "" && <AppText tone="quiet">{details}</AppText>}
    </View>
  );
}
