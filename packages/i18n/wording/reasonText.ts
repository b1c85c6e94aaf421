import { groupBy } from "@packages/domain/list/groupBy";
import { type GradedHour, type Outlook, reasonsAt } from "@packages/domain/outlook/outlook";
import type { Reason } from "@packages/domain/verdict/reasons";

import { onDayText, type Vantage } from "./times";
import { capitalised, say } from "./words";

export function vantageOf({ timeline, nowMs }: Outlook): Vantage {
  return { clock: timeline.clock, nowMs };
}

/** The reading that a factor lacks, such as "water temperature". */
export function lackedText({ factor }: Reason, { conditions }: GradedHour): string {
  const { windSpeedKmh, weatherCode } = conditions.readings;
  if (factor === "wind" && windSpeedKmh !== null) return say("reading.windDirection");
  if (factor === "weather" && weatherCode !== null) return say("reading.thunder");
  return say(`reading.${factor}`);
}

/** Whether the tide is missing because the point has none, rather than for this hour alone. */
export function isInland(reasons: readonly Reason[], { timeline }: Outlook): boolean {
  const lacksTide = reasons.some(({ factor }) => factor === "tide" || factor === "tideFlow");
  const hasNoTides = timeline.tides.length === 0 && timeline.sources.tide === null;
  return hasNoTides && (lacksTide || timeline.sources.weather.kind !== "preparing");
}

function causeText(reason: Reason, outlook: Outlook, hour: GradedHour): string {
  if (reason.cause === "noReading") return lackedText(reason, hour);
  const rainedAtMs = hour.conditions.rainedAtMs ?? hour.ms;
  return say(`cause.${reason.cause}.is`, { day: onDayText(rainedAtMs, vantageOf(outlook)) });
}

/** One phrase for reasons that stand alike. */
function groupText(group: readonly Reason[], outlook: Outlook, hour: GradedHour): string {
  const causes = group.map((reason) => causeText(reason, outlook, hour));
  const either = [causes.slice(0, -1).join(", "), causes.at(-1)]
    .filter(Boolean)
    .join(say("either"));
  switch (group[0]?.standing) {
    case "unsafe":
      return say("unsafe", { hazards: causes.join(", ") });
    case "missing":
      return isInland(group, outlook) ? say("noTide") : say("missing", { readings: either });
    case "unchecked":
      return say("unchecked", { readings: either });
    default:
      return capitalised(causes.join(", "));
  }
}

/** Everything that counts against an hour, worst first. Empty for a perfect hour. */
export function reasonTexts(
  outlook: Outlook,
  hour: GradedHour,
  reasons: readonly Reason[] = reasonsAt(outlook.site, hour),
): string[] {
  const groups = groupBy(
    reasons.filter(({ standing }) => standing !== "met"),
    ({ standing, factor }) =>
      ["unsafe", "missing", "unchecked"].includes(standing) ? standing : factor,
  );
  return [...groups.values()].map((group) => groupText(group, outlook, hour));
}
