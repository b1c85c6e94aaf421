/** A regular grid. The node at (row, column) has index `row * columns + column`. */
export type LatLonGrid = {
  columns: number;
  rows: number;
  firstLat: number;
  /** From 0 up to 360. */
  firstLon: number;
  /** Signed degrees from one row, or one column, to the next. */
  latStep: number;
  lonStep: number;
};

/** One field of a GRIB2 message. Its headers are read at once, and its values only on request. */
export type GribField = {
  /** The originating centre: 7 is NOAA's NCEP, 98 is ECMWF. */
  centre: number;
  /** "discipline.category.number", such as "10.0.3". */
  code: string;
  /** Code table 4.5: 1 is the surface, 103 a height above ground in metres. */
  levelType: number;
  level: number | null;
  runAtMs: number;
  /** The span that a mean or sum covers; equal for an instant. */
  startMs: number;
  endMs: number;
  /** "unstated" is a span that does not say what it is; "other" is no plain forecast. */
  statistic: "instant" | "mean" | "sum" | "unstated" | "other";
  grid: LatLonGrid;
  /** The values at these ascending node indices, in GRIB units; NaN where one is missing. */
  valuesAt(indices: Uint32Array): Float64Array;
};
