import type { ComponentType, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Activity } from "@packages/domain/activity/activity";
import { bestDayScores } from "@packages/domain/outlook/dayPicks";
import type { Outlook } from "@packages/domain/outlook/outlook";

import { SourceNotes } from "../verdict/SourceNotes";
import { BeachSections } from "./BeachSections";
import { HourlyCharts } from "./charts/HourlyCharts";
import { DayStrip } from "./DayStrip";
import { onDay, type SiteDayProps } from "./dayText";
import { FishSections } from "./FishSections";
import { FocusPicker } from "./FocusPicker";
import { SiteList } from "./SiteList";
import { SurfSections } from "./SurfSections";
import { useChosenDay } from "./useChosenDay";

/** Diving's own part is in each site's card. */
const OWN_SECTIONS: Partial<Record<Activity, ComponentType<SiteDayProps>>> = {
  surf: SurfSections,
  beach: BeachSections,
  fish: FishSections,
};

type ActivityDaysProps = {
  outlooks: readonly Outlook[];
  focus: Outlook;
  onPickFocus(siteId: string): void;
  /** Follows the sites' cards. */
  children: ReactNode;
};

/** All of a tab that follows the chosen day. */
export function ActivityDays({
  outlooks,
  focus,
  onPickFocus,
  children,
}: ActivityDaysProps): ReactElement {
  const { t } = useTranslation("activity");
  const [day, pickDay] = useChosenDay(focus);
  const { activity } = focus.site;
  const OwnSections = OWN_SECTIONS[activity];
  return (
    <>
      <DayStrip
        outlook={focus}
        scores={bestDayScores(focus, outlooks)}
        day={day}
        onPick={pickDay}
      />
      <SiteList
        title={t("sites.title", { day: onDay({ outlook: focus, day }) })}
        outlooks={outlooks}
        day={day}
      />
      {children}
      <FocusPicker focus={focus} outlooks={outlooks} onPick={onPickFocus} />
      {OwnSections && <OwnSections outlook={focus} day={day} />}
      <HourlyCharts outlook={focus} day={day} />
      <SourceNotes outlooks={[focus]} tideOf={activity === "beach" ? focus : undefined} />
    </>
  );
}
