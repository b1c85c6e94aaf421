// Installs the project outside the checkout, from `npm pack` (the working tree) and from a git URL
// (the last commit), and runs the command line's tests on each.
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";

import { name, version } from "../package.json";
import { ROOT } from "./build/places";

const scratch = mkdtempSync(join(tmpdir(), `${name}-`));

function npm(args: string[], cwd: string, env: NodeJS.ProcessEnv = {}): void {
  execFileSync("npm", args, { cwd, env: { ...process.env, ...env }, stdio: "inherit" });
}

function installAndTest(source: string): void {
  console.log(`\n== ${source} ==`);
  const prefix = mkdtempSync(join(scratch, "install-"));
  npm(["install", "--prefix", prefix, "--no-audit", "--no-fund", source], prefix);
  npm(["run", "-s", "test:unit", "--", "apps/backend/cli"], ROOT, {
    INSTALLED_COMMAND: join(prefix, "node_modules/.bin", name),
  });
}

try {
  npm(["pack", "--silent", "--pack-destination", scratch], ROOT);
  installAndTest(join(scratch, `${name}-${version}.tgz`));
  installAndTest(`git+${pathToFileURL(ROOT)}`);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
