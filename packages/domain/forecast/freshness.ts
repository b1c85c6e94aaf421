import { DAY_MS } from "../time/durations";
import type { WeatherOrigin } from "./forecast";

/** A fetched forecast, and the model run behind it, are each stale after a day. */
export function isStaleSince(ms: number, nowMs: number): boolean {
  return nowMs - ms > DAY_MS;
}

export function isRunStale(origin: WeatherOrigin, nowMs: number): boolean {
  return origin.kind === "model" && isStaleSince(Date.parse(origin.runAt), nowMs);
}
