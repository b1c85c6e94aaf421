// Exports the app for the web into apps/mobile/dist, unless that is up to date.
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { EXPO_CLI, EXPO_ENV } from "./expo";
import { MOBILE_DIR, ROOT } from "./places";

const STAMP = join(MOBILE_DIR, "dist/.inputs");
const NOT_INPUT = /^(\..*|node_modules|dist|android|ios|test|.*\.test\.tsx?)$/;

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !NOT_INPUT.test(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}

function fingerprintInputs(): string {
  const files = [MOBILE_DIR, join(ROOT, "packages")].flatMap(filesUnder);
  const hash = createHash("sha256");
  for (const file of [...files, join(ROOT, "pnpm-lock.yaml")]) {
    hash.update(file).update(readFileSync(file));
  }
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return hash.update(JSON.stringify(inlined.sort())).digest("hex");
}

const fingerprint = fingerprintInputs();

if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== fingerprint) {
  console.error("Building the web app…");
  execFileSync(process.execPath, [EXPO_CLI, "export", "--platform", "web"], {
    cwd: MOBILE_DIR,
    env: { ...EXPO_ENV, EXPO_UNSTABLE_HEADLESS: "1" },
    stdio: ["ignore", process.stderr, process.stderr],
  });
  writeFileSync(STAMP, fingerprint);
}
