import { drizzle } from "drizzle-orm/postgres-js";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import postgres from "postgres";

import { describeError } from "../../lib/describeError";
import { Refusal } from "../../lib/refusal";
import { type DatabaseConnection, MIGRATIONS } from "./database";

const CLIENT_OPTIONS = {
  connect_timeout: 5,
  // The default wait between attempts grows to 20 s, which would outlast a restart.
  backoff: (): number => 0.5,
  onnotice(): void {},
};

/** Servers that start together take turns. The lock ends with its connection. */
async function migrateAlone(url: string): Promise<void> {
  const client = postgres(url, { ...CLIENT_OPTIONS, max: 1 });
  try {
    await client`select pg_advisory_lock(hashtext('migrations'))`;
    await migrate(drizzle(client), MIGRATIONS);
  } finally {
    await client.end();
  }
}

/** The pool reconnects by itself after the database restarts. */
export async function connectPostgres(url: string): Promise<DatabaseConnection> {
  try {
    await migrateAlone(url);
  } catch (cause) {
    throw new Refusal(`Cannot open DATABASE_URL: ${describeError(cause)}`, { cause });
  }
  const client = postgres(url, CLIENT_OPTIONS);
  return { database: drizzle(client), close: () => client.end({ timeout: 5 }) };
}
