import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { dayScoreOn, hoursOn, type SiteDay } from "@packages/domain/outlook/dayPicks";
import { diveTipFor } from "@packages/domain/outlook/diveTip";
import type { GradedHour } from "@packages/domain/outlook/outlook";
import { UNRATED } from "@packages/domain/verdict/grade";
import { CLEAREST_M, visibilityOf } from "@packages/domain/verdict/rules/dive";
import { ifKnown, visibilityText } from "@packages/i18n/wording/measures";
import { spanText } from "@packages/i18n/wording/times";
import { dotted } from "@packages/i18n/wording/words";

import { useProfile } from "../../repositories/profileStore";
import { usePalette } from "../../theme/usePalette";
import { AppText } from "../common/AppText";
import { useGradeLook } from "../verdict/useGradeLook";
import { dayName, ungradedText } from "./dayText";

function RangeBar({ label, hour }: { label: string; hour: GradedHour | null }): ReactElement {
  const { t } = useTranslation("verdict");
  const { units } = useProfile();
  const palette = usePalette();
  const { bar } = useGradeLook(hour && !ungradedText(hour) ? hour : UNRATED);
  const range = hour && visibilityOf(hour.conditions);
  const caveat = hour?.unsafe ? t("standing.unsafe") : hour && ungradedText(hour);
  return (
    <View className="flex-row items-center gap-2">
      <AppText variant="caption" className="w-[30%]">
        {dotted([label, caveat])}
      </AppText>
      <View className="h-2 flex-1 rounded-full bg-divider">
        {range && (
          <View
            className="h-2 min-w-2 rounded-full"
            style={{
              left: `${(100 * range.minM) / CLEAREST_M}%`,
              width: `${(100 * (range.maxM - range.minM)) / CLEAREST_M}%`,
              backgroundColor: palette[bar],
            }}
          />
        )}
      </View>
      <AppText variant="caption" weight="medium" className="w-[24%] text-right">
        {ifKnown(range, (known) => visibilityText(known, units)) ?? t("measured.none")}
      </AppText>
    </View>
  );
}

/** A recommendation for the day, and the visibility now and at the best of the days ahead. */
export function DiveVisibility({ outlook, score }: SiteDay): ReactElement {
  const { t } = useTranslation("activity");
  const { clock } = outlook.timeline;
  const tip = diveTipFor(outlook, score);
  const firstDay = Math.max(score.day, clock.dayOf(outlook.nowMs) + 1);
  const days = [firstDay, firstDay + 1].filter((day) => hoursOn(outlook, day).length > 0);
  return (
    <View className="gap-1">
      <AppText weight="semibold" tone={tip.kind === "unsafe" ? "danger" : "ink"}>
        {t(`dive.tip.${tip.kind}`, { span: "span" in tip ? spanText(tip.span, clock) : "" })}
      </AppText>
      <RangeBar label={t("now")} hour={outlook.ahead[0] ?? null} />
      {days.map((day) => (
        <RangeBar
          key={day - firstDay}
          label={dayName({ outlook, day })}
          hour={dayScoreOn(outlook, day).hour}
        />
      ))}
    </View>
  );
}
