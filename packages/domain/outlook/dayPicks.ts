import { meritOf, UNRATED } from "../verdict/grade";
import { type DayScore, dayScores } from "./dayScores";
import type { GradedHour, Outlook } from "./outlook";
import { goodWindows, type HourWindow } from "./windows";

/** Every hour of a local day, which may be 23 or 25. None for a day outside the plan. */
export function hoursOn({ hours }: Outlook, day: number): GradedHour[] {
  return hours.filter(({ conditions }) => conditions.day === day);
}

/** The hours of a local day that can still be used. */
export function usableHoursOn({ ahead }: Outlook, day: number): GradedHour[] {
  return ahead.filter(({ usable, conditions }) => usable && conditions.day === day);
}

/** With gaps in a day, finding no window says nothing of the sea. */
export function hasGapsOn(outlook: Outlook, day: number): boolean {
  return usableHoursOn(outlook, day).some(({ value }) => value === null);
}

/** In a zone other than the reader's, a day may be gone already or not yet in the plan. */
export function dayScoreOn(outlook: Outlook, day: number): DayScore {
  const [score] = dayScores({ ...outlook, ahead: usableHoursOn(outlook, day) });
  const isOver = day <= outlook.timeline.clock.dayOf(outlook.nowMs);
  return score ?? { ...UNRATED, day, hour: null, isOver };
}

/** The hour that stands for a day: the one that set its score, or else one that lacks a reading. */
export function tellingHour(outlook: Outlook, score: DayScore): GradedHour | undefined {
  return score.hour ?? usableHoursOn(outlook, score.day).find(({ value }) => value === null);
}

/** Best first, and a day that is over last. */
function compareDayScores(a: DayScore, b: DayScore): number {
  return meritOf(b) - meritOf(a) || Number(a.isOver) - Number(b.isOver);
}

export type SiteDay = { outlook: Outlook; score: DayScore };

/** Sites that tie keep their order. */
export function rankSitesOn(outlooks: readonly Outlook[], day: number): SiteDay[] {
  return outlooks
    .map((outlook) => ({ outlook, score: dayScoreOn(outlook, day) }))
    .sort((a, b) => compareDayScores(a.score, b.score));
}

/** For each day of one site's calendar, the best score of any of the sites. */
export function bestDayScores(calendar: Outlook, outlooks: readonly Outlook[]): DayScore[] {
  const rivals = outlooks.flatMap(dayScores).sort(compareDayScores);
  return dayScores(calendar).map((own) => rivals.find(({ day }) => day === own.day) ?? own);
}

/** The good windows within a day. One that runs through midnight is cut there. */
export function goodWindowsOn(outlook: Outlook, day: number): HourWindow[] {
  return goodWindows(outlook, usableHoursOn(outlook, day));
}
