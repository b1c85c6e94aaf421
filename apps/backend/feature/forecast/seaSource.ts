import type { Forecast } from "@packages/domain/forecast/forecast";

import type { WeatherQuery } from "./weatherSource";

type SeaQuery = Omit<WeatherQuery, "waterfront"> & { spotId: string };

type Sea = Pick<Forecast, "hours" | "tides"> & {
  sources: Omit<Forecast["sources"], "landings">;
};

/** Weather and tide together: predicted for the point, or fixed by the stand-in. */
export type SeaSource = {
  seaAt(query: SeaQuery): Sea;
  /** Changes whenever the data behind `seaAt` does. */
  revision(): string;
};
