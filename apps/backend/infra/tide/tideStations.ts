import type { TideOrigin } from "@packages/domain/forecast/forecast";
import { distanceKm, type Position } from "@packages/domain/geo/position";
import { unpackPositions } from "@packages/domain/region/outlinePacking";
import { roundTo } from "@packages/domain/units/units";

import type { Coastline, Waterfront } from "../coast/coastline";
import { indexPoints, type PointIndex } from "../coast/pointIndex";
import { type Gauge, gaugeListSchema } from "./gauge";
import gaugeList from "./gauges.generated.json";
import packedMarks from "./marks.generated.json";
import { predictLevels } from "./tideLevels";

/** Heights are above chart datum. */
export type TideStation = {
  origin: TideOrigin;
  meanHighWaterM: number;
  meanLowWaterM: number;
  /** One for each hour, to the millimetre. */
  levels(firstHourMs: number, hourCount: number): number[];
};

/** A place along a shore, with the gauge that is nearest to it by water. */
type Mark = Position & { gauge: Gauge | undefined };

/** Station lists give positions to a tenth of a minute of arc. */
const AT_GAUGE_KM = 0.2;
const ON_GAUGE_KM = 0.06;
const MARK_REACH_KM = 150;
const MARKS_TRIED = 6;

const { credits, harmonics, gauges } = gaugeListSchema.parse(gaugeList);
const gaugeIndex = indexPoints(gauges);
const openMarks = indexMarks(packedMarks.open);
const shelteredMarks = indexMarks(packedMarks.sheltered);

function indexMarks(packed: typeof packedMarks.open): PointIndex<Mark> {
  return indexPoints(
    unpackPositions(packed.positions).map(({ lat, lon }, index) => ({
      lat,
      lon,
      gauge: gauges[packed.gauges[index] ?? -1],
    })),
  );
}

export function tideStationFor(waterfront: Waterfront, coastline: Coastline): TideStation | null {
  const gauge = gaugeFor(waterfront, coastline);
  const constants = gauge && harmonics[gauge.harmonics];
  if (!gauge || !constants) return null;

  return {
    origin: {
      station: gauge.name,
      distanceKm: roundTo(distanceKm(waterfront.pin, gauge), 1),
      datum: gauge.datum,
      credit: credits[gauge.credit] ?? "",
    },
    meanHighWaterM: gauge.meanHighWaterM,
    meanLowWaterM: gauge.meanLowWaterM,
    levels: (firstHourMs, hourCount) =>
      predictLevels(constants, gauge.offsets, firstHourMs, hourCount),
  };
}

function gaugeFor({ pin, water, isOpen, sees }: Waterfront, coastline: Coastline): Gauge | null {
  // A pin on a beach is not at the gauge in the inlet just behind it.
  const openWaterKm = isOpen ? Math.max(ON_GAUGE_KM, distanceKm(pin, water)) : AT_GAUGE_KM;
  const beside = gaugeIndex.nearest(pin, Math.min(AT_GAUGE_KM, openWaterKm));
  if (beside) return beside;
  // Water that the map leaves out is known only by the gauge that stands in it.
  if (!coastline.isSea(water)) return gaugeIndex.nearest(water, MARK_REACH_KM);

  const marks = (isOpen ? [openMarks] : [openMarks, shelteredMarks])
    .flatMap((index) => index.near(water, MARK_REACH_KM, MARKS_TRIED))
    .sort((a, b) => distanceKm(water, a) - distanceKm(water, b));
  // The nearest mark may be across a spit, in water whose tide comes hours later.
  return (marks.find(sees) ?? marks[0])?.gauge ?? null;
}
