import { KM_PER_DEGREE, narrowingAt, type Position } from "@packages/domain/geo/position";
import { clamp } from "@packages/domain/number/clamp";
import { OUTLINE_MARGIN_KM } from "@packages/domain/region/outline";
import type { Region } from "@packages/domain/region/region";

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
type Bounds = Region["bbox"];

/** What the map shows: `centre` in kilometres on the region's plane, and points to a kilometre. */
export type MapView = { centre: Point; scale: number };

const NEIGHBOURHOOD_DEGREES = 0.12;
/** From a whole region down to a beach about 1.5 km across. */
const SCALES = { min: 0.25, max: 240 };

/** A flat map of one region, in kilometres east and south of its middle. */
export type Plane = {
  toKm(position: Position): Point;
  toPosition(km: Point): Position;
  /** Half the width and height of the region's box. */
  box: Point;
  /** The same, of the area for which there is a coastline. */
  charted: Point;
};

export function planeOf({ bbox: [south, west, north, east] }: Region): Plane {
  const middle = { lat: (south + north) / 2, lon: (west + east) / 2 };
  const kmPerLon = KM_PER_DEGREE * narrowingAt(middle.lat);
  const toKm = ({ lat, lon }: Position): Point => ({
    x: (lon - middle.lon) * kmPerLon,
    y: (middle.lat - lat) * KM_PER_DEGREE,
  });
  const box = toKm({ lat: south, lon: east });
  // Short of the outline's own edge, whose straight cut would look like a shore.
  const margin = OUTLINE_MARGIN_KM * 0.9;
  return {
    toKm,
    toPosition: ({ x, y }) => ({
      lat: middle.lat - y / KM_PER_DEGREE,
      lon: middle.lon + x / kmPerLon,
    }),
    box,
    charted: { x: box.x + margin, y: box.y + margin },
  };
}

export function openingBounds(region: Region, near: Position | undefined): Bounds {
  if (!near) return region.bbox;
  const reach = NEIGHBOURHOOD_DEGREES;
  return [near.lat - reach, near.lon - reach, near.lat + reach, near.lon + reach];
}

export function viewOf(plane: Plane, [south, west, north, east]: Bounds, size: Size): MapView {
  const from = plane.toKm({ lat: north, lon: west });
  const to = plane.toKm({ lat: south, lon: east });
  return {
    centre: { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 },
    scale: 0.9 * Math.min(size.width / (to.x - from.x), size.height / (to.y - from.y)),
  };
}

export function toScreen({ centre, scale }: MapView, size: Size, km: Point): Point {
  return {
    x: size.width / 2 + (km.x - centre.x) * scale,
    y: size.height / 2 + (km.y - centre.y) * scale,
  };
}

export function fromScreen({ centre, scale }: MapView, size: Size, at: Point): Point {
  return {
    x: centre.x + (at.x - size.width / 2) / scale,
    y: centre.y + (at.y - size.height / 2) / scale,
  };
}

export function isInSight(at: Point, { width, height }: Size): boolean {
  return at.x >= 0 && at.x <= width && at.y >= 0 && at.y <= height;
}

export function isCharted({ charted }: Plane, km: Point): boolean {
  return Math.abs(km.x) <= charted.x && Math.abs(km.y) <= charted.y;
}

/** Slides the map by a finger's movement, but never off the charted area. */
export function panned({ centre, scale }: MapView, { charted }: Plane, by: Point): MapView {
  return {
    scale,
    centre: {
      x: clamp(centre.x - by.x / scale, -charted.x, charted.x),
      y: clamp(centre.y - by.y / scale, -charted.y, charted.y),
    },
  };
}

/** Zooms so that `anchor`, in kilometres, stays where it is on the screen. */
export function zoomed({ centre, scale }: MapView, factor: number, anchor: Point): MapView {
  const next = clamp(scale * factor, SCALES.min, SCALES.max);
  const kept = scale / next;
  return {
    scale: next,
    centre: {
      x: anchor.x + (centre.x - anchor.x) * kept,
      y: anchor.y + (centre.y - anchor.y) * kept,
    },
  };
}

/** The longest round distance that fits in `points`. */
export function scaleBarKm({ scale }: MapView, points: number): number {
  const steps = [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2];
  return steps.find((km) => km * scale <= points) ?? 0.1;
}
