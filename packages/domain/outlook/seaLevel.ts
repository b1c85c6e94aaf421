import { HOUR_MS, MINUTE_MS, startOfHour } from "../time/durations";
import { hourIndexAt, type Timeline } from "./timeline";

/** The level between hourly samples, on the smooth curve through the four around it. */
export function seaLevelAt(timeline: Timeline, ms: number): number | null {
  const index = hourIndexAt(timeline, ms);
  const level = (offset: number): number | null =>
    timeline.hours[index + offset]?.readings.seaLevelM ?? null;
  const share = (ms - startOfHour(ms)) / HOUR_MS;
  const from = level(0);
  const to = level(1);
  if (from === null || share === 0) return from;
  if (to === null) return null;
  const rise = to - from;
  const slopeIn = (to - (level(-1) ?? from - rise)) / 2;
  const slopeOut = ((level(2) ?? to + rise) - from) / 2;
  const bend = (slopeIn - rise) * (1 - share) - (slopeOut - rise) * share;
  return from + share * (rise + (1 - share) * bend);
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

/** The minute at which the tide covers a beach that is open as this hour begins, if it does. */
export function floodsAt(
  timeline: Timeline,
  hourMs: number,
  maxTideM: number | null,
): number | null {
  const isOver = (ms: number): boolean => {
    const level = seaLevelAt(timeline, ms);
    return level !== null && maxTideM !== null && level > maxTideM;
  };
  if (isOver(hourMs) || !isOver(hourMs + HOUR_MS)) return null;
  let ms = hourMs + MINUTE_MS;
  while (!isOver(ms)) ms += MINUTE_MS;
  return ms;
}
