import { homedir } from "node:os";
import { resolve } from "node:path";

import { z } from "zod";

import { describeIssue } from "./lib/describeIssue";
import { Refusal } from "./lib/refusal";

/** Where a source's files are: an absolute path, or the address of a file server. */
export type SourceLocation = { kind: "path"; path: string } | { kind: "url"; url: string };

export type ForecastSource =
  SourceLocation | { kind: "standIn"; path: string } | { kind: "sample" };

export type Settings = {
  port: number;
  host: string;
  /** Null keeps the embedded database in memory. */
  dataDir: string | null;
  databaseUrl: string | null;
  forecastSource: ForecastSource;
  /** Below a file server's address, with {date} for YYYYMMDD, {hour} for HH and {step} for FFF. */
  gfsPaths: { atmos: string; wave: string };
  buoySource: SourceLocation | null;
  landingsDir: string | null;
  billing: "sandbox" | "off";
  fixedNowMs: number | null;
  /** Addresses and CIDR ranges. */
  trustedProxies: string[];
  corsOrigins: string[];
};

type Environment = Record<string, string | undefined>;

const IN_MEMORY = ":memory:";
const HAS_SCHEME = /^[a-z][a-z0-9+.-]*:\/\//i;

const port = z
  .string()
  .refine(
    (text) => /^\d+$/.test(text) && Number(text) <= 65_535,
    "must be a number from 0 to 65535",
  )
  .transform(Number);

const source = z
  .string()
  .refine(
    (text) => !HAS_SCHEME.test(text) || z.url({ protocol: /^https?$/ }).safeParse(text).success,
    "must be a path, or an http or https address",
  )
  // Taken for a path, it would show its password in errors.
  .refine((text) => !/^[^/]*:[^/]*@/.test(text), "must begin with http:// or https://");

const gfsPath = z
  .string()
  .refine(
    (text) => ["{date}", "{hour}", "{step}"].every((part) => text.includes(part)),
    "must contain {date}, {hour} and {step}",
  );

function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);
}

const timeError = "must be a time with its zone, such as 2024-11-24T18:10Z";

const environmentSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: port.default(8787),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" })
    .optional(),
  FORECAST_SOURCE: source.optional(),
  GFS_ATMOS_PATH: gfsPath.default("gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}"),
  GFS_WAVE_PATH: gfsPath.default(
    "gfs.{date}/{hour}/wave/gridded/gfswave.t{hour}z.global.0p25.f{step}.grib2",
  ),
  BUOY_SOURCE: source.optional(),
  LANDINGS_DIR: z.string().optional(),
  BILLING: z.enum(["sandbox", "off"], 'must be "sandbox" or "off"').default("off"),
  FIXED_NOW: z
    .union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
      timeError,
    )
    .optional(),
  TRUSTED_PROXIES: listOf(
    z
      .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must be IP addresses or CIDR ranges")
      .refine((range) => !range.endsWith("/0"), "cannot trust every address"),
  ),
  CORS_ORIGINS: listOf(
    z
      .url({ protocol: /^https?$/, error: "must be http or https addresses" })
      .transform((address) => new URL(address).origin),
  ),
});

/** Our npm scripts run in the checkout's root, but a path means what it did where it was typed. */
export function resolveUserPath(path: string, env: Environment): string {
  const typedIn = env.npm_package_name === "ocean-conditions" ? env.INIT_CWD : undefined;
  // No shell expands the ~ in an environment file.
  return resolve(typedIn ?? "", path.replace(/^~(?=\/|$)/, homedir));
}

function locate(text: string, env: Environment): SourceLocation {
  return HAS_SCHEME.test(text)
    ? { kind: "url", url: text }
    : { kind: "path", path: resolveUserPath(text, env) };
}

function forecastSourceFrom(text: string | undefined, env: Environment): ForecastSource {
  if (text === undefined) return { kind: "sample" };
  const location = locate(text, env);
  const isStandIn = location.kind === "path" && /\.json$/i.test(text);
  return isStandIn ? { kind: "standIn", path: location.path } : location;
}

function dataDirFrom(text: string | undefined, env: Environment): string | null {
  if (text === undefined) return resolve(".data");
  return text === IN_MEMORY ? null : resolveUserPath(text, env);
}

function refuseMakeBelieve({ forecastSource, fixedNowMs }: Settings): void {
  if (forecastSource.kind === "sample") {
    throw new Refusal("FORECAST_SOURCE must be set in production, which serves no sample weather");
  }
  if (forecastSource.kind === "standIn") {
    throw new Refusal("FORECAST_SOURCE cannot be a .json stand-in in production");
  }
  if (fixedNowMs !== null) throw new Refusal("FIXED_NOW cannot be set in production");
}

/** An empty variable counts as unset. */
export function readSettings(env: Environment): Settings {
  const given = Object.entries(env).map(([name, text]) => [name, text?.trim() || undefined]);
  const parsed = environmentSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new Refusal(parsed.error.issues.map(describeIssue).join("\n"));
  const values = parsed.data;

  const settings: Settings = {
    port: values.PORT,
    host: values.HOST,
    dataDir: dataDirFrom(values.DATA_DIR, env),
    databaseUrl: values.DATABASE_URL ?? null,
    forecastSource: forecastSourceFrom(values.FORECAST_SOURCE, env),
    gfsPaths: { atmos: values.GFS_ATMOS_PATH, wave: values.GFS_WAVE_PATH },
    buoySource: values.BUOY_SOURCE ? locate(values.BUOY_SOURCE, env) : null,
    landingsDir: values.LANDINGS_DIR ? resolveUserPath(values.LANDINGS_DIR, env) : null,
    billing: values.BILLING,
    fixedNowMs: values.FIXED_NOW ? Date.parse(values.FIXED_NOW) : null,
    trustedProxies: values.TRUSTED_PROXIES,
    corsOrigins: values.CORS_ORIGINS,
  };
  if (values.NODE_ENV === "production") refuseMakeBelieve(settings);
  return settings;
}

export function isRealSource(source: ForecastSource): source is SourceLocation {
  return source.kind === "path" || source.kind === "url";
}
