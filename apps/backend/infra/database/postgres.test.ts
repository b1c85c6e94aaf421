import { sql } from "drizzle-orm";
import { describe, expect, onTestFinished, test } from "vitest";

import { connectPostgres } from "./postgres";
import { createScratchDatabase } from "./test/testDatabase";

describe.runIf(process.env.TEST_DATABASE_URL)("on PostgreSQL", () => {
  async function connectMany(count) {
    const scratch = await createScratchDatabase();
    const connections = await Promise.all(
      Array.from({ length: count }, () => connectPostgres(scratch.url)),
    );
    onTestFinished(async () => {
      await Promise.all(connections.map(({ close }) => close()));
      await scratch.drop();
    });
    return connections.map(({ database }) => database);
  }

  test("servers that start together apply each migration once", async () => {
    const [database] = await connectMany(4);
    const { rows } = await database.execute(sql`select hash from drizzle.__drizzle_migrations`);
    expect(rows.length).toBeGreaterThan(0);
    expect(new Set(rows.map(({ hash }) => hash)).size).toBe(rows.length);
  });

  test("a connection lost in mid-transaction fails that work alone, and the pool recovers", async () => {
    const [database, admin] = await connectMany(2);
    const cutOff = database.transaction(async (transaction) => {
      const {
        rows: [{ pid }],
      } = await transaction.execute(sql`select pg_backend_pid() as pid`);
      await admin.execute(sql`select pg_terminate_backend(${pid}, 5000)`);
      await transaction.execute(sql`create table half_done ()`);
    });
    await expect(cutOff).rejects.toThrow();

    const ask = async () =>
      (await database.execute(sql`select to_regclass('half_done') as found`)).rows[0];
    expect(await Promise.all(Array.from({ length: 20 }, ask))).toEqual(
      Array(20).fill({ found: null }),
    );
  });

  test("transactions that cannot even begin use up no connections", async () => {
    const [database] = await connectMany(1);
    for (let attempt = 0; attempt < 12; attempt++) {
      const begun = database.transaction(async () => {}, { isolationLevel: "no such level" });
      await expect(begun).rejects.toThrow("begin");
    }
    expect(await database.transaction(async () => "done")).toBe("done");
  });

  test("a database that is not there is refused by name, without the password", async () => {
    const url = new URL(process.env.TEST_DATABASE_URL);
    url.pathname = "absent";
    url.password ||= "hunter2";
    const { message } = await connectPostgres(url.href).catch((error) => error);
    expect(message).toBe('Cannot open DATABASE_URL: database "absent" does not exist');
  });
});
