import { CHARTED_KM } from "@apps/backend/infra/coast/createCoastline";
import type { Land } from "@apps/backend/infra/coast/land";
import { OPEN_DEG, opennessDeg } from "@apps/backend/infra/coast/openness";
import { indexPoints } from "@apps/backend/infra/coast/pointIndex";
import type { Gauge, GaugeList } from "@apps/backend/infra/tide/gauge";
import { wrapDegrees } from "@packages/domain/geo/angles";
import type { Position } from "@packages/domain/geo/position";
import { packPositions } from "@packages/domain/region/outlinePacking";
import { REGION_REACH_KM, regionNear } from "@packages/domain/region/region";

import type { ShorePoint } from "./shorePoints";
import { createWaterways } from "./waterways";

type PackedMarks = { positions: string; gauges: number[] };

/** Every fourth shore point makes a mark each kilometre. */
const MARK_STEP = 4;
const MARKED_KM = REGION_REACH_KM + 10;
const ON_SHORE_KM = 0.4;
const MOORING_KM = 3;

/** What a gauge's place and its muffling cost it, against the others, for an open shore. */
const INSHORE_KM = 8;
const MUFFLED_INSHORE_KM = 60;
const MUFFLED_ON_SHORE_KM = 20;

const NEIGHBOUR_KM = 40;
const M2_DEGREES_PER_MINUTE = 0.483;
const FULLY_LATE_MINUTES = 60;
const FULLY_DAMPED_SHARE = 0.4;

/**
 * Gives each kilometre of shore the gauge that is nearest by water, since the two sides of a
 * peninsula can be hours apart. An open shore passes over gauges in lagoons and rivers.
 */
export function markShores(
  land: Land,
  shores: readonly ShorePoint[],
  list: GaugeList,
): Record<"open" | "sheltered", PackedMarks> {
  const shoreIndex = indexPoints(shores);
  const marks = shores.filter((_, index) => index % MARK_STEP === 0);
  const mufflingOf = measureMuffling(list);

  const starts = list.gauges.map((gauge, source) => {
    const isAfloat = !land.contains(gauge);
    const at = (isAfloat ? null : shoreIndex.nearest(gauge, MOORING_KM)) ?? gauge;
    const beside = shoreIndex.nearest(gauge, ON_SHORE_KM);
    const isOnShore =
      (beside !== null && beside.kind !== "sheltered") ||
      (isAfloat && opennessDeg(land, gauge, OPEN_DEG) >= OPEN_DEG);
    const handicapKm = isOnShore
      ? mufflingOf(gauge) * MUFFLED_ON_SHORE_KM
      : INSHORE_KM + mufflingOf(gauge) * MUFFLED_INSHORE_KM;
    return { source, at, handicapKm };
  });
  const stops = new Set<Position>([...marks, ...starts.map(({ at }) => at)]);
  const waterways = createWaterways(land, [...stops], CHARTED_KM);

  function pack(chosen: readonly ShorePoint[], sources: Map<Position, number>): PackedMarks {
    const kept = chosen.filter((mark) => sources.has(mark) && regionNear(mark, MARKED_KM));
    return {
      positions: packPositions(kept),
      gauges: kept.flatMap((mark) => sources.get(mark) ?? []),
    };
  }

  return {
    open: pack(
      marks.filter(({ kind }) => kind !== "sheltered"),
      waterways.flood(starts),
    ),
    sheltered: pack(
      marks.filter(({ kind }) => kind === "sheltered"),
      waterways.flood(starts.map((start) => ({ ...start, handicapKm: 0 }))),
    ),
  };
}

/**
 * From 0 to 1. A tide that has squeezed through an inlet is later and smaller than its neighbours',
 * which tells a lagoon's gauge from the beach's where the map is too coarse to.
 */
function measureMuffling({ gauges, harmonics }: GaugeList): (gauge: Gauge) => number {
  const index = indexPoints(gauges);
  const rangeM = (gauge: Gauge): number => gauge.meanHighWaterM - gauge.meanLowWaterM;

  function phaseDeg({ harmonics: own, offsets }: Gauge): number {
    const phase = harmonics[own]?.constituents.find(([name]) => name === "M2")?.[2] ?? 0;
    const delayMinutes = offsets ? (offsets.time.high + offsets.time.low) / 2 : 0;
    return phase + delayMinutes * M2_DEGREES_PER_MINUTE;
  }

  return (gauge) => {
    const signs = index.near(gauge, NEIGHBOUR_KM).map((other) => {
      const lateDeg = wrapDegrees(phaseDeg(gauge) - phaseDeg(other) + 180) - 180;
      if (lateDeg < 0) return 0;
      const late = lateDeg / M2_DEGREES_PER_MINUTE / FULLY_LATE_MINUTES;
      const damped = Math.max(0, 1 - rangeM(gauge) / rangeM(other)) / FULLY_DAMPED_SHARE;
      return (Math.min(1, late) + Math.min(1, damped)) / 2;
    });
    return Math.max(0, ...signs);
  };
}
