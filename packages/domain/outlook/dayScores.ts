import { meritOf, type Rating, UNRATED } from "../verdict/grade";
import { byLocalDay, type GradedHour, type Outlook } from "./outlook";

export type DayScore = Rating & {
  day: number;
  /** The weaker of the two hours that set the score, which explains it. Null without a score. */
  hour: GradedHour | null;
  /** No usable hour is left. */
  isOver: boolean;
};

function scoreDay(day: number, hours: readonly GradedHour[]): DayScore {
  // Usable hours are one unbroken run, so neighbours here are neighbours in time.
  const usable = hours.filter((hour) => hour.usable);
  const held =
    usable.length === 1
      ? usable
      : usable.flatMap((hour, index) => {
          const next = usable[index + 1];
          if (!next) return [];
          return meritOf(next) < meritOf(hour) ? next : hour;
        });
  let best: GradedHour | null = null;
  for (const hour of held) if (meritOf(hour) > meritOf(best ?? UNRATED)) best = hour;
  const { value, verdict, unsafe } = best ?? UNRATED;
  return { day, value, verdict, unsafe, hour: best, isOver: usable.length === 0 };
}

/** Each day's highest score that holds for two usable hours running. Today counts what is left. */
export function dayScores({ ahead }: Outlook): DayScore[] {
  return [...byLocalDay(ahead)].map(([day, hours]) => scoreDay(day, hours));
}
