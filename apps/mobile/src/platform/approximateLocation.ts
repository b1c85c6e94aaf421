import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

import type { Position } from "@packages/domain/geo/position";

export type LocationFailure = "denied" | "unavailable";

/** Indoors a phone can wait for a fix without end. */
const PATIENCE_MS = 15_000;

/** Asks for permission, then for one rough fix. */
export async function approximateLocation(): Promise<Position | LocationFailure> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return "denied";
    const fix = await Promise.race([
      getCurrentPositionAsync({ accuracy: Accuracy.Low }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), PATIENCE_MS);
      }),
    ]);
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : "unavailable";
  } catch {
    return "unavailable";
  } finally {
    clearTimeout(timer);
  }
}
