import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { scratchFolder } from "../../test/scratchFolder";
import { createWebRoute } from "./webRoute";

const BUNDLE = `/index-${"0f".repeat(16)}.js`;

async function builtApp() {
  const folder = await scratchFolder();
  const root = join(folder, "dist");
  await mkdir(root);
  await writeFile(join(folder, "outside.txt"), "private");
  await writeFile(join(root, "index.html"), "<p>The app</p>");
  await writeFile(join(root, BUNDLE), "run();".repeat(1000));
  return createWebRoute(root);
}

test("a hashed file is compressed and kept for good", async () => {
  const { headers } = await (await builtApp()).request(BUNDLE, {
    headers: { "Accept-Encoding": "gzip" },
  });
  expect(headers.get("Content-Encoding")).toBe("gzip");
  expect(headers.get("Cache-Control")).toContain("immutable");
});

test.each(["/", "/spot/surf/1"])("a browser at %s gets the app, checked afresh", async (path) => {
  const reply = await (await builtApp()).request(path, { headers: { Accept: "text/html" } });
  expect(await reply.text()).toBe("<p>The app</p>");
  expect(reply.headers.get("Cache-Control")).toBe("no-cache");
});

test.each(["/absent.js", "/..%2foutside.txt"])("%s is not found", async (path) => {
  expect((await (await builtApp()).request(path)).status).toBe(404);
});
