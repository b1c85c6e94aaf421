import { isScored } from "../verdict/grade";
import type { GradedHour, Outlook } from "./outlook";
import { unsafeSpans } from "./windows";

/** A run of unsafe hours at a site. It has no end if the forecast stops first. */
export type Hazard = { outlook: Outlook; hour: GradedHour; endMs: number | null };

/** The first hazard that begins after an hour, and by `untilMs`. */
export function nextHazard(outlook: Outlook, after: GradedHour, untilMs: number): Hazard | null {
  const { ahead } = outlook;
  const first = ahead.findIndex(({ ms, unsafe }) => unsafe && ms > after.ms && ms <= untilMs);
  const [span] = first < 0 ? [] : unsafeSpans(ahead.slice(first));
  if (!span) return null;
  const isEndKnown = ahead.some((hour) => hour.ms === span.endMs && isScored(hour));
  return { outlook, hour: span.first, endMs: isEndKnown ? span.endMs : null };
}
