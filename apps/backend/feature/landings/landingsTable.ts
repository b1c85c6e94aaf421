import { parse } from "csv-parse/sync";

const DELIMITERS = [",", ";", "\t"];
const TITLE_ROWS = 20;

/** Headings are matched in lower case, word by word: "Weight (kg)" and "landing_date" both fit. */
const HEADINGS = {
  kg: /\b(kgs?|kilos?|kilograms?)\b/,
  lb: /\b(lbs?|pounds?)\b/,
  date: /\bdate\b/,
  port: /\b(port|harbou?r)\b/,
  species: /\bspecies\b/,
  count: /\bcount\b/,
};

/** Amounts that are not what was landed, such as "Price per kg", "Avg weight (kg)" or "Angler count". */
const NOT_THE_CATCH =
  /price|value|per\b|[/$£€]\s*(kg|lb)|\b(avg|average|mean|min|max|largest|biggest)\b|angler|boat|vessel|trip/;

type Column = keyof typeof HEADINGS;

export type TableRow = {
  line: number;
  cell(column: Column): string;
  /** Whether the row runs past the headings, as after an unquoted decimal comma. */
  overflows: boolean;
};

export type LandingsTable = { delimiter: string; dateHeading: string; rows: TableRow[] };

type Line = { line: number; cells: string[] };

function readLines(bytes: Buffer, delimiter: string, to?: number): Line[] {
  const lines: Line[] = [];
  parse(bytes, {
    bom: true,
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    trim: true,
    skip_records_with_empty_values: true,
    // Until the delimiter is known, a quote that seems out of place is no fault.
    skip_records_with_error: to !== undefined,
    on_record(cells, { lines: line }) {
      lines.push({ line, cells: cells.map((cell) => cell.replace(/\s+/g, " ").trim()) });
      return cells;
    },
    to,
  });
  return lines;
}

function placesOf(column: Column, headings: readonly string[]): number[] {
  const words = headings.map((heading) =>
    heading.replace(/(?<=[a-z])(?=[A-Z])|_/g, " ").toLowerCase(),
  );
  const fitting = [...words.keys()].filter((index) => HEADINGS[column].test(words[index] ?? ""));
  const exact = fitting.filter((index) => words[index] === column);
  const isAmount = ["count", "kg", "lb"].includes(column);
  return exact.length > 0
    ? exact
    : fitting.filter((index) => !isAmount || !NOT_THE_CATCH.test(words[index] ?? ""));
}

function missingFrom(headings: readonly string[]): string[] {
  const has = (column: Column): boolean => placesOf(column, headings).length > 0;
  const missing: string[] = (["date", "port", "species"] as const).filter((column) => !has(column));
  return has("count") || has("kg") || has("lb") ? missing : [...missing, "count, kg or lb"];
}

/** The row of headings may follow a title, and is what reveals the delimiter. */
function findHeadings(bytes: Buffer): Line & { delimiter: string } {
  const [best] = DELIMITERS.flatMap((delimiter) =>
    readLines(bytes, delimiter, TITLE_ROWS)
      .filter(({ cells }) => cells.length > 2)
      .map((line) => ({ ...line, delimiter, missing: missingFrom(line.cells) })),
  ).sort((a, b) => a.missing.length - b.missing.length);

  if (!best || best.missing.length > 2) {
    throw new Error("no row has the headings date, port, species, and count, kg or lb");
  }
  if (best.missing.length > 0) {
    throw new Error(`line ${best.line}: no column is headed ${best.missing.join(", and none ")}`);
  }
  return best;
}

/** Finds the columns in a CSV file as a spreadsheet saved it. Throws if the whole file is unfit. */
export function readLandingsTable(bytes: Buffer): LandingsTable {
  const { delimiter, line: headingLine, cells: headings } = findHeadings(bytes);

  function placeOf(column: Column): number {
    const [place = -1, second] = placesOf(column, headings);
    if (second === undefined) return place;
    const both = `"${headings[place]}" and "${headings[second]}"`;
    throw new Error(`line ${headingLine}: both ${both} could be the ${column} column`);
  }
  const places: Record<Column, number> = {
    date: placeOf("date"),
    port: placeOf("port"),
    species: placeOf("species"),
    count: placeOf("count"),
    kg: placeOf("kg"),
    lb: placeOf("lb"),
  };

  const width = headings.findLastIndex(Boolean) + 1;
  const dateHeading = headings[places.date] ?? "";
  const rows = readLines(bytes, delimiter)
    // Sheets pasted one under another repeat their headings.
    .filter(({ line, cells }) => line > headingLine && cells[places.date] !== dateHeading)
    .map(({ line, cells }) => ({
      line,
      cell: (column: Column) => cells[places[column]] ?? "",
      overflows: cells.slice(width).some(Boolean),
    }));
  return { delimiter, dateHeading, rows };
}
