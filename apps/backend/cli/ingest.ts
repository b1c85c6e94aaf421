import { REGIONS } from "@packages/domain/region/region";

import { isRealSource, type Settings } from "../config";
import { openStandIn } from "../feature/forecast/standIn";
import { openLandings } from "../feature/landings/landings";
import { loadCoastline } from "../infra/coast/loadCoastline";
import { clockAt } from "../lib/clock";
import { describeError } from "../lib/describeError";
import { stderrLog } from "../lib/log";
import { Refusal } from "../lib/refusal";
import { openStore } from "../services";

async function ingestWeather(settings: Settings): Promise<void> {
  const now = clockAt(settings.fixedNowMs);
  const store = await openStore({ settings, coastline: loadCoastline(), now, log: stderrLog });
  try {
    await store.keeper.refresh();
    const { forecast, buoys } = store.keeper.health();
    if (forecast.asOf) console.log(`Forecast: the newest run is from ${forecast.asOf}`);
    if (buoys.asOf) console.log(`Buoys: the newest report is from ${buoys.asOf}`);
  } finally {
    await store.close();
  }
}

/** A server reads these files itself, so there is nothing to store. */
function checkLandings(folder: string): void {
  const reports = openLandings(folder).reports();
  if (reports.length === 0) {
    throw new Refusal(
      `LANDINGS_DIR ${folder} has no region's file, such as ${REGIONS[0]?.landingsSource}`,
    );
  }
  for (const { file, rows } of reports) console.log(`Catches: ${rows} in ${file}`);
  const faults = reports.flatMap(({ file, problems }) =>
    problems.map((text) => `${file}: ${text}`),
  );
  if (faults.length > 0) throw new Refusal(faults.join("\n"));
}

/** Loads every source that is set. One that fails does not keep the others out. */
export async function ingest(settings: Settings): Promise<void> {
  const { forecastSource, buoySource, landingsDir } = settings;
  const steps: (() => unknown)[] = [];
  if (forecastSource.kind === "standIn") {
    steps.push(() => {
      openStandIn(forecastSource.path);
      console.log("Forecast: the stand-in is in order, and is served as it is");
    });
  }
  if (isRealSource(forecastSource) || buoySource) steps.push(() => ingestWeather(settings));
  if (landingsDir) steps.push(() => checkLandings(landingsDir));
  if (steps.length === 0) {
    throw new Refusal(
      "There is nothing to load. Set FORECAST_SOURCE, BUOY_SOURCE or LANDINGS_DIR.",
    );
  }

  const failures: string[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      failures.push(describeError(error));
    }
  }
  if (failures.length > 0) throw new Refusal(failures.join("\n"));
}
