#!/usr/bin/env node
import { Command, InvalidArgumentError } from "commander";

import { ACTIVITIES, type Activity } from "@packages/domain/activity/activity";
import { FREE_DAYS, SUBSCRIBER_DAYS } from "@packages/domain/plan/entitlement";
import { parseTypedNumber } from "@packages/domain/units/parseNumber";

import { description, name, version } from "../../../package.json";
import { readSettings, resolveUserPath } from "../config";
import { describeError } from "../lib/describeError";
import type { VerdictOptions } from "./verdict";

type NumberRule = { min: number; max: number; unit?: string; isWhole?: boolean };

function numberOption({ min, max, unit, isWhole }: NumberRule): (text: string) => number {
  return (text) => {
    const value = parseTypedNumber(text, unit);
    if (value === null || value < min || value > max || (isWhole && !Number.isInteger(value))) {
      throw new InvalidArgumentError(
        `Give a ${isWhole ? "whole " : ""}number from ${min} to ${max}.`,
      );
    }
    return value;
  };
}

function activityOption(text: string): Activity {
  const activity = ACTIVITIES.find((known) => known === text.trim().toLowerCase());
  if (!activity) throw new InvalidArgumentError(`Give one of ${ACTIVITIES.join(", ")}.`);
  return activity;
}

// A command's code loads only when it runs, which keeps --help and a mistyped option quick.
const program = new Command(name).description(description).version(version);

program
  .command("serve")
  .description("serve the API and the web app")
  .action(async () => {
    const settings = readSettings(process.env);
    await (await import("./serve")).serve(settings);
  });

program
  .command("ingest")
  .description("load FORECAST_SOURCE and BUOY_SOURCE, and check LANDINGS_DIR")
  .action(async () => {
    const settings = readSettings(process.env);
    await (await import("./ingest")).ingest(settings);
  });

program
  .command("verdict")
  .description("say whether it is worth going to the open shore nearest a point")
  .requiredOption("--lat <latitude>", 'such as 37.77 or "33.9 S"')
  .requiredOption("--lon <longitude>", 'such as -122.42 or "151.3 E"')
  .option("--activity <name>", `only one of ${ACTIVITIES.join(", ")}`, activityOption)
  .option(
    "--facing <degrees>",
    "the direction out to sea (default: the shore's)",
    numberOption({ min: 0, max: 359, unit: "°", isWhole: true }),
  )
  .option(
    "--max-tide <metres>",
    "the highest tide at which the beach can be reached (default: mean high water)",
    numberOption({ min: -20, max: 20, unit: "m" }),
  )
  .option(
    "--days <count>",
    "how many days to look at, today included",
    numberOption({ min: 1, max: SUBSCRIBER_DAYS, isWhole: true }),
    FREE_DAYS,
  )
  .option("--hours <file>", "score a JSON array of forecast hours, not the stored forecast")
  .option("--json", "print the cards and every hour's score as JSON")
  .action(async ({ hours, ...options }: VerdictOptions & { hours?: string }) => {
    const settings = readSettings(process.env);
    if (hours !== undefined) {
      settings.forecastSource = { kind: "standIn", path: resolveUserPath(hours, process.env) };
    }
    await (await import("./verdict")).verdict(settings, options);
  });

try {
  await program.parseAsync();
} catch (error) {
  for (const line of describeError(error).split("\n")) console.error(`error: ${line}`);
  process.exitCode = 1;
}
