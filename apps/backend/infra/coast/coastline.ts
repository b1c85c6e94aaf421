import type { Position } from "@packages/domain/geo/position";

export type Shore = Position & {
  /** Out to sea, a whole number from 0 to 359. */
  facingDeg: number;
};

/** Where a pin meets salt water. */
export type Waterfront = {
  pin: Position;
  /** The pin itself if it is afloat, else the water just off the shore beside it. */
  water: Position;
  /** False in a bay, harbour or lagoon that ocean swell does not reach. */
  isOpen: boolean;
  /** Whether unbroken water joins this waterfront to the target, in a straight line. */
  sees(target: Position): boolean;
};

export type Coastline = {
  /** Null when the point is outside every region's reach. */
  nearestOpenShore(point: Position): Shore | null;
  /** Null when the point is more than 3 km from salt water. */
  waterfrontAt(point: Position): Waterfront | null;
  /** Known up to 100 km outside the regions' boxes; false beyond. */
  isSea(point: Position): boolean;
};
