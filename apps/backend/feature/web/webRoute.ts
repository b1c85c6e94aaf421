import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { type ServeStaticOptions, serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import { compress } from "hono/compress";

import { Refusal } from "../../lib/refusal";

const WEB_BUILD = fileURLToPath(new URL("../../../mobile/dist", import.meta.url));

/** Expo puts a hash of the content in such a file's name. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The app's web build. A browser's address that is no file is one of the app's screens. */
export function createWebRoute(root: string = WEB_BUILD): Hono {
  if (!existsSync(root)) {
    return new Hono().get("/", () => {
      throw new Refusal("The web app is not built. Run `npm start`.", { status: 404 });
    });
  }
  const files: ServeStaticOptions = {
    root,
    allowPercentInPath: true,
    onFound(path, c) {
      const forever = "public, max-age=31536000, immutable";
      c.header("Cache-Control", HASHED_NAME.test(path) ? forever : "no-cache");
    },
  };
  const serveApp = serveStatic({ ...files, path: "index.html" });
  return new Hono().get("/*", compress(), serveStatic(files), (c, next) =>
    c.req.header("Accept")?.includes("text/html") ? serveApp(c, next) : next(),
  );
}
