import { distanceKm, type Position } from "@packages/domain/geo/position";

import { hasAnyValue, valueAtStep } from "./history";
import { type Cell, cellsNear, type KeptGrid } from "./keptGrid";
import type { ModelRun, ModelRuns, Track } from "./modelRuns";

const CELLS_BLENDED = 4;
/** Bounds the search on a very fine grid. */
const CELLS_TRIED = 64;
/** Nodes of two grids this close are the same place. */
const SAME_NODE_KM = 2;

/** Each gives the few cells, nearest first, that a point reads a track from. */
export type CellPicker = {
  /** Cells on the point's own water, for a field that only the sea has. */
  waves(track: Track): Cell[];
  /** The same for a field that land has too, so the model's masks must agree that it is sea. */
  sea(track: Track, run: ModelRun): Cell[];
  /** Sea cells if there are any, else the nearest. */
  air(track: Track, run: ModelRun): Cell[];
};

function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return (key) => {
    const value = known.get(key) ?? compute(key);
    known.set(key, value);
    return value;
  };
}

export function createCellPicker(
  { landMasks }: ModelRuns,
  point: Position,
  isOnOwnWater: (cell: Cell) => boolean,
): CellPicker {
  const near = remembered((kept: KeptGrid) => cellsNear(kept, point));
  const isOwn = remembered(isOnOwnWater);

  function nearestWhere(track: Track, accepts: (cell: Cell) => boolean): Cell[] {
    const cells: Cell[] = [];
    let tried = 0;
    for (const cell of near(track.kept)) {
      if (!hasAnyValue(track.history, cell.slot)) continue;
      if (accepts(cell)) cells.push(cell);
      if (cells.length === CELLS_BLENDED || ++tried === CELLS_TRIED) break;
    }
    return cells;
  }

  function isMaskedAsLand(cell: Cell, { kept }: Track, run: ModelRun): boolean {
    const mask = landMasks.get(kept.key);
    if (mask) return valueAtStep(mask, cell.slot, 0) >= 0.5;
    return (run.tracks.get("waveHeight") ?? []).some((waves) => {
      const twin = near(waves.kept).find(
        (other) =>
          Math.abs(other.km - cell.km) < SAME_NODE_KM && distanceKm(other, cell) < SAME_NODE_KM,
      );
      return twin !== undefined && !hasAnyValue(waves.history, twin.slot);
    });
  }

  function sea(track: Track, run: ModelRun): Cell[] {
    return nearestWhere(track, (cell) => isOwn(cell) && !isMaskedAsLand(cell, track, run));
  }

  return {
    waves: remembered((track: Track) => nearestWhere(track, isOwn)),
    sea,
    air(track, run) {
      const seaCells = sea(track, run);
      return seaCells.length > 0 ? seaCells : nearestWhere(track, () => true);
    },
  };
}
