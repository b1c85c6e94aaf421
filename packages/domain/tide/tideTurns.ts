import type { TideEvent } from "../forecast/forecast";

/** A high or low water; `hour` counts from the first level, with a fraction. */
export type SeriesTurn = { type: TideEvent["type"]; hour: number; heightM: number };

/** The first and last hours that share the highest or lowest level so far. */
type Peak = { levelM: number; first: number; last: number };

/** Tide tables leave out a rise or fall of 3 cm or less; the half millimetre absorbs rounding. */
const WIGGLE_M = 0.0305;

/** From hourly levels. A turn counts once the water has come to it and left it by over a wiggle. */
export function findTideTurns(levelsM: readonly number[]): SeriesTurn[] {
  const turns: SeriesTurn[] = [];
  let heading: SeriesTurn["type"] | null = null;
  let top: Peak = { levelM: Number.NEGATIVE_INFINITY, first: 0, last: 0 };
  let bottom: Peak = { levelM: Number.POSITIVE_INFINITY, first: 0, last: 0 };

  for (const [hour, levelM] of levelsM.entries()) {
    if (levelM > top.levelM) top = { levelM, first: hour, last: hour };
    if (levelM < bottom.levelM) bottom = { levelM, first: hour, last: hour };
    if (levelM === top.levelM) top.last = hour;
    if (levelM === bottom.levelM) bottom.last = hour;

    if (heading !== "low" && top.levelM - levelM > WIGGLE_M) {
      if (heading) turns.push(turnAt("high", top, levelsM));
      heading = "low";
      bottom = { levelM, first: hour, last: hour };
    } else if (heading !== "high" && levelM - bottom.levelM > WIGGLE_M) {
      if (heading) turns.push(turnAt("low", bottom, levelsM));
      heading = "high";
      top = { levelM, first: hour, last: hour };
    }
  }
  return turns;
}

function turnAt(type: SeriesTurn["type"], peak: Peak, levelsM: readonly number[]): SeriesTurn {
  const { levelM, first, last } = peak;
  // Water that stands for hours has no single peak to fit, so its middle is the turn.
  if (last - first > 1) return { type, hour: (first + last) / 2, heightM: levelM };

  const { slope, bend } = parabolaAt(levelsM, first);
  const hour = first - slope / bend;
  return { type, hour, heightM: levelM - slope ** 2 / (2 * bend) };
}

/** The level between whole hours, on the parabola through the three nearest. */
export function levelBetweenHours(levelsM: readonly number[], hour: number): number {
  const nearest = Math.round(hour);
  const { levelM, slope, bend } = parabolaAt(levelsM, nearest);
  return levelM + slope * (hour - nearest) + (bend * (hour - nearest) ** 2) / 2;
}

function parabolaAt(
  levelsM: readonly number[],
  hour: number,
): { levelM: number; slope: number; bend: number } {
  const levelM = levelsM[hour] ?? Number.NaN;
  const before = levelsM[hour - 1] ?? levelM;
  const after = levelsM[hour + 1] ?? levelM;
  return { levelM, slope: (after - before) / 2, bend: before - 2 * levelM + after };
}
