import { DAY_MS, HOUR_MS, MINUTE_MS } from "@packages/domain/time/durations";

import { damaged } from "./gribError";
import type { GribField } from "./gribField";
import type { Octets } from "./octets";

type Run = Pick<GribField, "centre" | "runAtMs">;
type Level = Pick<GribField, "levelType" | "level">;
type Timing = Pick<GribField, "startMs" | "endMs" | "statistic">;

/** Code table 4.4, without months and longer, which have no fixed length. */
const TIME_UNIT_MS: Record<number, number> = {
  0: MINUTE_MS,
  1: HOUR_MS,
  2: DAY_MS,
  10: 3 * HOUR_MS,
  11: 6 * HOUR_MS,
  12: 12 * HOUR_MS,
  13: 1000,
};

/** Code table 4.10. */
const STATISTICS: Record<number, GribField["statistic"]> = { 0: "mean", 1: "sum", 255: "unstated" };

/**
 * The templates that hold a forecast of the quantity itself, rather than, say, its probability.
 * `spanAt` is the octet where the time range is described.
 */
const TEMPLATES: Record<number, { spanAt?: number; isDerived?: boolean }> = {
  0: {},
  1: {},
  2: { isDerived: true },
  8: { spanAt: 47 },
  11: { spanAt: 50 },
  12: { spanAt: 49, isDerived: true },
};

const MISSING = 255;
const LATEST_MS = Date.UTC(9999, 0);

/** Section 1. */
export function readRun(section: Octets): Run {
  const runAtMs = dateMs(section, 13);
  if (Number.isNaN(runAtMs)) throw damaged("the run's date is impossible");
  return { centre: section.unsigned(6, 2), runAtMs };
}

/** Section 4. A product that we do not understand gets the statistic "other", not an error. */
export function readProduct(
  section: Octets,
  discipline: number,
  runAtMs: number,
): Pick<GribField, "code"> & Level & Timing {
  const code = `${discipline}.${section.unsigned(10)}.${section.unsigned(11)}`;
  const untimed: Timing = { startMs: runAtMs, endMs: runAtMs, statistic: "other" };
  const template = TEMPLATES[section.unsigned(8, 2)];
  // Of what is derived from an ensemble, only the means (0 and 1) are forecasts.
  if (!template || (template.isDerived && section.unsigned(35) > 1)) {
    return { code, levelType: MISSING, level: null, ...untimed };
  }

  const timing = readTiming(section, runAtMs, template.spanAt);
  if (timing.endMs > LATEST_MS) throw damaged("a forecast time is impossible");
  return { code, ...readLevel(section), ...(Number.isNaN(timing.endMs) ? untimed : timing) };
}

function readLevel(section: Octets): Level {
  const scale = section.isMissing(24) ? 0 : section.signed(24);
  return {
    levelType: section.unsigned(23),
    level: section.isMissing(25, 4) ? null : section.signed(25, 4) / 10 ** scale,
  };
}

function readTiming(section: Octets, runAtMs: number, spanAt?: number): Timing {
  const startMs = runAtMs + durationMs(section, 18);
  if (spanAt === undefined) return { startMs, endMs: startMs, statistic: "instant" };

  // At step 0, ECMWF states the usual length for a span that, by its stated end, covers nothing.
  const isEmpty = startMs === runAtMs && dateMs(section, spanAt - 12) === runAtMs;
  const spanMs = isEmpty ? 0 : durationMs(section, spanAt + 2);
  if (spanMs < 0) throw damaged("a time range ends before it starts");
  const statistic = STATISTICS[section.unsigned(spanAt)] ?? "other";
  return { startMs, endMs: startMs + spanMs, statistic };
}

/** A unit's octet followed by a count; NaN for an unknown unit. */
function durationMs(section: Octets, unitAt: number): number {
  return (TIME_UNIT_MS[section.unsigned(unitAt)] ?? Number.NaN) * section.signed(unitAt + 1, 4);
}

/** Seven octets from year to second; NaN if there is no such time. */
function dateMs(section: Octets, yearAt: number): number {
  const [month, day, hour, minute, second] = [2, 3, 4, 5, 6].map((offset) =>
    String(section.unsigned(yearAt + offset)).padStart(2, "0"),
  );
  const stamp = `${section.unsigned(yearAt, 2)}-${month}-${day}T${hour}:${minute}:${second}.000Z`;
  const date = new Date(stamp);
  return date.toJSON() === stamp ? date.getTime() : Number.NaN;
}
