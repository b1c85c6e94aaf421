import { around } from "geokdbush";
import KDBush from "kdbush";

import type { Position } from "@packages/domain/geo/position";

export type PointIndex<Point> = {
  nearest(to: Position, withinKm?: number): Point | null;
  /** Nearest first. */
  near(to: Position, withinKm: number, most?: number): Point[];
};

export function indexPoints<Point extends Position>(points: readonly Point[]): PointIndex<Point> {
  const tree = new KDBush(points.length, 16);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();

  function near(to: Position, withinKm?: number, most?: number): Point[] {
    return around(tree, to.lon, to.lat, most, withinKm).flatMap((index) => points[index] ?? []);
  }

  return { near, nearest: (to, withinKm) => near(to, withinKm, 1)[0] ?? null };
}
