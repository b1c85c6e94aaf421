import { useNavigation } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import Moon from "lucide-react-native/icons/moon";
import { memo, type ReactElement, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { DayScore } from "@packages/domain/outlook/dayScores";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { FREE_DAYS, SUBSCRIBER_DAYS } from "@packages/domain/plan/entitlement";
import { gradeText } from "@packages/i18n/wording/headlineText";

import { activityIds } from "../../testing/activityIds";
import { AppText } from "../common/AppText";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { Glyph } from "../common/Glyph";
import { Tappable } from "../common/Tappable";
import { dateName, ratingText } from "./dayText";
import { ScoreChip } from "./ScoreChip";

type DayCellProps = {
  testID: string;
  day: number;
  name: string;
  /** A locked day has none. */
  score: DayScore | undefined;
  isChosen: boolean;
  onPress(day: number): void;
};

const DayCell = memo(function DayCell({
  testID,
  day,
  name,
  score,
  isChosen,
  onPress,
}: DayCellProps): ReactElement {
  const { t } = useTranslation("activity");
  const rating = score?.isOver ? undefined : score;
  const state = t(score ? "days.over" : "days.locked");
  return (
    <Tappable
      testID={testID}
      role={score ? "radio" : "button"}
      aria-checked={score && isChosen}
      aria-label={`${name}, ${rating ? ratingText(rating) : state}`}
      onPress={() => onPress(day)}
      className={`min-w-[76px] items-center gap-1 rounded-xl border-2 px-1.5 py-2 ${isChosen ? "border-ink" : "border-divider"} ${score ? "bg-card" : "bg-page"}`}
    >
      <AppText weight={isChosen ? "semibold" : "regular"}>{name}</AppText>
      {rating ? (
        <ScoreChip rating={rating} />
      ) : (
        <View className="h-6 justify-center">
          <Glyph icon={score ? Moon : Lock} size={18} tone="quiet" />
        </View>
      )}
      <AppText variant="caption" tone="quiet">
        {rating ? gradeText(rating.verdict) : state}
      </AppText>
    </Tappable>
  );
});

type DayStripProps = {
  /** The site whose calendar the strip follows. */
  outlook: Outlook;
  /** Of the plan's days. The rest of the ten are locked. */
  scores: readonly DayScore[];
  day: number;
  onPick(day: number): void;
};

export function DayStrip({ outlook, scores, day, onPick }: DayStripProps): ReactElement {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const [promptsUpgrade, setPromptsUpgrade] = useState(false);
  const promptUpgrade = useCallback(() => setPromptsUpgrade(true), []);
  const today = outlook.timeline.clock.dayOf(outlook.nowMs);
  const days = Array.from({ length: SUBSCRIBER_DAYS }, (_, index) => today + index);
  const strip = useRef<ScrollView>(null);

  /** Spot Detail can open on a day that lies past the screen's edge. */
  function showChosenDay(stripWidth: number): void {
    const daysBefore = day - today - 1;
    if (daysBefore > 0)
      strip.current?.scrollTo({ x: (stripWidth * daysBefore) / SUBSCRIBER_DAYS, animated: false });
  }

  return (
    <View className="-mx-4">
      <ScrollView ref={strip} horizontal onContentSizeChange={showChosenDay}>
        <View role="radiogroup" aria-label={t("days.label")} className="flex-row gap-1.5 px-4">
          {days.map((each, index) => {
            const score = scores.find((known) => known.day === each);
            return (
              <DayCell
                key={each}
                testID={activityIds.day(index + 1)}
                day={each}
                name={index === 0 ? t("days.today") : dateName({ outlook, day: each })}
                score={score}
                isChosen={each === day}
                onPress={score ? onPick : promptUpgrade}
              />
            );
          })}
        </View>
      </ScrollView>
      {promptsUpgrade && (
        <ConfirmDialog
          title={t("upgrade.title", { days: SUBSCRIBER_DAYS })}
          message={t("upgrade.message", { free: FREE_DAYS, days: SUBSCRIBER_DAYS })}
          confirmLabel={t("upgrade.confirm")}
          cancelLabel={t("upgrade.cancel")}
          onCancel={() => setPromptsUpgrade(false)}
          onConfirm={() => {
            setPromptsUpgrade(false);
            navigation.navigate("Upgrade");
          }}
        />
      )}
    </View>
  );
}
