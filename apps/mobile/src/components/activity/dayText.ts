import type { Outlook } from "@packages/domain/outlook/outlook";
import type { Rating } from "@packages/domain/verdict/grade";
import { translator } from "@packages/i18n/translator";
import { gradeText } from "@packages/i18n/wording/headlineText";
import { vantageOf } from "@packages/i18n/wording/reasonText";
import { dayText, onDayText } from "@packages/i18n/wording/times";
import { capitalised } from "@packages/i18n/wording/words";

/** A site, and the local day that is chosen in the day strip. */
export type SiteDayProps = { outlook: Outlook; day: number };

/** "Tomorrow" or "Thu" */
export function dayName({ outlook, day }: SiteDayProps): string {
  return capitalised(dayText(outlook.timeline.clock.startOfDay(day), vantageOf(outlook)));
}

/** "tomorrow" or "on Thursday" */
export function onDay({ outlook, day }: SiteDayProps): string {
  return onDayText(outlook.timeline.clock.startOfDay(day), vantageOf(outlook));
}

/** "Good, score 84" */
export function ratingText({ value, verdict }: Rating): string {
  const grade = gradeText(verdict);
  return value === null ? grade : translator.t("activity:days.scored", { grade, score: value });
}
