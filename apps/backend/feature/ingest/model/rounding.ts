/** Adding zero turns -0 into 0. */
export function toTenths(value: number): number {
  return Math.round(value * 10) / 10 + 0;
}

export function toHundredths(value: number): number {
  return Math.round(value * 100) / 100 + 0;
}

export function toWholeDegrees(direction: number): number {
  return (Math.round(direction) + 360) % 360;
}
