import type { Readings } from "@packages/domain/forecast/forecast";
import { compassPoint } from "@packages/domain/geo/angles";
import { moonShape } from "@packages/domain/moon/moon";
import {
  heightIn,
  roundTo,
  surfRangeIn,
  tempIn,
  type Units,
  windIn,
} from "@packages/domain/units/units";
import type { Visibility } from "@packages/domain/verdict/rules/dive";
import { windAspect } from "@packages/domain/verdict/windAspect";
import { skyOf } from "@packages/domain/weather/weatherCode";

import { say } from "./words";

function signed(value: number, decimals: number): string {
  return roundTo(value, decimals).toFixed(decimals).replace("-", "−");
}

/** "1.2 m" */
export function heightText(metres: number, { height }: Units): string {
  return `${signed(heightIn(height, metres), 1)} ${say(`unit.${height}`)}`;
}

/** "2–3 ft" */
export function surfRangeText(metres: number, { height }: Units): string {
  const range = surfRangeIn(height, metres).map((end) => signed(end, height === "m" ? 1 : 0));
  return `${range.join("–")} ${say(`unit.${height}`)}`;
}

/** "14–23 ft". Rounded down, so that 7.6 m never reads as the 8 m that earns "good". */
export function visibilityText({ minM, maxM }: Visibility, { height }: Units): string {
  const [least, most] = [minM, maxM].map((metres) =>
    Math.floor(roundTo(heightIn(height, metres), 6)),
  );
  const range = least === most ? `${least}–${Number(most) + 1}` : `${least}–${most}`;
  return `${range} ${say(`unit.${height}`)}`;
}

export function windSpeedText(kmh: number, { wind }: Units): string {
  return `${signed(windIn(wind, kmh), 0)} ${say(`unit.${wind}`)}`;
}

export function tempText(celsius: number, { temp }: Units): string {
  return `${signed(tempIn(temp, celsius), 0)} ${say(`unit.${temp}`)}`;
}

export function periodText(seconds: number): string {
  return `${signed(seconds, 0)} ${say("unit.seconds")}`;
}

export function compassText(degrees: number): string {
  return say(`compass.${compassPoint(degrees)}`);
}

export function aspectText(windDirDeg: number, facingDeg: number): string {
  return say(`aspect.${windAspect(windDirDeg, facingDeg)}`);
}

/** "12 kn W, onshore" */
export function windText(
  { windSpeedKmh, windDirDeg }: Readings,
  facingDeg: number,
  units: Units,
): string | null {
  if (windSpeedKmh === null) return null;
  const speed = windSpeedText(windSpeedKmh, units);
  if (windDirDeg === null) return speed;
  return `${speed} ${compassText(windDirDeg)}, ${aspectText(windDirDeg, facingDeg)}`;
}

export function skyText(weatherCode: number): string {
  return say(`sky.${skyOf(weatherCode)}`);
}

export function moonText(phase: number): string {
  return say(`moon.${moonShape(phase)}`);
}

/** Words for a reading that may be missing. */
export function ifKnown<T>(reading: T | null, toText: (known: T) => string): string | null {
  return reading === null ? null : toText(reading);
}
