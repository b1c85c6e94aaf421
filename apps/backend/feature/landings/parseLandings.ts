import type { CatchRecord } from "@packages/domain/forecast/forecast";
import { KG_PER_POUND, roundTo } from "@packages/domain/units/units";

import { describeError } from "../../lib/describeError";
import { type DecimalMark, decimalMarkOf, readAmount } from "./landingAmounts";
import { type DateOrder, dateOrderOf, readDate } from "./landingDates";
import { readLandingsTable, type TableRow } from "./landingsTable";

const MAX_CELL_LENGTH = 100;
const TEXT_COLUMNS = ["date", "port", "species"] as const;
const AMOUNT_COLUMNS = ["count", "kg", "lb"] as const;
const NO_AMOUNT = /^([-–—]|n\/?a)?$/i;
const SUM = /^(grand |sub)?totals?:?$/i;

type AmountColumn = (typeof AMOUNT_COLUMNS)[number];

export type ParsedLandings = { catches: CatchRecord[]; problems: string[] };

type Notation = { dateOrder: DateOrder; decimalMark: DecimalMark };

/** An amount may repeat its column's unit, as in "12 kg". */
function amountText(row: TableRow, column: AmountColumn): string {
  const text = row.cell(column);
  const unitAt = text.toLowerCase().lastIndexOf(column);
  const isUnit = unitAt > 0 && /^s?$/i.test(text.slice(unitAt + column.length));
  return isUnit ? text.slice(0, unitAt).trimEnd() : text;
}

function readRow(
  row: TableRow,
  { dateOrder, decimalMark }: Notation,
): Omit<CatchRecord, "regionId"> {
  function text(column: (typeof TEXT_COLUMNS)[number]): string {
    const cell = row.cell(column);
    if (cell === "") throw new Error(`the ${column} is empty`);
    if (cell.length > MAX_CELL_LENGTH) {
      throw new Error(`the ${column} is over ${MAX_CELL_LENGTH} characters`);
    }
    if (cell.includes("\uFFFD")) throw new Error(`the ${column} is not UTF-8; save as "CSV UTF-8"`);
    return cell;
  }

  function amount(column: AmountColumn): number | null {
    const written = amountText(row, column);
    if (NO_AMOUNT.test(written)) return null;
    return readAmount({ column, text: written, isWhole: column === "count" }, decimalMark);
  }

  if (row.overflows) throw new Error("it has more cells than there are headings");
  const date = readDate(text("date"), dateOrder);
  const [count, kg, lb] = [amount("count"), amount("kg"), amount("lb")];
  const quantityKg = kg ?? (lb === null ? null : roundTo(lb * KG_PER_POUND, 3));
  if (count === null && quantityKg === null) throw new Error("it has neither a count nor a weight");
  return { date, species: text("species"), quantityKg, count, port: text("port") };
}

/** Keeps the good rows, newest first, and names each bad one by its line. */
export function parseLandings(bytes: Buffer, regionId: string): ParsedLandings {
  const { delimiter, dateHeading, rows } = readLandingsTable(bytes);
  const dates = rows.map((row) => row.cell("date").slice(0, MAX_CELL_LENGTH));
  const amounts = rows.flatMap((row) => AMOUNT_COLUMNS.map((column) => amountText(row, column)));
  // Commas between the cells suggest a decimal point, but some sheets quote "1,250" for 1¼ kg.
  const favoursPoint = delimiter === "," && !rows.some((row) => row.cell("kg").includes(","));
  const notation = {
    dateOrder: dateOrderOf(dateHeading, dates),
    decimalMark: decimalMarkOf(amounts, favoursPoint ? "." : null),
  };

  const catches: CatchRecord[] = [];
  const problems: string[] = [];
  for (const row of rows) {
    if (TEXT_COLUMNS.some((column) => SUM.test(row.cell(column)))) continue;
    try {
      catches.push({ regionId, ...readRow(row, notation) });
    } catch (error) {
      problems.push(`line ${row.line}: ${describeError(error)}`);
    }
  }
  return { catches: catches.sort((a, b) => Date.parse(b.date) - Date.parse(a.date)), problems };
}
