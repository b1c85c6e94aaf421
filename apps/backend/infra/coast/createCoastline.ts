import { bearingDeg, distanceKm, type Position } from "@packages/domain/geo/position";
import { regionNear } from "@packages/domain/region/region";

import type { Coastline, Shore, Waterfront } from "./coastline";
import { travel } from "./flatEarth";
import type { Land } from "./land";
import { isOpenWater } from "./openness";
import { indexPoints } from "./pointIndex";

/** Every shore point lies afloat, just off the beach. */
export type Chart = {
  land: Land;
  /** Open enough to be the home coast of someone who lives far from it. */
  oceanShores: readonly Shore[];
  /** At the head of a gulf or the mouth of an estuary: a home coast if much the nearer. */
  gulfShores: readonly Shore[];
  /** Reached by swell, but chosen only by a pin beside them. */
  coveShores: readonly Shore[];
  /** Tide gauges in harbours and lagoons that the map draws as land. */
  unmappedWater: readonly Position[];
};

export const CHARTED_KM = 100;

const BESIDE_KM = 1;
/** How much farther people go for the ocean itself than for a gulf. */
const DETOUR_KM = 15;
const SALT_WATER_KM = 3;
/** Pins and the map are each off by some hundred metres, so a bay must be nearer by this to win. */
const DOUBT_KM = 0.5;
const JUST_AFLOAT_KM = 0.01;
/** A second view from this far out looks past the headlands beside a beach. */
const OFFING_KM = 1;

export function createCoastline(chart: Chart): Coastline {
  const { land } = chart;
  const oceanShores = indexPoints(chart.oceanShores);
  const gulfShores = indexPoints(chart.gulfShores);
  const coveShores = indexPoints(chart.coveShores);
  const unmappedWater = indexPoints(chart.unmappedWater);

  function shoreBeside(point: Position): Shore | null {
    const shores = [oceanShores, gulfShores, coveShores]
      .flatMap((index) => index.near(point, BESIDE_KM, 1))
      .sort((a, b) => distanceKm(point, a) - distanceKm(point, b));
    return shores[0] ?? null;
  }

  function homeShore(point: Position): Shore | null {
    const ocean = oceanShores.nearest(point);
    if (!ocean) return null;
    const oceanKm = distanceKm(point, ocean);
    return gulfShores.nearest(point, oceanKm - Math.min(oceanKm / 2, DETOUR_KM)) ?? ocean;
  }

  function nearestWater(pin: Position): Position | null {
    if (!land.contains(pin)) return pin;
    const edge = land.nearestEdge(pin, SALT_WATER_KM);
    const gauge = unmappedWater.nearest(pin, edge ? distanceKm(pin, edge) : SALT_WATER_KM);
    return gauge ?? (edge && travel(edge, bearingDeg(pin, edge), JUST_AFLOAT_KM));
  }

  /** The open shore that a pin belongs to, given the water nearest to it. */
  function beachOf(pin: Position, water: Position): Shore | null {
    const shore = shoreBeside(pin) ?? shoreBeside(water);
    if (!shore) return null;
    const isAsNear = distanceKm(pin, shore) <= distanceKm(pin, water) + DOUBT_KM;
    return isAsNear || !land.parts(water, shore) ? shore : null;
  }

  function viewFrom(lookouts: readonly Position[]): Waterfront["sees"] {
    return (target) => lookouts.some((lookout) => !land.parts(lookout, target));
  }

  return {
    nearestOpenShore: (point) => regionNear(point) && (shoreBeside(point) ?? homeShore(point)),

    waterfrontAt(pin) {
      const water = regionNear(pin, CHARTED_KM) && nearestWater(pin);
      if (!water) return null;

      const beach = beachOf(pin, water);
      if (!beach) return { pin, water, isOpen: isOpenWater(land, water), sees: viewFrom([water]) };

      const offing = travel(beach, beach.facingDeg, OFFING_KM);
      const isAfloatOffBeach = water === pin && (!land.parts(pin, beach) || isOpenWater(land, pin));
      const front = isAfloatOffBeach ? pin : { lat: beach.lat, lon: beach.lon };
      const lookouts = land.parts(front, offing) ? [front] : [offing, front];
      return { pin, water: front, isOpen: true, sees: viewFrom(lookouts) };
    },

    isSea: (point) => !land.contains(point) && regionNear(point, CHARTED_KM) !== null,
  };
}
