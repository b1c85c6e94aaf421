export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The same direction, from 0 up to but not including 360. */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The smaller turn from one direction to another: clockwise is positive. */
export function turnBetween(fromDeg: number, toDeg: number): number {
  const turn = wrapDegrees(toDeg - fromDeg);
  return turn > 180 ? turn - 360 : turn;
}

/** The size of that turn, 0–180. */
export function angleBetween(aDeg: number, bDeg: number): number {
  const turn = turnBetween(bDeg, aDeg);
  return turn < 0 ? -turn : turn;
}

const COMPASS_POINTS = ["N", "NE", "E", "SE", "S", "SW", "W", "NW"] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function compassPoint(degrees: number): CompassPoint {
  return COMPASS_POINTS[Math.round(wrapDegrees(degrees) / 45)] ?? "N";
}
