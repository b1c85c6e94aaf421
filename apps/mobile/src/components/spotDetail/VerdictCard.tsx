import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { answerFor } from "@packages/domain/outlook/answer";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { answerText } from "@packages/i18n/wording/answerText";
import { dotted } from "@packages/i18n/wording/words";

import { useProfile } from "../../repositories/profileStore";
import { ScoredTitle } from "../activity/ScoredTitle";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Advice } from "../verdict/Advice";
import { FactorList } from "../verdict/FactorList";
import { HeadlineRow } from "../verdict/HeadlineRow";

/** One site's answer, with every factor behind it. */
export function VerdictCard({ outlook }: { outlook: Outlook }): ReactElement | null {
  const { t } = useTranslation(["activity", "common"]);
  const { units } = useProfile();
  const answer = answerFor([outlook]);
  if (!answer) return null;
  const { hour, isNow } = answer;
  const { activity } = outlook.site;
  const text = answerText(answer, units);
  return (
    <Card className="gap-2">
      <View accessible className="gap-0.5">
        <ScoredTitle
          title={dotted([t(`common:activity.${activity}`), isNow ? t("now") : null])}
          rating={hour}
        />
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
