import { HOUR_MS, MINUTE_MS, startOfHour } from "../time/durations";
import { hourIndexAt, type Timeline } from "./timeline";

/** The level across one hour: a straight rise, bent to meet the hours on either side. */
type Curve = { from: number; rise: number; bendIn: number; bendOut: number };

function curveOf({ hours }: Timeline, index: number): Curve | null {
  const level = (offset: number): number | null =>
    hours[index + offset]?.readings.seaLevelM ?? null;
  const from = level(0);
  const to = level(1);
  if (from === null || to === null) return null;
  const rise = to - from;
  const slopeIn = (to - (level(-1) ?? from - rise)) / 2;
  const slopeOut = ((level(2) ?? to + rise) - from) / 2;
  return { from, rise, bendIn: slopeIn - rise, bendOut: rise - slopeOut };
}

function levelOn({ from, rise, bendIn, bendOut }: Curve, share: number): number {
  return from + share * (rise + (1 - share) * (bendIn * (1 - share) + bendOut * share));
}

/** No level on the curve is higher than this. */
function ceilingOf({ from, rise, bendIn, bendOut }: Curve): number {
  return from + Math.max(0, rise) + Math.max(0, bendIn, bendOut) / 4;
}

/** The level between hourly samples, on the smooth curve through the four around it. */
export function seaLevelAt(timeline: Timeline, ms: number): number | null {
  const index = hourIndexAt(timeline, ms);
  const share = (ms - startOfHour(ms)) / HOUR_MS;
  if (share === 0) return timeline.hours[index]?.readings.seaLevelM ?? null;
  const curve = curveOf(timeline, index);
  return curve && levelOn(curve, share);
}

export type TideTrend = "rising" | "falling" | "slack";

const SLACK_WITHIN_MS = 15 * MINUTE_MS;
const STILL_M = 0.005;

export function tideTrendAt(timeline: Timeline, ms: number): TideTrend | null {
  const level = seaLevelAt(timeline, ms);
  const soon = seaLevelAt(timeline, ms + SLACK_WITHIN_MS);
  if (level === null || soon === null) return null;
  const isTurning = timeline.tides.some((turn) => Math.abs(turn.ms - ms) <= SLACK_WITHIN_MS);
  if (isTurning || Math.abs(soon - level) < STILL_M) return "slack";
  return soon > level ? "rising" : "falling";
}

/** The first minute after `fromMs`, up to the end of its hour, at which the tide is over a limit. */
export function floodsAt(timeline: Timeline, fromMs: number, maxTideM: number): number | null {
  const curve = curveOf(timeline, hourIndexAt(timeline, fromMs));
  if (!curve || ceilingOf(curve) <= maxTideM) return null;
  const endMs = startOfHour(fromMs) + HOUR_MS;
  for (let ms = fromMs - (fromMs % MINUTE_MS) + MINUTE_MS; ms <= endMs; ms += MINUTE_MS) {
    const level = seaLevelAt(timeline, ms);
    if (level !== null && level > maxTideM) return ms;
  }
  return null;
}
