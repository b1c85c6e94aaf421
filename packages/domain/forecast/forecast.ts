import type { Position } from "../geo/position";
import type { UtcOffset } from "../time/localClock";

/** What a weather model or a buoy can say of an hour. Null is "not known", never zero. */
export type WeatherReadings = {
  waveHeightM: number | null;
  swellPeriodS: number | null;
  /** Directions say where swell or wind comes from. */
  swellDirDeg: number | null;
  windSpeedKmh: number | null;
  windDirDeg: number | null;
  /** WMO present-weather code. */
  weatherCode: number | null;
  seaTempC: number | null;
  airTempC: number | null;
};

export type Readings = WeatherReadings & {
  /** Above the tide station's chart datum. */
  seaLevelM: number | null;
};

export const NO_WEATHER: Readonly<WeatherReadings> = {
  waveHeightM: null,
  swellPeriodS: null,
  swellDirDeg: null,
  windSpeedKmh: null,
  windDirDeg: null,
  weatherCode: null,
  seaTempC: null,
  airTempC: null,
};

/** The hour that begins at `time`. */
export type ForecastHour = Readings & { spotId: string; time: string };

export type TideEvent = { spotId: string; time: string; type: "high" | "low"; heightM: number };

/** A landing gives a weight, a count or both. */
export type CatchRecord = {
  regionId: string;
  date: string;
  species: string;
  quantityKg: number | null;
  count: number | null;
  port: string;
};

/** From civil dawn to civil dusk. */
export type Daylight = { dawn: string; dusk: string };

export type WeatherOrigin =
  | {
      kind: "model";
      name: string;
      /** The oldest run behind the present hour's readings, so old data cannot pass as new. */
      runAt: string;
      /** It forecasts rain without the field that tells a thunderstorm from it. */
      lacksThunder?: boolean;
    }
  /** Generated weather or the fixed stand-in. */
  | { kind: "sample" }
  /** A source is set, but its first run is not in yet. */
  | { kind: "preparing" };

export type BuoyOrigin = {
  station: string;
  observedAt: string;
  distanceKm: number;
  measures: ("waves" | "wind" | "water")[];
};

export type TideOrigin = { station: string; distanceKm: number; datum: string; credit: string };

export type Forecast = {
  /** Oldest first, from 48 h ago to the end of the tenth local day. */
  hours: ForecastHour[];
  /** Empty where the point has no tide data. */
  tides: TideEvent[];
  catches: CatchRecord[];
  timeZone: string;
  utcOffsets: UtcOffset[];
  daylight: Daylight[];
  sources: {
    weather: WeatherOrigin;
    buoys: BuoyOrigin[];
    tide: TideOrigin | null;
    /** Whether the region has a landings feed at all. */
    landings: boolean;
  };
};

/** The nearest open shore to a point. */
export type Coast = Position & {
  /** Out to sea. */
  facingDeg: number;
  regionId: string;
  /** From the point asked about. */
  distanceKm: number;
  /** Above chart datum; null without a tide station. */
  meanHighWaterM: number | null;
  meanLowWaterM: number | null;
  /** The same for the water beside the point asked about, which may be a bay with another tide. */
  tideAtPoint: { meanHighWaterM: number; meanLowWaterM: number } | null;
};
