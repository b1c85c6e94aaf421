import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { dayScores } from "@packages/domain/outlook/dayScores";
import type { Outlook } from "@packages/domain/outlook/outlook";
import { heightText } from "@packages/i18n/wording/measures";
import { tideSourceText } from "@packages/i18n/wording/sourceText";
import { clockText } from "@packages/i18n/wording/times";

import { useProfile } from "../../repositories/profileStore";
import { DayStrip } from "../activity/DayStrip";
import { DayTide } from "../activity/DayTide";
import { onDay } from "../activity/dayText";
import { FactRow } from "../activity/rows";
import { useChosenDay } from "../activity/useChosenDay";
import { AppText } from "../common/AppText";
import { RowGroup } from "../common/RowGroup";
import { SourceNotes } from "../verdict/SourceNotes";
import { DayReasons } from "./DayReasons";
import { HourTable } from "./HourTable";

type SiteForecastProps = { outlook: Outlook; openOn: number | undefined };

export function SiteForecast({ outlook, openOn }: SiteForecastProps): ReactElement {
  const { t } = useTranslation("activity");
  const { units } = useProfile();
  const [day, pickDay] = useChosenDay(outlook, openOn);
  const scores = useMemo(() => dayScores(outlook), [outlook]);
  const score = scores.find((known) => known.day === day);
  const { clock, tides, sources } = outlook.timeline;
  return (
    <>
      <AppText role="heading" aria-level={2} variant="heading" className="px-1 pt-2">
        {t("days.label")}
      </AppText>
      <DayStrip outlook={outlook} scores={scores} day={day} onPick={pickDay} />
      {score && <DayReasons outlook={outlook} score={score} />}
      <RowGroup
        title={t("detail.tide", { day: onDay({ outlook, day }) })}
        footnote={sources.tide ? tideSourceText(sources.tide) : undefined}
      >
        <DayTide outlook={outlook} day={day} />
        {tides
          .filter(({ ms }) => clock.dayOf(ms) === day)
          .map(({ ms, type, heightM }) => (
            <FactRow
              key={ms}
              label={t(`detail.${type}`, { time: clockText(ms, clock) })}
              value={heightText(heightM, units)}
            />
          ))}
      </RowGroup>
      <HourTable outlook={outlook} day={day} />
      <SourceNotes outlooks={[outlook]} />
    </>
  );
}
