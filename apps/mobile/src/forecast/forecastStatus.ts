import type { Forecast } from "@packages/domain/forecast/forecast";
import { isRunStale, isStaleSince } from "@packages/domain/forecast/freshness";
import { createLocalClock } from "@packages/domain/time/localClock";
import { translator } from "@packages/i18n/translator";
import { momentText } from "@packages/i18n/wording/times";

import { ServerTrouble } from "../api/askServer";
import type { Kept, KeptState } from "./keptReply";

export type ForecastNotice = {
  kind: "unreachable" | "refused" | "stale" | "old" | "preparing" | "sample";
  message: string;
};

/** What a reader must know before trusting the forecasts on a screen. */
export type ForecastStatus = {
  /** A forecast is on its way, and there is none to show meanwhile. */
  isLoading: boolean;
  notices: ForecastNotice[];
  /** When the oldest of the forecasts was fetched, in words. */
  updated: string | null;
};

function localMoment(ms: number, { utcOffsets }: Forecast, nowMs: number): string {
  return momentText(ms, { clock: createLocalClock(utcOffsets), nowMs });
}

function updatedText({ value, fetchedAtMs }: Kept<Forecast>, nowMs: number): string {
  return translator.t("today:status.updated", { time: localMoment(fetchedAtMs, value, nowMs) });
}

function troubleNotice(trouble: Error): ForecastNotice {
  const isUnreachable =
    trouble instanceof ServerTrouble && ["offline", "timeout"].includes(trouble.kind);
  return isUnreachable
    ? { kind: "unreachable", message: translator.t("today:status.noConnection") }
    : { kind: "refused", message: trouble.message };
}

function ageNotice(
  oldestFirst: readonly Kept<Forecast>[],
  cannotRenew: boolean,
  nowMs: number,
): ForecastNotice | null {
  const [oldest] = oldestFirst;
  if (!oldest) return null;
  const stale = (age: string): ForecastNotice => ({
    kind: "stale",
    message: translator.t("today:status.stale", { age }),
  });
  if (isStaleSince(oldest.fetchedAtMs, nowMs)) return stale(updatedText(oldest, nowMs));
  for (const { value } of oldestFirst) {
    const { weather } = value.sources;
    if (weather.kind !== "model" || !isRunStale(weather, nowMs)) continue;
    const run = translator.t("today:status.run", {
      time: localMoment(Date.parse(weather.runAt), value, nowMs),
    });
    return stale(cannotRenew ? `${run} · ${updatedText(oldest, nowMs)}` : run);
  }
  return cannotRenew ? { kind: "old", message: updatedText(oldest, nowMs) } : null;
}

export function statusOf(
  states: readonly KeptState<Forecast>[],
  isOffline: boolean,
  nowMs: number,
): ForecastStatus {
  const held = states
    .flatMap(({ kept }) => kept ?? [])
    .sort((a, b) => a.fetchedAtMs - b.fetchedAtMs);
  const origins = new Set(held.map(({ value }) => value.sources.weather.kind));
  const firstTrouble = states.find(({ kept, trouble }) => !kept && trouble)?.trouble;
  const cannotRenew = isOffline || states.some(({ kept, trouble }) => kept && trouble);
  const notices: (ForecastNotice | null)[] = [
    firstTrouble ? troubleNotice(firstTrouble) : null,
    ageNotice(held, cannotRenew, nowMs),
    origins.has("preparing")
      ? { kind: "preparing", message: translator.t("verdict:source.preparing") }
      : null,
    origins.has("sample") ? { kind: "sample", message: translator.t("sampleWeather") } : null,
  ];
  return {
    isLoading: states.some(({ kept, trouble }) => !kept && !trouble),
    notices: notices.filter((notice) => notice !== null),
    updated: held[0] ? updatedText(held[0], nowMs) : null,
  };
}
