// npm runs this to pack the project or to install it from git, and then it builds the package.
// pnpm runs it after every install, when there is nothing to do.
import { execSync } from "node:child_process";
import { basename } from "node:path";

if (!basename(process.env.npm_execpath ?? "").includes("pnpm")) {
  // The flags of `npm install --global` or `npm pack --dry-run` are not meant for our own install.
  const own = ([name]) => !/^npm_config_(global|location|prefix|dry_run|json)$/i.test(name);
  execSync("npm run -s build", {
    env: Object.fromEntries(Object.entries(process.env).filter(own)),
    // `npm pack` prints the package's name on stdout, and nothing else may.
    stdio: ["ignore", process.stderr, process.stderr],
  });
}
