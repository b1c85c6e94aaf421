import { homedir } from "node:os";
import { resolve } from "node:path";

import { expect, test } from "vitest";

import { readSettings } from "./config";

test("with nothing set, the server is local, on sample weather, and sells nothing", () => {
  expect(readSettings({ PORT: "", FORECAST_SOURCE: " " })).toMatchObject({
    port: 8787,
    host: "127.0.0.1",
    dataDir: resolve(".data"),
    forecastSource: { kind: "sample" },
    buoySource: null,
    billing: "off",
    fixedNowMs: null,
    trustedProxies: [],
  });
});

test.each([
  ["/srv/grib", { kind: "path", path: "/srv/grib" }],
  ["/srv/hours.JSON", { kind: "standIn", path: "/srv/hours.JSON" }],
  ["https://files.example/gfs", { kind: "url", url: "https://files.example/gfs" }],
])("FORECAST_SOURCE=%s", (FORECAST_SOURCE, expected) => {
  expect(readSettings({ FORECAST_SOURCE }).forecastSource).toEqual(expected);
});

test.each(["2024-11-24T18:10Z", "2024-11-24T18:10:00.000Z", "2024-11-24T10:10-08:00"])(
  "FIXED_NOW=%s",
  (FIXED_NOW) => {
    expect(readSettings({ FIXED_NOW }).fixedNowMs).toBe(Date.UTC(2024, 10, 24, 18, 10));
  },
);

test.each([
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["DATABASE_URL", "mysql://db.example/ocean"],
  ["FORECAST_SOURCE", "ftp://files.example/gfs"],
  ["FORECAST_SOURCE", "me:secret@files.example/gfs"],
  ["TRUSTED_PROXIES", "0.0.0.0/0"],
  ["GFS_WAVE_PATH", "gfs.{date}/wave.grib2"],
  ["BILLING", "free"],
  ["FIXED_NOW", "2024-11-24T18:10"],
  ["FIXED_NOW", "2024-02-30T18:10Z"],
  ["TRUSTED_PROXIES", "10.0.0.0/8, yes"],
  ["CORS_ORIGINS", "app.example"],
])("%s=%s is refused by name", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(name);
});

test.each([
  [{}, "FORECAST_SOURCE must be set"],
  [{ FORECAST_SOURCE: "hours.json" }, "stand-in"],
  [{ FORECAST_SOURCE: "grib", FIXED_NOW: "2024-11-24T18:10Z" }, "FIXED_NOW"],
])("production refuses %o", (env, message) => {
  expect(() => readSettings({ ...env, NODE_ENV: "production" })).toThrow(message);
});

test("a relative path starts where our npm script was typed, but not where another's was", () => {
  const env = { LANDINGS_DIR: "catches", INIT_CWD: "/srv/harbour" };
  expect(readSettings({ ...env, npm_package_name: "ocean-conditions" }).landingsDir).toBe(
    "/srv/harbour/catches",
  );
  expect(readSettings({ ...env, npm_package_name: "other" }).landingsDir).toBe(resolve("catches"));
});

test("~ is the home folder", () => {
  expect(readSettings({ DATA_DIR: "~/ocean" }).dataDir).toBe(resolve(homedir(), "ocean"));
});
