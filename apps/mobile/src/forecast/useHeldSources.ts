import type { Forecast } from "@packages/domain/forecast/forecast";

import { useKept } from "./keptReply";
import { useWantedReplies } from "./useWantedReplies";

/** Where each forecast on the device comes from. */
export function useHeldSources(): Forecast["sources"][] {
  return useKept(useWantedReplies().forecasts).flatMap(({ kept }) => kept?.value.sources ?? []);
}
