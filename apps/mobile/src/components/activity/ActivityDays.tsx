import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { bestDayScores } from "@packages/domain/outlook/dayPicks";
import type { Outlook } from "@packages/domain/outlook/outlook";

import { DayStrip } from "./DayStrip";
import { onDay } from "./dayText";
import { FocusPicker } from "./FocusPicker";
import { FocusSections } from "./FocusSections";
import { SiteList } from "./SiteList";
import { useChosenDay } from "./useChosenDay";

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
  const scores = useMemo(() => bestDayScores(focus, outlooks), [focus, outlooks]);
  return (
    <>
      <DayStrip outlook={focus} scores={scores} day={day} onPick={pickDay} />
      <SiteList
        title={t("sites.title", { day: onDay({ outlook: focus, day }) })}
        outlooks={outlooks}
        day={day}
      />
      {children}
      <FocusPicker focus={focus} outlooks={outlooks} onPick={onPickFocus} />
      <FocusSections outlook={focus} day={day} />
    </>
  );
}
