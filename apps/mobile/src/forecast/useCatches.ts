import type { CatchRecord } from "@packages/domain/forecast/forecast";

import { useKept } from "./keptReply";
import { forecastReply, type Pin } from "./replies";

/** The region's recent landings, which come with a site's forecast. */
export function useCatches(site: Pin): CatchRecord[] {
  return useKept([forecastReply(site)])[0]?.kept?.value.catches ?? [];
}
