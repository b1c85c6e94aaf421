import type { Settings } from "../../config";
import type { DatabaseConnection } from "./database";
import { openEmbedded, openInMemory } from "./embedded";
import { connectPostgres } from "./postgres";

/** Opens the database that the settings name, migrated to the present schema. */
export function connectDatabase({
  databaseUrl,
  dataDir,
}: Pick<Settings, "databaseUrl" | "dataDir">): Promise<DatabaseConnection> {
  if (databaseUrl !== null) return connectPostgres(databaseUrl);
  return dataDir === null ? openInMemory() : openEmbedded(dataDir);
}
