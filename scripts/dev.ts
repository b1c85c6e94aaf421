// The API on every network interface, and Expo's dev server beside it. Arguments go to Expo.
import { spawn } from "node:child_process";
import { once } from "node:events";

import { askedToStop } from "@apps/backend/cli/askedToStop";
import { readSettings } from "@apps/backend/config";
import { describeError } from "@apps/backend/lib/describeError";
import { startServer } from "@apps/backend/server";

import { EXPO_CLI, EXPO_ENV } from "./build/expo";
import { MOBILE_DIR } from "./build/places";

const DEFAULTS = {
  HOST: "0.0.0.0",
  BILLING: "sandbox",
  CORS_ORIGINS: "http://localhost:8081,http://127.0.0.1:8081",
};

try {
  const server = await startServer(readSettings({ ...DEFAULTS, ...process.env }));
  console.log(`The API is at ${server.url}`);
  const expo = spawn(process.execPath, [EXPO_CLI, "start", ...process.argv.slice(2)], {
    cwd: MOBILE_DIR,
    env: EXPO_ENV,
    stdio: "inherit",
  });
  askedToStop().then(() => expo.kill());
  await once(expo, "exit");
  process.exitCode = expo.exitCode ?? 0;
  await server.stop();
} catch (error) {
  console.error(`error: ${describeError(error)}`);
  process.exitCode = 1;
}
