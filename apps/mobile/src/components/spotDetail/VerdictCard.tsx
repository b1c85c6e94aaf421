import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Answer } from "@packages/domain/outlook/answer";
import { answerText } from "@packages/i18n/wording/answerText";

import { useProfile } from "../../repositories/profileStore";
import { ScoredTitle } from "../activity/ScoredTitle";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Advice } from "../verdict/Advice";
import { FactorList } from "../verdict/FactorList";
import { HeadlineRow } from "../verdict/HeadlineRow";

/** One site's answer, with every factor behind it. */
export function VerdictCard({ answer }: { answer: Answer }): ReactElement {
  const { t } = useTranslation(["activity", "common"]);
  const { outlook, hour } = answer;
  const { activity } = outlook.site;
  const text = answerText(answer, useProfile().units);
  return (
    <Card className="gap-2">
      <View accessible className="gap-0.5">
        <ScoredTitle title={t(`common:activity.${activity}`)} rating={hour} />
        <HeadlineRow figure={text.figure} details={text.details} />
        <View className="flex-row">
          <Advice phrases={text.advice} />
        </View>
      </View>
      <FactorList outlook={outlook} hour={hour} />
      {activity === "surf" && (
        <AppText variant="caption" tone="quiet">
          {t("detail.openWater")}
        </AppText>
      )}
    </Card>
  );
}
