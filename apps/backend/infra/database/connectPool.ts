import { fileURLToPath } from "node:url";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool, type PoolConfig } from "pg";

import type { Database, DatabaseConnection } from "./database";

const MIGRATIONS = {
  migrationsFolder: fileURLToPath(new URL("../../../../infra/drizzle/migrations", import.meta.url)),
};

/** Servers that start together take turns. The lock ends with its connection. */
async function migrateAlone(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    client.release(true);
  }
}

/** Connects to either engine, and migrates it to the present schema. */
export async function connectPool(config: PoolConfig): Promise<DatabaseConnection> {
  const pool = new Pool(config);
  // A lost connection fails its own query and is replaced. Unheard, it would end the process too.
  const ignore = (): void => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  try {
    await migrateAlone(pool);
  } catch (error) {
    await pool.end();
    throw error;
  }

  const database: Database = drizzle(pool);
  // Drizzle's own never gives back a connection whose BEGIN failed, so restarts would drain the pool.
  database.transaction = async (work, settings) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(work, settings);
    } finally {
      client.release();
    }
  };
  return { database, close: () => pool.end() };
}
