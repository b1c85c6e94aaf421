import { SAMPLE_COAST, TUESDAY_MORNING } from "@packages/domain/forecast/test/sampleForecast";
import { isoTime } from "@packages/domain/time/durations";

/** For `renderApp`: a server with one forecast for all points, or one by spot ID. */
export function serving(forecast, nowMs = TUESDAY_MORNING) {
  return {
    now: isoTime(nowMs),
    routes: {
      "GET /coast": () => SAMPLE_COAST,
      "GET /forecast": (url) =>
        typeof forecast === "function" ? forecast(url.searchParams.get("spotId")) : forecast,
    },
  };
}
