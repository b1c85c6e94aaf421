import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { accessSpans } from "@packages/domain/outlook/accessSpans";
import { rankBeachDays } from "@packages/domain/outlook/beachWindows";
import { hasGapsOn } from "@packages/domain/outlook/dayPicks";
import { tideLimitText } from "@packages/i18n/wording/factorText";
import { heightText } from "@packages/i18n/wording/measures";
import { clockText, spanText } from "@packages/i18n/wording/times";

import { usePlanDays } from "../../repositories/entitlementStore";
import { useProfile } from "../../repositories/profileStore";
import { Notice } from "../common/Notice";
import { RowGroup } from "../common/RowGroup";
import { DayTide } from "./DayTide";
import { dayName, onDay, type SiteDayProps } from "./dayText";
import { EmptyRow, FactRow, WindowRow } from "./rows";

const RANKED_DAYS = 7;

export function BeachSections({ outlook, day }: SiteDayProps): ReactElement {
  const { t } = useTranslation(["activity", "today", "verdict"]);
  const { units } = useProfile();
  const planDays = usePlanDays();
  const { site, timeline } = outlook;
  const { clock, tides } = timeline;
  if (tides.length === 0) return <Notice message={t("verdict:noTide")} />;
  const when = { day: onDay({ outlook, day }) };
  const beachDays = rankBeachDays(outlook);
  const windows = beachDays.find((ranked) => ranked.day === day)?.windows ?? [];
  const ranking = beachDays.slice(0, RANKED_DAYS);
  const hasGaps = hasGapsOn(outlook, day);
  const limit = tideLimitText(site, units);
  return (
    <>
      <RowGroup title={t("beach.windows", when)}>
        {windows.map(({ low, score, ...span }) => (
          <WindowRow
            key={span.startMs}
            title={spanText(span, clock)}
            detail={t("today:tide.low", {
              time: clockText(low.ms, clock),
              height: heightText(low.heightM, units),
            })}
            score={score}
          />
        ))}
        {windows.length === 0 && (
          <EmptyRow message={t(hasGaps ? "tooLittleData" : "beach.noWindows", when)} />
        )}
      </RowGroup>
      <RowGroup title={t("beach.access")} footnote={limit ?? undefined}>
        <DayTide outlook={outlook} day={day} />
        {accessSpans(outlook, day).map((span) => (
          <FactRow
            key={span.startMs}
            label={t(`verdict:access.${span.access}`)}
            value={spanText(span, clock)}
          />
        ))}
      </RowGroup>
      <RowGroup title={t("beach.ranking")} footnote={t("beach.rankedFrom", { count: planDays })}>
        {ranking.map((ranked, index) => (
          <WindowRow
            key={ranked.day}
            title={t("beach.rank", {
              place: index + 1,
              day: dayName({ outlook, day: ranked.day }),
            })}
            detail={ranked.windows.map((window) => spanText(window, clock)).join(", ")}
            score={ranked.score}
          />
        ))}
        {ranking.length === 0 && (
          <EmptyRow message={t(hasGaps ? "beach.noDaysInData" : "beach.noDays")} />
        )}
      </RowGroup>
    </>
  );
}
