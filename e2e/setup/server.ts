import { onTestFinished } from "vitest";

import { type Environment, readSettings } from "@apps/backend/config";
import { silentLog } from "@apps/backend/lib/log";
import { startServer } from "@apps/backend/server";

/** A Tuesday, 08:20 at the sample profile's home. */
export const DEFAULT_NOW = "2025-06-10T15:20:00Z";

export type TestServer = Awaited<ReturnType<typeof startServer>> & {
  /** The server's time, which stands still until a test sets it. */
  clock: { nowMs: number };
};

/** The real server and web build, on a free port and an in-memory database, until the test ends. */
export async function startTestServer(env: Environment = {}): Promise<TestServer> {
  const clock = { nowMs: Date.parse(env.FIXED_NOW ?? DEFAULT_NOW) };
  const settings = readSettings({ PORT: "0", DATA_DIR: ":memory:", BILLING: "sandbox", ...env });
  const server = await startServer(settings, { log: silentLog, now: () => clock.nowMs });
  onTestFinished(() => server.stop());
  return { ...server, clock };
}
