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
  near: readonly Outlook[];
  far: readonly Outlook[];
  focus: Outlook;
  onPickFocus(siteId: string): void;
  /** Follows the sites' cards. */
  children: ReactNode;
};

/** All of a tab that follows the chosen day. */
export function ActivityDays({
  near,
  far,
  focus,
  onPickFocus,
  children,
}: ActivityDaysProps): ReactElement {
  const { t } = useTranslation("activity");
  const [day, pickDay] = useChosenDay(focus);
  // A good day on another coast is no reason to go to the sea here.
  const scores = useMemo(
    () => bestDayScores(focus, near.includes(focus) ? near : []),
    [focus, near],
  );
  return (
    <>
      <DayStrip outlook={focus} scores={scores} day={day} onPick={pickDay} />
      {near.length > 0 && (
        <SiteList
          title={t("sites.title", { day: onDay({ outlook: focus, day }) })}
          outlooks={near}
          day={day}
        />
      )}
      {children}
      {far.length > 0 && <SiteList title={t("sites.far")} outlooks={far} day={day} />}
      <FocusPicker focus={focus} outlooks={[...near, ...far]} onPick={onPickFocus} />
      <FocusSections outlook={focus} day={day} />
    </>
  );
}
