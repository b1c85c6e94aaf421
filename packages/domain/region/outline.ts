import type { Position } from "../geo/position";
import { unpackPositions } from "./outlinePacking";
import packedOutlines from "./outlines.generated.json";

/** How far beyond a region's box its outline goes. Land is cut off straight there. */
export const OUTLINE_MARGIN_KM = 80;

const OUTLINES: Readonly<Record<string, readonly string[]>> = packedOutlines;

/** Closed rings of land, for an even-odd fill over the sea. From OpenStreetMap, under the ODbL. */
export function landOutlineOf(regionId: string): Position[][] {
  return (OUTLINES[regionId] ?? []).map(unpackPositions);
}
