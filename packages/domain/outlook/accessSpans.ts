import { HOUR_MS, MINUTE_MS } from "../time/durations";
import { type BeachAccess, beachAccess } from "../verdict/rules/beach";
import { usableHoursOn } from "./dayPicks";
import type { Outlook } from "./outlook";
import { seaLevelAt } from "./seaLevel";
import type { Span } from "./timeline";

export type AccessSpan = Span & { access: BeachAccess };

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
