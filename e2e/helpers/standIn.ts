import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { scratchFolder } from "@apps/backend/test/scratchFolder";
import type { Readings } from "@packages/domain/forecast/forecast";
import { HOUR_MS, isoTime, startOfHour } from "@packages/domain/time/durations";
import { CALM_READINGS } from "@packages/domain/verdict/test/sampleConditions";

import { DEFAULT_NOW } from "../setup/server";

const HOURS_BEFORE = 48;
const HOURS_AFTER = 11 * 24;
const TIDE_PERIOD_HOURS = 12.42;

/**
 * Writes the fixed stand-in forecast, and returns its path for FORECAST_SOURCE. It is a calm, dry
 * day with a low tide at `now`, but for what `changesAt` says of each hour.
 */
export async function writeStandIn(
  changesAt: (hoursFromNow: number, timeMs: number) => Partial<Readings> = () => ({}),
  now: string = DEFAULT_NOW,
): Promise<string> {
  const hours = Array.from({ length: HOURS_BEFORE + HOURS_AFTER }, (_, index) => {
    const offset = index - HOURS_BEFORE;
    const timeMs = startOfHour(Date.parse(now)) + offset * HOUR_MS;
    return {
      spotId: "stand-in",
      time: isoTime(timeMs),
      ...CALM_READINGS,
      seaLevelM: 0.9 - 0.8 * Math.cos((2 * Math.PI * offset) / TIDE_PERIOD_HOURS),
      ...changesAt(offset, timeMs),
    };
  });
  const path = join(await scratchFolder(), "stand-in.json");
  await writeFile(path, JSON.stringify(hours));
  return path;
}
