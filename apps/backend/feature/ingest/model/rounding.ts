import { wrapDegrees } from "@packages/domain/geo/angles";
import { roundTo } from "@packages/domain/units/units";

export function toTenths(value: number): number {
  return roundTo(value, 1);
}

export function toHundredths(value: number): number {
  return roundTo(value, 2);
}

export function toWholeDegrees(direction: number): number {
  return wrapDegrees(Math.round(direction));
}
