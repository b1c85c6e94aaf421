import { HOUR_MS } from "@packages/domain/time/durations";

import { loadCoastline } from "../../../infra/coast/loadCoastline";
import { writeGrib } from "../../../infra/grib/test/writeGrib";
import { extractSlices } from "../load/extractSlices";
import { assembleRuns, buildTracks } from "../model/modelRuns";
import { modelSeries } from "../model/modelSeries";
import { createSameWater } from "../model/sameWater";

export const RUN = Date.UTC(2024, 10, 24, 12);
export const OCEAN_BEACH = { lat: 37.76, lon: -122.511 };
export const IN_THE_BAY = { lat: 37.72, lon: -122.3 };
export const INLAND = { lat: 37.9, lon: -122.06 };

export const coastline = loadCoastline();

/** A quarter of a degree around San Francisco, north to south. */
export const GRID = {
  columns: 7,
  rows: 6,
  firstLat: 38.25,
  firstLon: 236.75,
  latStep: -0.25,
  lonStep: 0.25,
};

const aboveGround = (level) => ({ levelType: 103, level });

const KINDS = {
  HTSGW: { code: "10.0.3" },
  PERPW: { code: "10.0.11" },
  DIRPW: { code: "10.0.10" },
  MWSPER: { code: "10.0.15" },
  WWSDIR: { code: "10.0.14" },
  WVHGT: { code: "10.0.5" },
  WVPER: { code: "10.0.6" },
  WVDIR: { code: "10.0.4" },
  UGRD: { code: "0.2.2", ...aboveGround(10) },
  VGRD: { code: "0.2.3", ...aboveGround(10) },
  TMP: { code: "0.0.0", ...aboveGround(2) },
  PRATE: { code: "0.1.7" },
  APCP: { code: "0.1.8", statistic: "sum" },
  TCDC: { code: "0.6.1", levelType: 10 },
  CAPE: { code: "0.7.6" },
  LAND: { code: "2.0.0" },
  PRES: { code: "0.3.0" },
};

export const AT_SURFACE = { levelType: 1, level: 0 };

/** `step` is an hour of the run, or the two that bound a span. `value` is in GRIB units. */
export function field(name, step, value, { runAtMs = RUN, ...overrides } = {}) {
  const [start, end] = Array.isArray(step) ? step : [step, step];
  return {
    ...KINDS[name],
    grid: GRID,
    runAtMs,
    startMs: runAtMs + start * HOUR_MS,
    endMs: runAtMs + end * HOUR_MS,
    values: typeof value === "number" ? () => value : value,
    ...overrides,
  };
}

export function slicesOf(fields) {
  return extractSlices([writeGrib(...fields)]);
}

/** Its hours are the steps of RUN, from `from`. */
export function queryAt(point, { from = 0, hourCount = 13, nowMs = RUN } = {}) {
  const waterfront = coastline.waterfrontAt(point);
  return { point, waterfront, firstHourMs: RUN + from * HOUR_MS, hourCount, nowMs };
}

export function seriesOf(slices, point = OCEAN_BEACH, options = {}) {
  return modelSeries(
    assembleRuns([...buildTracks(slices)]),
    queryAt(point, options),
    createSameWater(coastline),
  );
}

export const column = ({ hours }, reading) => hours.map((hour) => hour[reading]);
