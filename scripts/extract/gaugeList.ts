import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { z } from "zod";

import { CHARTED_KM } from "@apps/backend/infra/coast/createCoastline";
import type { Gauge, GaugeList, Harmonics } from "@apps/backend/infra/tide/gauge";
import { offsetHeightM, predictLevels } from "@apps/backend/infra/tide/tideLevels";
import { regionNear } from "@packages/domain/region/region";
import { findTideTurns } from "@packages/domain/tide/tideTurns";

function roundedTo(decimals: number): z.ZodType<number> {
  return z.number().transform((value) => Number(value.toFixed(decimals)));
}

const highAndLow = { high: roundedTo(3), low: roundedTo(3) };

const stationSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.string(),
  latitude: roundedTo(4),
  longitude: roundedTo(4),
  country_code: z.string(),
  chart_datum: z.string().default(""),
  datums: z.record(z.string(), z.number()),
  license: z.object({ commercial_use: z.boolean() }),
  attribution: z.string(),
  quality: z.object({ accepted: z.boolean(), reason: z.string().optional() }).optional(),
  harmonic_constituents: z.array(
    z.object({ name: z.string(), amplitude: roundedTo(4), phase: roundedTo(1) }),
  ),
  offsets: z
    .object({
      reference: z.string(),
      time: z.object(highAndLow),
      height: z.object({ ...highAndLow, type: z.enum(["ratio", "fixed"]) }),
    })
    .optional(),
});

type Station = z.infer<typeof stationSchema>;

export async function extractGauges(modules: string): Promise<GaugeList> {
  const entry = pathToFileURL(join(modules, "@neaps/tide-database/dist/node/index.js"));
  const { allStations } = z
    .object({ allStations: z.array(z.unknown()) })
    .parse(await import(entry.href));
  const all = allStations.map((station) => stationSchema.parse(station));
  const byId = new Map(all.map((station) => [station.id, station]));
  const referenceOf = (station: Station): Station =>
    byId.get(station.offsets?.reference ?? "") ?? station;

  const usable = all.filter((station) => isUsable(station, referenceOf(station)));
  const references = [...new Set(usable.map(referenceOf))];
  const credits = [...new Set(usable.map(creditOf))];

  return {
    credits,
    harmonics: references.map(harmonicsOf),
    gauges: usable.map((station) => ({
      name: nameOf(station),
      lat: station.latitude,
      lon: station.longitude,
      datum: station.chart_datum,
      credit: credits.indexOf(creditOf(station)),
      harmonics: references.indexOf(referenceOf(station)),
      offsets: station.offsets && { time: station.offsets.time, height: station.offsets.height },
      ...meanWatersOf(station, referenceOf(station)),
    })),
  };
}

function isNoaa({ id }: Station): boolean {
  return id.startsWith("noaa/");
}

function isUsable(station: Station, reference: Station): boolean {
  const { quality, latitude: lat, longitude: lon } = station;
  // NOAA's own record of a gauge is often the one that was set aside as a duplicate.
  const isSound = quality?.accepted || (isNoaa(station) && quality?.reason === "duplicate");
  return (
    station.kind === "tide" &&
    station.license.commercial_use &&
    isSound &&
    regionNear({ lat, lon }, CHARTED_KM) !== null &&
    reference.harmonic_constituents.length > 0 &&
    Number.isFinite(aboveDatum(reference, "MSL")) &&
    // Other sources' records of US gauges can be five hours off.
    (station.country_code !== "US" || isNoaa(station)) &&
    // Offsets from a port in another country include the hour between their clocks.
    station.country_code === reference.country_code
  );
}

/** The UK's "cco" stations carry each other's names, but their ids are right. */
function nameOf({ id, name }: Station): string {
  const slug = /\/(\w+)-\w+-gbr-cco$/.exec(id)?.[1];
  return slug?.replaceAll("_", " ").replace(/\b\w/g, (letter) => letter.toUpperCase()) ?? name;
}

function creditOf(station: Station): string {
  return isNoaa(station) ? `NOAA, through the ${station.attribution}` : station.attribution;
}

function aboveDatum({ datums, chart_datum }: Station, level: string): number {
  return (datums[level] ?? Number.NaN) - (datums[chart_datum] ?? Number.NaN);
}

function harmonicsOf(station: Station): Harmonics {
  return {
    meanLevelM: Number(aboveDatum(station, "MSL").toFixed(3)),
    constituents: station.harmonic_constituents
      .filter(({ amplitude }) => amplitude > 0)
      .map(({ name, amplitude, phase }) => [name, amplitude, phase]),
  };
}

function meanWatersOf(
  station: Station,
  reference: Station,
): Pick<Gauge, "meanHighWaterM" | "meanLowWaterM"> {
  function mean(type: "high" | "low", datum: string): number {
    // The means derived for other sources count wiggles as tides where the range is small.
    const published = aboveDatum(reference, datum);
    const levelM =
      isNoaa(station) && Number.isFinite(published) ? published : predictedMean(reference, type);
    const shifted = station.offsets ? offsetHeightM(station.offsets, type, levelM) : levelM;
    return Number(shifted.toFixed(2));
  }
  return { meanHighWaterM: mean("high", "MHW"), meanLowWaterM: mean("low", "MLW") };
}

/** Over 2020, when the 18.6-year cycle of the moon's orbit was near its middle. */
function predictedMean(station: Station, type: "high" | "low"): number {
  const levelsM = predictLevels(harmonicsOf(station), undefined, Date.UTC(2020, 0), 366 * 24);
  const turns = findTideTurns(levelsM).filter((turn) => turn.type === type);
  return turns.reduce((sum, { heightM }) => sum + heightM, 0) / turns.length;
}
