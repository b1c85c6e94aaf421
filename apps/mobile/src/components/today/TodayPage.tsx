import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HOME_COAST_ID } from "@packages/domain/spot/site";
import { UNRATED } from "@packages/domain/verdict/grade";

import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { TabHeader } from "../common/TabHeader";
import { ForecastFrame } from "../verdict/ForecastFrame";
import { SourceNotes } from "../verdict/SourceNotes";
import { AnswerCard } from "./AnswerCard";
import { CardTitle } from "./CardTitle";
import { FarCoastNotice } from "./FarCoastNotice";
import { TideCard } from "./TideCard";
import { useToday } from "./useToday";

export function TodayPage(): ReactElement {
  const { t } = useTranslation(["today", "shell"]);
  const { subtitle, cards, home, status } = useToday();
  const caveats = status.notices
    .filter(({ kind }) => kind === "stale" || kind === "sample")
    .map(({ message }) => message);
  const gradesHomeCoast = cards.some(({ answer }) => answer?.outlook.site.id === HOME_COAST_ID);
  return (
    <ForecastFrame status={status}>
      <TabHeader title={t("shell:screen.today")} subtitle={subtitle} />
      {gradesHomeCoast && <FarCoastNotice />}
      {cards.map(({ activity, answer }) =>
        answer ? (
          <AnswerCard key={activity} answer={answer} caveats={caveats} />
        ) : (
          <Card key={activity} accessible className="gap-1">
            <CardTitle activity={activity} rating={UNRATED} />
            <AppText>{t("noForecast")}</AppText>
          </Card>
        ),
      )}
      {home && <TideCard outlook={home} />}
      <SourceNotes outlooks={cards.flatMap(({ answer }) => answer?.outlook ?? [])} tideOf={home} />
    </ForecastFrame>
  );
}
