import type { Activity } from "../activity/activity";
import type { Forecast } from "../forecast/forecast";
import { groupBy } from "../list/groupBy";
import type { Site } from "../spot/site";
import { isScored, type Rating } from "../verdict/grade";
import { rateHour } from "../verdict/rateHour";
import { type Reason, reasonsFor } from "../verdict/reasons";
import { beachAccess } from "../verdict/rules/beach";
import { seaLevelAt } from "./seaLevel";
import { buildTimeline, hourIndexAt, type Timeline, type TimelineHour } from "./timeline";

export type GradedHour = Rating & {
  ms: number;
  conditions: TimelineHour;
  /** Other hours keep their score, but are never recommended. */
  usable: boolean;
};

/** One site's verdicts over the days that the user may see. */
export type Outlook = {
  site: Site;
  timeline: Timeline;
  nowMs: number;
  /** Every hour from local midnight. */
  hours: GradedHour[];
  /** The same, from the current hour. */
  ahead: GradedHour[];
};

const BEACH_OPENS = 8;
const BEACH_CLOSES = 19;

function isUsable(activity: Activity, { isLight, hourOfDay }: TimelineHour): boolean {
  if (activity === "fish") return true;
  if (activity === "beach") return isLight && hourOfDay >= BEACH_OPENS && hourOfDay < BEACH_CLOSES;
  return isLight;
}

/** An hour is graded as it begins, but by now the tide may have taken the beach, or it may be dark. */
function asItIsNow(
  hour: TimelineHour,
  site: Site,
  timeline: Timeline,
  nowMs: number,
): TimelineHour {
  const levelNow = site.activity === "beach" ? seaLevelAt(timeline, nowMs) : null;
  const hasFlooded =
    beachAccess(levelNow, site.maxTideM) === "covered" &&
    beachAccess(hour.readings.seaLevelM, site.maxTideM) !== "covered";
  const isLightNow = timeline.daylight.some(
    ({ startMs, endMs }) => startMs <= nowMs && nowMs <= endMs,
  );
  return {
    ...hour,
    isLight: hour.isLight && isLightNow,
    readings: hasFlooded ? { ...hour.readings, seaLevelM: levelNow } : hour.readings,
  };
}

/** Grades a site on a timeline that was built for the same local day. */
export function gradeSite(site: Site, timeline: Timeline, nowMs: number): Outlook {
  const nowIndex = hourIndexAt(timeline, nowMs);
  const hours = timeline.hours.map((hour, index): GradedHour => {
    const conditions = index === nowIndex ? asItIsNow(hour, site, timeline, nowMs) : hour;
    const { value, verdict, unsafe } = rateHour(site.activity, conditions, site);
    const usable = isUsable(site.activity, conditions);
    return { ms: hour.ms, value, verdict, unsafe, usable, conditions };
  });
  return { site, timeline, nowMs, hours, ahead: hours.slice(nowIndex) };
}

/** `days` counts local days, today included. */
export function outlookFor(site: Site, forecast: Forecast, nowMs: number, days: number): Outlook {
  return gradeSite(site, buildTimeline(forecast, nowMs, days), nowMs);
}

export function reasonsAt(site: Site, hour: GradedHour): Reason[] {
  return reasonsFor(site.activity, hour.conditions, site);
}

/** An hour whose hazards could not all be checked is graded, but gets no dive tip or visibility alert. */
export function isChecked({ site }: Outlook, hour: GradedHour): boolean {
  return reasonsAt(site, hour).every(({ standing }) => standing !== "unchecked");
}

/** Tide tables alone can rule some hours out, which is no forecast for the rest. */
export function isMostlyUnknown(hours: readonly GradedHour[]): boolean {
  const unknown = hours.filter(({ verdict }) => verdict === "unknown").length;
  return unknown > 0 && unknown >= hours.filter(isScored).length;
}

/** The hours in order, split where the local day changes. */
export function byLocalDay(hours: readonly GradedHour[]): Map<number, GradedHour[]> {
  return groupBy(hours, ({ conditions }) => conditions.day);
}
