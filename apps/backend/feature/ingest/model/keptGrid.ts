import { LRUCache } from "lru-cache";

import { wrapDegrees } from "@packages/domain/geo/angles";
import { distanceKm, narrowingAt, type Position } from "@packages/domain/geo/position";
import { REGION_REACH_KM, REGIONS, type Region } from "@packages/domain/region/region";

import type { LatLonGrid } from "../../../infra/grib/gribField";

/** No reading comes from a cell further away than this. */
const CELL_REACH_KM = 50;
/** Rounded down, so that no box falls short. It decides the slots of stored slices. */
const LEAST_KM_PER_DEGREE = 111.1;
/** All the regions at 0.04°. */
const MAX_KEPT_NODES = 400_000;

/** The nodes of a grid that some point in a region's reach could read. */
export type KeptGrid = {
  key: string;
  grid: LatLonGrid;
  /** Ascending. A node's place in this list is its slot in a slice. */
  nodes: Uint32Array;
};

export type Cell = Position & { slot: number; km: number };

type Box = Region["bbox"];

function widened([south, west, north, east]: Box, km: number): Box {
  const lat = km / LEAST_KM_PER_DEGREE;
  const lon = lat / narrowingAt(Math.max(-south, north) + lat);
  return [south - lat, west - lon, north + lat, east + lon];
}

/** The whole numbers from `a` to `b`, in either order, that index a list of this length. */
function indicesBetween(a: number, b: number, length: number): number[] {
  const first = Math.max(0, Math.ceil(Math.min(a, b)));
  const last = Math.min(length - 1, Math.floor(Math.max(a, b)));
  if (last - first >= MAX_KEPT_NODES) throw tooFine();
  const indices = [];
  for (let index = first; index <= last; index++) indices.push(index);
  return indices;
}

function linesIn(grid: LatLonGrid, box: Box): { rows: number[]; columns: number[] } {
  const [south, west, north, east] = box;
  const rowAt = (lat: number): number => (lat - grid.firstLat) / grid.latStep;
  const westward = wrapDegrees(west - grid.firstLon);
  // The box may lie across the grid's seam, and the grid may run either way from it.
  const columns = [westward - 720, westward - 360, westward].flatMap((from) =>
    indicesBetween(from / grid.lonStep, (from + east - west) / grid.lonStep, grid.columns),
  );
  return { rows: indicesBetween(rowAt(south), rowAt(north), grid.rows), columns };
}

function tooFine(): Error {
  return new Error(`the grid is too fine: over ${MAX_KEPT_NODES} nodes lie near the regions`);
}

function nodesNearRegions(grid: LatLonGrid): Uint32Array {
  const blocks = REGIONS.map(({ bbox }) =>
    linesIn(grid, widened(bbox, REGION_REACH_KM + CELL_REACH_KM)),
  );
  const count = blocks.reduce((sum, { rows, columns }) => sum + rows.length * columns.length, 0);
  if (count > MAX_KEPT_NODES) throw tooFine();
  const nodes = blocks.flatMap(({ rows, columns }) =>
    rows.flatMap((row) => columns.map((column) => row * grid.columns + column)),
  );
  return Uint32Array.from(new Set(nodes)).sort();
}

export function gridKey(grid: LatLonGrid): string {
  return [grid.columns, grid.rows, grid.firstLat, grid.firstLon, grid.latStep, grid.lonStep].join();
}

const keptGrids = new LRUCache<string, KeptGrid, LatLonGrid>({
  max: 32,
  memoMethod: (key, _stale, { context: grid }) => ({ key, grid, nodes: nodesNearRegions(grid) }),
});

export function keptGridOf(grid: LatLonGrid): KeptGrid {
  return keptGrids.memo(gridKey(grid), { context: grid });
}

function slotOf(nodes: Uint32Array, node: number): number | null {
  let low = 0;
  for (let high = nodes.length; low < high; ) {
    const middle = (low + high) >>> 1;
    if ((nodes[middle] ?? node) < node) low = middle + 1;
    else high = middle;
  }
  return nodes[low] === node ? low : null;
}

/** Nearest first. */
export function cellsNear({ grid, nodes }: KeptGrid, point: Position): Cell[] {
  const around = widened([point.lat, point.lon, point.lat, point.lon], CELL_REACH_KM);
  const { rows, columns } = linesIn(grid, around);
  const cells: Cell[] = [];
  for (const row of rows) {
    for (const column of columns) {
      const lat = grid.firstLat + row * grid.latStep;
      const lon = wrapDegrees(grid.firstLon + column * grid.lonStep + 180) - 180;
      const km = distanceKm(point, { lat, lon });
      const slot = km <= CELL_REACH_KM ? slotOf(nodes, row * grid.columns + column) : null;
      if (slot !== null) cells.push({ lat, lon, slot, km });
    }
  }
  return cells.sort((a, b) => a.km - b.km);
}
