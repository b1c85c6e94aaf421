import type { Readings } from "@packages/domain/forecast/forecast";
import type { Site } from "@packages/domain/spot/site";
import type { Units } from "@packages/domain/units/units";
import { translator } from "@packages/i18n/translator";
import {
  compassText,
  heightText,
  ifKnown,
  periodText,
  skyText,
  surfRangeText,
  tempText,
  windSpeedText,
  windText,
} from "@packages/i18n/wording/measures";
import { dotted } from "@packages/i18n/wording/words";

/** One of the hourly charts. */
export type Series = {
  name: "waves" | "swell" | "wind" | "weather";
  plots: keyof Readings;
  /** The direction that its arrows show. */
  comesFrom?: keyof Readings;
  /** The scale spans at least this, so that a ripple does not look like a storm. */
  leastRange: number;
  startsAtZero: boolean;
  scaleText(value: number, units: Units): string;
  /** Null or empty when the hour lacks the readings. */
  readingText(readings: Readings, site: Site, units: Units): string | null;
};

/** Surfers get the tight range that they see everywhere else. */
export function waveText({ waveHeightM }: Readings, site: Site, units: Units): string | null {
  const toText = site.activity === "surf" ? surfRangeText : heightText;
  return ifKnown(waveHeightM, (metres) => toText(metres, units));
}

export const SERIES: readonly Series[] = [
  {
    name: "waves",
    plots: "waveHeightM",
    leastRange: 1.5,
    startsAtZero: true,
    scaleText: heightText,
    readingText: waveText,
  },
  {
    name: "swell",
    plots: "swellPeriodS",
    comesFrom: "swellDirDeg",
    leastRange: 14,
    startsAtZero: true,
    scaleText: periodText,
    readingText: ({ swellPeriodS, swellDirDeg }) =>
      dotted([
        ifKnown(swellPeriodS, periodText),
        ifKnown(swellDirDeg, (from) =>
          translator.t("activity:hourly.from", { compass: compassText(from) }),
        ),
      ]),
  },
  {
    name: "wind",
    plots: "windSpeedKmh",
    comesFrom: "windDirDeg",
    leastRange: 30,
    startsAtZero: true,
    scaleText: windSpeedText,
    readingText: (readings, { facingDeg }, units) => windText(readings, facingDeg, units),
  },
  {
    name: "weather",
    plots: "airTempC",
    leastRange: 8,
    startsAtZero: false,
    scaleText: tempText,
    readingText: ({ weatherCode, airTempC }, _site, units) =>
      dotted([
        ifKnown(weatherCode, skyText),
        ifKnown(airTempC, (celsius) => tempText(celsius, units)),
      ]),
  },
];
