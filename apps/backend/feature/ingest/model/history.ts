import { type Slice, valueOfLevel } from "./slice";

/**
 * A track's slices turned round, so that all the steps of a node lie together. A forecast reads
 * every step of a few nodes, and from the slices themselves each read would miss the CPU's cache.
 */
export type History = {
  stepCount: number;
  /** One for each step. */
  endsMs: Float64Array;
  bases: Float64Array;
  scales: Float64Array;
  /** By slot, then step. */
  levels: Uint16Array;
};

/** Few enough that the part being written stays in the cache. */
const SLOTS_AT_ONCE = 128;

/** A slice's place in the list is its step. */
export function historyOf(slices: Slice[]): History {
  const stepCount = slices.length;
  const slotCount = slices[0]?.levels.length ?? 0;
  const levels = new Uint16Array(slotCount * stepCount);
  for (let first = 0; first < slotCount; first += SLOTS_AT_ONCE) {
    const end = Math.min(slotCount, first + SLOTS_AT_ONCE);
    let step = 0;
    for (const { levels: own } of slices) {
      for (let slot = first; slot < end; slot++) levels[slot * stepCount + step] = own[slot] ?? 0;
      step++;
    }
  }
  return {
    stepCount,
    endsMs: Float64Array.from(slices, ({ endMs }) => endMs),
    bases: Float64Array.from(slices, ({ base }) => base),
    scales: Float64Array.from(slices, ({ scale }) => scale),
    levels,
  };
}

/** NaN where the model has no value. */
export function valueAtStep(history: History, slot: number, step: number): number {
  const { stepCount, bases, scales, levels } = history;
  return valueOfLevel(levels[slot * stepCount + step], bases[step] ?? 0, scales[step] ?? 0);
}

export function hasAnyValue(history: History, slot: number): boolean {
  for (let step = 0; step < history.stepCount; step++) {
    if (!Number.isNaN(valueAtStep(history, slot, step))) return true;
  }
  return false;
}
