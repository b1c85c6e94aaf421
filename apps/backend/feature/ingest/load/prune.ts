import { groupBy } from "@packages/domain/list/groupBy";
import { HOUR_MS } from "@packages/domain/time/durations";

import { LONGEST_STEP_MS } from "../model/hourlyMixes";
import { gridKey } from "../model/keptGrid";
import { groupIntoTracks } from "../model/modelRuns";
import type { SliceHeader } from "../model/slice";

/** A higher id was stored later. */
export type StoredHeader = SliceHeader & { id: number; fileKey: string };

/** A forecast looks 48 h back, and its first hour may need the step before. */
const PAST_KEPT_MS = 48 * HOUR_MS + LONGEST_STEP_MS;

type Stretch = { runAtMs: number; fromMs: number; toMs: number };

/** The times that a track covers without a gap. */
function stretchesOf(track: StoredHeader[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { runAtMs, startMs, endMs } of track) {
    const last = stretches.at(-1);
    const reachMs = Math.min(LONGEST_STEP_MS, endMs - startMs || LONGEST_STEP_MS);
    if (last && endMs - last.toMs <= reachMs) last.toMs = endMs;
    else stretches.push({ runAtMs, fromMs: endMs, toMs: endMs });
  }
  return stretches;
}

/** Of one quantity on one grid, the slices that no newer run has made useless. */
function notOvertaken(slices: StoredHeader[]): StoredHeader[] {
  const tracks = groupIntoTracks(slices);
  const stretches = tracks.flatMap(stretchesOf);
  return tracks.flatMap((track) => {
    const ends = [...new Set(track.map(({ endMs }) => endMs))];
    const places = new Map(ends.map((endMs, place) => [endMs, place]));
    return track.filter(({ runAtMs, startMs, endMs }) => {
      // A slice also serves the hours between it and its neighbours, and a span reaches further back.
      const place = places.get(endMs) ?? 0;
      const fromMs = (ends[place - 1] ?? endMs) - (startMs < endMs ? LONGEST_STEP_MS : 0);
      const toMs = ends[place + 1] ?? endMs;
      return !stretches.some(
        (newer) => newer.runAtMs > runAtMs && newer.fromMs <= fromMs && newer.toMs >= toMs,
      );
    });
  });
}

/** Slices with the same identity say the same thing, and one of them is enough. */
function identityOf({ quantity, grid, centre, runAtMs, startMs, endMs }: StoredHeader): string {
  const when = quantity === "land" ? [] : [centre, runAtMs, startMs, endMs];
  return [quantity, gridKey(grid), ...when].join();
}

/**
 * The ids of the slices that no forecast will read again: repeats, those that a newer run has
 * overtaken, and the distant past. A file still in the source keeps its past, so it can be replayed.
 */
export function spentSlices(
  slices: StoredHeader[],
  listedKeys: ReadonlySet<string>,
  nowMs: number,
): number[] {
  const newestRunMs = slices.reduce((newest, { runAtMs }) => Math.max(newest, runAtMs), 0);
  const oldestMs = Math.min(nowMs, newestRunMs) - PAST_KEPT_MS;
  const current = slices
    .filter(({ endMs, fileKey }) => endMs >= oldestMs || listedKeys.has(fileKey))
    .sort((a, b) => a.runAtMs - b.runAtMs || a.id - b.id);
  const distinct = new Map(current.map((slice) => [identityOf(slice), slice]));
  const rivals = groupBy(
    [...distinct.values()],
    ({ quantity, grid }) => `${quantity} ${gridKey(grid)}`,
  );
  const kept = new Set([...rivals.values()].flatMap(notOvertaken));
  return slices.filter((slice) => !kept.has(slice)).map(({ id }) => id);
}
