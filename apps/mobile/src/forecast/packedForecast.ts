import { z } from "zod";

import type { Forecast, ForecastHour } from "@packages/domain/forecast/forecast";
import { forecastSchema } from "@packages/types/forecast";

type Reading = number | null;
type PackedHour = [
  string,
  Reading,
  Reading,
  Reading,
  Reading,
  Reading,
  Reading,
  Reading,
  Reading,
  Reading,
];

const PACKED_LENGTH = 10;

// Hours were range-checked on arrival; a schema for each would slow the launch with fifty spots.
const packedHourSchema = z.custom<PackedHour>(
  (row) =>
    Array.isArray(row) &&
    row.length === PACKED_LENGTH &&
    row.every((cell, index) =>
      index === 0 ? typeof cell === "string" : cell === null || typeof cell === "number",
    ),
);

function pack(hour: ForecastHour): PackedHour {
  return [
    hour.time,
    hour.waveHeightM,
    hour.swellPeriodS,
    hour.swellDirDeg,
    hour.windSpeedKmh,
    hour.windDirDeg,
    hour.weatherCode,
    hour.seaTempC,
    hour.airTempC,
    hour.seaLevelM,
  ];
}

function unpack(spotId: string, row: PackedHour): ForecastHour {
  return {
    spotId,
    time: row[0],
    waveHeightM: row[1],
    swellPeriodS: row[2],
    swellDirDeg: row[3],
    windSpeedKmh: row[4],
    windDirDeg: row[5],
    weatherCode: row[6],
    seaTempC: row[7],
    airTempC: row[8],
    seaLevelM: row[9],
  };
}

/** Hours as rows without field names take a quarter of the room; Android allows 6 MB in all. */
export const packedForecast: z.ZodType<Forecast> = z.codec(
  forecastSchema.extend({ spotId: z.string(), hours: z.array(packedHourSchema) }),
  z.custom<Forecast>(),
  {
    decode: ({ spotId, hours, ...rest }) => ({
      ...rest,
      hours: hours.map((row) => unpack(spotId, row)),
    }),
    encode: ({ hours, ...rest }) => ({
      ...rest,
      spotId: hours[0]?.spotId ?? "",
      hours: hours.map(pack),
    }),
  },
);
