const LIGHT_RAIN_CODES = [51, 53, 55, 61, 80];

/** Any WMO code from drizzle up counts, snow and thunder included. */
export function isRain(code: number | null): boolean {
  return code !== null && code >= 51;
}

export function isLightRain(code: number | null): boolean {
  return code !== null && LIGHT_RAIN_CODES.includes(code);
}

export function isSnow(code: number | null): boolean {
  return code !== null && ((code >= 71 && code <= 79) || code === 85 || code === 86);
}

/** More than the lightest drizzle. */
export function mayBringThunder(code: number | null): boolean {
  return code !== null && code >= 53;
}

export function isThunder(code: number | null): boolean {
  return code !== null && code >= 95;
}

export type Sky =
  | "clear"
  | "mostlyClear"
  | "partlyCloudy"
  | "overcast"
  | "fog"
  | "lightRain"
  | "rain"
  | "snow"
  | "thunder";

export function skyOf(code: number): Sky {
  if (isThunder(code)) return "thunder";
  if (isSnow(code)) return "snow";
  if (isRain(code)) return isLightRain(code) ? "lightRain" : "rain";
  if (code >= 40) return "fog";
  if (code >= 3) return "overcast";
  if (code >= 2) return "partlyCloudy";
  return code >= 1 ? "mostlyClear" : "clear";
}
