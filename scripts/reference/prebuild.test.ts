import { execFile } from "node:child_process";
import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { afterAll, beforeAll, expect, it } from "vitest";

import { EXPO_CLI, EXPO_ENV } from "../build/expo";

const MOBILE_DIR = join(import.meta.dirname, "../../apps/mobile");

// Prebuild rewrites package.json, so it runs on a copy.
const project = await mkdtemp(join(tmpdir(), "prebuild-"));
const read = (path) => readFile(join(project, path), "utf8");

beforeAll(async () => {
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    await cp(join(MOBILE_DIR, name), join(project, name), { recursive: true });
  }
  await symlink(join(MOBILE_DIR, "node_modules"), join(project, "node_modules"));
  const prebuild = [EXPO_CLI, "prebuild", "--no-install"];
  await promisify(execFile)(process.execPath, prebuild, {
    cwd: project,
    env: { ...EXPO_ENV, CI: "1" },
  });
});
afterAll(() => rm(project, { recursive: true }));

it("has Android back up the restore key's file and nothing else", async () => {
  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain('android:allowBackup="true"');
  const keyOnly = '<include domain="file" path="restore-key" />';
  const expected = { fullBackupContent: [keyOnly], dataExtractionRules: [keyOnly, keyOnly] };
  for (const [attribute, rules] of Object.entries(expected)) {
    const [, name] = new RegExp(`android:${attribute}="@xml/(\\w+)"`).exec(manifest);
    const xml = await read(`android/app/src/main/res/xml/${name}.xml`);
    expect(xml.match(/<(in|ex)clude[^>]*>/g)).toEqual(rules);
  }
});

it("asks Android for coarse location only", async () => {
  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  const entries = manifest.match(/<uses-permission[^>]*LOCATION[^>]*>/g);
  expect(entries.toSorted()).toEqual([
    '<uses-permission android:name="android.permission.ACCESS_COARSE_LOCATION"/>',
    '<uses-permission android:name="android.permission.ACCESS_FINE_LOCATION" tools:node="remove"/>',
  ]);
});

it("asks iOS for approximate location, and only while in use", async () => {
  const files = await readdir(join(project, "ios"), { recursive: true });
  const plist = await read(`ios/${files.find((file) => file.endsWith("/Info.plist"))}`);
  expect(plist).toMatch(/NSLocationDefaultAccuracyReduced<\/key>\s*<true\/>/);
  expect(plist.match(/NSLocation\w+UsageDescription/g)).toEqual([
    "NSLocationWhenInUseUsageDescription",
  ]);
});

it("opens on the app's own launch screen", async () => {
  const styles = await read("android/app/src/main/res/values/styles.xml");
  expect(styles).toContain('<item name="windowSplashScreenBackground">');
  const files = await readdir(join(project, "ios"), { recursive: true });
  expect(files).toContainEqual(expect.stringMatching(/SplashScreenLogo\.imageset\/.*\.png$/));
});
