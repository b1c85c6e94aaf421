import { useMemo } from "react";

import type { Coast, Forecast } from "@packages/domain/forecast/forecast";

import { useProfile } from "../repositories/profileStore";
import { useSpots } from "../repositories/spotStore";
import type { KeptReply } from "./keptReply";
import { coastReply, forecastReply, homePin } from "./replies";
import { useHomeCoast } from "./useHomeCoast";

export type Wanted = {
  coast: KeptReply<Coast>;
  forecasts: KeptReply<Forecast>[];
  knowsCoast: boolean;
};

/** The home coast, and a forecast for it and for every spot. */
export function useWantedReplies(): Wanted {
  const profile = useProfile();
  const coast = useHomeCoast();
  const spots = useSpots();
  return useMemo(
    () => ({
      coast: coastReply(profile),
      forecasts: (coast ? [homePin(coast), ...spots] : spots).map(forecastReply),
      knowsCoast: coast !== null,
    }),
    [profile, coast, spots],
  );
}
