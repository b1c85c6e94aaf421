import { toHundredths, toTenths } from "./rounding";

/** WMO codes for drizzle and rain, each from this many millimetres an hour. */
const RAIN_CODES = [
  { from: 7.6, code: 65 },
  { from: 2.5, code: 63 },
  { from: 1.3, code: 61 },
  { from: 1, code: 55 },
  { from: 0.5, code: 53 },
  { from: 0.1, code: 51 },
];

/** From clear to overcast, each from this share of cloud. */
const SKY_CODES = [
  { from: 80, code: 3 },
  { from: 50, code: 2 },
  { from: 20, code: 1 },
];

const THUNDER = { code: 95, rainMmH: 0.5, capeJKg: 1000 };
const CLEAR = 0;
const DRY_UNDER_UNKNOWN_SKY = 1;

/** Our rule of thumb. Any input may be NaN; without rain the code is too, as that is not "dry". */
export function weatherCodeOf(rainMmH: number, cloudPercent: number, capeJKg: number): number {
  if (Number.isNaN(rainMmH)) return Number.NaN;
  // Rounding keeps a value that was packed on a threshold from slipping under it.
  const rain = toHundredths(rainMmH);
  if (rain >= THUNDER.rainMmH && Math.round(capeJKg) >= THUNDER.capeJKg) return THUNDER.code;
  const wet = RAIN_CODES.find(({ from }) => rain >= from);
  if (wet) return wet.code;
  if (Number.isNaN(cloudPercent)) return DRY_UNDER_UNKNOWN_SKY;
  const cloud = toTenths(cloudPercent);
  return SKY_CODES.find(({ from }) => cloud >= from)?.code ?? CLEAR;
}
