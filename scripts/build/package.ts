// Builds dist/, which with the root's `dependencies` is the whole installed package.
import { cpSync, readFileSync, rmSync } from "node:fs";
import { dirname, join, resolve } from "node:path";

import { build, type Plugin } from "esbuild";

import backend from "../../apps/backend/package.json";
import root from "../../package.json";
import { ROOT } from "./places";

const DIST = join(ROOT, "dist");
const DECODER = "apps/backend/feature/ingest/load";
const DATABASE = "apps/backend/infra/database";

/** What the server opens beside its code, and the name that each has in dist/. */
const FOLDERS = { "apps/mobile/dist": "web", "infra/drizzle/migrations": "migrations" };
const SHIPPED = {
  ...FOLDERS,
  [`${DECODER}/decodeWorker.mjs`]: "decodeWorker.js",
  [`${DATABASE}/engineWorker.mjs`]: "engineWorker.js",
};

const relocateFiles: Plugin = {
  name: "relocate-files",
  setup({ onLoad }) {
    onLoad({ filter: /\.ts$/ }, ({ path }) => ({
      loader: "ts",
      contents: readFileSync(path, "utf8").replace(
        /new URL\("([^"]+)", import\.meta\.url\)/g,
        (_call, relative: string) => {
          const target = resolve(dirname(path), relative);
          const shipped = Object.entries(SHIPPED).find(([from]) => join(ROOT, from) === target);
          if (!shipped) throw new Error(`${path} opens ${relative}, which the package lacks`);
          return `new URL("./${shipped[1]}", import.meta.url)`;
        },
      ),
    }));
  },
};

// These load files of their own, so they are installed and not bundled.
const external = Object.entries(root.dependencies).map(([name, version]) => {
  const tested = Object.entries(backend.dependencies).find(([other]) => other === name)?.[1];
  if (version !== tested)
    throw new Error(`${name} is ${version} here, and ${tested} in the backend`);
  return name;
});

rmSync(DIST, { recursive: true, force: true });

await build({
  absWorkingDir: ROOT,
  entryPoints: {
    main: "apps/backend/cli/main.ts",
    decodeWorker: `${DECODER}/decodeTask.ts`,
    engineWorker: `${DATABASE}/engine.ts`,
  },
  outdir: DIST,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external,
  plugins: [relocateFiles],
  banner: {
    // Bundled CommonJS libraries still `require` Node's own modules.
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  },
});

for (const [from, to] of Object.entries(FOLDERS)) {
  cpSync(join(ROOT, from), join(DIST, to), { recursive: true });
}
