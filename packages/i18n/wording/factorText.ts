import { angleBetween } from "@packages/domain/geo/angles";
import { type GradedHour, type Outlook, reasonsAt } from "@packages/domain/outlook/outlook";
import { HOME_COAST_ID, type Site } from "@packages/domain/spot/site";
import type { Units } from "@packages/domain/units/units";
import type { Reason, Standing } from "@packages/domain/verdict/reasons";
import type { Factor } from "@packages/domain/verdict/requirement";

import {
  compassText,
  heightText,
  ifKnown,
  moonText,
  periodText,
  skyText,
  tempText,
  windSpeedText,
  windText,
} from "./measures";
import { vantageOf } from "./reasonText";
import { onDayText } from "./times";
import { capitalised, say } from "./words";

/** A factor's reading against what the activity needs. */
export type FactorText = {
  factor: Factor;
  standing: Standing;
  name: string;
  reading: string;
  need: string;
  /** "OK", "−12", "Unsafe" and so on. */
  outcome: string;
};

function readingText(
  reason: Reason,
  outlook: Outlook,
  hour: GradedHour,
  units: Units,
): string | null {
  const { facingDeg } = outlook.site;
  const { readings, tideMovement, moonPhase, rainedAtMs } = hour.conditions;
  switch (reason.factor) {
    case "waves":
      return ifKnown(readings.waveHeightM, (metres) => heightText(metres, units));
    case "period":
      return ifKnown(readings.swellPeriodS, periodText);
    case "direction":
      return ifKnown(readings.swellDirDeg, (from) =>
        say("measured.swellAngle", {
          from: compassText(from),
          degrees: Math.round(angleBetween(from, facingDeg)),
        }),
      );
    case "wind":
      return windText(readings, facingDeg, units);
    case "weather":
      return reason.cause === "recentThunder"
        ? say("cause.recentThunder.is")
        : ifKnown(readings.weatherCode, skyText);
    case "tide":
      return ifKnown(readings.seaLevelM, (metres) => heightText(metres, units));
    case "tideFlow":
      return ifKnown(tideMovement, (share) =>
        say("measured.tideFlow", { percent: Math.round(100 * share) }),
      );
    case "runoff":
      return rainedAtMs === null
        ? say("measured.dry")
        : say("measured.rained", { day: onDayText(rainedAtMs, vantageOf(outlook)) });
    case "moon":
      return moonText(moonPhase);
    case "water":
      return ifKnown(readings.seaTempC, (celsius) => tempText(celsius, units));
  }
}

function rangeNeedText(
  { factor, need }: Reason,
  site: Site,
  amount: (value: number) => string,
): string {
  const { min, max, unsafeFrom } = need;
  const parts: string[] = [];
  if (min !== undefined && max !== undefined)
    parts.push(say("need.between", { min: amount(min), max: amount(max) }));
  else if (min !== undefined) parts.push(say("need.atLeast", { min: amount(min) }));
  else if (max !== undefined) {
    const likesOffshore = site.activity === "surf" && factor === "wind";
    parts.push(say(likesOffshore ? "need.atMostOrOffshore" : "need.atMost", { max: amount(max) }));
  } else if (site.activity === "dive") parts.push(say("need.least"));
  if (unsafeFrom !== undefined) parts.push(say("need.unsafeFrom", { limit: amount(unsafeFrom) }));
  return capitalised(parts.join("; "));
}

/** The height at which a beach is covered, if it has one. */
export function tideLimitText({ id, maxTideM }: Site, units: Units): string | null {
  return ifKnown(maxTideM, (metres) =>
    say(id === HOME_COAST_ID ? "need.tideEstimate" : "need.tide", {
      limit: heightText(metres, units),
    }),
  );
}

function needText(reason: Reason, site: Site, units: Units): string {
  switch (reason.factor) {
    case "waves":
      return rangeNeedText(reason, site, (metres) => heightText(metres, units));
    case "period":
      return rangeNeedText(reason, site, periodText);
    case "wind":
      return rangeNeedText(reason, site, (kmh) => windSpeedText(kmh, units));
    case "water":
      return rangeNeedText(reason, site, (celsius) => tempText(celsius, units));
    case "direction":
      return say("need.direction", { facing: compassText(site.facingDeg) });
    case "weather":
      return say(site.activity === "beach" ? "need.dry" : "need.noThunder");
    case "tide":
      return tideLimitText(site, units) ?? say("need.tideUnknown");
    default:
      return say(`need.${reason.factor}`);
  }
}

/** Why an hour has its grade: a row for every factor, worst first. */
export function factorTexts(outlook: Outlook, hour: GradedHour, units: Units): FactorText[] {
  return reasonsAt(outlook.site, hour).map((reason) => ({
    factor: reason.factor,
    standing: reason.standing,
    name: say(`factor.${reason.factor}`),
    reading: readingText(reason, outlook, hour, units) ?? say("measured.none"),
    need: needText(reason, outlook.site, units),
    outcome: say(`standing.${reason.standing}`, { points: Math.round(reason.pointsLost) }),
  }));
}
