import { createTidePredictor } from "@neaps/tide-predictor";

import { clamp } from "@packages/domain/number/clamp";
import { findTideTurns, levelBetweenHours, type SeriesTurn } from "@packages/domain/tide/tideTurns";
import { HOUR_MS } from "@packages/domain/time/durations";
import { roundTo } from "@packages/domain/units/units";

import type { Gauge, Harmonics } from "./gauge";

type Offsets = NonNullable<Gauge["offsets"]>;

/** Room for the longest delay, and for a turn before the first hour and after the last. */
const MARGIN_HOURS = 36;

/** Stations often share their harmonics, and every request in an hour asks for the same span. */
const lastPredicted = new WeakMap<Harmonics, { span: string; levelsM: number[] }>();

/** Hourly levels above chart datum, to the millimetre. */
export function predictLevels(
  harmonics: Harmonics,
  offsets: Offsets | undefined,
  firstHourMs: number,
  hourCount: number,
): number[] {
  const own = sumHarmonics(
    harmonics,
    firstHourMs - MARGIN_HOURS * HOUR_MS,
    hourCount + 2 * MARGIN_HOURS,
  );
  return (offsets ? applyOffsets(own, offsets) : own)
    .slice(MARGIN_HOURS, MARGIN_HOURS + hourCount)
    .map((levelM) => roundTo(levelM, 3));
}

/** A subordinate station's high or low water, from its reference station's. */
export function offsetHeightM(
  { height }: Offsets,
  type: SeriesTurn["type"],
  levelM: number,
): number {
  return height.type === "fixed" ? levelM + height[type] : levelM * height[type];
}

function sumHarmonics(harmonics: Harmonics, firstHourMs: number, hourCount: number): number[] {
  const span = `${firstHourMs}+${hourCount}`;
  const last = lastPredicted.get(harmonics);
  if (last?.span === span) return last.levelsM;

  const levelsM = createTidePredictor(
    harmonics.constituents.map(([name, amplitude, phase]) => ({ name, amplitude, phase })),
    { offset: harmonics.meanLevelM },
  )
    .getTimelinePrediction({
      start: new Date(firstHourMs),
      end: new Date(firstHourMs + (hourCount - 1) * HOUR_MS),
      timeFidelity: HOUR_MS / 1000,
    })
    .map(({ level }) => level);
  lastPredicted.set(harmonics, { span, levelsM });
  return levelsM;
}

/**
 * Moves each high and low, and stretches the curve between them to fit. The predictor can do this
 * too, but its search for the turns takes longer than a whole forecast may.
 */
function applyOffsets(levelsM: readonly number[], offsets: Offsets): number[] {
  const endAt = (hour: number): SeriesTurn => ({ type: "low", hour, heightM: levelsM[hour] ?? 0 });
  const turns = [endAt(0), ...findTideTurns(levelsM), endAt(levelsM.length - 1)].map((turn) => ({
    hour: turn.hour,
    heightM: turn.heightM,
    delayHours: offsets.time[turn.type] / 60,
    movedHour: turn.hour + offsets.time[turn.type] / 60,
    liftM: offsetHeightM(offsets, turn.type, turn.heightM) - turn.heightM,
  }));

  const moved: number[] = [];
  for (const [index, to] of turns.entries()) {
    const from = turns[index - 1];
    while (from && moved.length <= to.movedHour) {
      // Easing keeps the pace even through each turn, so that its time can be read off the hours.
      const elapsed = shareOf(moved.length, from.movedHour, to.movedHour);
      const eased = elapsed ** 2 * (3 - 2 * elapsed);
      const hour = moved.length - from.delayHours - eased * (to.delayHours - from.delayHours);
      const levelM = levelBetweenHours(levelsM, clamp(hour, from.hour, to.hour));
      const risen = shareOf(levelM, from.heightM, to.heightM);
      moved.push(levelM + from.liftM + risen * (to.liftM - from.liftM));
    }
  }
  return moved;
}

function shareOf(value: number, from: number, to: number): number {
  return clamp((value - from) / (to - from) || 0, 0, 1);
}
