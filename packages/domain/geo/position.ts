import { RADIANS_PER_DEGREE } from "./angles";

export type Position = { lat: number; lon: number };

const EARTH_RADIUS_KM = 6371;

/** Great-circle distance. */
export function distanceKm(a: Position, b: Position): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = northward ** 2 + narrowing * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
