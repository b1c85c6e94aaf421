import { groupBy } from "@packages/domain/list/groupBy";
import { HOUR_MS } from "@packages/domain/time/durations";

import { type History, historyOf } from "./history";
import { type HourlyMixes, hourlyMixesOf } from "./hourlyMixes";
import { gridKey, type KeptGrid, keptGridOf } from "./keptGrid";
import type { Quantity } from "./quantities";
import type { Slice, SliceHeader } from "./slice";

/** One quantity of one run on one grid, through time. */
export type Track = Pick<SliceHeader, "quantity" | "runAtMs" | "centre"> & {
  kept: KeptGrid;
  history: History;
  mixes: HourlyMixes;
};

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
  landMasks: Map<string, History>;
};

/** Splits slices by quantity, run and grid, each group in order of time. */
export function groupIntoTracks<Item extends SliceHeader>(slices: Item[]): [Item, ...Item[]][] {
  const inOrder = slices.toSorted((a, b) => a.endMs - b.endMs);
  const trackKey = ({ quantity, runAtMs, centre, grid }: Item): string =>
    [quantity, runAtMs, centre, gridKey(grid)].join();
  return [...groupBy(inOrder, trackKey).values()];
}

/** One at a time, because each track of a global run takes about ten milliseconds. */
export function* buildTracks(slices: Slice[]): Generator<Track> {
  for (const steps of groupIntoTracks(slices)) {
    const { quantity, runAtMs, centre, grid } = steps[0];
    const [history, mixes] = [historyOf(steps), hourlyMixesOf(steps)];
    yield { quantity, runAtMs, centre, kept: keptGridOf(grid), history, mixes };
  }
}

function runOf(unsorted: [Track, ...Track[]]): ModelRun {
  const cellSize = ({ kept: { grid } }: Track): number => Math.abs(grid.latStep * grid.lonStep);
  const tracks = unsorted.toSorted((a, b) => cellSize(a) - cellSize(b));
  const [first] = unsorted;
  const endsMs = [...new Set(tracks.flatMap(({ history }) => [...history.endsMs]))];
  const hours =
    endsMs.length === 1
      ? endsMs.map((endMs) => endMs / HOUR_MS)
      : tracks.flatMap(({ mixes }) => [...mixes.keys()]);
  return {
    runAtMs: first.runAtMs,
    centre: first.centre,
    firstHour: hours.reduce((a, b) => Math.min(a, b), Number.POSITIVE_INFINITY),
    lastHour: hours.reduce((a, b) => Math.max(a, b), Number.NEGATIVE_INFINITY),
    tracks: groupBy(tracks, ({ quantity }) => quantity),
  };
}

export function assembleRuns(tracks: Track[]): ModelRuns {
  const masks = tracks.filter(({ quantity }) => quantity === "land");
  const readings = tracks.filter(({ quantity }) => quantity !== "land");
  const byRun = groupBy(readings, ({ runAtMs, centre }) => `${runAtMs} ${centre}`);
  return {
    newestFirst: [...byRun.values()]
      .map(runOf)
      .sort((a, b) => b.runAtMs - a.runAtMs || a.centre - b.centre),
    landMasks: new Map(masks.map(({ kept, history }) => [kept.key, history])),
  };
}
