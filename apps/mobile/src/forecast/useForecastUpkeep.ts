import { useEffect } from "react";

import { useNow } from "../hooks/useNow";
import { keepCurrent, keepOnly } from "./keptReply";
import { holdsSampleWeather } from "./sampleWeather";
import { useHeldSources } from "./useHeldSources";
import { useIsOffline } from "./useIsOffline";
import { useWantedReplies, type Wanted } from "./useWantedReplies";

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

  const isSample = useHeldSources().some(({ weather }) => weather.kind === "sample");
  useEffect(() => holdsSampleWeather.set(isSample), [isSample]);
}
