import { isScored, meritOf } from "../verdict/grade";
import { type Reason, whatWorsened } from "../verdict/reasons";
import { type GradedHour, type Outlook, reasonsAt } from "./outlook";
import { endOfUse } from "./windows";

/** How long a grade lasts, and what ends it. */
export type Hold = { untilMs: number } & (
  | { ends: "worse"; reason: Reason }
  /** better: the grade rises. dusk and closing: the usable hours run out. data: the forecast does. */
  | { ends: "better" | "dusk" | "closing" | "data" }
);

export function holdFrom(outlook: Outlook, first: GradedHour): Hold {
  const { site, timeline, ahead } = outlook;
  const later = ahead.slice(ahead.indexOf(first) + 1);
  let last = first;
  for (const hour of later) {
    if (!hour.usable || hour.verdict !== first.verdict) break;
    last = hour;
  }
  const next = ahead[ahead.indexOf(last) + 1];
  const untilMs = endOfUse(outlook, last);

  const floodsFirst = next !== undefined && untilMs < next.ms;
  if (next && !next.usable && !floodsFirst) {
    const duskMs = timeline.daylight.find(({ endMs }) => endMs > last.ms)?.endMs;
    if (next.conditions.isLight || duskMs === undefined) return { untilMs, ends: "closing" };
    return { untilMs: Math.min(untilMs, duskMs), ends: "dusk" };
  }
  const hasMoreData = ahead.some((hour) => hour.ms > last.ms && isScored(hour));
  if (!next || (next.verdict === "unknown" && !hasMoreData)) return { untilMs, ends: "data" };
  const reasonsNext = reasonsAt(site, next);
  const reason = floodsFirst
    ? reasonsNext.find(({ cause }) => cause === "covered")
    : whatWorsened(reasonsAt(site, last), reasonsNext);
  return reason && meritOf(next) < meritOf(last)
    ? { untilMs, ends: "worse", reason }
    : { untilMs, ends: "better" };
}
