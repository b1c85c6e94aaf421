import { expect, test } from "vitest";

import { coastSchema } from "@packages/types/forecast";

import { loadCoastline } from "../../infra/coast/loadCoastline";
import { silentLog } from "../../lib/log";
import { replyToFailure } from "../../middleware/failures";
import { createCoastRoute } from "./coastRoute";

const route = createCoastRoute(loadCoastline()).onError(replyToFailure(silentLog));

test("a home gets its shore, region and tide range", async () => {
  const reply = await route.request("/?lat=37.7793&lon=-122.4193");
  expect(coastSchema.parse(await reply.json())).toMatchObject({
    lon: expect.closeTo(-122.51, 1),
    regionId: "norcal",
    distanceKm: expect.closeTo(8.4, 0),
    meanHighWaterM: expect.closeTo(1.6, 0),
    meanLowWaterM: expect.closeTo(0.35, 1),
  });
});

test("a pin in a bay gets its own tide range beside the open shore's", async () => {
  const coast = await (await route.request("/?lat=41.93&lon=-70.03")).json();
  expect(coast.meanHighWaterM).toBeLessThan(2);
  expect(coast.tideAtPoint.meanHighWaterM).toBeCloseTo(3.1, 0);
});

test("a home just outside a region's box is within reach", async () => {
  const reply = await route.request("/?lat=40.15&lon=-8.86");
  expect(await reply.json()).toMatchObject({ regionId: "portugal" });
});

test("a home far from every region is refused", async () => {
  const reply = await route.request("/?lat=39.74&lon=-104.99");
  expect([reply.status, await reply.json()]).toEqual([422, { message: "Outside supported coast" }]);
});

test.each([
  ["lat=91&lon=0", "lat"],
  ["lat=37.7&lon=west", "lon"],
  ["lat=37.7", "lon"],
])("%s is refused by field", async (query, field) => {
  const reply = await route.request(`/?${query}`);
  expect([reply.status, (await reply.json()).field]).toEqual([400, field]);
});
