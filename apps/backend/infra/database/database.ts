import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** Drizzle on either engine, or a transaction. */
export type Database = PgDatabase<PgQueryResultHKT>;

export type DatabaseConnection = { database: Database; close(): Promise<void> };
