import { createHash } from "node:crypto";

import { and, eq, inArray, lt, ne, not, notExists, or, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import { modelFiles, modelSlices } from "@infra/drizzle/schema/forecast";
import { REGIONS } from "@packages/domain/region/region";

import type { Database } from "../../infra/database/database";
import { batchesOf } from "./batchesOf";
import type { StoredHeader } from "./load/prune";
import { isQuantity, type Quantity } from "./model/quantities";
import type { Slice } from "./model/slice";

/** Raise this when a quantity's meaning, the packing or the choice of kept nodes changes. */
const FORMAT_VERSION = 1;
const REGIONS_DIGEST = createHash("sha256")
  .update(REGIONS.map(({ bbox }) => bbox).join())
  .digest("hex");
/** The regions decide which nodes a slice holds. Files in another format are decoded again. */
const FORMAT = `${FORMAT_VERSION}-${REGIONS_DIGEST.slice(0, 8)}`;

/** A statement is written out, and its answer read, in a few milliseconds of the request thread. */
const VALUES_PER_STATEMENT = 250_000;
const ROWS_PER_STATEMENT = 100;
const ROWS_PER_READ = 25;

const headerSchema = z.looseObject({
  quantity: z.custom<Quantity>(isQuantity),
  grid: z.object({
    columns: z.int(),
    rows: z.int(),
    firstLat: z.number(),
    firstLon: z.number(),
    latStep: z.number(),
    lonStep: z.number(),
  }),
});

type FileRecord = { landed: boolean; sliceCount: number };

export type ModelRepository = {
  /** By key. */
  files(): Promise<Map<string, FileRecord>>;
  /** Stores a decoded file where no forecast reads it yet. */
  stage(key: string, slices: Slice[]): Promise<void>;
  /** In one step, puts these staged files in use and drops the slices that `spent` names. */
  land(keys: string[], spent: (slices: StoredHeader[]) => number[]): Promise<void>;
  /** Changes with every landing. */
  revision(): Promise<string>;
  /** The slices in use, by id. Those in `known` are not read again. */
  landedSlices(known: ReadonlyMap<number, Slice>): Promise<Map<number, Slice>>;
};

function checked<Row extends { quantity: string; grid: unknown }>(
  row: Row,
): Omit<Row, "quantity" | "grid"> & Pick<Slice, "quantity" | "grid"> {
  const { quantity, grid } = headerSchema.parse(row);
  return { ...row, quantity, grid };
}

/** One parameter however long the list, where `inArray` takes one for each item. */
function isAmong(value: SQL, list: (string | number)[]): SQL {
  return sql`${value}::text in (select json_array_elements_text(${JSON.stringify(list)}::text::json))`;
}

export function createModelRepository(database: Database): ModelRepository {
  const isLanded = and(eq(modelFiles.landed, true), eq(modelFiles.format, FORMAT));
  const isOfFile = eq(modelSlices.fileKey, modelFiles.key);

  return {
    async files() {
      const rows = await database.select().from(modelFiles).where(eq(modelFiles.format, FORMAT));
      return new Map(rows.map((row) => [row.key, row]));
    },

    stage: (key, slices) =>
      database.transaction(async (tx) => {
        await tx
          .delete(modelFiles)
          .where(and(eq(modelFiles.key, key), ne(modelFiles.format, FORMAT)));
        await tx.insert(modelFiles).values({ key, format: FORMAT, sliceCount: slices.length });
        const size = slices.reduce((most, { levels }) => Math.max(most, levels.length), 1);
        const rowCount = Math.min(ROWS_PER_STATEMENT, Math.ceil(VALUES_PER_STATEMENT / size));
        for (const batch of batchesOf(slices, rowCount)) {
          const rows = batch.map((slice) => {
            return {
              ...slice,
              fileKey: key,
              levels: Buffer.from(slice.levels.buffer).toString("base64"),
            };
          });
          await tx.insert(modelSlices).values(rows);
        }
      }),

    land: (keys, spent) =>
      database.transaction(async (tx) => {
        const isListed = isAmong(sql`${modelFiles.key}`, keys);
        const landed = await tx
          .update(modelFiles)
          .set({ landed: true })
          .where(isListed)
          .returning({ key: modelFiles.key });
        if (landed.length < keys.length) throw new Error("another server took over this ingest");

        const isAbandoned = or(not(modelFiles.landed), ne(modelFiles.format, FORMAT));
        await tx.delete(modelFiles).where(isAbandoned);

        const { id, fileKey, quantity, centre, runAtMs, startMs, endMs, grid } = modelSlices;
        const headers = await tx
          .select({ id, fileKey, quantity, centre, runAtMs, startMs, endMs, grid })
          .from(modelSlices);
        await tx.delete(modelSlices).where(isAmong(sql`${id}`, spent(headers.map(checked))));

        // A file is remembered for a while after its last slice, since another server may list it.
        const isEmpty = notExists(tx.select({ id }).from(modelSlices).where(isOfFile));
        const isOld = lt(modelFiles.decodedAt, sql`now() - interval '7 days'`);
        await tx.delete(modelFiles).where(and(not(isListed), isOld, isEmpty));
      }),

    async revision() {
      const [row] = await database
        .select({ ids: sql<string>`count(*) || '-' || coalesce(sum(${modelSlices.id}), 0)` })
        .from(modelSlices)
        .innerJoin(modelFiles, and(isOfFile, isLanded));
      return row?.ids ?? "";
    },

    // One snapshot throughout, in case another server lands an ingest meanwhile.
    landedSlices: (known) =>
      database.transaction(
        async (tx) => {
          const rows = await tx
            .select({ id: modelSlices.id })
            .from(modelSlices)
            .innerJoin(modelFiles, and(isOfFile, isLanded));
          const slices = new Map<number, Slice>();
          const unread: number[] = [];
          for (const { id } of rows) {
            const slice = known.get(id);
            if (slice) slices.set(id, slice);
            else unread.push(id);
          }
          for (const ids of batchesOf(unread, ROWS_PER_READ)) {
            const batch = await tx.select().from(modelSlices).where(inArray(modelSlices.id, ids));
            for (const row of batch) {
              // Copied, because a small Buffer shares its memory with others.
              const bytes = new Uint8Array(Buffer.from(row.levels, "base64"));
              slices.set(row.id, { ...checked(row), levels: new Uint16Array(bytes.buffer) });
            }
          }
          return slices;
        },
        { isolationLevel: "repeatable read", accessMode: "read only" },
      ),
  };
}
