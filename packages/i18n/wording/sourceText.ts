import type { Forecast } from "@packages/domain/forecast/forecast";

import { translator } from "../translator";
import { ageText, dayAndTimeText, type Vantage } from "./times";
import { capitalised, say } from "./words";

function weatherText({ weather }: Forecast["sources"], vantage: Vantage): string {
  if (weather.kind === "sample") return translator.t("sampleWeather");
  if (weather.kind === "preparing") return say("source.preparing");
  return say("source.model", {
    name: weather.name,
    time: dayAndTimeText(Date.parse(weather.runAt), vantage),
  });
}

/** Where a forecast's numbers come from and how old they are, a line for each source. */
export function sourceTexts(sources: Forecast["sources"], vantage: Vantage): string[] {
  const buoys = sources.buoys.map(({ station, observedAt, measures }) =>
    say("source.buoy", {
      measures: capitalised(measures.map((measure) => say(`source.measure.${measure}`)).join(", ")),
      station,
      age: ageText(Date.parse(observedAt), vantage.nowMs),
    }),
  );
  const { tide } = sources;
  const station =
    tide && say("source.tide", { ...tide, km: Math.max(1, Math.round(tide.distanceKm)) });
  return [weatherText(sources, vantage), ...buoys, ...(station ? [station] : [])];
}
