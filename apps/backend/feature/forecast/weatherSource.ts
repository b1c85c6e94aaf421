import type {
  BuoyOrigin,
  WeatherOrigin,
  WeatherReadings,
} from "@packages/domain/forecast/forecast";
import type { Position } from "@packages/domain/geo/position";

import type { Waterfront } from "../../infra/coast/coastline";

export type WeatherQuery = {
  point: Position;
  /** Null inland, where there are no marine readings. */
  waterfront: Waterfront | null;
  firstHourMs: number;
  hourCount: number;
  nowMs: number;
};

export type WeatherSeries = {
  /** One entry for each hour asked for. */
  hours: WeatherReadings[];
  origin: WeatherOrigin;
  buoys: BuoyOrigin[];
};

/** Answers from memory, so that a forecast never waits on the database. */
export type WeatherSource = {
  seriesAt(query: WeatherQuery): WeatherSeries;
  /** Changes whenever the data behind `seriesAt` does. */
  revision(): string;
};
