import { createHash } from "node:crypto";
import { setImmediate as yieldToRequests } from "node:timers/promises";

import pLimit from "p-limit";

import type { BuoyReport } from "../../infra/buoy/readBuoyTable";
import type { Coastline } from "../../infra/coast/coastline";
import type { WeatherSource } from "../forecast/weatherSource";
import type { BuoyRepository } from "./buoy/buoyRepository";
import { correctByBuoys, placeStations } from "./buoy/correctByBuoys";
import { assembleRuns, buildTracks, type Track } from "./model/modelRuns";
import { modelSeries } from "./model/modelSeries";
import { createSameWater } from "./model/sameWater";
import type { Slice } from "./model/slice";
import type { ModelRepository } from "./modelRepository";
import type { SourceName } from "./sourceJob";

/** A copy in memory of the stored forecast and buoy reports. */
export type StoredWeather = WeatherSource & {
  /** Takes up whatever any server has landed since the last call. */
  catchUp(): Promise<void>;
  /** The time of the newest run or report. */
  asOfMs(source: SourceName): number | null;
};

export function createStoredWeather(
  models: ModelRepository,
  buoys: BuoyRepository,
  coastline: Coastline,
): StoredWeather {
  const isSameWater = createSameWater(coastline);
  const oneAtATime = pLimit(1);
  let slices = new Map<number, Slice>();
  let runs = assembleRuns([]);
  let modelRevision = "";
  let reports: BuoyReport[] = [];
  let stations = placeStations(reports, coastline);
  let buoyRevision = "";

  async function catchUpWithModels(): Promise<void> {
    const revision = await models.revision();
    if (revision === modelRevision) return;
    slices = await models.landedSlices(slices);
    const tracks: Track[] = [];
    for (const track of buildTracks([...slices.values()])) {
      tracks.push(track);
      await yieldToRequests();
    }
    runs = assembleRuns(tracks);
    modelRevision = revision;
  }

  async function catchUpWithBuoys(): Promise<void> {
    reports = await buoys.reports();
    const revision = createHash("sha256").update(JSON.stringify(reports)).digest("base64url");
    if (revision === buoyRevision) return;
    stations = placeStations(reports, coastline);
    buoyRevision = revision;
  }

  return {
    seriesAt(query) {
      const { hours, origin } = modelSeries(runs, query, isSameWater);
      return { hours, origin, buoys: correctByBuoys(hours, stations, query, isSameWater) };
    },
    revision: () => `${modelRevision} ${buoyRevision}`,
    catchUp: () => oneAtATime(() => catchUpWithModels().then(catchUpWithBuoys)),
    asOfMs(source) {
      if (source === "forecast") return runs.newestFirst[0]?.runAtMs ?? null;
      return reports.length > 0 ? Math.max(...reports.map((one) => one.observedAtMs)) : null;
    },
  };
}
