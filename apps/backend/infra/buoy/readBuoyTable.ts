import type { WeatherReadings } from "@packages/domain/forecast/forecast";
import type { Position } from "@packages/domain/geo/position";
import { KMH_PER_METRE_A_SECOND } from "@packages/domain/units/units";

export type BuoyReadings = Omit<WeatherReadings, "weatherCode" | "airTempC">;

export type BuoyReport = Position & BuoyReadings & { station: string; observedAtMs: number };

export type BuoyTable = {
  /** The latest of each station. */
  reports: BuoyReport[];
  /** The lines of the rows that could not be read. */
  badLines: number[];
};

/** Only case tells the month's column from the minute's. */
const NEEDED_COLUMNS = ["STN", "LAT", "LON", "YYYY", "MM", "DD", "hh", "mm"];
const STATION = /^[\w-]{1,16}$/;
const DECIMAL = /^[+-]?\d{1,4}(\.\d{1,8})?$/;

function readRow(cell: (column: string) => string): BuoyReport | null {
  /** Null for "MM", and for the impossible values of a failed sensor. */
  const reading = (column: string, min: number, max: number): number | null => {
    const value = DECIMAL.test(cell(column)) ? Number(cell(column)) : Number.NaN;
    // Adding zero turns a "-0.0" into 0.
    return value >= min && value <= max ? value + 0 : null;
  };
  const [month, day, hour, minute] = ["MM", "DD", "hh", "mm"].map((column) =>
    cell(column).padStart(2, "0"),
  );
  const stamp = `${cell("YYYY")}-${month}-${day}T${hour}:${minute}:00.000Z`;
  const observedAt = new Date(stamp);
  const station = cell("STN");
  const lat = reading("LAT", -90, 90);
  const lon = reading("LON", -180, 180);
  if (!STATION.test(station) || lat === null || lon === null || observedAt.toJSON() !== stamp) {
    return null;
  }

  const windSpeed = reading("WSPD", 0, 90);
  const height = reading("WVHT", 0, 30);
  const period = reading("DPD", 1, 35);
  return {
    station,
    lat,
    lon,
    observedAtMs: observedAt.getTime(),
    // No height and no period is also how a dead sensor reads.
    waveHeightM: height === 0 && period === null ? null : height,
    swellPeriodS: period,
    swellDirDeg: reading("MWD", 0, 360),
    windSpeedKmh: windSpeed === null ? null : windSpeed * KMH_PER_METRE_A_SECOND,
    windDirDeg: reading("WDIR", 0, 360),
    seaTempC: reading("WTMP", -3, 40),
  };
}

/** Reads NDBC's table of latest observations. One station's bad row does not cost the others. */
export function readBuoyTable(text: string): BuoyTable {
  const rows = text.split("\n").map((line) => line.trim().split(/\s+/));
  const heading = rows.findIndex(([first]) => first !== "");
  const columns = (rows[heading] ?? []).join(" ").replace(/^# ?/, "").split(" ");
  const absent = NEEDED_COLUMNS.find((name) => !columns.includes(name));
  if (absent) throw new Error(`not a table of latest observations: it has no ${absent} column`);

  const places = new Map(columns.map((name, place) => [name, place]));
  const latest = new Map<string, BuoyReport>();
  const badLines: number[] = [];
  rows.forEach((cells, index) => {
    if (index <= heading || !cells[0] || cells[0].startsWith("#")) return;
    const cell = (column: string): string => cells[places.get(column) ?? -1] ?? "";
    const report = cells.length === columns.length ? readRow(cell) : null;
    if (!report) badLines.push(index + 1);
    else if (report.observedAtMs > (latest.get(report.station)?.observedAtMs ?? 0)) {
      latest.set(report.station, report);
    }
  });
  if (latest.size === 0) throw new Error("the table has no readable row");
  return { reports: [...latest.values()], badLines };
}
