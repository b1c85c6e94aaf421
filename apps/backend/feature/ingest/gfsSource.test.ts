import { expect, test } from "vitest";

import { HOUR_MS, isoTime } from "@packages/domain/time/durations";

import { readGribFields } from "../../infra/grib/readGrib";
import { column, RUN } from "./test/fields";
import { startGfsServer } from "./test/gfsServer";
import { forecastOf, keepersOnOneDatabase } from "./test/keeper";

const { openKeeper } = await keepersOnOneDatabase();

const EARLIER = RUN - 6 * HOUR_MS;
const now = () => RUN + 7 * HOUR_MS;
const heights = (keeper, hourCount = 241) =>
  new Set(column(forecastOf(keeper, { hourCount }), "waveHeightM"));
const served = (gfs) => gfs.requests.filter(({ response }) => response.statusCode === 206);
const distinct = (requests) => new Set(requests.map(({ path, headers }) => path + headers.range));

test("the newest complete run is fetched once, by range, a few requests at a time", async () => {
  const gfs = await startGfsServer();
  gfs.runs.set(EARLIER, { waveHeightM: 1 }).set(RUN, { waveHeightM: 2 });
  gfs.runs.set(RUN + 6 * HOUR_MS, { waveHeightM: 3, lastStep: 100 });
  const keeper = await openKeeper({ FORECAST_SOURCE: gfs.url }, { now });
  await keeper.refresh();
  await keeper.refresh();

  const { hours, origin } = forecastOf(keeper, { hourCount: 265 });
  expect(origin).toEqual({ kind: "model", name: "NOAA", runAt: isoTime(RUN) });
  expect(hours).toEqual(
    Array(265).fill({
      waveHeightM: 2,
      swellPeriodS: 12,
      swellDirDeg: 280,
      windSpeedKmh: 7.2,
      windDirDeg: 90,
      weatherCode: 0,
      seaTempC: 14,
      airTempC: 17,
    }),
  );
  const found = gfs.requests.filter(({ body }) => body);
  expect(distinct(found).size).toBe(found.length);
  const codes = served(gfs).flatMap(({ body }) =>
    [...readGribFields(body)].map(({ code }) => code),
  );
  expect(codes).not.toContain("0.3.0");
  expect(codes).not.toContain("10.0.5");
  expect(gfs.mostAtOnce).toBeLessThanOrEqual(4);
});

test.each([404, 200])(
  "a run with a hole (an empty %i) waits, and later steps are added as they appear",
  async (status) => {
    const gfs = await startGfsServer();
    gfs.runs.set(EARLIER, { waveHeightM: 1, lastStep: 246 }).set(RUN, { waveHeightM: 2 });
    gfs.fault = ({ path, response }) =>
      /t12z.*f201.*idx/.test(path) && response.writeHead(status).end();
    const keeper = await openKeeper({ FORECAST_SOURCE: gfs.url }, { now });
    await keeper.refresh();
    expect(heights(keeper, 259)).toEqual(new Set([1, null]));

    gfs.runs.set(EARLIER, { waveHeightM: 1 });
    await keeper.refresh();
    expect(heights(keeper, 259)).toEqual(new Set([1]));
  },
);

const FAULTS = [
  [/answered 404/, ({ response }) => response.writeHead(404).end()],
  [/answered 429/, ({ response }) => response.writeHead(429).end()],
  [/answered 503/, ({ response }) => response.writeHead(503, { "retry-after": "3600" }).end()],
  [/stalled/, () => {}],
  [/stalled/, ({ writeHead, body }) => writeHead().write(body.subarray(0, 9))],
  [
    /connection failed/,
    ({ writeHead, body, response }) =>
      writeHead().write(body.subarray(0, 9), () => response.destroy()),
  ],
  [/ignores Range/, ({ response, file }) => response.writeHead(200).end(file)],
  [
    /other bytes/,
    ({ response, body }) => response.writeHead(206, { "content-range": "bytes 1-9/99" }).end(body),
  ],
  [/damaged/, ({ writeHead, body }) => writeHead().end(Buffer.from(body).fill(0, body.length - 4))],
];

