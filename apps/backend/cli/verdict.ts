import { ACTIVITIES, type Activity } from "@packages/domain/activity/activity";
import { parsePosition } from "@packages/domain/geo/parseCoordinates";
import type { Position } from "@packages/domain/geo/position";
import { gradeSite } from "@packages/domain/outlook/outlook";
import { buildTimeline } from "@packages/domain/outlook/timeline";
import { HOME_COAST_ID, homeCoastSite } from "@packages/domain/spot/site";
import { translator } from "@packages/i18n/translator";

import type { Settings } from "../config";
import { findCoast } from "../feature/coast/coastUsecase";
import { createForecaster } from "../feature/forecast/forecaster";
import { createPredictedSea } from "../feature/forecast/predictedSea";
import type { SeaSource } from "../feature/forecast/seaSource";
import { openLandings } from "../feature/landings/landings";
import type { Coastline } from "../infra/coast/coastline";
import { loadCoastline } from "../infra/coast/loadCoastline";
import { hasDatabase } from "../infra/database/connectDatabase";
import { clockAt, type Now } from "../lib/clock";
import { stderrLog } from "../lib/log";
import { Refusal } from "../lib/refusal";
import { madeUpSea, openStore } from "../services";
import { cardOf, sourceLines } from "./verdictReport";

export type VerdictOptions = {
  lat: string;
  lon: string;
  activity?: Activity;
  facing?: number;
  maxTide?: number;
  days: number;
  json?: boolean;
};

function homeFrom({ lat, lon }: VerdictOptions): Position {
  const parsed = parsePosition({ lat, lon });
  if (parsed.ok) return parsed.position;
  const problems = (["lat", "lon"] as const).flatMap((axis) => {
    const problem = parsed.problems[axis];
    return problem ? `--${axis}: ${translator.t(`place:problem.${axis}.${problem}`)}` : [];
  });
  throw new Refusal(problems.join("\n"));
}

/** Null when no run is stored. A folder is quick to load, so it is loaded; a file server is not. */
async function storedSea(
  settings: Settings,
  coastline: Coastline,
  now: Now,
): Promise<SeaSource | null> {
  const { kind } = settings.forecastSource;
  if (kind === "standIn" || (kind !== "path" && !hasDatabase(settings))) return null;

  const { keeper, close } = await openStore({ settings, coastline, now, log: stderrLog });
  try {
    const hasRun = (): boolean => keeper.health().forecast.asOf !== null;
    if (kind === "path" && !hasRun()) await keeper.refresh();
    return hasRun() ? createPredictedSea(keeper.weather, coastline) : null;
  } finally {
    await close();
  }
}

/** Prints Today's cards for the home coast of a point. */
export async function verdict(settings: Settings, options: VerdictOptions): Promise<void> {
  const coastline = loadCoastline();
  const coast = findCoast(coastline, homeFrom(options));
  if (!coast) throw new Refusal("Outside supported coast");

  const now = clockAt(settings.fixedNowMs);
  const sea =
    (await storedSea(settings, coastline, now)) ?? madeUpSea(settings.forecastSource, coastline);
  if (!sea) throw new Refusal("No forecast is stored yet. Run `ingest` first.");

  const nowMs = now();
  const forecaster = createForecaster({ sea, landings: openLandings(null), now: () => nowMs });
  const forecast = forecaster.forecastAt(coast, HOME_COAST_ID);
  const timeline = buildTimeline(forecast, nowMs, options.days);
  const cards = (options.activity ? [options.activity] : ACTIVITIES).map((activity) => {
    const site = homeCoastSite(coast, activity);
    const { facing: facingDeg = site.facingDeg, maxTide: maxTideM = site.maxTideM } = options;
    return cardOf(gradeSite({ ...site, facingDeg, maxTideM }, timeline, nowMs));
  });

  if (options.json) return console.log(JSON.stringify(cards, null, 2));
  const facingDeg = options.facing ?? coast.facingDeg;
  const place = `${translator.t("homeCoast")} at ${coast.lat}, ${coast.lon}, facing ${facingDeg}°. Times are ${forecast.timeZone}.`;
  const lines = [place, ...sourceLines(forecast, nowMs), "", ...cards.map(({ text }) => text)];
  console.log(lines.join("\n"));
}
