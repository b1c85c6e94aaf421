import { existsSync } from "node:fs";

import type { Settings } from "../../config";
import type { DatabaseConnection } from "./database";
import { embeddedFolder, openEmbedded, openInMemory } from "./embedded";
import { connectPostgres } from "./postgres";

type DatabaseSettings = Pick<Settings, "databaseUrl" | "dataDir">;

/** False when connecting would only make an empty one. */
export function hasDatabase({ databaseUrl, dataDir }: DatabaseSettings): boolean {
  return databaseUrl !== null || (dataDir !== null && existsSync(embeddedFolder(dataDir)));
}

/** Opens the database that the settings name, migrated to the present schema. */
export function connectDatabase({
  databaseUrl,
  dataDir,
}: DatabaseSettings): Promise<DatabaseConnection> {
  if (databaseUrl !== null) return connectPostgres(databaseUrl);
  return dataDir === null ? openInMemory() : openEmbedded(dataDir);
}