test("every fault names its file, leaves the last good forecast, and wastes no other file", async () => {
  const gfs = await startGfsServer();
  gfs.runs.set(EARLIER, { waveHeightM: 1 });
  const keeper = await openKeeper({ FORECAST_SOURCE: gfs.url }, { now, silenceMs: 1000 });
  await keeper.refresh();
  gfs.runs.set(RUN, { waveHeightM: 2 });

  const name = "gfs.20241124/12/wave/gridded/gfswave.t12z.global.0p25.f240.grib2";
  for (const [cause, fault] of FAULTS) {
    gfs.fault = (request) => request.path.endsWith(name) && (fault(request) || true);
    await expect(keeper.refresh()).rejects.toThrow(cause);
    expect(keeper.health().forecast.lastError).toContain(name);
    expect(heights(keeper)).toEqual(new Set([1]));
  }
  gfs.fault = ({ path, response }) => path.endsWith(`${name}.idx`) && response.end("<html>");
  await expect(keeper.refresh()).rejects.toThrow(`${name}.idx: line 1 is not an index entry`);

  gfs.fault = () => false;
  await keeper.refresh();
  expect(heights(keeper)).toEqual(new Set([2]));
  const others = served(gfs).filter(({ path }) => !path.endsWith(name));
  expect(distinct(others).size).toBe(others.length);
}, 120_000);

test("a passing fault is retried, after the pause that the server asks for", async () => {
  const gfs = await startGfsServer();
  gfs.runs.set(RUN, { waveHeightM: 2 });
  const times = [];
  gfs.fault = ({ path, response }) =>
    path.endsWith("f003.grib2") &&
    times.push(performance.now()) === 1 &&
    response.writeHead(429, { "retry-after": "1" }).end();
  const keeper = await openKeeper({ FORECAST_SOURCE: gfs.url }, { now });
  await keeper.refresh();
  expect(heights(keeper)).toEqual(new Set([2]));
  expect(times[1] - times[0]).toBeGreaterThan(990);
});

test("credentials reach the server and no message", async () => {
  const gfs = await startGfsServer();
  const source = `${gfs.url.replace("//", "//ann:p%40ss@")}/?token=hush`;
  const keeper = await openKeeper({ FORECAST_SOURCE: source, BUOY_SOURCE: source }, { now });
  const { message } = await keeper.refresh().catch((error) => error);

  expect(message).toMatch(/no complete run.*f240.*404.*\nBUOY_SOURCE: .*404/);
  expect(message + JSON.stringify(keeper.health())).not.toMatch(/ann|p%40ss|p@ss|hush|127\.0/);
  for (const { url, headers } of gfs.requests) {
    expect(url).toMatch(/^\/pub\/(gfs.*)?\?token=hush$/);
    expect(headers.authorization).toBe(`Basic ${btoa("ann:p@ss")}`);
  }
});

test("stopping breaks off an ingest, which is no error and lands nothing", async () => {
  const gfs = await startGfsServer();
  gfs.runs.set(RUN, { waveHeightM: 2 });
  gfs.fault = ({ path }) => /f01\d\.grib2$/.test(path);
  const keeper = await openKeeper({ FORECAST_SOURCE: gfs.url }, { now, silenceMs: 600_000 });
  keeper.start();
  await expect
    .poll(() => keeper.health().forecast.progress?.done, { timeout: 40_000 })
    .toBeGreaterThan(9);
  await keeper.stop();

  const restarted = await openKeeper({});
  expect(forecastOf(restarted).origin).toEqual({ kind: "preparing" });
  expect(restarted.health().forecast).toMatchObject({ progress: null, lastError: null });
});
