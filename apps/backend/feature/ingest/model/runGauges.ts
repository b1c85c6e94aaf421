import type { WeatherReadings } from "@packages/domain/forecast/forecast";

import type { CellPicker } from "./cellPicker";
import {
  amountGauge,
  directionGauge,
  firstOf,
  type Gauge,
  windDirectionGauge,
  windSpeedGauge,
} from "./gauges";
import type { Cell } from "./keptGrid";
import type { ModelRun, Track } from "./modelRuns";
import type { Quantity } from "./quantities";
import { weatherCodeOf } from "./weatherCode";

export type RunGauges = Record<keyof WeatherReadings, Gauge>;

type MakeGauge = (track: Track, cells: Cell[]) => Gauge;

/** Below this share of the total height, the wind sea says nothing of the waves as a whole. */
const WIND_SEA_SHARE = 0.7;
/** A surface beyond these is ice, or land that no mask caught. */
const LIQUID_SEA_C = { min: -3, max: 40 };

const WIND_COMPONENTS = [
  ["windEast", "windNorth"],
  ["waveWindEast", "waveWindNorth"],
] as const;

/** For what a blend would falsify: two swells have no mean period, and it thins a shower away. */
const nearestGauge: MakeGauge = (track, cells) => amountGauge(track, cells.slice(0, 1));

/** How one run answers for one point: each reading from its best field, then the fall-backs. */
export function runGauges(run: ModelRun, picker: CellPicker): RunGauges {
  const tracksOf = (quantity: Quantity): Track[] => run.tracks.get(quantity) ?? [];
  const beside = (track: Track, quantity: Quantity): Track | undefined =>
    tracksOf(quantity).find(({ kept }) => kept.key === track.kept.key);

  const from =
    (cellsOf: (track: Track, run: ModelRun) => Cell[]) =>
    (make: MakeGauge, ...quantities: Quantity[]): Gauge =>
      firstOf(quantities.flatMap(tracksOf).map((track) => make(track, cellsOf(track, run))));
  const air = from(picker.air);
  // Height, period and direction must describe the same cell.
  const waves = from((track) => picker.waves(beside(track, "waveHeight") ?? track));

  function wind(make: typeof windSpeedGauge): Gauge {
    const gauges = WIND_COMPONENTS.flatMap(([eastward, northward]) =>
      tracksOf(eastward).flatMap((east) => {
        const north = beside(east, northward);
        return north ? [make(east, north, picker.air(east, run))] : [];
      }),
    );
    return firstOf(gauges);
  }

  const totalHeight = waves(nearestGauge, "waveHeight");
  const windSeaHeight = waves(nearestGauge, "windSeaHeight");
  const whereWindSeaRules =
    (gauge: Gauge): Gauge =>
    (hour) =>
      // A millimetre allows for packing.
      windSeaHeight(hour) + 0.001 >= WIND_SEA_SHARE * totalHeight(hour) ? gauge(hour) : Number.NaN;

  const surface = from(picker.sea)(amountGauge, "waterTemp", "surfaceTemp");
  const rainAtStart = air(nearestGauge, "rainRate");
  const rainOverHour = air(nearestGauge, "rainMean", "rainSum", "rainSumUndated");
  // A shower can fall wholly between two instants, or be thinned out in a long mean.
  const rain = firstOf([
    (hour) => Math.max(rainAtStart(hour), rainOverHour(hour)),
    rainAtStart,
    rainOverHour,
  ]);
  const cloud = air(nearestGauge, "cloud", "cloudMean");
  const cape = air(nearestGauge, "cape");

  return {
    waveHeightM: waves(amountGauge, "waveHeight"),
    swellPeriodS: firstOf([
      waves(nearestGauge, "peakPeriod", "meanPeriod"),
      whereWindSeaRules(waves(nearestGauge, "windSeaPeriod")),
    ]),
    swellDirDeg: firstOf([
      waves(directionGauge, "peakDirection", "meanDirection"),
      whereWindSeaRules(waves(directionGauge, "windSeaDirection")),
    ]),
    windSpeedKmh: wind(windSpeedGauge),
    windDirDeg: wind(windDirectionGauge),
    weatherCode: (hour) => weatherCodeOf(rain(hour), cloud(hour), cape(hour)),
    seaTempC(hour) {
      const celsius = surface(hour);
      return celsius >= LIQUID_SEA_C.min && celsius <= LIQUID_SEA_C.max ? celsius : Number.NaN;
    },
    airTempC: air(amountGauge, "airTemp"),
  };
}
