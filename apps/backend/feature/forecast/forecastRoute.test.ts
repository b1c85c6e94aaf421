import { afterAll, beforeEach, expect, test } from "vitest";

import { forecastSchema } from "@packages/types/forecast";

import { startTestServer } from "../../test/testServer";

const OCEAN_BEACH = "lat=37.76&lon=-122.51";
const BONDI = "lat=-33.89&lon=151.28";

let nowMs = 0;
const server = await startTestServer({}, { now: () => nowMs });

beforeEach(() => {
  nowMs = Date.parse("2025-06-10T18:10Z");
});
afterAll(() => server.stop());

const forecastAt = async (place, spotId = "a") =>
  forecastSchema.parse(await server.json(`/forecast?spotId=${spotId}&${place}`));

test.each([
  ["a plain day", OCEAN_BEACH, "2025-06-10T18:10Z", "2025-06-08T18", "2025-06-20T06"],
  [
    "the evening west of Greenwich",
    OCEAN_BEACH,
    "2025-06-11T06:59Z",
    "2025-06-09T06",
    "2025-06-20T06",
  ],
  ["just after local midnight", OCEAN_BEACH, "2025-06-11T07:00Z", "2025-06-09T07", "2025-06-21T06"],
  ["clocks going back", OCEAN_BEACH, "2025-10-28T07:00Z", "2025-10-26T07", "2025-11-07T07"],
  ["clocks going forward", BONDI, "2025-10-01T00:00Z", "2025-09-29T00", "2025-10-10T12"],
])(
  "hours run from 48 h ago to the end of the tenth local day: %s",
  async (_name, place, now, first, last) => {
    nowMs = Date.parse(now);
    const times = (await forecastAt(place)).hours.map(({ time }) => Date.parse(time));
    expect([times[0], times.at(-1)]).toEqual([
      Date.parse(`${first}:00Z`),
      Date.parse(`${last}:00Z`),
    ]);
    expect(times).toEqual(times.map((_, index) => times[0] + index * 3_600_000));
  },
);

test("with no source, the tide is a station's and the weather is labelled a sample", async () => {
  const { hours, tides, sources, timeZone, catches } = await forecastAt(OCEAN_BEACH);
  expect(sources).toMatchObject({
    weather: { kind: "sample" },
    tide: { datum: "MLLW" },
    landings: false,
  });
  expect([timeZone, catches]).toEqual(["America/Los_Angeles", []]);
  expect(hours.flatMap(Object.values)).not.toContain(null);
  expect(tides.length).toBeGreaterThan(40);
  expect(tides.every(({ type }, index) => type !== tides[index - 1]?.type)).toBe(true);
});

test.each(["lat=37.9&lon=-121.0", "lat=0&lon=20", "lat=90&lon=180", "lat=-90&lon=-180"])(
  "far from salt water there are no tides and no marine readings: %s",
  async (place) => {
    const { hours, tides, sources } = await forecastAt(place);
    expect([tides, sources.tide]).toEqual([[], null]);
    expect(hours[0]).toMatchObject({ waveHeightM: null, seaTempC: null, seaLevelM: null });
  },
);

test("each spot gets its own name back, as it was typed", async () => {
  for (const spotId of ["home", 'Pete\'s "$&" <reef> 🌊']) {
    const { hours, tides } = await forecastAt(OCEAN_BEACH, encodeURIComponent(spotId));
    expect(new Set([...hours, ...tides].map((row) => row.spotId))).toEqual(new Set([spotId]));
  }
});

test("the reply is under 10 KB compressed, and the same when asked for plain", async () => {
  const path = `/forecast?spotId=${crypto.randomUUID()}&${OCEAN_BEACH}`;
  const packed = await server.fetch(path, { headers: { "Accept-Encoding": "gzip, br" } });
  const plain = await server.fetch(path, { headers: { "Accept-Encoding": "gzip;q=0, identity" } });
  expect(packed.headers.get("Content-Encoding")).toBe("gzip");
  expect(Number(packed.headers.get("Content-Length"))).toBeLessThan(10_000);
  expect(plain.headers.get("Content-Encoding")).toBeNull();
  expect(await packed.text()).toBe(await plain.text());
});

test.each([
  ["spotId=a&lat=&lon=1", "lat"],
  ["spotId=a&lat=%20&lon=1", "lat"],
  ["spotId=a&lat=91&lon=1", "lat"],
  ["spotId=a&lat=0x10&lon=1", "lat"],
  ["spotId=a&lat=1&lat=2&lon=1", "lat"],
  ["spotId=a&lat=1", "lon"],
  ["spotId=a&lat=1&lon=1e999", "lon"],
  ["lat=1&lon=1", "spotId"],
  [`spotId=${"a".repeat(65)}&lat=1&lon=1`, "spotId"],
])("?%s is refused, naming %s", async (query, field) => {
  const reply = await server.fetch(`/forecast?${query}`);
  expect(reply.status).toBe(400);
  expect(await reply.json()).toEqual({
    field,
    message: expect.stringContaining(`${field}: must be`),
  });
});
