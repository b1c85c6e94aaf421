import type { Activity } from "@packages/domain/activity/activity";
import type { Forecast } from "@packages/domain/forecast/forecast";
import { isRunStale } from "@packages/domain/forecast/freshness";
import { answerFor, improvesAt } from "@packages/domain/outlook/answer";
import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import { isoTime } from "@packages/domain/time/durations";
import { createLocalClock } from "@packages/domain/time/localClock";
import { METRIC_UNITS, roundTo } from "@packages/domain/units/units";
import type { Verdict } from "@packages/domain/verdict/grade";
import { visibilityOf } from "@packages/domain/verdict/rules/dive";
import { translator } from "@packages/i18n/translator";
import { answerText } from "@packages/i18n/wording/answerText";
import { reasonTexts } from "@packages/i18n/wording/reasonText";
import { tideSourceText, weatherSourceTexts } from "@packages/i18n/wording/sourceText";

type Score = {
  spotId: string;
  activity: Activity;
  time: string;
  value: number | null;
  verdict: Verdict;
  reasons: string[];
  visMinM: number | null;
  visMaxM: number | null;
  unsafe: boolean;
  usable: boolean;
};

export type Card = {
  activity: Activity;
  verdict: Verdict;
  score: number | null;
  /** The hour that is graded: the current one, or the next usable one. */
  at: string | null;
  improvesAt: string | null;
  text: string;
  weather: Forecast["sources"]["weather"];
  stale: boolean;
  hours: Score[];
};

function scoreOf(outlook: Outlook, hour: GradedHour): Score {
  const { id: spotId, activity } = outlook.site;
  const { value, verdict, unsafe, usable } = hour;
  const visibility = activity === "dive" ? visibilityOf(hour.conditions) : null;
  return {
    spotId,
    activity,
    time: isoTime(hour.ms),
    value,
    verdict,
    reasons: reasonTexts(outlook, hour),
    visMinM: visibility && roundTo(visibility.minM, 3),
    visMaxM: visibility && roundTo(visibility.maxM, 3),
    unsafe,
    usable,
  };
}

export function cardOf(outlook: Outlook): Card {
  const { activity } = outlook.site;
  const { weather } = outlook.timeline.sources;
  const answer = answerFor([outlook]);
  const betterMs = answer && improvesAt(answer);
  return {
    activity,
    verdict: answer?.hour.verdict ?? "unknown",
    score: answer?.hour.value ?? null,
    at: answer && isoTime(answer.hour.ms),
    improvesAt: betterMs === null ? null : isoTime(betterMs),
    text: answer
      ? answerText(answer, METRIC_UNITS).spoken
      : `${translator.t(`activity.${activity}`)}: no usable hour is left. Ask for more --days.`,
    weather,
    stale: isRunStale(weather, outlook.nowMs),
    hours: outlook.ahead.map((hour) => scoreOf(outlook, hour)),
  };
}

/** Where the forecast comes from, with a word first if it is a sample or stale. */
export function sourceLines({ sources, utcOffsets }: Forecast, nowMs: number): string[] {
  const vantage = { clock: createLocalClock(utcOffsets), nowMs };
  const [weather = "", ...buoys] = weatherSourceTexts(sources, vantage);
  const isStale = isRunStale(sources.weather, nowMs);
  return [
    isStale ? translator.t("today:status.stale", { age: weather }) : weather,
    ...buoys,
    ...(sources.tide ? [tideSourceText(sources.tide)] : []),
  ];
}
