import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { MINUTE_MS } from "@packages/domain/time/durations";

const listeners = new Set<() => void>();
let nowMs = Date.now();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    nowMs = Date.now();
    timer = setTimeout(tick, MINUTE_MS - (nowMs % MINUTE_MS));
    for (const listener of listeners) listener();
  }
  tick();
  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") tick();
  });
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}

function readClock(): number {
  if (listeners.size === 0 && Math.abs(Date.now() - nowMs) >= MINUTE_MS) nowMs = Date.now();
  return nowMs;
}

/** One time in milliseconds for all screens. It moves on the minute and on return to the app. */
export function useNow(): number {
  return useSyncExternalStore(subscribeToClock, readClock);
}
