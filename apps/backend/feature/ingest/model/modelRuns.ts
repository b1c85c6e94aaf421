import { HOUR_MS } from "@packages/domain/time/durations";

import { groupBy } from "../lists";
import { gridKey, type KeptGrid, keptGridOf } from "./keptGrid";
import type { Quantity } from "./quantities";
import type { Slice, SliceHeader } from "./slice";
import { type Timeline, timelineOf } from "./timeline";

/** One quantity of one run on one grid, through time. */
export type Track = { quantity: Quantity; kept: KeptGrid; slices: Slice[]; timeline: Timeline };

export type ModelRun = {
  runAtMs: number;
  centre: number;
  /** In hours since 1970. A lone step speaks only for its own hour, even of a mean or sum. */
  firstHour: number;
  lastHour: number;
  /** Finest grid first. */
  tracks: Map<Quantity, Track[]>;
};

export type ModelRuns = {
  newestFirst: ModelRun[];
  /** By grid key. A mask serves every run on its grid. */
  landMasks: Map<string, Slice>;
};

/** Splits slices by quantity, run and grid, each group in order of time. */
export function groupIntoTracks<Item extends SliceHeader>(slices: Item[]): Item[][] {
  const inOrder = slices.toSorted((a, b) => a.endMs - b.endMs);
  const trackKey = ({ quantity, runAtMs, centre, grid }: Item): string =>
    [quantity, runAtMs, centre, gridKey(grid)].join();
  return [...groupBy(inOrder, trackKey).values()];
}

function trackOf(slices: Slice[]): Track[] {
  const [first] = slices;
  if (!first) return [];
  const timeline = timelineOf(slices);
  return [{ quantity: first.quantity, kept: keptGridOf(first.grid), slices, timeline }];
}

function runOf(slices: Slice[]): ModelRun[] {
  const [first] = slices;
  if (!first) return [];
  const cellSize = ({ kept: { grid } }: Track): number => Math.abs(grid.latStep * grid.lonStep);
  const tracks = groupIntoTracks(slices)
    .flatMap(trackOf)
    .sort((a, b) => cellSize(a) - cellSize(b));
  const isLoneStep = slices.every(({ endMs }) => endMs === first.endMs);
  const hours = isLoneStep
    ? [first.endMs / HOUR_MS]
    : tracks.flatMap(({ timeline }) => [...timeline.keys()]);
  return [
    {
      runAtMs: first.runAtMs,
      centre: first.centre,
      firstHour: hours.reduce((a, b) => Math.min(a, b), Number.POSITIVE_INFINITY),
      lastHour: hours.reduce((a, b) => Math.max(a, b), Number.NEGATIVE_INFINITY),
      tracks: groupBy(tracks, ({ quantity }) => quantity),
    },
  ];
}

export function assembleRuns(slices: Slice[]): ModelRuns {
  const masks = slices.filter(({ quantity }) => quantity === "land");
  const readings = slices.filter(({ quantity }) => quantity !== "land");
  const byRun = groupBy(readings, ({ runAtMs, centre }) => `${runAtMs} ${centre}`);
  return {
    newestFirst: [...byRun.values()]
      .flatMap(runOf)
      .sort((a, b) => b.runAtMs - a.runAtMs || a.centre - b.centre),
    landMasks: new Map(masks.map((mask) => [gridKey(mask.grid), mask])),
  };
}
