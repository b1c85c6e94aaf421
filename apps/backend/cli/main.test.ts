import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { californiaRun } from "../test/californiaRun";
import { scratchFolder } from "../test/scratchFolder";

// `npm run test:package` runs these same tests on the installed command.
const installed = process.env.INSTALLED_COMMAND;
const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx"));
const [program, ...programArguments] = installed
  ? [installed]
  : [process.execPath, `--import=${tsx}`, join(import.meta.dirname, "main.ts")];

const RUN_AT = "2025-06-10T12:00:00.000Z";
const VERDICT = ["verdict", "--lat=37.77", "--lon", "-122.42"];

async function openTerminal() {
  const cwd = await scratchFolder();
  const optionsWith = (env) => ({
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", FIXED_NOW: "2025-06-10T18:10Z", ...env },
  });
  return {
    cwd,
    async save(path, content) {
      await mkdir(join(cwd, path, ".."), { recursive: true });
      await writeFile(join(cwd, path), content);
    },
    run: (args, env) =>
      promisify(execFile)(program, [...programArguments, ...args], optionsWith(env)).then(
        (output) => ({ code: 0, ...output }),
        ({ code, stdout, stderr }) => ({ code, stdout, stderr }),
      ),
    async serve(env) {
      const child = spawn(program, [...programArguments, "serve"], optionsWith(env));
      onTestFinished(() => child.kill("SIGKILL"));
      const [greeting] = await once(child.stdout, "data");
      return { child, url: /http:\S+/.exec(greeting)[0] };
    },
  };
}

const refusal = (text) => ({ code: 1, stdout: "", stderr: expect.stringContaining(text) });

test("serve loads its source, keeps its data folder to itself, and stops cleanly on SIGTERM", async () => {
  const terminal = await openTerminal();
  await terminal.save("model/run.grib2", californiaRun(Date.parse(RUN_AT), 12));
  const { child, url } = await terminal.serve({ FORECAST_SOURCE: "model" });

  const health = async () => (await (await fetch(`${url}/health`)).json()).sources.forecast;
  await expect.poll(health, { timeout: 40_000 }).toMatchObject({ kind: "model", ageMinutes: 370 });
  const forecast = await (await fetch(`${url}/forecast?spotId=a&lat=37.76&lon=-122.51`)).json();
  expect(forecast.sources.weather).toMatchObject({ kind: "model", runAt: RUN_AT });
  expect(await terminal.run(["serve"])).toEqual(refusal("in use by another process"));

  child.kill("SIGTERM");
  expect(await once(child, "exit")).toEqual([0, null]);
}, 120_000);

test.runIf(installed)("serve has the web app, with every file that it loads", async () => {
  const { url } = await (await openTerminal()).serve();
  const page = await (await fetch(url)).text();
  const bundle = await (await fetch(url + /src="([^"]+\.js)"/.exec(page)[1])).text();
  const assets = [...bundle.matchAll(/"(\/assets\/[^"]+\.(?:ttf|png))"/g)].map(([, path]) => path);
  expect(assets.length).toBeGreaterThan(0);
  for (const path of assets) expect((await fetch(url + path)).status, path).toBe(200);
});

test("verdict reads what ingest stored, and says when that has gone stale", async () => {
  const terminal = await openTerminal();
  await terminal.save("model/run.grib2", californiaRun(Date.parse(RUN_AT), 48));
  const ingested = await terminal.run(["ingest"], { FORECAST_SOURCE: "model" });
  expect(ingested).toMatchObject({ code: 0, stdout: expect.stringContaining(RUN_AT) });

  const { stdout } = await terminal.run(VERDICT);
  expect(stdout).toContain("Surf, Home coast: Good. 1.2–1.5 m");
  expect(stdout).not.toMatch(/Sample|Stale/);
  expect((await terminal.run(VERDICT, { FIXED_NOW: "2025-06-11T18:10Z" })).stdout).toContain(
    "Stale",
  );
}, 120_000);

test("verdict loads a folder when nothing is stored", async () => {
  const terminal = await openTerminal();
  await terminal.save("model/run.grib2", californiaRun(Date.parse(RUN_AT), 12));
  const { stdout } = await terminal.run([...VERDICT, "--json"], { FORECAST_SOURCE: "model" });
  const cards = JSON.parse(stdout);
  expect(cards.map(({ activity }) => activity)).toEqual(["surf", "beach", "dive", "fish"]);
  expect(cards[0]).toMatchObject({ verdict: "good", weather: { runAt: RUN_AT }, stale: false });
  expect(cards[0].hours.at(-1)).toMatchObject({ value: null, verdict: "unknown" });
});

test("verdict labels sample weather, and makes no database for it", async () => {
  const terminal = await openTerminal();
  expect((await terminal.run(VERDICT)).stdout).toContain("Sample weather, not a forecast");
  expect(existsSync(join(terminal.cwd, ".data"))).toBe(false);
});

test("verdict scores a file of hours with the options as people type them", async () => {
  const terminal = await openTerminal();
  const hours = Array.from({ length: 48 }, (_, hour) => ({
    time: new Date(Date.parse(RUN_AT) + hour * 3_600_000).toISOString(),
    ...{ windSpeedKmh: 5, waveHeightM: 1, weatherCode: 0, seaLevelM: hour < 9 ? 1.3 : 0.5 },
  }));
  await terminal.save("hours.json", JSON.stringify(hours));
  const place = ["--lat=37,77 N", "--lon=122.42W"];
  const options = [
    "--activity=Beach",
    "--max-tide=1,2",
    "--days=1",
    "--hours=hours.json",
    "--json",
  ];
  const { stdout } = await terminal.run(["verdict", ...place, ...options], {
    DATA_DIR: "hours.json",
  });

  const [card, ...others] = JSON.parse(stdout);
  expect(others).toEqual([]);
  expect(card).toMatchObject({
    verdict: "poor",
    at: "2025-06-10T18:00:00.000Z",
    improvesAt: "2025-06-10T21:00:00.000Z",
  });
  expect(card.hours.map(({ value }) => value)).toEqual([39, 39, 39, ...Array(10).fill(100)]);
});

test("ingest names a damaged model file and a bad row of catches, both", async () => {
  const terminal = await openTerminal();
  await terminal.save("model/cut.grib2", californiaRun(Date.parse(RUN_AT), 1).subarray(0, 900));
  await terminal.save("catches/socal.csv", "date,port,species,kg\n03/04/2025,Oceanside,Bonito,4");
  const env = { FORECAST_SOURCE: "model", LANDINGS_DIR: "catches" };
  const { code, stderr } = await terminal.run(["ingest"], env);
  expect(code).toBe(1);
  expect(stderr).toMatch(/cut\.grib2.*socal\.csv: line 2: /s);
});

test.each([
  [["ingest"], {}, "nothing to load"],
  [["serve"], { PORT: "eighty" }, "PORT"],
  [["verdict", "--lat=", "--lon=-122.42"], {}, "--lat: Enter a latitude"],
  [["verdict", "--lat=39", "--lon=-100"], {}, "Outside supported coast"],
  [[...VERDICT, "--days=11"], {}, "from 1 to 10"],
  [[...VERDICT, "--activity=ski"], {}, "surf, beach, dive, fish"],
  [VERDICT, { FORECAST_SOURCE: "https://files.example/gfs" }, "Run `ingest` first"],
])("%j with %j is refused", async (args, env, cause) => {
  expect(await (await openTerminal()).run(args, env)).toEqual(refusal(cause));
});
