import { accessIn } from "@packages/domain/outlook/accessSpans";
import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import { tideTrendAt } from "@packages/domain/outlook/seaLevel";
import type { Site } from "@packages/domain/spot/site";
import type { Units } from "@packages/domain/units/units";
import type { Verdict } from "@packages/domain/verdict/grade";
import { visibilityOf } from "@packages/domain/verdict/rules/dive";

import { translator } from "../translator";
import {
  aspectText,
  compassText,
  heightText,
  ifKnown,
  periodText,
  skyText,
  surfRangeText,
  tempText,
  visibilityText,
  windSpeedText,
} from "./measures";
import { dotted, say } from "./words";

/** From here on, a card shows a reading that its figure hides, though it is not yet a hazard. */
const NOTABLE_WAVES_M = 2;
const NOTABLE_WIND_KMH = 30;

/** The figure that an activity is judged by at a glance, and the facts that go with it. */
export type Headline = { figure: string | null; details: string };

export function gradeText(verdict: Verdict): string {
  return say(`grade.${verdict}`);
}

export function siteText({ name }: Site): string {
  return name ?? translator.t("homeCoast");
}

function spaced(words: readonly (string | null)[]): string | null {
  return words.filter((word) => word !== null).join(" ") || null;
}

export function headlineText(outlook: Outlook, hour: GradedHour, units: Units): Headline {
  const { site, timeline, nowMs } = outlook;
  const { readings } = hour.conditions;
  const wind = ifKnown(readings.windSpeedKmh, (kmh) => windSpeedText(kmh, units));
  const water = ifKnown(readings.seaTempC, (celsius) =>
    say("detail.water", { temp: tempText(celsius, units) }),
  );
  const { waveHeightM } = readings;
  const bigWaves =
    waveHeightM !== null && waveHeightM >= NOTABLE_WAVES_M
      ? say("detail.waves", { height: heightText(waveHeightM, units) })
      : null;
  switch (site.activity) {
    case "surf": {
      const swell = spaced([
        ifKnown(readings.swellPeriodS, periodText),
        ifKnown(readings.swellDirDeg, compassText),
      ]);
      const aspect = ifKnown(readings.windDirDeg, (from) => aspectText(from, site.facingDeg));
      return {
        figure: ifKnown(readings.waveHeightM, (metres) => surfRangeText(metres, units)),
        details: dotted([swell, wind && spaced([wind, aspect])]),
      };
    }
    case "beach": {
      const air = ifKnown(readings.airTempC, (celsius) => tempText(celsius, units));
      return {
        figure: ifKnown(accessIn(outlook, hour), (access) => say(`access.${access}`)),
        details: dotted([ifKnown(readings.weatherCode, skyText), air, wind, bigWaves]),
      };
    }
    case "dive": {
      const figure = ifKnown(visibilityOf(hour.conditions), (range) =>
        visibilityText(range, units),
      );
      const freshWind = (readings.windSpeedKmh ?? 0) >= NOTABLE_WIND_KMH ? wind : null;
      return { figure, details: dotted([figure && say("detail.visibility"), water, freshWind]) };
    }
    case "fish": {
      const trend = tideTrendAt(timeline, Math.max(hour.ms, nowMs));
      return {
        figure: ifKnown(trend, (known) => say(`tideTrend.${known}`)),
        details: dotted([water, wind, bigWaves]),
      };
    }
  }
}
