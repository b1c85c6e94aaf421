import type { WeatherReadings } from "@packages/domain/forecast/forecast";
import { mayBringThunder } from "@packages/domain/weather/weatherCode";

import type { CellPicker } from "./cellPicker";
import type { Cell } from "./keptGrid";
import type { ModelRun, Track } from "./modelRuns";
import type { Quantity } from "./quantities";
import {
  amountSeries,
  at,
  directionSeries,
  firstOf,
  type HourRange,
  type Series,
  windSeries,
} from "./series";
import { weatherCodeOf } from "./weatherCode";

/** `thunderUnseen` is 1 in rain that may be a thunderstorm for all that the run can tell. */
export type RunSeries = Record<keyof WeatherReadings | "thunderUnseen", Series>;

type Read = (track: Track, cells: Cell[], hours: HourRange) => Series;

/** Below this share of the total height, the wind sea says nothing of the waves as a whole. */
const WIND_SEA_SHARE = 0.7;
/** A surface beyond these is ice, or land that no mask caught. */
const LIQUID_SEA_C = { min: -3, max: 40 };

const WIND_COMPONENTS = [
  ["windEast", "windNorth"],
  ["waveWindEast", "waveWindNorth"],
] as const;

/** For what a blend would falsify: two swells have no mean period, and it thins a shower away. */
const nearestSeries: Read = (track, cells, hours) => amountSeries(track, cells.slice(0, 1), hours);

/** A shower can fall wholly between two instants, or be thinned out in a long mean. */
function heavier(a: number, b: number): number {
  return Number.isNaN(a) || b > a ? b : a;
}

/** How one run answers for one point: each reading from its best field, then the fall-backs. */
export function runSeries(run: ModelRun, picker: CellPicker, hours: HourRange): RunSeries {
  const tracksOf = (quantity: Quantity): Track[] => run.tracks.get(quantity) ?? [];
  const beside = (track: Track, quantity: Quantity): Track | undefined =>
    tracksOf(quantity).find(({ kept }) => kept.key === track.kept.key);

  const from =
    (cellsOf: (track: Track, run: ModelRun) => Cell[]) =>
    (read: Read, ...quantities: Quantity[]): Series => {
      const tracks = quantities.flatMap(tracksOf);
      return firstOf(
        tracks.map((track) => read(track, cellsOf(track, run), hours)),
        hours,
      );
    };
  const air = from(picker.air);
  // Height, period and direction must describe the same cell.
  const waves = from((track) => picker.waves(beside(track, "waveHeight") ?? track));

  function orWindSea(read: Read, better: Quantity[], windSea: Quantity): Series {
    const series = waves(read, ...better);
    if (!run.tracks.has(windSea)) return series;
    const total = waves(nearestSeries, "waveHeight");
    const height = waves(nearestSeries, "windSeaHeight");
    const whereItRules = waves(read, windSea).map((value, index) =>
      // A millimetre allows for packing.
      at(height, index) + 0.001 >= WIND_SEA_SHARE * at(total, index) ? value : Number.NaN,
    );
    return firstOf([series, whereItRules], hours);
  }

  const winds = WIND_COMPONENTS.flatMap(([eastward, northward]) =>
    tracksOf(eastward).flatMap((east) => {
      const north = beside(east, northward);
      return north ? [windSeries([east, north], picker.air(east, run), hours)] : [];
    }),
  );
  const rainOverHour = air(nearestSeries, "rainMean", "rainSum", "rainSumUndated");
  const cloud = air(nearestSeries, "cloud", "cloudMean");
  const cape = air(nearestSeries, "cape");
  const weatherCode = air(nearestSeries, "rainRate").map((rain, index) =>
    weatherCodeOf(heavier(rain, at(rainOverHour, index)), at(cloud, index), at(cape, index)),
  );

  return {
    waveHeightM: waves(amountSeries, "waveHeight"),
    swellPeriodS: orWindSea(nearestSeries, ["peakPeriod", "meanPeriod"], "windSeaPeriod"),
    swellDirDeg: orWindSea(directionSeries, ["peakDirection", "meanDirection"], "windSeaDirection"),
    windSpeedKmh: firstOf(
      winds.map(({ speedKmh }) => speedKmh),
      hours,
    ),
    windDirDeg: firstOf(
      winds.map(({ fromDeg }) => fromDeg),
      hours,
    ),
    weatherCode,
    thunderUnseen: weatherCode.map((code, index) =>
      Number.isNaN(code) ? code : Number(mayBringThunder(code) && Number.isNaN(at(cape, index))),
    ),
    seaTempC: from(picker.sea)(amountSeries, "waterTemp", "surfaceTemp").map((celsius) =>
      celsius >= LIQUID_SEA_C.min && celsius <= LIQUID_SEA_C.max ? celsius : Number.NaN,
    ),
    airTempC: air(amountSeries, "airTemp"),
  };
}
