import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { Pool } from "pg";

import { connectDatabase } from "../connectDatabase";

const serverUrl = process.env.TEST_DATABASE_URL;

/** Makes an empty database on the TEST_DATABASE_URL server. Without one, `url` is null. */
export async function createScratchDatabase() {
  if (!serverUrl) return { url: null, drop: async () => {} };
  const admin = new Pool({ connectionString: serverUrl });
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await admin.query(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    async drop() {
      await admin.query(`drop database ${name} with (force)`);
      await admin.end();
    },
  };
}

/**
 * A fresh, migrated database: on PostgreSQL if TEST_DATABASE_URL is set, else in memory.
 * Open one per test file, and `empty` it between tests.
 */
export async function openTestDatabase() {
  const scratch = await createScratchDatabase();
  const { database, close } = await connectDatabase({ databaseUrl: scratch.url, dataDir: null });
  return {
    database,
    url: scratch.url,
    async empty() {
      await database.execute(sql`do $$ declare name text; begin
        for name in select tablename from pg_tables where schemaname = 'public' loop
          execute format('truncate %I cascade', name);
        end loop;
      end $$`);
    },
    async close() {
      await close();
      await scratch.drop();
    },
  };
}
