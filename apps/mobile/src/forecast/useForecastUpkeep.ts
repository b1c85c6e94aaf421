import { useEffect, useMemo } from "react";

import type { Coast, Forecast } from "@packages/domain/forecast/forecast";

import { useNow } from "../hooks/useNow";
import { useProfile } from "../repositories/profileStore";
import { useSpots } from "../repositories/spotStore";
import { type KeptReply, keepCurrent, keepOnly } from "./keptReply";
import { coastReply, forecastReply, homePin } from "./replies";
import { useHomeCoast } from "./useHomeCoast";
import { useIsOffline } from "./useIsOffline";

type Wanted = { coast: KeptReply<Coast>; forecasts: KeptReply<Forecast>[]; knowsCoast: boolean };

function useWantedReplies(): Wanted {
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

async function askForWhatIsDue({ coast, forecasts }: Wanted): Promise<boolean> {
  const asked = await Promise.all([keepCurrent(coast), ...forecasts.map(keepCurrent)]);
  return asked.includes(true);
}

/** Asks the server for whatever is due, and says whether anything was. */
export function useAskForWhatIsDue(): () => Promise<boolean> {
  const wanted = useWantedReplies();
  return () => askForWhatIsDue(wanted);
}

/** Keeps a forecast for the home coast and for every spot, and for nothing else. */
export function useForecastUpkeep(): void {
  const wanted = useWantedReplies();
  const nowMs = useNow();
  const isOffline = useIsOffline();

  // biome-ignore lint/correctness/useExhaustiveDependencies: each minute, and each change of network, is a time to look again.
  useEffect(() => {
    askForWhatIsDue(wanted);
  }, [wanted, nowMs, isOffline]);

  useEffect(() => {
    // Until the coast is read from the device, its forecast would look unwanted.
    if (wanted.knowsCoast) keepOnly([wanted.coast, ...wanted.forecasts]);
  }, [wanted]);
}
