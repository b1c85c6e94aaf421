import { z } from "zod";

// Stricter than Number(), which reads "" as 0 and "0x10" as 16.
const DECIMAL = /^\s*[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?\s*$/i;

function degrees(limit: number): z.ZodType<number, string> {
  const error = `must be a number from -${limit} to ${limit}`;
  return z
    .string(error)
    .regex(DECIMAL, error)
    .transform(Number)
    .pipe(z.number(error).min(-limit, error).max(limit, error));
}

export const positionQuerySchema = z.object({ lat: degrees(90), lon: degrees(180) });
