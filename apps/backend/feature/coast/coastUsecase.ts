import type { Coast } from "@packages/domain/forecast/forecast";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { regionNear } from "@packages/domain/region/region";
import { roundTo } from "@packages/domain/units/units";

import type { Coastline } from "../../infra/coast/coastline";
import { tideStationFor } from "../../infra/tide/tideStations";

function tideRangeAt(coastline: Coastline, point: Position): Coast["tideAtPoint"] {
  const waterfront = coastline.waterfrontAt(point);
  const station = waterfront && tideStationFor(waterfront, coastline);
  return (
    station && { meanHighWaterM: station.meanHighWaterM, meanLowWaterM: station.meanLowWaterM }
  );
}

/** Null when the point is outside every region's reach. */
export function findCoast(coastline: Coastline, point: Position): Coast | null {
  const shore = coastline.nearestOpenShore(point);
  const region = shore && regionNear(shore);
  if (!shore || !region) return null;

  const range = tideRangeAt(coastline, shore);
  return {
    ...shore,
    regionId: region.id,
    distanceKm: roundTo(distanceKm(point, shore), 1),
    meanHighWaterM: range?.meanHighWaterM ?? null,
    meanLowWaterM: range?.meanLowWaterM ?? null,
    tideAtPoint: tideRangeAt(coastline, point),
  };
}
