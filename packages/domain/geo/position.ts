import { RADIANS_PER_DEGREE, wrapDegrees } from "./angles";

export type Position = { lat: number; lon: number };

const EARTH_RADIUS_KM = 6371;

/** Of latitude. */
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** How much shorter a degree of longitude is than one of latitude. */
export function narrowingAt(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** On a flat earth, which is near enough along one coast. */
export function bearingDeg(from: Position, to: Position): number {
  const east = (to.lon - from.lon) * narrowingAt(from.lat);
  return wrapDegrees(Math.atan2(east, to.lat - from.lat) / RADIANS_PER_DEGREE);
}

/** Great-circle distance. */
export function distanceKm(a: Position, b: Position): number {
  const northward = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const narrowing = narrowingAt(a.lat) * narrowingAt(b.lat);
  const haversine = northward ** 2 + narrowing * eastward ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
