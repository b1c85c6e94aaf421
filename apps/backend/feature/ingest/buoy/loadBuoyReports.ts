import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";

import { REGION_REACH_KM, regionNear } from "@packages/domain/region/region";

import type { SourceLocation } from "../../../config";
import { type BuoyTable, readBuoyTable } from "../../../infra/buoy/readBuoyTable";
import { connectFileServer, type Patience } from "../../../infra/source/fileServer";
import { describeError } from "../../../lib/describeError";
import { STATION_REACH_KM } from "./correctByBuoys";

/** Ten times the real table. */
const MAX_BYTES = 1e6;

async function readSmallFile(path: string): Promise<Buffer> {
  if ((await stat(path)).size > MAX_BYTES) throw new Error(`it is over ${MAX_BYTES / 1e6} MB`);
  return readFile(path);
}

/** The reports of the stations that some point in a region's reach could use. */
export async function loadBuoyReports(
  location: SourceLocation,
  signal: AbortSignal,
  patience?: Patience,
): Promise<BuoyTable> {
  try {
    const bytes = await (location.kind === "path"
      ? readSmallFile(location.path)
      : connectFileServer(location.url, patience).download("", { maxBytes: MAX_BYTES, signal }));
    const { reports, badLines } = readBuoyTable(bytes.toString());
    const reachKm = REGION_REACH_KM + STATION_REACH_KM;
    return { reports: reports.filter((report) => regionNear(report, reachKm)), badLines };
  } catch (cause) {
    const path = location.kind === "path" ? location.path : new URL(location.url).pathname;
    throw new Error(`${basename(path)}: ${describeError(cause)}`, { cause });
  }
}
