import fc from "fast-check";
import { expect, test } from "vitest";

import { DAY_MS, HOUR_MS } from "@packages/domain/time/durations";

import { field, OCEAN_BEACH, RUN, seriesOf, slicesOf } from "../test/fields";
import { spentSlices } from "./prune";

const stored = (fields) => slicesOf(fields).map((slice, id) => ({ ...slice, id, fileKey: "a" }));

function pruned(slices, nowMs, listed = []) {
  const spent = new Set(spentSlices(slices, new Set(listed), nowMs));
  return slices.filter(({ id }) => !spent.has(id));
}

function run(age, steps) {
  const at = { runAtMs: RUN - age * 6 * HOUR_MS };
  return steps.flatMap((step) => {
    const since = Math.floor((step - 1) / 6) * 6;
    const rain = field("APCP", [since, step], (step - since) ** 2 * (age + 1) * 0.11, at);
    return [field("HTSGW", step, 1 + age + step / 50, at), ...(step > 0 ? [rain] : [])];
  });
}

const threeHourly = (count) => Array.from({ length: count }, (_, n) => n * 3);

test("pruning changes no hour of the forecast, whatever steps each run has", () => {
  const runs = fc.array(fc.subarray(threeHourly(12), { minLength: 8 }), {
    minLength: 1,
    maxLength: 5,
  });
  fc.assert(
    fc.property(runs, (stepsByAge) => {
      const slices = stored(stepsByAge.flatMap((steps, age) => run(age, steps)));
      const hoursOf = (some) => seriesOf(some, OCEAN_BEACH, { from: -48, hourCount: 100 }).hours;
      expect(hoursOf(pruned(slices, RUN))).toEqual(hoursOf(slices));
    }),
    { seed: 1, numRuns: 40 },
  );
});

test("run after run, the store stays under the size of two", () => {
  let kept = [];
  let size = 0;
  for (let age = 15; age >= 0; age--) {
    const fresh = stored(run(age, threeHourly(41)));
    size = fresh.length;
    const numbered = fresh.map((slice) => ({ ...slice, id: slice.id + (15 - age) * size }));
    kept = pruned([...kept, ...numbered], RUN - age * 6 * HOUR_MS);
  }
  expect(kept.length).toBeLessThan(2 * size);
});

test("of two copies the later is kept, and a grid keeps one land mask", () => {
  const slices = stored([
    field("HTSGW", 0, 1),
    field("HTSGW", 0, 2),
    field("LAND", 0, 0),
    field("LAND", 3, 0),
  ]);
  expect(pruned(slices, RUN).map(({ id }) => id)).toEqual([1, 3]);
});

test("a run from long ago stays while it is the newest, or still in the source", () => {
  const old = field("HTSGW", 0, 1, { runAtMs: RUN - 400 * DAY_MS });
  expect(pruned(stored([old]), RUN)).toHaveLength(1);
  const both = stored([old, field("HTSGW", 0, 1)]);
  expect(pruned(both, RUN, ["a"])).toHaveLength(2);
  expect(pruned(both, RUN)).toHaveLength(1);
});
