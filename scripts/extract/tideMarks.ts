import { CHARTED_KM } from "@apps/backend/infra/coast/createCoastline";
import type { Land } from "@apps/backend/infra/coast/land";
import { indexPoints } from "@apps/backend/infra/coast/pointIndex";
import type { GaugeList } from "@apps/backend/infra/tide/gauge";
import type { Position } from "@packages/domain/geo/position";
import { packPositions } from "@packages/domain/region/outlinePacking";
import { REGION_REACH_KM, regionNear } from "@packages/domain/region/region";

import { openShoreHandicapsKm } from "./gaugeHandicaps";
import type { ShorePoint } from "./shorePoints";
import { createWaterways } from "./waterways";

type PackedMarks = { positions: string; gauges: number[] };

/** Every fourth shore point makes a mark each kilometre. */
const MARK_STEP = 4;
const MARKED_KM = REGION_REACH_KM + 10;
const MOORING_KM = 3;
const APPROACH_KM = 1;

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
  const handicapsKm = openShoreHandicapsKm(land, shores, list);

  const starts = list.gauges.map((gauge, source) => ({
    source,
    at: (land.contains(gauge) ? shoreIndex.nearest(gauge, MOORING_KM) : null) ?? gauge,
    handicapKm: handicapsKm[source] ?? 0,
  }));
  // Closer stops around a gauge find the way out of its harbour.
  const approaches = starts.flatMap(({ at }) => [at, ...shoreIndex.near(at, APPROACH_KM)]);
  const stops = new Set<Position>([...marks, ...approaches]);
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
