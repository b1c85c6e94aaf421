import type { ForecastHour, TideEvent } from "../forecast/forecast";
import { HOUR_MS, isoTime, MINUTE_MS } from "../time/durations";

type TideHour = Pick<ForecastHour, "spotId" | "time" | "seaLevelM">;

type Sample = { spotId: string; ms: number; levelM: number };

/** The first and last samples that share a high's or a low's level. */
type Turn = { type: TideEvent["type"]; first: number; last: number };

/** Tide tables leave out a rise or fall of 3 cm or less; the half millimetre absorbs rounding. */
const WIGGLE_M = 0.0305;

/** High and low waters, from hours that come oldest first. None is guessed across a gap. */
export function findTideEvents(hours: readonly TideHour[]): TideEvent[] {
  return unbrokenRuns(hours).flatMap((run) => turnsIn(run).flatMap((turn) => eventAt(run, turn)));
}

function unbrokenRuns(hours: readonly TideHour[]): Sample[][] {
  const runs: Sample[][] = [];
  let run: Sample[] = [];
  for (const { spotId, time, seaLevelM } of hours) {
    if (seaLevelM === null) continue;
    const ms = Date.parse(time);
    if (run.at(-1)?.ms !== ms - HOUR_MS) {
      run = [];
      runs.push(run);
    }
    run.push({ spotId, ms, levelM: seaLevelM });
  }
  return runs;
}

/** A turn counts once the water has both come to it and left it by more than a wiggle. */
function turnsIn(run: readonly Sample[]): Turn[] {
  const turns: Turn[] = [];
  let heading: Turn["type"] | null = null;
  let top = { levelM: Number.NEGATIVE_INFINITY, first: 0, last: 0 };
  let bottom = { levelM: Number.POSITIVE_INFINITY, first: 0, last: 0 };

  for (const [index, { levelM }] of run.entries()) {
    if (levelM > top.levelM) top = { levelM, first: index, last: index };
    if (levelM < bottom.levelM) bottom = { levelM, first: index, last: index };
    if (levelM === top.levelM) top.last = index;
    if (levelM === bottom.levelM) bottom.last = index;

    if (heading !== "low" && top.levelM - levelM > WIGGLE_M) {
      if (heading) turns.push({ type: "high", first: top.first, last: top.last });
      heading = "low";
      bottom = { levelM, first: index, last: index };
    } else if (heading !== "high" && levelM - bottom.levelM > WIGGLE_M) {
      if (heading) turns.push({ type: "low", first: bottom.first, last: bottom.last });
      heading = "high";
      top = { levelM, first: index, last: index };
    }
  }
  return turns;
}

function eventAt(run: readonly Sample[], { type, first, last }: Turn): TideEvent[] {
  const [before, peak, after] = run.slice(first - 1, first + 2);
  if (!before || !peak || !after) return [];

  // Water that stands for hours has no single peak to fit, so its middle is the turn.
  const stands = last - first > 1;
  const slope = (after.levelM - before.levelM) / 2;
  const bend = before.levelM - 2 * peak.levelM + after.levelM;
  const hoursOn = stands ? (last - first) / 2 : -slope / bend;
  const heightM = stands ? peak.levelM : peak.levelM + (slope * hoursOn) / 2;

  return [
    {
      spotId: peak.spotId,
      time: isoTime(peak.ms + Math.round(hoursOn * 60) * MINUTE_MS),
      type,
      // Adding zero turns -0 into 0.
      heightM: Math.round(heightM * 100) / 100 + 0,
    },
  ];
}
