import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool } from "pg";

import { describeError } from "../../lib/describeError";
import { Refusal } from "../../lib/refusal";
import { type Database, type DatabaseConnection, MIGRATIONS } from "./database";

const CONNECT_TIMEOUT_MS = 10_000;

function openPool(url: string): Pool {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process too.
  const ignore = (): void => {};
  return pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
}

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

export async function connectPostgres(url: string): Promise<DatabaseConnection> {
  const pool = openPool(url);
  try {
    await migrateAlone(pool);
  } catch (cause) {
    await pool.end();
    throw new Refusal(`Cannot open DATABASE_URL: ${describeError(cause)}`, { cause });
  }

  const database: Database = drizzle(pool);
  // Drizzle's own never gives back a connection whose BEGIN failed, so restarts would drain the pool.
  database.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { database, close: () => pool.end() };
}
