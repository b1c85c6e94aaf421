import { isRunStale } from "../forecast/freshness";
import { beachWindows } from "../outlook/beachWindows";
import { hasGapsOn, usableHoursOn } from "../outlook/dayPicks";
import { dayScores } from "../outlook/dayScores";
import { type GradedHour, isChecked, type Outlook } from "../outlook/outlook";
import type { HourWindow } from "../outlook/windows";
import { HOME_COAST_ID, isNearHome, type Site } from "../spot/site";
import { DAY_MS } from "../time/durations";
import { isWorthGoing, meritOf } from "../verdict/grade";
import { type Visibility, visibilityOf } from "../verdict/rules/dive";
import type { AlertPrefs } from "./alertPrefs";
import { type AlertKind, enabledAlerts, WATCHED_ACTIVITY } from "./alertSettings";

/** Enough to hold the next 24 h, even late on the eve of a 23-hour day. */
export const ALERT_DAYS = 3;

/** From then on, a digest looks to tomorrow. */
const EVENING_FROM_MINUTE = 18 * 60;

type News =
  | { kind: "swell"; from: GradedHour; peakM: number; unsafeHour: GradedHour | null }
  | { kind: "visibility"; from: GradedHour; visibility: Visibility }
  | { kind: "beach"; window: HourWindow; unsafeHour: GradedHour | null }
  /** `hour` sets the day's score. */
  | { kind: "digest"; hour: GradedHour; unsafeHour: GradedHour | null };

/** Something at a site that is worth a push. */
export type Finding = News & { outlook: Outlook };

export type OutlookSource = (site: Site) => Outlook;

function gradedWithinADay({ ahead, nowMs }: Outlook): GradedHour[] {
  return ahead.filter(({ ms, verdict }) => ms <= nowMs + DAY_MS && verdict !== "unknown");
}

function findSwell(outlook: Outlook, { swellThresholdM }: AlertPrefs): News | null {
  if (swellThresholdM === null) return null;
  const heightOf = (hour: GradedHour): number => hour.conditions.readings.waveHeightM ?? Number.NaN;
  const hours = gradedWithinADay(outlook).filter((hour) => heightOf(hour) >= swellThresholdM);
  const from = hours[0];
  if (!from) return null;
  const unsafeHour = hours.find(({ unsafe }) => unsafe) ?? null;
  return { kind: "swell", from, peakM: Math.max(...hours.map(heightOf)), unsafeHour };
}

function findVisibility(outlook: Outlook, { visMinM }: AlertPrefs): News | null {
  if (visMinM === null) return null;
  for (const hour of gradedWithinADay(outlook)) {
    const visibility = hour.usable && !hour.unsafe ? visibilityOf(hour.conditions) : null;
    // The nudge keeps an exact match from falling short through binary error.
    if (visibility && visibility.minM + 1e-9 >= visMinM && isChecked(outlook, hour)) {
      return { kind: "visibility", from: hour, visibility };
    }
  }
  return null;
}

function firstUnsafeOn(outlook: Outlook, day: number): GradedHour | null {
  return usableHoursOn(outlook, day).find(({ unsafe }) => unsafe) ?? null;
}

function findBeachWindow(outlook: Outlook): News | null {
  const tomorrow = outlook.timeline.clock.dayOf(outlook.nowMs) + 1;
  const [window] = beachWindows(outlook, ({ verdict }) => verdict === "good")
    .filter(({ day }) => day === tomorrow)
    .sort((a, b) => b.hours.length - a.hours.length);
  return window ? { kind: "beach", window, unsafeHour: firstUnsafeOn(outlook, tomorrow) } : null;
}

const FINDERS: Record<AlertKind, (outlook: Outlook, prefs: AlertPrefs) => News | null> = {
  swell: findSwell,
  visibility: findVisibility,
  beach: findBeachWindow,
};

function freshOutlooks(sites: readonly Site[], outlookOf: OutlookSource): Outlook[] {
  return sites
    .map(outlookOf)
    .filter(({ timeline, nowMs }) => !isRunStale(timeline.sources.weather, nowMs));
}

/** At most one finding for each kind and spot. */
export function findAlerts(prefs: AlertPrefs, outlookOf: OutlookSource): Finding[] {
  return enabledAlerts(prefs).flatMap((kind) => {
    const sites = prefs.spots.filter(({ activity }) => activity === WATCHED_ACTIVITY[kind]);
    return freshOutlooks(sites, outlookOf).flatMap((outlook) => {
      const news = FINDERS[kind](outlook, prefs);
      return news ? { ...news, outlook } : [];
    });
  });
}

function bestOfDay(outlooks: readonly Outlook[], daysAhead: number): Finding[] {
  const [best] = outlooks
    .flatMap((outlook) => {
      const hour = dayScores(outlook)[daysAhead]?.hour;
      return hour ? { outlook, hour } : [];
    })
    .sort((a, b) => meritOf(b.hour) - meritOf(a.hour));
  if (!best) return [];
  // A day cannot be written off while some of its hours are unknown.
  const isSure =
    isWorthGoing(best.hour) ||
    !outlooks.some((one) => hasGapsOn(one, one.timeline.clock.dayOf(one.nowMs) + daysAhead));
  if (!isSure) return [];
  const unsafeHour = firstUnsafeOn(best.outlook, best.hour.conditions.day);
  return [{ kind: "digest", ...best, unsafeHour }];
}

/** The favourite with the best day score, if any has one: today's, or tomorrow's once it is late. */
export function findDigest(prefs: AlertPrefs, outlookOf: OutlookSource): Finding[] {
  // A spot that is watched from afar is no answer to where to go today.
  const home = prefs.spots.find(({ id }) => id === HOME_COAST_ID);
  const sites = prefs.spots.filter(
    (site) => prefs.favourites.includes(site.activity) && (!home || isNearHome(site, home)),
  );
  const outlooks = freshOutlooks(sites, outlookOf);
  const isLate = outlooks.every(
    (outlook) =>
      outlook.timeline.clock.minuteOfDay(outlook.nowMs) >= EVENING_FROM_MINUTE ||
      dayScores(outlook)[0]?.isOver,
  );
  return bestOfDay(outlooks, isLate ? 1 : 0);
}
