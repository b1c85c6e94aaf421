import { HOUR_MS } from "../time/durations";
import { isScored, meritOf } from "../verdict/grade";
import { type Reason, reasonsFor, whatWorsened } from "../verdict/reasons";
import { type GradedHour, type Outlook, reasonsAt } from "./outlook";
import { seaLevelAt } from "./seaLevel";
import { endOfUse, floodIn } from "./windows";

/** How long a grade lasts, and what ends it. */
export type Hold = { untilMs: number } & (
  | { ends: "worse"; reason: Reason }
  /** better: the grade rises. dusk and closing: the usable hours run out. data: the forecast does. */
  | { ends: "better" | "dusk" | "closing" | "data" }
);

export function endsInHazard(hold: Hold): boolean {
  return hold.ends === "worse" && hold.reason.standing === "unsafe";
}

function coveredReason(
  { site, timeline }: Outlook,
  { conditions }: GradedHour,
  floodMs: number,
): Reason | undefined {
  const readings = { ...conditions.readings, seaLevelM: seaLevelAt(timeline, floodMs) };
  return reasonsFor(site.activity, { ...conditions, readings }, site).find(
    ({ cause }) => cause === "covered",
  );
}

export function holdFrom(outlook: Outlook, first: GradedHour): Hold {
  const { site, timeline, ahead } = outlook;
  const later = ahead.slice(ahead.indexOf(first) + 1);
  let last = first;
  for (const hour of later) {
    if (!hour.usable || hour.verdict !== first.verdict || floodIn(outlook, last) !== null) break;
    last = hour;
  }
  const next = ahead[ahead.indexOf(last) + 1];
  const untilMs = endOfUse(outlook, last);

  const flooding = untilMs < last.ms + HOUR_MS && coveredReason(outlook, last, untilMs);
  if (flooding) return { untilMs, ends: "worse", reason: flooding };
  if (next && !next.usable) {
    const duskMs = timeline.daylight.find(({ endMs }) => endMs > last.ms)?.endMs;
    if (next.conditions.isLight || duskMs === undefined) return { untilMs, ends: "closing" };
    return { untilMs: Math.min(untilMs, duskMs), ends: "dusk" };
  }
  const hasMoreData = ahead.some((hour) => hour.ms > last.ms && isScored(hour));
  if (!next || (next.verdict === "unknown" && !hasMoreData)) return { untilMs, ends: "data" };
  const reason = whatWorsened(reasonsAt(site, last), reasonsAt(site, next));
  return reason && meritOf(next) < meritOf(last)
    ? { untilMs, ends: "worse", reason }
    : { untilMs, ends: "better" };
}
