import { isWorthGoing, meritOf, type Rating, UNRATED } from "../verdict/grade";
import { byLocalDay, type GradedHour, isMostlyUnknown, type Outlook } from "./outlook";
import { isFleeting } from "./windows";

export type DayScore = Rating & {
  day: number;
  /** The weaker of the two hours that set the score, which explains it. Null without a score. */
  hour: GradedHour | null;
  /** No usable hour is left. */
  isOver: boolean;
};

/** The weaker hour of the best pair. Usable hours are one run, so neighbours here are so in time. */
function bestHeld(outlook: Outlook, usable: readonly GradedHour[]): GradedHour | null {
  let best: GradedHour | null = null;
  let bestMerit = meritOf(UNRATED);
  usable.forEach((hour, index) => {
    const next = usable.length === 1 ? hour : usable[index + 1];
    const merit = meritOf(hour);
    if (!next || merit <= bestMerit) return;
    const weaker = meritOf(next) < merit ? next : hour;
    if (meritOf(weaker) <= bestMerit) return;
    if (isWorthGoing(weaker) && next !== hour && isFleeting(outlook, next)) return;
    best = weaker;
    bestMerit = meritOf(weaker);
  });
  return best;
}

function scoreDay(outlook: Outlook, day: number, hours: readonly GradedHour[]): DayScore {
  const usable = hours.filter((hour) => hour.usable);
  const last = usable.length > 1 ? usable.at(-1) : undefined;
  const endsEarly = last !== undefined && isWorthGoing(last) && isFleeting(outlook, last);
  const best = bestHeld(outlook, endsEarly ? usable.slice(0, -1) : usable);
  const hour = best?.verdict === "poor" && isMostlyUnknown(usable) ? null : best;
  const { value, verdict, unsafe } = hour ?? UNRATED;
  return { day, value, verdict, unsafe, hour, isOver: usable.length === 0 };
}

/** Each day's highest score that holds for two usable hours running. Today counts what is left. */
export function dayScores(outlook: Outlook): DayScore[] {
  return [...byLocalDay(outlook.ahead)].map(([day, hours]) => scoreDay(outlook, day, hours));
}
