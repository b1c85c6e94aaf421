import polyline from "@mapbox/polyline";

import type { Position } from "../geo/position";

/** Four decimals is about 11 m, well within the coastline's own error. */
const DECIMALS = 4;

/** As an encoded polyline, which takes a quarter of the room of JSON numbers. */
export function packPositions(points: readonly Position[]): string {
  return polyline.encode(
    points.map(({ lat, lon }) => [lat, lon]),
    DECIMALS,
  );
}

export function unpackPositions(packed: string): Position[] {
  return polyline.decode(packed, DECIMALS).map(([lat, lon]) => ({ lat, lon }));
}
