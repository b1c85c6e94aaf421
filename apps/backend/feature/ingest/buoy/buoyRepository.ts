import { isDeepStrictEqual } from "node:util";

import { buoyReports } from "@infra/drizzle/schema/forecast";

import type { BuoyReport } from "../../../infra/buoy/readBuoyTable";
import type { Database } from "../../../infra/database/database";
import { batchesOf } from "../batchesOf";

const ROWS_PER_STATEMENT = 100;

export type BuoyRepository = {
  /** In order of station. */
  reports(): Promise<BuoyReport[]>;
  /** False if these are the reports that it already had. */
  replace(reports: BuoyReport[]): Promise<boolean>;
};

function inOrder(reports: BuoyReport[]): BuoyReport[] {
  return reports.toSorted((a, b) => (a.station < b.station ? -1 : 1));
}

export function createBuoyRepository(database: Database): BuoyRepository {
  const reports = (): Promise<BuoyReport[]> => database.select().from(buoyReports).then(inOrder);
  return {
    reports,
    async replace(latest) {
      if (isDeepStrictEqual(await reports(), inOrder(latest))) return false;
      await database.transaction(async (tx) => {
        await tx.delete(buoyReports);
        for (const batch of batchesOf(latest, ROWS_PER_STATEMENT)) {
          await tx.insert(buoyReports).values(batch);
        }
      });
      return true;
    },
  };
}
