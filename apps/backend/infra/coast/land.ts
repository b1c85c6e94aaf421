import {
  distanceKm,
  KM_PER_DEGREE,
  narrowingAt,
  type Position,
} from "@packages/domain/geo/position";
import { clamp } from "@packages/domain/number/clamp";

import { between } from "./flatEarth";

export type Land = {
  contains(point: Position): boolean;
  /** Whether the straight line between two points crosses a shore. */
  parts(a: Position, b: Position): boolean;
  nearestEdge(point: Position, withinKm: number): Position | null;
};

type Edge = { from: Position; to: Position };

const CELLS_PER_DEGREE = 25;

function cellOf(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function keyOf(row: number, column: number): number {
  return row * 360 * CELLS_PER_DEGREE + column;
}

/** From closed rings that do not cross. Edges are filed by grid cell, so a query reads only a few. */
export function createLand(rings: readonly (readonly Position[])[]): Land {
  const cells = new Map<number, Edge[]>();
  const rows = new Map<number, Edge[]>();
  for (const ring of rings) {
    for (const [index, to] of ring.entries()) {
      const from = ring[index - 1];
      if (!from) continue;
      const edge = { from, to };
      someCellAlong(from, to, (key) => file(cells, key, edge));
      const lastRow = cellOf(Math.max(from.lat, to.lat));
      for (let row = cellOf(Math.min(from.lat, to.lat)); row <= lastRow; row++) {
        file(rows, row, edge);
      }
    }
  }

  return {
    contains(point) {
      let inside = false;
      for (const { from, to } of rows.get(cellOf(point.lat)) ?? []) {
        if (from.lat > point.lat === to.lat > point.lat) continue;
        if (isLeftOf(from, to, point) === to.lat > from.lat) inside = !inside;
      }
      return inside;
    },

    parts(a, b) {
      const isCrossed = ({ from, to }: Edge): boolean =>
        isLeftOf(a, b, from) !== isLeftOf(a, b, to) &&
        isLeftOf(from, to, a) !== isLeftOf(from, to, b);
      return someCellAlong(a, b, (key) => cells.get(key)?.some(isCrossed) ?? false);
    },

    nearestEdge(point, withinKm) {
      const tall = withinKm / KM_PER_DEGREE;
      const wide = tall / narrowingAt(point.lat);
      let nearest: Position | null = null;
      let nearestKm = withinKm;
      for (let row = cellOf(point.lat - tall); row <= cellOf(point.lat + tall); row++) {
        for (let column = cellOf(point.lon - wide); column <= cellOf(point.lon + wide); column++) {
          for (const edge of cells.get(keyOf(row, column)) ?? []) {
            const foot = footOn(edge, point);
            const km = distanceKm(point, foot);
            if (km <= nearestKm) [nearest, nearestKm] = [foot, km];
          }
        }
      }
      return nearest;
    },
  };
}

/** Answers false, so that a walk over cells goes on. */
function file(shelves: Map<number, Edge[]>, key: number, edge: Edge): false {
  const shelf = shelves.get(key);
  if (shelf) shelf.push(edge);
  else shelves.set(key, [edge]);
  return false;
}

/** Walks the cells that a line touches, from `a` to `b`, until one passes the test. */
function someCellAlong(a: Position, b: Position, test: (key: number) => boolean): boolean {
  let [row, column] = [cellOf(a.lat), cellOf(a.lon)];
  const [lastRow, lastColumn] = [cellOf(b.lat), cellOf(b.lon)];
  const [north, east] = [b.lat > a.lat ? 1 : 0, b.lon > a.lon ? 1 : 0];

  while (!test(keyOf(row, column))) {
    if (row === lastRow && column === lastColumn) return false;
    const toNextRow = ((row + north) / CELLS_PER_DEGREE - a.lat) / (b.lat - a.lat);
    const toNextColumn = ((column + east) / CELLS_PER_DEGREE - a.lon) / (b.lon - a.lon);
    if (column === lastColumn || (row !== lastRow && toNextRow < toNextColumn)) {
      row += north ? 1 : -1;
    } else {
      column += east ? 1 : -1;
    }
  }
  return true;
}

function isLeftOf(from: Position, to: Position, point: Position): boolean {
  return (
    (to.lon - from.lon) * (point.lat - from.lat) > (to.lat - from.lat) * (point.lon - from.lon)
  );
}

/** The point of an edge that is nearest to another point. */
function footOn({ from, to }: Edge, point: Position): Position {
  const squeeze = narrowingAt(point.lat) ** 2;
  const [north, east] = [to.lat - from.lat, to.lon - from.lon];
  const along = (point.lat - from.lat) * north + (point.lon - from.lon) * east * squeeze;
  const share = along / (north ** 2 + east ** 2 * squeeze) || 0;
  return between(from, to, clamp(share, 0, 1));
}
