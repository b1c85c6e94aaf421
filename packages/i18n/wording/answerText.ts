import type { Answer, SiteHour } from "@packages/domain/outlook/answer";
import type { Hold } from "@packages/domain/outlook/hold";
import type { Units } from "@packages/domain/units/units";

import { translator } from "../translator";
import { hazardTexts } from "./hazardText";
import { gradeText, type Headline, headlineText, siteText } from "./headlineText";
import { isInland, lackedText, reasonTexts, vantageOf } from "./reasonText";
import { clockText, dayAndTimeText, momentText, spanText } from "./times";
import { capitalised, say } from "./words";

/** later: the hour that the answer is for, when that is not now. key: what the reader came for. */
export type Phrase = { text: string; stress?: "later" | "key" | "hazard" };

export type AnswerText = Headline & {
  site: string;
  grade: string;
  /** Why, until when and when it gets better: a list of phrases for each sentence. */
  advice: Phrase[][];
  adviceLine: string;
  /** The whole card, for a screen reader or a terminal. */
  spoken: string;
};

const NOON = 12;

/** A time on the answer's own day needs no day's name. */
function sameDayText(ms: number, { outlook, hour }: Answer): string {
  const { clock } = outlook.timeline;
  // Midnight closes a day as well as opening the next.
  const isSameDay = clock.dayOf(ms - 1) === hour.conditions.day;
  return isSameDay ? clockText(ms, clock) : momentText(ms, vantageOf(outlook));
}

function holdPhrases(hold: Hold, answer: Answer): Phrase[] {
  // After a reason, a bare "until" would seem to say how long that reason lasts.
  const key = answer.hour.verdict === "good" ? "hold.until" : "hold.marginalUntil";
  const until: Phrase = {
    text: say(key, { time: sameDayText(hold.untilMs, answer) }),
    stress: "key",
  };
  switch (hold.ends) {
    case "dusk":
    case "closing":
      if (answer.hour.conditions.hourOfDay < NOON)
        return [{ text: say("hold.allDay"), stress: "key" }];
      return [hold.ends === "dusk" ? { text: say("hold.untilDusk"), stress: "key" } : until];
    case "data":
      return [until, { text: say("hold.thenNoData") }];
    case "better":
      // The good window that follows says it all.
      return [];
    case "worse": {
      const { reason } = hold;
      if (reason.cause === "noReading") {
        const next = answer.outlook.ahead.find(({ ms }) => ms >= hold.untilMs) ?? answer.hour;
        return [until, { text: say("hold.thenNoReading", { reading: lackedText(reason, next) }) }];
      }
      const change = say(`cause.${reason.cause}.comes`);
      return reason.standing === "unsafe"
        ? [until, { text: say("hold.thenUnsafe", { hazard: change }), stress: "hazard" }]
        : [until, { text: say("hold.thenChange", { change }) }];
    }
  }
}

function elsewhere({ outlook }: SiteHour, answer: Answer): Phrase[] {
  return outlook === answer.outlook
    ? []
    : [{ text: say("next.atSite", { name: siteText(outlook.site) }) }];
}

function startText({ outlook, hour }: SiteHour): string {
  return momentText(hour.ms, vantageOf(outlook));
}

function goodLaterPhrases(answer: Answer): Phrase[] {
  const { nextGood } = answer;
  if (!nextGood) return [];
  const text =
    nextGood.window.day === answer.hour.conditions.day
      ? say("next.goodWindow", {
          window: spanText(nextGood.window, nextGood.outlook.timeline.clock),
        })
      : say("next.goodFrom", { time: startText(nextGood) });
  return [{ text, stress: "key" }, ...elsewhere(nextGood, answer)];
}

function returnPhrases(answer: Answer): Phrase[] {
  const { nextGood, nextMarginal, searched } = answer;
  const next = nextGood ?? nextMarginal;
  if (!next) {
    const lacked = answer.reasons.filter(({ standing }) => standing === "missing");
    if (lacked.length > 0 && isInland(lacked, answer.outlook)) return [{ text: say("noTide") }];
    if (!searched) return [{ text: say("next.noForecast") }];
    const text =
      searched.days > 1
        ? say("next.never", { count: searched.days })
        : say("next.neverInData", {
            time: momentText(searched.untilMs, vantageOf(answer.outlook)),
          });
    return [{ text, stress: "key" }];
  }
  const phrases: Phrase[] = [
    { text: say("next.improves", { time: startText(next) }), stress: "key" },
    ...elsewhere(next, answer),
  ];
  if (!nextGood) phrases.push({ text: say("next.improvesToMarginal") });
  else if (nextMarginal) {
    phrases.push(
      { text: say("next.marginalSooner", { time: startText(nextMarginal) }) },
      ...elsewhere(nextMarginal, answer),
    );
  }
  return phrases;
}

function adviceSentences(answer: Answer): Phrase[][] {
  const { outlook, hour, hold } = answer;
  const held = hold ? holdPhrases(hold, answer) : [];
  if (hour.verdict === "good") return [held, goodLaterPhrases(answer)];
  const reason: Phrase[] = reasonTexts(outlook, hour, answer.reasons)
    .slice(0, 1)
    .map((text) => ({ text }));
  if (hour.verdict === "poor") return [reason, returnPhrases(answer)];
  return [reason, held, goodLaterPhrases(answer)];
}

function plain(sentence: readonly Phrase[]): string {
  return sentence.map(({ text }) => text).join("");
}

export function answerText(answer: Answer, units: Units): AnswerText {
  const { outlook, hour, isNow } = answer;
  const advice = [
    ...adviceSentences(answer),
    ...hazardTexts(answer).map((text): Phrase[] => [{ text, stress: "hazard" }]),
  ]
    .filter((sentence) => sentence.length > 0)
    .map((sentence, index, all) =>
      index < all.length - 1 ? [...sentence, { text: "." }] : sentence,
    );
  if (!isNow) {
    const when = capitalised(dayAndTimeText(hour.ms, vantageOf(outlook)));
    advice[0]?.unshift({ text: when, stress: "later" }, { text: " · " });
  }
  const adviceLine = advice.map(plain).join(" ");
  const headline = headlineText(outlook, hour, units);
  const site = siteText(outlook.site);
  const grade = gradeText(hour.verdict);
  const spoken = [
    `${translator.t(`activity.${outlook.site.activity}`)}, ${site}: ${grade}`,
    [headline.figure, headline.details.replaceAll(" · ", ", ")].filter(Boolean).join(", "),
    adviceLine,
  ];
  return {
    ...headline,
    site,
    grade,
    advice,
    adviceLine,
    spoken: `${spoken.filter(Boolean).join(". ")}.`,
  };
}
