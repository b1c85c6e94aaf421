import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import type { Rating } from "@packages/domain/verdict/grade";
import { translator } from "@packages/i18n/translator";
import { gradeText } from "@packages/i18n/wording/headlineText";
import { vantageOf } from "@packages/i18n/wording/reasonText";
import { dayText } from "@packages/i18n/wording/times";
import { capitalised } from "@packages/i18n/wording/words";

/** A site, and the local day that is chosen in the day strip. */
export type SiteDayProps = { outlook: Outlook; day: number };

/** "Thu 12", as in the day strip. */
export function dateName({ outlook: { timeline }, day }: SiteDayProps): string {
  return timeline.clock.format(timeline.clock.startOfDay(day), "ddd D");
}

function nearDayText({ outlook, day }: SiteDayProps): string | null {
  const { clock } = outlook.timeline;
  const isNear = day <= clock.dayOf(outlook.nowMs) + 1;
  return isNear ? dayText(clock.startOfDay(day), vantageOf(outlook)) : null;
}

/** "Tomorrow" or "Thu 12" */
export function dayName(siteDay: SiteDayProps): string {
  return capitalised(nearDayText(siteDay) ?? dateName(siteDay));
}

/** "tomorrow" or "on Thu 12" */
export function onDay(siteDay: SiteDayProps): string {
  return nearDayText(siteDay) ?? translator.t("verdict:time.onDay", { day: dateName(siteDay) });
}

/** "Good, score 84" */
export function ratingText({ value, verdict }: Rating): string {
  const grade = gradeText(verdict);
  return value === null ? grade : translator.t("activity:days.scored", { grade, score: value });
}

/** Why an hour is shown without its grade, or null to show it. A hazard is always shown. */
export function ungradedText({ usable, unsafe, conditions }: GradedHour): string | null {
  if (usable || unsafe) return null;
  return translator.t(conditions.isLight ? "activity:hourly.unusable" : "activity:dark");
}

export function shadeNote(hours: readonly GradedHour[]): string {
  return hours.every(({ usable }) => usable) ? "" : translator.t("activity:hourly.shaded");
}
