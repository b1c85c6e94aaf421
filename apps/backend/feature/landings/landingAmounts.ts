/** Null if the file does not tell. */
export type DecimalMark = "." | "," | null;

const WRITTEN_WITH = {
  ".": /^(\d+|[1-9]\d{0,2}([,\s'’]\d{3})+)?(\.\d+)?$/,
  ",": /^(\d+|[1-9]\d{0,2}([.\s'’]\d{3})+)?(,\d+)?$/,
};

function valueWith(mark: "." | ",", text: string): number | null {
  if (text === "" || !WRITTEN_WITH[mark].test(text)) return null;
  const [whole = "", fraction = ""] = text.split(mark);
  return Number(`0${whole.replace(/\D/g, "")}.${fraction}`);
}

/** From amounts that read only one way. If there are none, it is the likely one. */
export function decimalMarkOf(amounts: readonly string[], likely: DecimalMark): DecimalMark {
  const needs = (mark: "." | ",", other: "." | ","): boolean =>
    amounts.some((text) => valueWith(mark, text) !== null && valueWith(other, text) === null);
  const [point, comma] = [needs(".", ","), needs(",", ".")];
  if (point !== comma) return point ? "." : ",";
  return comma ? null : likely;
}

type Amount = { column: string; text: string; isWhole: boolean };

/** Throws the reason if the amount is no number, or could be two, as "1,250" can. */
export function readAmount({ column, text, isWhole }: Amount, fileMark: DecimalMark): number {
  const [value, rival] = [valueWith(fileMark ?? ".", text), fileMark ? null : valueWith(",", text)]
    .filter((reading) => reading !== null)
    .filter((reading) => !isWhole || Number.isInteger(reading));

  if (value === undefined || value > Number.MAX_SAFE_INTEGER) {
    throw new Error(`${column} "${text}" is not a ${isWhole ? "whole " : ""}number of 0 or more`);
  }
  if (rival !== undefined && rival !== value) {
    throw new Error(
      `${column} "${text}" could be ${value} or ${rival}; write it without a thousands separator, and with at most two decimals`,
    );
  }
  return value;
}
