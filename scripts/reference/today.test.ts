import { execFileSync } from "node:child_process";
import { join } from "node:path";

import { expect, test } from "vitest";

import { inspectScreen } from "../../e2e/helpers/inspectScreen";
import { openApp, see } from "../../e2e/helpers/openApp";
import { startTestServer } from "../../e2e/setup/server";

const SAN_FRANCISCO = { homeLat: 37.77, homeLon: -122.42, regionId: "norcal" };
const BLOCK_ISLAND = { homeLat: 41.15, homeLon: -71.55, regionId: "us-northeast" };

test.each([
  {
    name: "ecmwf",
    file: "opencpn_ecmwf+wave_sanfrancisco_2024112412_0-24h.grb2",
    now: "2024-11-24T18:10:00Z",
    home: SAN_FRANCISCO,
    cards: [
      /^Surf, Home coast: (Good|Marginal|Not worth it)/,
      /^Beach, Home coast: (Good|Marginal|Not worth it)/,
      /^Dive, Home coast: (Good|Marginal|Not worth it)/,
      /No data.*No water temperature/,
    ],
  },
  {
    name: "xygrib",
    file: "xygrib_gfs+wave_sanfrancisco_2025012000_0-24h.grb2",
    now: "2025-01-20T18:10:00Z",
    home: SAN_FRANCISCO,
    cards: [
      /No data.*No swell period or swell direction/,
      /^Beach/,
      /^Dive/,
      /No data.*No water temperature/,
    ],
  },
  {
    name: "rhode-island",
    file: "ww3_multi1_point_rhodeisland_2020121212_0-180h.grib2",
    now: "2020-12-12T18:10:00Z",
    home: BLOCK_ISLAND,
    cards: [/^Surf/, /No data.*No rain forecast/, /^Dive/, /No data.*No water temperature/],
  },
])("Today and the verdict command agree on $file", async ({ name, file, now, home, cards }) => {
  const env = {
    FORECAST_SOURCE: join(process.env.REFERENCE_DATA, "grib", file),
    FIXED_NOW: now,
    DATA_DIR: ":memory:",
  };
  const command = [
    "run",
    "-s",
    "cli",
    "--",
    "verdict",
    `--lat=${home.homeLat}`,
    `--lon=${home.homeLon}`,
    "--json",
  ];
  const printed = JSON.parse(
    execFileSync("npm", command, { env: { ...process.env, ...env }, stdio: "pipe" }),
  );
  const texts = printed.map(({ text }) => text);
  console.log(texts);
  expect(texts).toEqual(cards.map((pattern) => expect.stringMatching(pattern)));

  const server = await startTestServer(env);
  await expect
    .poll(async () => (await (await fetch(`${server.url}/health`)).json()).sources.forecast.asOf, {
      timeout: 30_000,
    })
    .not.toBeNull();
  const page = await openApp(server, { profile: home });
  await see(page, /forecast from/);
  for (const text of texts) await page.getByRole("button", { name: text, exact: true }).waitFor();
  await inspectScreen(page, `real-${name}`);
});
