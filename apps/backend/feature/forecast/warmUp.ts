import { setImmediate as yieldToRequests } from "node:timers/promises";

import { REGIONS } from "@packages/domain/region/region";

import type { Coastline } from "../../infra/coast/coastline";
import type { Forecaster } from "./forecaster";

const SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];

/**
 * Forecasts for shores across every region, until told to stop. Otherwise the first users would wait
 * for time zones to load, for tides to be summed and for the code to be compiled.
 */
export async function warmUp(
  forecaster: Forecaster,
  coastline: Coastline,
  signal: AbortSignal,
): Promise<void> {
  const points = SHARES.flatMap((up) =>
    SHARES.flatMap((across) =>
      REGIONS.map(({ bbox: [south, west, north, east] }) => ({
        lat: south + up * (north - south),
        lon: west + across * (east - west),
      })),
    ),
  );
  for (const point of points) {
    await yieldToRequests();
    if (signal.aborted) return;
    forecaster.forecastAt(coastline.nearestOpenShore(point) ?? point, "");
  }
}
