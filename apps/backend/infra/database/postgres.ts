import { describeError } from "../../lib/describeError";
import { Refusal } from "../../lib/refusal";
import { connectPool } from "./connectPool";
import type { DatabaseConnection } from "./database";

const CONNECT_TIMEOUT_MS = 10_000;

export async function connectPostgres(url: string): Promise<DatabaseConnection> {
  try {
    return await connectPool({
      connectionString: url,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
  } catch (cause) {
    throw new Refusal(`Cannot open DATABASE_URL: ${describeError(cause)}`, { cause });
  }
}
