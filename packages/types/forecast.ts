import { z } from "zod";

import type { Coast, Forecast, ForecastHour } from "@packages/domain/forecast/forecast";

const isoTime = z.iso.datetime({ offset: true });

function reading(min: number, max: number): z.ZodDefault<z.ZodNullable<z.ZodNumber>> {
  return z.number().min(min).max(max).nullable().default(null);
}

/** The bounds are what the sea can physically do; a value beyond them is damage, not weather. */
export const forecastHourSchema = z.object({
  spotId: z.string(),
  time: isoTime,
  waveHeightM: reading(0, 35),
  swellPeriodS: reading(0, 40),
  swellDirDeg: reading(0, 360),
  windSpeedKmh: reading(0, 450),
  windDirDeg: reading(0, 360),
  weatherCode: reading(0, 99),
  seaTempC: reading(-5, 45),
  airTempC: reading(-90, 65),
  seaLevelM: reading(-20, 20),
}) satisfies z.ZodType<ForecastHour>;

const weatherOriginSchema = z.discriminatedUnion("kind", [
  z.object({
    kind: z.literal("model"),
    name: z.string(),
    runAt: isoTime,
    lacksThunder: z.boolean().optional(),
  }),
  z.object({ kind: z.literal("sample") }),
  z.object({ kind: z.literal("preparing") }),
]);

export const forecastSchema = z.object({
  hours: z.array(forecastHourSchema),
  tides: z.array(
    z.object({
      spotId: z.string(),
      time: isoTime,
      type: z.enum(["high", "low"]),
      heightM: z.number(),
    }),
  ),
  catches: z.array(
    z.object({
      regionId: z.string(),
      date: z.iso.date(),
      species: z.string(),
      quantityKg: z.number().nullable(),
      count: z.number().nullable(),
      port: z.string(),
    }),
  ),
  timeZone: z.string(),
  utcOffsets: z.array(z.object({ from: isoTime, minutes: z.int() })).min(1),
  daylight: z.array(z.object({ dawn: isoTime, dusk: isoTime })),
  sources: z.object({
    weather: weatherOriginSchema,
    buoys: z.array(
      z.object({
        station: z.string(),
        observedAt: isoTime,
        distanceKm: z.number(),
        measures: z.array(z.enum(["waves", "wind", "water"])),
      }),
    ),
    tide: z
      .object({
        station: z.string(),
        distanceKm: z.number(),
        datum: z.string(),
        credit: z.string(),
      })
      .nullable(),
    landings: z.boolean(),
  }),
}) satisfies z.ZodType<Forecast>;

export const coastSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  facingDeg: z.int().min(0).max(359),
  regionId: z.string(),
  distanceKm: z.number(),
  meanHighWaterM: z.number().nullable(),
  meanLowWaterM: z.number().nullable(),
  tideAtPoint: z
    .object({ meanHighWaterM: z.number(), meanLowWaterM: z.number() })
    .nullable()
    .default(null),
}) satisfies z.ZodType<Coast>;
