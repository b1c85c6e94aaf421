import { readSettings } from "../config";
import { createScratchDatabase } from "../infra/database/test/testDatabase";
import { silentLog } from "../lib/log";
import { startServer } from "../server";

/** The real server on a free port and a fresh database. */
export async function startTestServer(env = {}, options = {}) {
  const scratch = await createScratchDatabase();
  const base = { PORT: "0", DATA_DIR: ":memory:", DATABASE_URL: scratch.url ?? "" };
  const server = await startServer(readSettings({ ...base, ...env }), {
    log: silentLog,
    ...options,
  }).catch(async (error) => {
    await scratch.drop();
    throw error;
  });
  return {
    url: server.url,
    fetch: (path, init) => fetch(server.url + path, init),
    json: async (path) => (await fetch(server.url + path)).json(),
    async stop() {
      await server.stop();
      await scratch.drop();
    },
  };
}
