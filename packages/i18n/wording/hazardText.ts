import { groupBy } from "@packages/domain/list/groupBy";
import type { Answer } from "@packages/domain/outlook/answer";
import type { Hazard } from "@packages/domain/outlook/nextHazard";
import { reasonsAt } from "@packages/domain/outlook/outlook";

import { siteText } from "./headlineText";
import { vantageOf } from "./reasonText";
import { dayText, momentText, spanText } from "./times";
import { say } from "./words";

function whenText({ outlook, hour: { ms }, endMs }: Hazard): string {
  const vantage = vantageOf(outlook);
  if (endMs === null) return say("hazard.from", { time: momentText(ms, vantage) });
  const { clock, nowMs } = vantage;
  const span = spanText({ startMs: ms, endMs }, clock);
  return clock.dayOf(ms) === clock.dayOf(nowMs) ? span : `${dayText(ms, vantage)} ${span}`;
}

function hazardText(hazard: Hazard, where = ""): string {
  const causes = reasonsAt(hazard.outlook.site, hazard.hour).flatMap(({ standing, cause }) =>
    standing === "unsafe" && cause !== "noReading" ? say(`cause.${cause}.comes`) : [],
  );
  return say("hazard.line", { when: whenText(hazard), where, causes: causes.join(", ") });
}

/** A sentence for each hazard. It names its site, unless it holds for all that the card names. */
export function hazardTexts({ hazards, outlook, nextGood, nextMarginal }: Answer): string[] {
  const named = [outlook, nextGood?.outlook, nextMarginal?.outlook].filter(
    (one) => one !== undefined,
  );
  return [...groupBy(hazards, (hazard) => hazardText(hazard))].flatMap(([text, alike]) => {
    if (named.every((one) => alike.some((hazard) => hazard.outlook === one))) return text;
    const sited = alike.map((hazard) =>
      hazardText(hazard, say("next.atSite", { name: siteText(hazard.outlook.site) })),
    );
    return [...new Set(sited)];
  });
}
