import { RADIANS_PER_DEGREE } from "@packages/domain/geo/angles";
import { KM_PER_DEGREE, narrowingAt, type Position } from "@packages/domain/geo/position";

// Over the tens of kilometres that a shore is judged by, the earth's curve is below the map's error.

export function travel(from: Position, bearingDeg: number, km: number): Position {
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const degrees = km / KM_PER_DEGREE;
  return {
    lat: from.lat + degrees * Math.cos(bearing),
    lon: from.lon + (degrees * Math.sin(bearing)) / narrowingAt(from.lat),
  };
}

export function between(from: Position, to: Position, share: number): Position {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: from.lon + (to.lon - from.lon) * share,
  };
}
