import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
} from "drizzle-orm/pg-core";

/** Every model file that has been decoded, so that none is fetched or decoded twice. */
export const modelFiles = pgTable("model_files", {
  key: text("key").primaryKey(),
  format: text("format").notNull(),
  /** How many slices it gave, before any were pruned. */
  sliceCount: integer("slice_count").notNull(),
  /** False until the whole ingest that it belongs to has succeeded. */
  landed: boolean("landed").notNull().default(false),
  decodedAt: timestamp("decoded_at", { withTimezone: true }).notNull().defaultNow(),
});

/** One field of one step, at the nodes near the regions. */
export const modelSlices = pgTable(
  "model_slices",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    fileKey: text("file_key")
      .notNull()
      .references(() => modelFiles.key, { onDelete: "cascade" }),
    quantity: text("quantity").notNull(),
    centre: integer("centre").notNull(),
    runAtMs: bigint("run_at_ms", { mode: "number" }).notNull(),
    startMs: bigint("start_ms", { mode: "number" }).notNull(),
    endMs: bigint("end_ms", { mode: "number" }).notNull(),
    grid: jsonb("grid").notNull(),
    base: doublePrecision("base").notNull(),
    scale: doublePrecision("scale").notNull(),
    /** Little-endian 16-bit numbers in base64, which both drivers move far faster than bytea. */
    levels: text("levels").notNull(),
  },
  (table) => [index("model_slices_file_key").on(table.fileKey)],
);

/** The latest report of each station near a region. */
export const buoyReports = pgTable("buoy_reports", {
  station: text("station").primaryKey(),
  lat: doublePrecision("lat").notNull(),
  lon: doublePrecision("lon").notNull(),
  observedAtMs: bigint("observed_at_ms", { mode: "number" }).notNull(),
  waveHeightM: doublePrecision("wave_height_m"),
  swellPeriodS: doublePrecision("swell_period_s"),
  swellDirDeg: doublePrecision("swell_dir_deg"),
  windSpeedKmh: doublePrecision("wind_speed_kmh"),
  windDirDeg: doublePrecision("wind_dir_deg"),
  seaTempC: doublePrecision("sea_temp_c"),
});

/** Which server is loading each source, how far it is, and how the last load ended. */
export const sourceChecks = pgTable("source_checks", {
  source: text("source").primaryKey(),
  holder: text("holder").notNull(),
  heldUntil: timestamp("held_until", { withTimezone: true }).notNull(),
  filesDone: integer("files_done").notNull().default(0),
  filesTotal: integer("files_total").notNull().default(0),
  lastError: text("last_error"),
});
