import type { Coast } from "@packages/domain/forecast/forecast";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { regionNear } from "@packages/domain/region/region";

import type { Coastline } from "../../infra/coast/coastline";
import { tideStationFor } from "../../infra/tide/tideStations";

/** Null when the point is outside every region's reach. */
export function findCoast(coastline: Coastline, point: Position): Coast | null {
  const shore = coastline.nearestOpenShore(point);
  const region = shore && regionNear(shore);
  if (!shore || !region) return null;

  const waterfront = coastline.waterfrontAt(shore);
  const station = waterfront && tideStationFor(waterfront, coastline);
  return {
    ...shore,
    regionId: region.id,
    distanceKm: Math.round(distanceKm(point, shore) * 10) / 10,
    meanHighWaterM: station?.meanHighWaterM ?? null,
    meanLowWaterM: station?.meanLowWaterM ?? null,
  };
}
