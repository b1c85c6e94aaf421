import { z } from "zod";

/** Which comes first in a date such as 03/04/2025; null if the file does not tell. */
export type DateOrder = "day" | "month" | null;

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const TIME_OF_DAY = /(t|,?\s+)\d{1,2}:\d\d.*$/;
const YEAR_LAST = /^(\d{1,2}) (\d{1,2}) (\d\d|\d{4})$/;

/** The date's three parts in lower case, one space apart. */
function tidy(text: string): string {
  return text
    .toLowerCase()
    .replace(WEEKDAY, "")
    .replace(TIME_OF_DAY, "")
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3")
    .replace(/(?<=\d)(st|nd|rd|th)\b/, "")
    .replace(/[\s,./-]+/g, " ")
    .trim();
}

/** From a heading such as "Date (dd/mm/yyyy)", or else from dates that can only go one way. */
export function dateOrderOf(heading: string, dates: readonly string[]): DateOrder {
  if (/\bdd?\Wmm?\W/i.test(heading)) return "day";
  if (/\bmm?\Wdd?\W+y/i.test(heading)) return "month";
  const orders = new Set(dates.map((text) => onlyOrderOf(tidy(text))));
  if (orders.has("day") === orders.has("month")) return null;
  return orders.has("day") ? "day" : "month";
}

function onlyOrderOf(date: string): DateOrder {
  const [, first, second] = YEAR_LAST.exec(date) ?? [];
  if (Number(first) > 12 && Number(second) <= 12) return "day";
  return Number(second) > 12 && Number(first) <= 12 ? "month" : null;
}

function monthNamed(name: string): string {
  return String(MONTHS.indexOf(name.slice(0, 3)) + 1);
}

/** Year, month and day; null if day and month could be either way round. */
function partsOf(date: string, fileOrder: DateOrder): string[] | null {
  const [first = "", second = "", third = ""] = date.split(" ");
  if (/^\d{4} \d{1,2} \d{1,2}$/.test(date)) return [first, second, third];
  if (/^\d{1,2} [a-z]+ (\d\d|\d{4})$/.test(date)) return [third, monthNamed(second), first];
  if (/^[a-z]+ \d{1,2} (\d\d|\d{4})$/.test(date)) return [third, monthNamed(first), second];
  if (!YEAR_LAST.test(date)) return [];

  const order = fileOrder ?? (Number(first) === Number(second) ? "day" : onlyOrderOf(date));
  if (order === null) return null;
  return order === "day" ? [third, second, first] : [third, first, second];
}

/** Gives YYYY-MM-DD, or throws the reason that it cannot. */
export function readDate(text: string, fileOrder: DateOrder): string {
  const parts = partsOf(tidy(text), fileOrder);
  if (parts === null) {
    throw new Error(`date "${text}" could be day first or month first; write it as YYYY-MM-DD`);
  }
  const [year = "", month = "", day = ""] = parts;
  const date = `${year.padStart(4, "20")}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  if (!z.regexes.date.test(date)) {
    throw new Error(`"${text}" is not a date; write it as YYYY-MM-DD`);
  }
  return date;
}
