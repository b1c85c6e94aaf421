import { isWorthGoing } from "../verdict/grade";
import { tellingHour, usableHoursOn } from "./dayPicks";
import type { DayScore } from "./dayScores";
import { type GradedHour, isChecked, type Outlook } from "./outlook";
import type { Span } from "./timeline";
import { endOfUse } from "./windows";

/** What to tell a diver about a day. Only `clear` and `hazy` suggest a time to go. */
export type DiveTip =
  { kind: "clear" | "hazy"; span: Span } | { kind: "unsafe" | "unknown" | "murky" | "dark" };

/** The unbroken run of hours like `pick`, cut at dawn and dusk. */
function spanAround(outlook: Outlook, hours: readonly GradedHour[], pick: GradedHour): Span {
  const differs = (hour: GradedHour | undefined): boolean =>
    hour?.verdict !== pick.verdict || !isChecked(outlook, hour);
  let first = hours.indexOf(pick);
  let last = first;
  while (!differs(hours[first - 1])) first--;
  while (!differs(hours[last + 1])) last++;
  const startMs = (hours[first] ?? pick).ms;
  const endMs = endOfUse(outlook, hours[last] ?? pick);
  const light = outlook.timeline.daylight.find((span) => span.endMs > pick.ms);
  return {
    startMs: Math.max(startMs, light?.startMs ?? startMs),
    endMs: Math.min(endMs, light?.endMs ?? endMs),
  };
}

export function diveTipFor(outlook: Outlook, score: DayScore): DiveTip {
  if (score.isOver) return { kind: "dark" };
  const hours = usableHoursOn(outlook, score.day);
  const pick = tellingHour(outlook, score);
  if (pick?.unsafe) return { kind: "unsafe" };
  if (pick?.verdict === "poor") return { kind: "murky" };
  if (!pick || !isWorthGoing(pick) || !isChecked(outlook, pick)) return { kind: "unknown" };
  return {
    kind: pick.verdict === "good" ? "clear" : "hazy",
    span: spanAround(outlook, hours, pick),
  };
}
