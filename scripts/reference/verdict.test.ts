import { readFileSync } from "node:fs";
import { join } from "node:path";

import { expect, it } from "vitest";

import { rateHour } from "@packages/domain/verdict/rateHour";

const { cases, ...defaults } = JSON.parse(
  readFileSync(join(process.env.REFERENCE_DATA, "verdict-cases.json"), "utf8"),
);

it.each(cases)("$activity, $name", ({ activity, hour, context, score, verdict, unsafe }) => {
  const { rained, tideMovement, moonPhase, ...setting } = { ...defaults.context, ...context };
  const conditions = {
    readings: { ...defaults.hour, ...hour },
    rainedAtMs: rained ? 0 : null,
    thunderHourBefore: false,
    mayHideThunder: false,
    tideMovement,
    moonPhase,
  };
  expect(rateHour(activity, conditions, setting)).toEqual({ value: score, verdict, unsafe });
});
