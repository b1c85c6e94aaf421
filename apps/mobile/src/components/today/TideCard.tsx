import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Outlook } from "@packages/domain/outlook/outlook";
import { seaLevelAt, tideTrendAt } from "@packages/domain/outlook/seaLevel";
import { DAY_MS, HOUR_MS, startOfHour } from "@packages/domain/time/durations";
import { heightText } from "@packages/i18n/wording/measures";

import { useProfile } from "../../repositories/profileStore";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { TideChart } from "../verdict/TideChart";

/** Enough to show the last turn, while most of the chart is still to come. */
const LOOK_BACK_MS = 5 * HOUR_MS;

export function TideCard({ outlook }: { outlook: Outlook }): ReactElement {
  const { t } = useTranslation("today");
  const { units } = useProfile();
  const { timeline, nowMs } = outlook;
  const level = seaLevelAt(timeline, nowMs);
  const trend = tideTrendAt(timeline, nowMs);
  const midnightMs = timeline.clock.startOfDay(timeline.clock.dayOf(nowMs));
  const startMs = Math.max(midnightMs, startOfHour(nowMs) - LOOK_BACK_MS);
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <AppText role="heading" variant="heading">
          {t("tide.title")}
        </AppText>
        {level !== null && trend && (
          <AppText tone="quiet">{t(`tide.${trend}`, { level: heightText(level, units) })}</AppText>
        )}
      </View>
      <TideChart outlook={outlook} span={{ startMs, endMs: startMs + DAY_MS }} />
    </Card>
  );
}
