import { DECIMAL_PATTERN, parseTypedNumber, plainCharacters } from "../units/parseNumber";
import { roundTo } from "../units/units";
import type { Position } from "./position";

export type Axis = keyof Position;

export type TypedPosition = Record<Axis, string>;

export type CoordinateProblem =
  | "empty"
  | "unreadable"
  | "outOfRange"
  /** E or W on a latitude, N or S on a longitude. */
  | "wrongLetter"
  | "signAndLetter"
  | "sixtyOrMore"
  /** It reads in two ways: "33 54" is degrees and minutes, or a pair. */
  | "ambiguous";

/** A problem names the field that it belongs to. */
export type ParsedPosition =
  | { ok: true; position: Position }
  | { ok: false; problems: Partial<Record<Axis, CoordinateProblem>> };

type Angle = { degrees: number; axis: Axis | null };

const LIMITS = { lat: 90, lon: 180 };
const LONGEST_TEXT = 100;

const NUMBER = `(${DECIMAL_PATTERN})`;
const ANGLE = new RegExp(
  `^([NSEW]?) ?([+-]?)${NUMBER}(?:(?: ?° ?| )${NUMBER}(?:(?: ?' ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW]?)$`,
);

/** Where a pair may be cut, surest first: a bare comma may as well be a decimal one. */
const SEPARATORS = [/[;/]/g, /, /g, / /g, /,/g, /[NSEW]/g];

function tidy(text: string): string {
  return plainCharacters(text)
    .toUpperCase()
    .replace(/[′’‘]/g, "'")
    .replace(/''|[“”]/g, '"')
    .replace(/^[([@] ?| ?[)\],;]$/g, "");
}

function readAngle(text: string): Angle | CoordinateProblem {
  const match = ANGLE.exec(text.trim());
  if (!match) return "unreadable";
  const [, before = "", sign, ...rest] = match;
  const letter = before + rest.pop();
  const parts = rest.flatMap((part) => parseTypedNumber(part ?? "") ?? []);
  if (letter.length > 1 || !parts.slice(0, -1).every(Number.isInteger)) return "unreadable";
  if (sign === "-" && letter) return "signAndLetter";
  const [degrees = 0, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds >= 60) return "sixtyOrMore";
  const size = degrees + minutes / 60 + seconds / 3600;
  return {
    degrees: sign === "-" || /[SW]/.test(letter) ? 0 - size : size,
    axis: letter ? (/[NS]/.test(letter) ? "lat" : "lon") : null,
  };
}

function degreesOn(axis: Axis, text: string): number | CoordinateProblem {
  if (text === "") return "empty";
  const angle = readAngle(text);
  if (typeof angle === "string") return angle;
  if (angle.axis !== null && angle.axis !== axis) return "wrongLetter";
  return Math.abs(angle.degrees) > LIMITS[axis] ? "outOfRange" : angle.degrees;
}

function cutsAt(separator: RegExp, text: string): TypedPosition[] {
  return [...text.matchAll(separator)].flatMap(({ index, 0: mark }) => {
    const end = index + mark.length;
    const first = text.slice(0, /[NSEW]/.test(mark) ? end : index).trim();
    const second = text.slice(end).trim();
    const [a, b] = [readAngle(first), readAngle(second)];
    if (typeof a === "string" || typeof b === "string") return [];
    if ((a.axis === null) !== (b.axis === null)) return [];
    return [a.axis === "lon" ? { lat: second, lon: first } : { lat: first, lon: second }];
  });
}

/** The two halves of a pair typed or pasted into one field; null if the text is not a pair. */
export function splitPair(typed: string): TypedPosition | "ambiguous" | null {
  if (typed.length > LONGEST_TEXT) return null;
  const text = tidy(typed);
  const [cut, ...others] =
    SEPARATORS.map((separator) => cutsAt(separator, text)).find((cuts) => cuts.length > 0) ?? [];
  if (!cut) return null;
  if (typeof readAngle(text) === "string") return others.length === 0 ? cut : "ambiguous";
  return others.length === 0 && /^\S+ \S+$/.test(text) ? "ambiguous" : null;
}

/**
 * Reads a latitude and a longitude as people type them: "-23,13", "33.9 S", "33° 54′ S".
 * A pair in either field stands for both.
 */
export function parsePosition(typed: TypedPosition): ParsedPosition {
  const pairs = { lat: splitPair(typed.lat), lon: splitPair(typed.lon) };
  const pair = [pairs.lat, pairs.lon].find((found) => found !== null && found !== "ambiguous");

  function read(axis: Axis): number | CoordinateProblem {
    if (pair) return degreesOn(axis, pair[axis]);
    if (pairs[axis] === "ambiguous") return "ambiguous";
    return typed[axis].length > LONGEST_TEXT ? "unreadable" : degreesOn(axis, tidy(typed[axis]));
  }

  const [lat, lon] = [read("lat"), read("lon")];
  if (typeof lat === "number" && typeof lon === "number")
    return { ok: true, position: { lat, lon } };
  return {
    ok: false,
    problems: { ...(typeof lat === "string" && { lat }), ...(typeof lon === "string" && { lon }) },
  };
}

/** The text that stands for a position in the two fields. Five decimals is about a metre. */
export function typedPosition({ lat, lon }: Position, decimals = 5): TypedPosition {
  return { lat: String(roundTo(lat, decimals)), lon: String(roundTo(lon, decimals)) };
}
