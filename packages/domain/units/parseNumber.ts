/** Digits with a decimal point or comma. Nothing typed here reaches a thousand, so no grouping. */
export const DECIMAL_PATTERN = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;

const SIGNED_DECIMAL = new RegExp(`^[+-]?${DECIMAL_PATTERN}$`);

/** Turns what keyboards and web pages put in a number into its plain form. */
export function plainCharacters(text: string): string {
  return text
    .replace(/[º˚]/g, "°")
    .normalize("NFKC")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(/\s+/g, " ")
    .replace(/([+-]) /g, "$1")
    .trim();
}

/** Reads "1.2", "1,2" or "−0.5", and "1.2 m" if `unit` is "m". Null for anything else. */
export function parseTypedNumber(text: string, unit = ""): number | null {
  const plain = plainCharacters(text).toLowerCase();
  const digits = plain.endsWith(unit) ? plain.slice(0, plain.length - unit.length).trim() : plain;
  const value = SIGNED_DECIMAL.test(digits) ? Number(digits.replace(",", ".")) : Number.NaN;
  return Number.isFinite(value) ? value + 0 : null;
}
