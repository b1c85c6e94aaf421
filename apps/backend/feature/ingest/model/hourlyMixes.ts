import { HOUR_MS } from "@packages/domain/time/durations";

import { type Slice, valueAt } from "./slice";

/** Steps further apart than this are not joined, and a longer mean or sum says nothing of an hour. */
export const LONGEST_STEP_MS = 6 * HOUR_MS;

/** An hour's value is that of step `from` × `fromWeight`, plus that of step `to` × `toWeight`. */
export type Mix = { from: number; to: number; fromWeight: number; toWeight: number };

/** By hours since 1970. */
export type HourlyMixes = Map<number, Mix>;

/** With its place among the slices of its track. */
type Step = Slice & { step: number };

type Span = { startMs: number; endMs: number; mix: Mix };

/** Packing makes a running total waver by a little. */
const TOTAL_WAVER_MM = 0.1;

function hoursFrom(startMs: number, beforeMs: number): number[] {
  const hours = [];
  for (let hour = Math.ceil(startMs / HOUR_MS); hour * HOUR_MS < beforeMs; hour++) hours.push(hour);
  return hours;
}

function hoursLong({ startMs, endMs }: Slice | Span): number {
  return (endMs - startMs) / HOUR_MS;
}

function instantMixes(slices: Step[]): HourlyMixes {
  const mixes: HourlyMixes = new Map();
  slices.forEach((from, index) => {
    const to = slices[index + 1];
    if (to && to.endMs - from.endMs <= LONGEST_STEP_MS) {
      for (const hour of hoursFrom(from.endMs, to.endMs)) {
        const toWeight = (hour * HOUR_MS - from.endMs) / (to.endMs - from.endMs);
        mixes.set(hour, { from: from.step, to: to.step, fromWeight: 1 - toWeight, toWeight });
      }
    }
    // A step's own hour does not depend on its neighbour having a value.
    mixes.set(from.endMs / HOUR_MS, {
      from: from.step,
      to: from.step,
      fromWeight: 1,
      toWeight: 0,
    });
  });
  return mixes;
}

/** Each slice's own span, less that of the slice before it if both count from the same moment. */
function spansOf(slices: Step[], amountPerValue: (slice: Slice) => number): Span[] {
  const lastSince = new Map<number, Step>();
  return slices.map((to) => {
    const from = lastSince.get(to.startMs);
    lastSince.set(to.startMs, to);
    const startMs = from?.endMs ?? to.startMs;
    const hours = (to.endMs - startMs) / HOUR_MS;
    const fromWeight = from ? -amountPerValue(from) / hours : 0;
    const mix = {
      from: (from ?? to).step,
      to: to.step,
      fromWeight,
      toWeight: amountPerValue(to) / hours,
    };
    return { startMs, endMs: to.endMs, mix };
  });
}

/** Gives each hour the hourly rate of the shortest span that holds it. */
function spanMixes(slices: Step[], amountPerValue: (slice: Slice) => number): HourlyMixes {
  const wholeHours = slices.filter((slice) => slice.endMs % HOUR_MS === 0 && hoursLong(slice) >= 1);
  const longestFirst = spansOf(wholeHours, amountPerValue)
    .filter((span) => hoursLong(span) > 0 && span.endMs - span.startMs <= LONGEST_STEP_MS)
    .sort((a, b) => hoursLong(b) - hoursLong(a));
  const mixes: HourlyMixes = new Map();
  // The hour of a last step has no span of its own, and takes the one that has just ended.
  for (const { endMs, mix } of longestFirst) mixes.set(endMs / HOUR_MS, mix);
  for (const { startMs, endMs, mix } of longestFirst) {
    for (const hour of hoursFrom(startMs, endMs)) mixes.set(hour, mix);
  }
  return mixes;
}

function neverFalls(slices: Slice[]): boolean {
  const highest = new Float64Array(slices[0]?.levels.length ?? 0);
  return slices.every((slice) =>
    highest.every((before, slot) => {
      const value = valueAt(slice, slot);
      if (value > before) highest[slot] = value;
      return !(value < before - TOTAL_WAVER_MM);
    }),
  );
}

/**
 * Re-encoded files label running totals as if each covered one step. Values that never fall, at any
 * node, are totals since the run began; others are read as the rain since the step before.
 */
function dated(sums: Step[]): Step[] {
  const isRunningTotal = sums.length > 2 && neverFalls(sums);
  return sums.map((sum, index) => {
    if (isRunningTotal) return { ...sum, startMs: sum.runAtMs };
    if (sum.startMs < sum.endMs) return sum;
    return { ...sum, startMs: sums[index - 1]?.endMs ?? sum.runAtMs };
  });
}

/** For the slices of one quantity, run and grid, in order of their ends. */
export function hourlyMixesOf(track: Slice[]): HourlyMixes {
  const slices = track.map((slice, step) => ({ ...slice, step }));
  switch (slices[0]?.quantity) {
    case "rainMean":
    case "cloudMean":
      return spanMixes(slices, hoursLong);
    case "rainSum":
      return spanMixes(slices, () => 1);
    case "rainSumUndated":
      return spanMixes(dated(slices), () => 1);
    default:
      return instantMixes(slices);
  }
}
