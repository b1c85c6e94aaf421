import { wrapDegrees } from "@packages/domain/geo/angles";

import { damaged, GribError } from "./gribError";
import type { LatLonGrid } from "./gribField";
import type { Octets } from "./octets";

/** Room for the whole globe at 1/12°. */
const MAX_NODES = 10_000_000;

const WESTWARD = 0x80;
const BY_COLUMN = 0x20;
const ALTERNATING = 0x10;
const STAGGERED = 0x0f;

const OTHER_GRIDS: Record<number, string> = {
  1: "rotated latitude/longitude",
  10: "Mercator",
  20: "polar stereographic",
  30: "Lambert conformal",
  40: "Gaussian",
  101: "unstructured",
};

export type GridLayout = {
  grid: LatLonGrid;
  /** Where the file keeps a node, unless it keeps them all in index order. */
  positionOf: ((index: number) => number) | null;
};

/** Section 3, template 3.0. */
export function readGridLayout(section: Octets): GridLayout {
  const template = section.unsigned(13, 2);
  if (template !== 0) throw unsupported(OTHER_GRIDS[template] ?? `template 3.${template}`);
  if (section.unsigned(11) !== 0) throw unsupported("reduced");
  const scanMode = section.unsigned(72);
  if (scanMode & STAGGERED) throw unsupported("staggered");

  const columns = section.unsigned(31, 4);
  const rows = section.unsigned(35, 4);
  if (columns * rows > MAX_NODES) {
    throw new GribError(
      `a grid of ${columns} × ${rows} is over the limit of ${MAX_NODES / 1e6} million nodes`,
    );
  }
  if (columns * rows === 0 || columns * rows !== section.unsigned(7, 4)) {
    throw damaged("the grid's rows and columns do not match its size");
  }

  const firstLat = degreesAt(section, 47);
  const firstLon = degreesAt(section, 51);
  const lastLat = degreesAt(section, 56);
  const lastLon = degreesAt(section, 60);
  const isOnEarth = Math.abs(firstLat) <= 90 && Math.abs(lastLat) <= 90;
  if (!isOnEarth || (rows > 1 && firstLat === lastLat)) {
    throw damaged("the grid's latitudes are impossible");
  }

  // Steps come from the corners, because the stated ones are rounded and drift over a long row.
  const eastward = scanMode & WESTWARD ? -1 : 1;
  const lonSpan = wrapDegrees((lastLon - firstLon) * eastward) || 360;
  const grid = {
    columns,
    rows,
    firstLat,
    firstLon: wrapDegrees(firstLon),
    latStep: rows > 1 ? (lastLat - firstLat) / (rows - 1) : statedStep(section, 68),
    lonStep: eastward * (columns > 1 ? lonSpan / (columns - 1) : statedStep(section, 64)),
  };
  return { grid, positionOf: scanOrder(grid, scanMode) };
}

function degreesAt(section: Octets, octet: number): number {
  const stated = (at: number): number => (section.isMissing(at, 4) ? 0 : section.unsigned(at, 4));
  return (section.signed(octet, 4) * (stated(39) || 1)) / (stated(43) || 1e6);
}

/** A lone row or column need not state a step, and any will do. */
function statedStep(section: Octets, octet: number): number {
  return (!section.isMissing(octet, 4) && Math.abs(degreesAt(section, octet))) || 1;
}

function scanOrder({ columns, rows }: LatLonGrid, scanMode: number): GridLayout["positionOf"] {
  if (!(scanMode & (BY_COLUMN | ALTERNATING))) return null;
  return (index) => {
    const row = Math.floor(index / columns);
    const column = index % columns;
    const [line, along, length] =
      scanMode & BY_COLUMN ? [column, row, rows] : [row, column, columns];
    const isReversed = scanMode & ALTERNATING && line % 2 === 1;
    return line * length + (isReversed ? length - 1 - along : along);
  };
}

function unsupported(kind: string): GribError {
  return new GribError(`${kind} grids are not supported; use a regular latitude/longitude grid`);
}
