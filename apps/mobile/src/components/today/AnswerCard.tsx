import { useNavigation } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import type { Answer } from "@packages/domain/outlook/answer";
import { answerText } from "@packages/i18n/wording/answerText";

import { useProfile } from "../../repositories/profileStore";
import { todayIds } from "../../testing/todayIds";
import { Card } from "../common/Card";
import { Glyph } from "../common/Glyph";
import { Tappable } from "../common/Tappable";
import { Advice } from "../verdict/Advice";
import { FactorList } from "../verdict/FactorList";
import { HeadlineRow } from "../verdict/HeadlineRow";
import { HourStrip } from "../verdict/HourStrip";
import { CardTitle } from "./CardTitle";

/** `caveats` are read out first, because a screen reader may never have passed the banner. */
export function AnswerCard({
  answer,
  caveats,
}: {
  answer: Answer;
  caveats: string[];
}): ReactElement {
  const { t } = useTranslation(["today", "common"]);
  const navigation = useNavigation();
  const [showsWhy, setShowsWhy] = useState(false);
  const { outlook, hour } = answer;
  const { activity } = outlook.site;
  const text = answerText(answer, useProfile().units);
  const name = t(`common:activity.${activity}`);
  const hasStrip = outlook.hours.some(
    ({ value, conditions }) => value !== null && conditions.day === hour.conditions.day,
  );
  const openTab = (): void => navigation.navigate("Tabs", { screen: activity });

  return (
    <Card flush testID={todayIds.card(activity)}>
      <Tappable
        aria-label={[...caveats, text.spoken].join(". ")}
        accessibilityHint={t("opensTab", { activity: name })}
        onPress={openTab}
        className="gap-0.5 px-4 pt-3"
      >
        <CardTitle activity={activity} site={text.site} rating={hour} />
        <HeadlineRow figure={text.figure} details={text.details} />
      </Tappable>
      <Tappable
        aria-label={t("why", { activity: name, advice: text.adviceLine })}
        aria-expanded={showsWhy}
        onPress={() => setShowsWhy(!showsWhy)}
        className="-my-1.5 z-10 flex-row items-center gap-2 px-4 py-2"
      >
        <Advice phrases={text.advice} />
        <Glyph icon={showsWhy ? ChevronUp : ChevronDown} size={18} tone="quiet" />
      </Tappable>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={openTab}
        className="px-4 pb-2 pt-1 active:opacity-60"
      >
        {hasStrip && <HourStrip outlook={outlook} day={hour.conditions.day} />}
      </Pressable>
      {showsWhy && (
        <View className="px-4 pb-3">
          <FactorList outlook={outlook} hour={hour} />
        </View>
      )}
    </Card>
  );
}
