import { HOUR_MS, MINUTE_MS, startOfHour } from "../time/durations";
import { type BeachAccess, beachAccess } from "../verdict/rules/beach";
import { usableHoursOn } from "./dayPicks";
import type { GradedHour, Outlook } from "./outlook";
import { seaLevelAt } from "./seaLevel";
import type { Span } from "./timeline";

export type AccessSpan = Span & { access: BeachAccess };

/** The sand as an hour begins, or as it is now if the tide has narrowed it since. */
export function accessIn({ site, timeline, nowMs }: Outlook, hour: GradedHour): BeachAccess | null {
  const graded = beachAccess(hour.conditions.readings.seaLevelM, site.maxTideM);
  if (graded !== "exposed" || startOfHour(nowMs) !== hour.ms) return graded;
  return beachAccess(seaLevelAt(timeline, nowMs), site.maxTideM) ?? graded;
}

/** How much sand the tide leaves, to the minute, over the beach hours left of a day. */
export function accessSpans(outlook: Outlook, day: number): AccessSpan[] {
  const { site, timeline, nowMs } = outlook;
  const spans: AccessSpan[] = [];
  for (const hour of usableHoursOn(outlook, day)) {
    for (let ms = hour.ms; ms < hour.ms + HOUR_MS; ms += MINUTE_MS) {
      const access = beachAccess(seaLevelAt(timeline, ms), site.maxTideM);
      const last = spans.at(-1);
      if (last?.access === access && last.endMs === ms) last.endMs += MINUTE_MS;
      else if (access) spans.push({ access, startMs: ms, endMs: ms + MINUTE_MS });
    }
  }
  return spans.filter(({ endMs }) => endMs > nowMs);
}
