import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type SiteDay, tellingHour } from "@packages/domain/outlook/dayPicks";
import { clockText } from "@packages/i18n/wording/times";

import { dayName } from "../activity/dayText";
import { ScoredTitle } from "../activity/ScoredTitle";
import { Card } from "../common/Card";
import { FactorList } from "../verdict/FactorList";

/** Why a later day has its score. The verdict above it explains the present. */
export function DayReasons({ outlook, score }: SiteDay): ReactElement | null {
  const { t } = useTranslation("activity");
  const { day } = score;
  const nextUsable = outlook.ahead.find(({ usable }) => usable);
  if (day === nextUsable?.conditions.day) return null;
  const hour = tellingHour(outlook, score);
  if (!hour) return null;
  const time = clockText(hour.ms, outlook.timeline.clock);
  return (
    <Card className="gap-2">
      <ScoredTitle
        title={t("detail.dayAt", { day: dayName({ outlook, day }), time })}
        rating={hour}
      />
      <FactorList outlook={outlook} hour={hour} />
    </Card>
  );
}
