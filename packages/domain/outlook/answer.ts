import { HOUR_MS } from "../time/durations";
import { isScored, isWorthGoing, meritOf } from "../verdict/grade";
import { type Reason, whatWorsened } from "../verdict/reasons";
import { endsInHazard, type Hold, holdFrom } from "./hold";
import { type Hazard, nextHazard } from "./nextHazard";
import { byLocalDay, type GradedHour, isMostlyUnknown, type Outlook, reasonsAt } from "./outlook";
import { goodWindows, type HourWindow, isSoonCovered } from "./windows";

/** An hour at a site. */
export type SiteHour = { outlook: Outlook; hour: GradedHour };

/** Is it worth going now, and if not, when? */
export type Answer = SiteHour & {
  /** False when the current hour is not usable, and the answer is for the next one that is. */
  isNow: boolean;
  /** Every factor, with the one that best explains the grade first. */
  reasons: Reason[];
  /** Null for a poor or unknown hour. */
  hold: Hold | null;
  /** The first later good hour, and its window. After a good hour, only one elsewhere that day. */
  nextGood: (SiteHour & { window: HourWindow }) | null;
  /** For a poor hour: the first later marginal one, unless a good one comes sooner. */
  nextMarginal: SiteHour | null;
  /** What closely follows each time that is recommended, unless the hold ends with it. */
  hazards: Hazard[];
  /** How far the search for a better hour could see. Null if no hour has a forecast. */
  searched: { days: number; untilMs: number } | null;
};

/** People stay on after a grade ends, and a trip takes a few hours. */
const LINGER_MS = 2 * HOUR_MS;
const TRIP_MS = 3 * HOUR_MS;

/** For each hour ahead that is usable anywhere, the site that is best then. */
function bestByHour(outlooks: readonly Outlook[]): SiteHour[] {
  // Every outlook's `ahead` begins with the same hour, the current one.
  const best: (SiteHour | undefined)[] = [];
  for (const outlook of outlooks) {
    outlook.ahead.forEach((hour, hoursAhead) => {
      if (!hour.usable) return;
      const rival = best[hoursAhead];
      if (rival && meritOf(hour) <= meritOf(rival.hour)) return;
      if (isSoonCovered(outlook, hour)) return;
      best[hoursAhead] = { outlook, hour };
    });
  }
  return best.filter((pick) => pick !== undefined);
}

/** A day counts while more of its usable hours are scored than unknown; today also when it has none left. */
function daysWithData(picks: readonly SiteHour[], today: number): number {
  let days = 0;
  for (const [day, hours] of byLocalDay(picks.map(({ hour }) => hour))) {
    if (isMostlyUnknown(hours)) break;
    days = day - today + 1;
  }
  return days;
}

function withWindow(pick: SiteHour | undefined): Answer["nextGood"] {
  if (!pick) return null;
  const window = goodWindows(pick.outlook).find(({ hours }) => hours.includes(pick.hour));
  return window ? { ...pick, window } : null;
}

/**
 * Worst first, unless no limit applies and a better hour is coming. Then the factor that will have
 * changed leads: a weak moon cannot explain why the fishing is poor now and good in two hours.
 */
function reasonsAgainst({ outlook, hour }: SiteHour, better: SiteHour | undefined): Reason[] {
  const reasons = reasonsAt(outlook.site, hour);
  if (better?.outlook !== outlook || reasons[0]?.standing !== "weak") return reasons;
  const changing = whatWorsened(reasonsAt(outlook.site, better.hour), reasons);
  return changing ? [changing, ...reasons.filter((reason) => reason !== changing)] : reasons;
}

/** Where to go on to, when a good hour's site turns worse. */
function goodElsewhere(
  { outlook, hour }: SiteHour,
  hold: Hold | null,
  later: readonly SiteHour[],
): SiteHour | undefined {
  if (hold?.ends !== "worse" || endsInHazard(hold)) return undefined;
  const next = later.find((pick) => pick.hour.verdict === "good" && pick.hour.ms >= hold.untilMs);
  return next?.outlook !== outlook && next?.hour.conditions.day === hour.conditions.day
    ? next
    : undefined;
}

function hazardsAfter(
  { outlook, hour }: SiteHour,
  { hold, nextGood, nextMarginal }: Pick<Answer, "hold" | "nextGood" | "nextMarginal">,
): Hazard[] {
  const onTrip = (pick: SiteHour, endMs = 0): Hazard | null =>
    nextHazard(pick.outlook, pick.hour, Math.max(pick.hour.ms + TRIP_MS, endMs + LINGER_MS));
  const isThatDay = nextGood?.window.day === hour.conditions.day;
  return [
    hold && !endsInHazard(hold) ? nextHazard(outlook, hour, hold.untilMs + LINGER_MS) : null,
    nextMarginal && onTrip(nextMarginal),
    nextGood && onTrip(nextGood, isThatDay ? nextGood.window.endMs : undefined),
  ]
    .filter((hazard) => hazard !== null)
    .sort((a, b) => a.hour.ms - b.hour.ms);
}

/** Tide tables alone can rule an hour out, which is no forecast. */
function hasForecast({ hour }: SiteHour): boolean {
  const { windSpeedKmh, waveHeightM } = hour.conditions.readings;
  return isScored(hour) && (windSpeedKmh ?? waveHeightM) !== null;
}

/** Weighs the sites of one activity. Null when none has a usable hour left in the plan. */
export function answerFor(outlooks: readonly Outlook[]): Answer | null {
  const picks = bestByHour(outlooks);
  const chosen = picks[0];
  if (!chosen) return null;
  const { outlook, hour } = chosen;
  const later = picks.slice(1);
  const hold = isWorthGoing(hour) ? holdFrom(outlook, hour) : null;
  const good =
    hour.verdict === "good" ? undefined : later.find((pick) => pick.hour.verdict === "good");
  const firstBetter = later.find((pick) => isWorthGoing(pick.hour));
  const nextGood = withWindow(hour.verdict === "good" ? goodElsewhere(chosen, hold, later) : good);
  const nextMarginal =
    hour.verdict === "poor" && firstBetter !== good ? (firstBetter ?? null) : null;
  const lastForecast = picks.filter(hasForecast).at(-1);
  return {
    outlook,
    hour,
    isNow: hour.ms <= outlook.nowMs,
    reasons: reasonsAgainst(chosen, hour.verdict === "poor" ? firstBetter : good),
    hold,
    nextGood,
    nextMarginal,
    hazards: hazardsAfter(chosen, { hold, nextGood, nextMarginal }),
    searched: lastForecast
      ? {
          days: daysWithData(picks, outlook.timeline.clock.dayOf(outlook.nowMs)),
          untilMs: lastForecast.hour.ms + HOUR_MS,
        }
      : null,
  };
}

/** The return time: the first later good hour, or for a poor hour without one, the first marginal. */
export function improvesAt({ hour, nextGood, nextMarginal }: Answer): number | null {
  if (hour.verdict === "good") return null;
  return (nextGood ?? nextMarginal)?.hour.ms ?? null;
}
