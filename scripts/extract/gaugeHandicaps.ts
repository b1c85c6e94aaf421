import { travel } from "@apps/backend/infra/coast/flatEarth";
import type { Land } from "@apps/backend/infra/coast/land";
import { isOpenWater } from "@apps/backend/infra/coast/openness";
import { indexPoints } from "@apps/backend/infra/coast/pointIndex";
import type { Gauge, GaugeList } from "@apps/backend/infra/tide/gauge";
import { turnBetween } from "@packages/domain/geo/angles";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { clamp } from "@packages/domain/number/clamp";

import type { ShorePoint } from "./shorePoints";

type SitedGauge = Position & {
  /** From the nearest open water. */
  inshoreKm: number;
  /** Out at sea from the nearest beach. Two gauges share a coast if their offings are in sight. */
  offing: Position;
  rangeM: number;
  /** Of the main lunar tide. */
  phaseDeg: number;
};

const COASTAL_KM = 3;
const BEACH_KM = 15;
const OFFING_KM = 6;
const NEIGHBOUR_KM = 100;
const M2_DEGREES_PER_MINUTE = 0.483;
/** What the tide may take to travel along an open coast. */
const MINUTES_PER_KM = 0.3;
const FULLY_LATE_MINUTES = 60;
/** What the range may differ by along an open coast, and over what distance. */
const NATURAL_SHARE = 0.15;
const SAME_RANGE_KM = 50;
const FULLY_DAMPED_SHARE = 0.35;

/** In kilometres. A late or a small tide may be the coast's own; one that is both is a lagoon's. */
const COST = { perKmInshore: 4, late: 30, damped: 60, lateAndDamped: 200 };

/**
 * For each gauge, how much nearer it must be than a perfect one to serve an open shore. The map is
 * too coarse to tell a lagoon's gauge from the beach's, so the tide itself is weighed too.
 */
export function openShoreHandicapsKm(
  land: Land,
  shores: readonly ShorePoint[],
  { gauges, harmonics }: GaugeList,
): number[] {
  const openShores = indexPoints(shores.filter(({ kind }) => kind !== "sheltered"));
  const beaches = indexPoints(shores.filter(({ kind }) => kind === "ocean" || kind === "gulf"));

  function site(gauge: Gauge): SitedGauge {
    const { lat, lon, offsets } = gauge;
    const shore = isOpenWater(land, gauge) ? null : openShores.nearest(gauge);
    const beach = beaches.nearest(gauge, BEACH_KM);
    const m2 = harmonics[gauge.harmonics]?.constituents.find(([name]) => name === "M2");
    const delayMinutes = offsets ? (offsets.time.high + offsets.time.low) / 2 : 0;
    return {
      lat,
      lon,
      inshoreKm: shore ? distanceKm(gauge, shore) : 0,
      offing: beach ? travel(beach, beach.facingDeg, OFFING_KM) : gauge,
      rangeM: gauge.meanHighWaterM - gauge.meanLowWaterM,
      phaseDeg: (m2?.[2] ?? 0) + delayMinutes * M2_DEGREES_PER_MINUTE,
    };
  }

  const sited = gauges.map(site);
  const coastal = indexPoints(sited.filter(({ inshoreKm }) => inshoreKm < COASTAL_KM));

  return sited.map((gauge) => {
    const mufflingsKm = coastal
      .near(gauge, NEIGHBOUR_KM)
      .filter(({ offing }) => !land.parts(gauge.offing, offing))
      .map((neighbour) => mufflingKm(gauge, neighbour));
    return gauge.inshoreKm * COST.perKmInshore + Math.max(0, ...mufflingsKm);
  });
}

function mufflingKm(gauge: SitedGauge, neighbour: SitedGauge): number {
  const km = distanceKm(gauge, neighbour);
  const lateDeg = turnBetween(neighbour.phaseDeg, gauge.phaseDeg);
  const late = share((lateDeg / M2_DEGREES_PER_MINUTE - km * MINUTES_PER_KM) / FULLY_LATE_MINUTES);
  const damped = share((1 - gauge.rangeM / neighbour.rangeM - NATURAL_SHARE) / FULLY_DAMPED_SHARE);
  // The farther the neighbour, the more of the difference may be the coast's own.
  return (
    late * COST.late * share(1 - km / NEIGHBOUR_KM) +
    damped * (COST.damped + late * COST.lateAndDamped) * share(1 - km / SAME_RANGE_KM)
  );
}

function share(value: number): number {
  return clamp(value, 0, 1);
}
