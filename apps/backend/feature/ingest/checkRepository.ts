import { randomUUID } from "node:crypto";

import { and, eq, lte, or, type SQL, sql } from "drizzle-orm";

import { sourceChecks } from "@infra/drizzle/schema/forecast";

import type { Database } from "../../infra/database/database";
import type { Progress, SourceName } from "./sourceJob";

/** How long the others wait for a server that has stopped renewing its lease. */
const LEASE_SECONDS = 15;

export type CheckState = { progress: Progress | null; lastError: string | null };

/** One server at a time holds the lease on a source. Leases run by the database's clock. */
export type CheckRepository = {
  /** False while another server holds it. */
  acquire(source: SourceName): Promise<boolean>;
  /** False if another server has taken it. */
  renew(source: SourceName, progress: Progress | null): Promise<boolean>;
  /** `lastError` is null after a success, and left out when the check was broken off. */
  release(source: SourceName, outcome: { lastError?: string | null }): Promise<void>;
  releaseEveryLease(): Promise<void>;
  states(): Promise<Map<string, CheckState>>;
};

export function createCheckRepository(database: Database): CheckRepository {
  const holder = randomUUID();
  const heldUntil = sql`now() + make_interval(secs => ${LEASE_SECONDS})`;
  const released = { heldUntil: new Date(0) };
  const isFree = lte(sourceChecks.heldUntil, sql`now()`);
  const isOurs = eq(sourceChecks.holder, holder);
  const ours = (source: SourceName): SQL | undefined =>
    and(eq(sourceChecks.source, source), isOurs);

  return {
    async acquire(source) {
      const lease = { holder, heldUntil, filesDone: 0, filesTotal: 0 };
      const rows = await database
        .insert(sourceChecks)
        .values({ source, ...lease })
        .onConflictDoUpdate({
          target: sourceChecks.source,
          set: lease,
          setWhere: or(isFree, isOurs),
        })
        .returning();
      return rows.length > 0;
    },

    async renew(source, progress) {
      const rows = await database
        .update(sourceChecks)
        .set({ heldUntil, filesDone: progress?.done, filesTotal: progress?.total })
        .where(ours(source))
        .returning();
      return rows.length > 0;
    },

    async release(source, outcome) {
      await database
        .update(sourceChecks)
        .set({ ...released, ...outcome })
        .where(ours(source));
    },

    async releaseEveryLease() {
      await database.update(sourceChecks).set(released);
    },

    async states() {
      const { source, filesDone: done, filesTotal: total, lastError } = sourceChecks;
      const rows = await database
        .select({ source, done, total, lastError, isIdle: sql<boolean>`${isFree}` })
        .from(sourceChecks);
      return new Map(
        rows.map(({ source, done, total, lastError, isIdle }) => [
          source,
          { progress: isIdle || total === 0 ? null : { done, total }, lastError },
        ]),
      );
    },
  };
}
