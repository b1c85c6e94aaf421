import { seaLevelAt } from "@packages/domain/outlook/seaLevel";
import type { Span, TideTurn, Timeline } from "@packages/domain/outlook/timeline";
import { MINUTE_MS } from "@packages/domain/time/durations";

export const CHART_HEIGHT = 104;
/** Room for a label above the highest point and below the lowest. */
const LABEL_ROOM = 22;
const SAMPLE_MS = 15 * MINUTE_MS;
/** A sea that hardly moves should look flat, not be stretched into a tide. */
const LEAST_RANGE_M = 0.5;

type Point = { x: number; y: number };

export type TideChartLayout = {
  /** SVG path data, broken where a level is missing. */
  curve: string;
  nights: { x: number; width: number }[];
  turns: (Point & { turn: TideTurn })[];
  now: Point | null;
};

function nightsWithin({ startMs, endMs }: Span, daylight: readonly Span[]): Span[] {
  const nights: Span[] = [];
  let fromMs = startMs;
  for (const light of daylight) {
    if (light.endMs <= startMs || light.startMs >= endMs) continue;
    nights.push({ startMs: fromMs, endMs: light.startMs });
    fromMs = light.endMs;
  }
  return [...nights, { startMs: fromMs, endMs }].filter((night) => night.endMs > night.startMs);
}

/** Null when the span has no sea level in it. */
export function layOutTideChart(
  timeline: Timeline,
  span: Span,
  nowMs: number,
  width: number,
): TideChartLayout | null {
  const { startMs, endMs } = span;
  const samples = Array.from({ length: (endMs - startMs) / SAMPLE_MS + 1 }, (_, index) => {
    const ms = startMs + index * SAMPLE_MS;
    return { ms, level: seaLevelAt(timeline, ms) };
  });
  const levels = samples.flatMap(({ level }) => level ?? []);
  if (levels.length === 0) return null;

  const [lowest, highest] = [Math.min(...levels), Math.max(...levels)];
  const pointsPerMetre =
    (CHART_HEIGHT - 2 * LABEL_ROOM) / Math.max(LEAST_RANGE_M, highest - lowest);
  const xOf = (ms: number): number => (width * (ms - startMs)) / (endMs - startMs);
  const pointOf = (ms: number, level: number): Point => ({
    x: xOf(ms),
    y: CHART_HEIGHT / 2 - (level - (lowest + highest) / 2) * pointsPerMetre,
  });
  const isShown = (ms: number): boolean => ms >= startMs && ms < endMs;
  const levelNow = isShown(nowMs) ? seaLevelAt(timeline, nowMs) : null;

  return {
    curve: samples
      .map(({ ms, level }, index) => {
        if (level === null) return "";
        const { x, y } = pointOf(ms, level);
        const continues = (samples[index - 1]?.level ?? null) !== null;
        return `${continues ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`;
      })
      .join(""),
    nights: nightsWithin(span, timeline.daylight).map((night) => ({
      x: xOf(night.startMs),
      width: xOf(night.endMs) - xOf(night.startMs),
    })),
    turns: timeline.tides
      .filter(({ ms }) => isShown(ms))
      .map((turn) => ({ ...pointOf(turn.ms, turn.heightM), turn })),
    now: levelNow === null ? null : pointOf(nowMs, levelNow),
  };
}
