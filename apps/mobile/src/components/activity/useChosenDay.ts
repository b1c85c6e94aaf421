import { useState } from "react";

import { hoursOn } from "@packages/domain/outlook/dayPicks";
import type { Outlook } from "@packages/domain/outlook/outlook";

/**
 * The local day on show. Until one is picked, and again once it has passed or been locked, it is
 * the first with a usable hour left.
 */
export function useChosenDay(outlook: Outlook, openOn?: number): [number, (day: number) => void] {
  const [picked, setPicked] = useState(openOn);
  if (picked !== undefined && hoursOn(outlook, picked).length > 0) return [picked, setPicked];
  const nextUsableMs = outlook.ahead.find(({ usable }) => usable)?.ms ?? outlook.nowMs;
  return [outlook.timeline.clock.dayOf(Math.max(nextUsableMs, outlook.nowMs)), setPicked];
}
