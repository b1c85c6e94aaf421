import { MINUTE_MS } from "@packages/domain/time/durations";

import type { GribField, LatLonGrid } from "../gribField";

/** A field to write. By default it is NOAA's, at the surface, for the instant `endMs`. */
export type FieldToWrite = Pick<GribField, "code" | "runAtMs" | "endMs" | "grid"> &
  Partial<Pick<GribField, "centre" | "levelType" | "level" | "startMs" | "statistic">> & {
    /** One per node, or a function of the node's place. NaN is left out under a bitmap. */
    values: ArrayLike<number> | ((lat: number, lon: number) => number);
    pack?: Packer;
  };

/** Makes sections 5 and 7 from the values that are present. */
export type Packer = (values: number[]) => [header: Buffer, data: Buffer];

const VALUE_BYTES = 3;

/** One GRIB2 message per field; by default in simple packing, to seven digits of the values' range. */
export function writeGrib(...fields: FieldToWrite[]): Buffer {
  return Buffer.concat(fields.map((field) => gribMessage(field.code, gribSections(field))));
}

/** Sections 1 and 3 to 7, for tests that alter or regroup them. */
export function gribSections(field: FieldToWrite): Buffer[] {
  const values = nodeValues(field);
  const present = values.filter((value) => !Number.isNaN(value));
  const [header, data] = (field.pack ?? packSimple)(present);
  return [
    runSection(field),
    gridSection(field.grid),
    productSection(field),
    header,
    present.length < values.length ? bitmapSection(values) : gribSection(6, [255]),
    data,
  ];
}

export function gribMessage(code: string, sections: Buffer[]): Buffer {
  const body = Buffer.concat([...sections, Buffer.from("7777")]);
  const indicator = [0, 0, Number(code.split(".")[0]), 2, 0, 0, 0, 0, ...int(16 + body.length, 4)];
  return Buffer.concat([Buffer.from("GRIB"), Buffer.from(indicator), body]);
}

export function gribSection(number: number, ...parts: (number[] | Buffer)[]): Buffer {
  const content = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([Buffer.from([...int(5 + content.length, 4), number]), content]);
}

/** GRIB's integer: big-endian, with a sign bit. */
export function int(value: number, size: number): Buffer {
  const bytes = Buffer.alloc(size);
  bytes.writeUIntBE(Math.abs(value) + (value < 0 ? 2 ** (8 * size - 1) : 0), 0, size);
  return bytes;
}

export function float(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeFloatBE(value);
  return bytes;
}

function nodeValues({ grid, values }: FieldToWrite): number[] {
  if (typeof values !== "function") return Array.from(values);
  return Array.from({ length: grid.rows * grid.columns }, (_, index) => {
    const lon = grid.firstLon + (index % grid.columns) * grid.lonStep;
    const lat = grid.firstLat + Math.floor(index / grid.columns) * grid.latStep;
    return values(lat, ((lon + 540) % 360) - 180);
  });
}

function date(ms: number): number[] {
  const [year = 0, ...rest] = new Date(ms).toISOString().split(/\D/).slice(0, 6).map(Number);
  return [...int(year, 2), ...rest];
}

export function runSection(field: Pick<FieldToWrite, "centre" | "runAtMs">): Buffer {
  return gribSection(1, int(field.centre ?? 7, 2), [0, 0, 2, 1, 1], date(field.runAtMs), [0, 1]);
}

function gridSection({ columns, rows, firstLat, firstLon, latStep, lonStep }: LatLonGrid): Buffer {
  const angle = (degrees: number): Buffer => int(Math.round(degrees * 1e6), 4);
  const lastLon = (firstLon + (columns - 1) * lonStep + 360) % 360;
  return gribSection(
    3,
    [0, ...int(columns * rows, 4), 0, 0, 0, 0, 6],
    Buffer.alloc(15),
    [...int(columns, 4), ...int(rows, 4)],
    Buffer.alloc(8),
    [...angle(firstLat), ...angle(firstLon), 0x30],
    [...angle(firstLat + (rows - 1) * latStep), ...angle(lastLon)],
    [...angle(Math.abs(lonStep)), ...angle(Math.abs(latStep))],
    [(lonStep < 0 ? 0x80 : 0) | (latStep > 0 ? 0x40 : 0)],
  );
}

export function productSection(field: Omit<FieldToWrite, "grid" | "values">): Buffer {
  const { runAtMs, endMs, startMs = endMs, statistic = "instant", level = 0 } = field;
  const minutes = (ms: number): number[] => [0, ...int(ms / MINUTE_MS, 4)];
  const span =
    statistic === "instant"
      ? []
      : [
          [...date(endMs), 1, 0, 0, 0, 0],
          [{ mean: 0, sum: 1, other: 2, unstated: 255 }[statistic], 2, ...minutes(endMs - startMs)],
          [255, 0, 0, 0, 0],
        ];
  return gribSection(
    4,
    [0, 0, 0, statistic === "instant" ? 0 : 8],
    [...field.code.split(".").slice(1).map(Number), 2, 0, 96, 0, 0, 0],
    minutes(startMs - runAtMs),
    [field.levelType ?? 1, ...(level === null ? Buffer.alloc(5, 255) : [0, ...int(level, 4)])],
    Buffer.alloc(6, 255),
    ...span,
  );
}

function bitmapSection(values: number[]): Buffer {
  const bits = Buffer.alloc(Math.ceil(values.length / 8));
  values.forEach((value, index) => {
    if (!Number.isNaN(value)) bits[index >> 3] = (bits[index >> 3] ?? 0) | (0x80 >> (index & 7));
  });
  return gribSection(6, [0], bits);
}

function packSimple(values: number[]): ReturnType<Packer> {
  const lowest = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
  const range = values.reduce((a, b) => Math.max(a, b), lowest) - lowest;
  const width = range > 0 ? 8 * VALUE_BYTES : 0;
  const exponent = range > 0 ? Math.ceil(Math.log2(range)) - (width - 1) : 0;
  const data = Buffer.alloc((values.length * width) / 8);
  for (let rank = 0; rank * VALUE_BYTES < data.length; rank++) {
    const packed = Math.round(((values[rank] ?? 0) - lowest) / 2 ** exponent);
    data.writeUIntBE(packed, rank * VALUE_BYTES, VALUE_BYTES);
  }
  const scale = [...float(lowest), ...int(exponent, 2), 0, 0];
  return [gribSection(5, int(values.length, 4), [0, 0], scale, [width, 0]), gribSection(7, data)];
}
