import type { Finding } from "@packages/domain/alert/findings";
import type { PushMessage } from "@packages/domain/alert/pushMessage";
import type { GradedHour, Outlook } from "@packages/domain/outlook/outlook";
import type { Units } from "@packages/domain/units/units";
import { translator } from "@packages/i18n/translator";
import { gradeText, headlineText, siteText } from "@packages/i18n/wording/headlineText";
import { surfRangeText, visibilityText } from "@packages/i18n/wording/measures";
import { reasonTexts } from "@packages/i18n/wording/reasonText";
import { clockText, spanText } from "@packages/i18n/wording/times";
import { dotted } from "@packages/i18n/wording/words";

const t = translator.getFixedT(null, "push");

const SPOTS_NAMED = 4;

// A push may be read hours later, so it names its day and never says "today" or "tomorrow".
const DAY = "dddd";
const DAY_AND_TIME = "ddd HH:mm";

function activityOf({ outlook }: Finding): string {
  return translator.t(`activity.${outlook.site.activity}`);
}

function titleOf(finding: Finding): string {
  const { clock } = finding.outlook.timeline;
  switch (finding.kind) {
    case "beach":
      return t("title.beach", { day: clock.format(finding.window.startMs, DAY) });
    case "digest":
      return t(finding.hour.verdict === "poor" ? "title.digestPoor" : "title.digest", {
        day: clock.format(finding.hour.ms, DAY),
        activity: activityOf(finding),
      });
    default:
      return t(`title.${finding.kind}`);
  }
}

function withHazard(line: string, outlook: Outlook, unsafeHour: GradedHour | null): string {
  if (!unsafeHour) return line;
  const [hazard = ""] = reasonTexts(outlook, unsafeHour);
  const time = outlook.timeline.clock.format(unsafeHour.ms, DAY_AND_TIME);
  return `${line} ${t("line.unsafe", { hazard, time })}`;
}

function lineOf(finding: Finding, units: Units): string {
  const { outlook } = finding;
  const { clock } = outlook.timeline;
  const site = siteText(outlook.site);
  switch (finding.kind) {
    case "swell": {
      const { from, peakM, unsafeHour } = finding;
      const height = surfRangeText(peakM, units);
      const line = t("line.swell", { site, height, time: clock.format(from.ms, DAY_AND_TIME) });
      return withHazard(line, outlook, unsafeHour);
    }
    case "visibility": {
      const time = clock.format(finding.from.ms, DAY_AND_TIME);
      return t("line.visibility", { site, time, range: visibilityText(finding.visibility, units) });
    }
    case "beach": {
      const line = t("line.beach", { site, window: spanText(finding.window, clock) });
      return withHazard(line, outlook, finding.unsafeHour);
    }
    case "digest": {
      const { hour } = finding;
      const score = String(hour.value);
      if (hour.verdict === "poor") {
        const [reason = ""] = reasonTexts(outlook, hour);
        return t("line.digestPoor", { site, score, reason, activity: activityOf(finding) });
      }
      const time = clockText(hour.ms, clock);
      const line = t("line.digest", { site, score, time, grade: gradeText(hour.verdict) });
      const { figure, details } = headlineText(outlook, hour, units);
      return `${withHazard(line, outlook, finding.unsafeHour)}\n${dotted([figure, details || null])}`;
    }
  }
}

function isHazardous(finding: Finding): boolean {
  return finding.kind !== "visibility" && finding.unsafeHour !== null;
}

/** Says what, where and when, for findings of one kind. Warnings come first, so none is cut off. */
export function wordPush(findings: readonly [Finding, ...Finding[]], units: Units): PushMessage {
  const [first] = findings;
  const lines = findings
    .toSorted((a, b) => Number(isHazardous(b)) - Number(isHazardous(a)))
    .slice(0, SPOTS_NAMED)
    .map((finding) => lineOf(finding, units));
  if (findings.length > SPOTS_NAMED) {
    lines.push(t("line.more", { count: findings.length - SPOTS_NAMED }));
  }
  if (first.outlook.timeline.sources.weather.kind === "sample") {
    lines.unshift(`${translator.t("sampleWeather")}.`);
  }
  return {
    kind: first.kind,
    activity: first.outlook.site.activity,
    title: titleOf(first),
    body: lines.join("\n"),
  };
}
