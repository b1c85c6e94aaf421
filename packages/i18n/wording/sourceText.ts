import type { Forecast, TideOrigin } from "@packages/domain/forecast/forecast";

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

/** Where a forecast's weather comes from and how old it is, a line for each source. */
export function weatherSourceTexts(sources: Forecast["sources"], vantage: Vantage): string[] {
  const buoys = sources.buoys.map(({ station, observedAt, measures }) =>
    say("source.buoy", {
      measures: capitalised(measures.map((measure) => say(`source.measure.${measure}`)).join(", ")),
      station,
      age: ageText(Date.parse(observedAt), vantage.nowMs),
    }),
  );
  return [weatherText(sources, vantage), ...buoys];
}

export function tideSourceText({ station, distanceKm, datum }: TideOrigin): string {
  return say("source.tide", { station, datum, km: Math.max(1, Math.round(distanceKm)) });
}
