import { useEffect } from "react";

import type { Forecast } from "@packages/domain/forecast/forecast";

import { useNow } from "../hooks/useNow";
import { type KeptReply, keepCurrent, keepOnly, stateOf } from "./keptReply";
import { holdsSampleWeather } from "./sampleWeather";
import { useHeldSources } from "./useHeldSources";
import { useIsOffline } from "./useIsOffline";
import { useWantedReplies, type Wanted } from "./useWantedReplies";

function cameToNothing(reply: KeptReply<Forecast>): boolean {
  const { kept, trouble } = stateOf(reply);
  return trouble !== null || kept?.value.sources.weather.kind === "preparing";
}

let scoutsSent = 0;

/** While the server is down or preparing, the forecasts take turns to ask for all of them. */
async function askForForecasts(forecasts: readonly KeptReply<Forecast>[]): Promise<boolean[]> {
  const waiting = forecasts.filter(cameToNothing);
  const scout = waiting[scoutsSent++ % waiting.length];
  const usual = forecasts.filter((reply) => !cameToNothing(reply)).map(keepCurrent);
  if (!scout) return Promise.all(usual);
  const scouted = await keepCurrent(scout);
  const followers = cameToNothing(scout) ? [] : waiting.map(keepCurrent);
  return Promise.all([scouted, ...usual, ...followers]);
}

async function askForWhatIsDue({ coast, forecasts }: Wanted): Promise<boolean> {
  const asked = await Promise.all([keepCurrent(coast), askForForecasts(forecasts)]);
  return asked.flat().includes(true);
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
