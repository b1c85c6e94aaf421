import type { ForecastHour, TideEvent } from "../forecast/forecast";
import { HOUR_MS, isoTime, MINUTE_MS } from "../time/durations";
import { roundTo } from "../units/units";
import { findTideTurns } from "./tideTurns";

type TideHour = Pick<ForecastHour, "spotId" | "time" | "seaLevelM">;

/** A level for every hour from the start. */
type Run = { spotId: string; startMs: number; levelsM: number[] };

/** High and low waters, from hours that come oldest first. None is guessed across a gap. */
export function findTideEvents(hours: readonly TideHour[]): TideEvent[] {
  return unbrokenRuns(hours).flatMap(tideEventsOf);
}

export function tideEventsOf({ spotId, startMs, levelsM }: Run): TideEvent[] {
  return findTideTurns(levelsM).map(({ type, hour, heightM }) => ({
    spotId,
    time: isoTime(startMs + Math.round(hour * 60) * MINUTE_MS),
    type,
    heightM: roundTo(heightM, 2),
  }));
}

function unbrokenRuns(hours: readonly TideHour[]): Run[] {
  const runs: Run[] = [];
  for (const { spotId, time, seaLevelM } of hours) {
    if (seaLevelM === null) continue;
    const ms = Date.parse(time);
    const run = runs.at(-1);
    if (run && ms === run.startMs + run.levelsM.length * HOUR_MS) run.levelsM.push(seaLevelM);
    else runs.push({ spotId, startMs: ms, levelsM: [seaLevelM] });
  }
  return runs;
}
