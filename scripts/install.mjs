// Plain JavaScript, because it runs before anything is installed.
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const root = new URL("..", import.meta.url);
const wanted = new URL("pnpm-lock.yaml", root);
const installed = new URL("node_modules/.pnpm/lock.yaml", root);

if (!existsSync(installed) || !readFileSync(installed).equals(readFileSync(wanted))) {
  execSync(
    "npx -y pnpm@10.34.11 install --frozen-lockfile --prod=false --config.confirmModulesPurge=false",
    {
      cwd: root,
      // Progress goes to stderr, so that `verdict --json` prints only JSON.
      stdio: ["ignore", process.stderr, process.stderr],
    },
  );
}
