import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import type { Rating } from "@packages/domain/verdict/grade";
import { translator } from "@packages/i18n/translator";
import { gradeText } from "@packages/i18n/wording/headlineText";
import { vantageOf } from "@packages/i18n/wording/reasonText";
import { dayText } from "@packages/i18n/wording/times";
import { capitalised } from "@packages/i18n/wording/words";

/** A site, and the local day that is chosen in the day strip. */
export type SiteDayProps = { outlook: Outlook; day: number };

/** "Tomorrow" or "Thu" */
export function dayName({ outlook, day }: SiteDayProps): string {
  return capitalised(dayText(outlook.timeline.clock.startOfDay(day), vantageOf(outlook)));
}

/** "tomorrow", "on Thu" or "on Thu 19 Jun" */
export function onDay({ outlook, day }: SiteDayProps): string {
  const { clock } = outlook.timeline;
  const name = dayText(clock.startOfDay(day), vantageOf(outlook));
  const isNear = day <= clock.dayOf(outlook.nowMs) + 1;
  return isNear ? name : translator.t("verdict:time.onDay", { day: name });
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
