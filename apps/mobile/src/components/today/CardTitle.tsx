import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Activity } from "@packages/domain/activity/activity";
import type { Rating } from "@packages/domain/verdict/grade";

import { AppText } from "../common/AppText";
import { ACTIVITY_GLYPHS } from "../common/activityGlyphs";
import { Glyph } from "../common/Glyph";
import { GradeBadge } from "../verdict/GradeBadge";

type CardTitleProps = { activity: Activity; site?: string; rating: Rating };

export function CardTitle({ activity, site, rating }: CardTitleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Glyph icon={ACTIVITY_GLYPHS[activity]} />
      <AppText variant="heading">{t(`activity.${activity}`)}</AppText>
      <AppText tone="quiet" numberOfLines={2} className="min-w-12 flex-1">
        {site}
      </AppText>
      <GradeBadge rating={rating} />
    </View>
  );
}
