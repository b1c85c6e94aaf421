import { z } from "zod";

/** A tide's harmonic constants: name, amplitude in metres and phase in degrees. */
const harmonicsSchema = z.object({
  /** Above chart datum. */
  meanLevelM: z.number(),
  constituents: z.array(z.tuple([z.string(), z.number(), z.number()])),
});

const highAndLow = { high: z.number(), low: z.number() };

const gaugeSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
  datum: z.string(),
  /** An index into the list of credits. */
  credit: z.int(),
  /** An index into the list of harmonics. */
  harmonics: z.int(),
  /** A subordinate station borrows another's harmonics, and shifts and scales its highs and lows. */
  offsets: z
    .object({
      time: z.object(highAndLow),
      height: z.object({ ...highAndLow, type: z.enum(["ratio", "fixed"]) }),
    })
    .optional(),
  meanHighWaterM: z.number(),
  meanLowWaterM: z.number(),
});

export const gaugeListSchema = z.object({
  credits: z.array(z.string()),
  harmonics: z.array(harmonicsSchema),
  gauges: z.array(gaugeSchema),
});

export type Harmonics = z.infer<typeof harmonicsSchema>;
export type Gauge = z.infer<typeof gaugeSchema>;
export type GaugeList = z.infer<typeof gaugeListSchema>;
