import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import type { CatchRecord } from "@packages/domain/forecast/forecast";
import type { Position } from "@packages/domain/geo/position";
import { REGIONS, regionNear } from "@packages/domain/region/region";
import { DAY_MS, isoTime } from "@packages/domain/time/durations";

import { describeError } from "../../lib/describeError";
import { Refusal } from "../../lib/refusal";
import { type FileState, watchFile } from "../../lib/watchedFile";
import { type ParsedLandings, parseLandings } from "./parseLandings";

const RECENT_DAYS = 14;
const MAX_FILE_BYTES = 2_000_000;
/** Every spot's forecast carries its region's catches, and a phone stores fifty forecasts. */
const MAX_CATCHES = 200;
const MAX_PROBLEMS = 20;

type FeedReport = { file: string; modifiedMs: number; rows: number; problems: string[] };

export type Landings = {
  /** Of the last 14 local days, newest first. Null where the region has no feed. */
  catchesNear(point: Position, today: number): CatchRecord[] | null;
  /** Changes whenever the feed of the point's region does. */
  revisionAt(point: Position): string;
  /** One for each feed that exists. */
  reports(): FeedReport[];
};

type Feed = { file: string; state(): FileState<ParsedLandings> | null };

function openFeed(folder: string, file: string, regionId: string): Feed {
  const path = join(folder, file);
  let lastGood: CatchRecord[] = [];
  let known: FileState<ParsedLandings> | null = null;

  const watched = watchFile(path, (sizeBytes) => {
    try {
      if (sizeBytes > MAX_FILE_BYTES) {
        throw new Error(`it is over ${MAX_FILE_BYTES / 1e6} MB; remove its old rows`);
      }
      const parsed = parseLandings(readFileSync(path), regionId);
      lastGood = parsed.catches;
      return parsed;
    } catch (error) {
      return { catches: lastGood, problems: [describeError(error)] };
    }
  });

  /** Catches are an extra, so a folder that cannot be read must not fail the forecast. */
  function state(): FileState<ParsedLandings> | null {
    try {
      known = watched();
      return known;
    } catch (error) {
      const content = { catches: lastGood, problems: [describeError(error)] };
      return { revision: "unreadable", modifiedMs: known?.modifiedMs ?? 0, content };
    }
  }
  return { file, state };
}

function firstFew(problems: string[]): string[] {
  const more = problems.length - MAX_PROBLEMS;
  return more > 0 ? [...problems.slice(0, MAX_PROBLEMS), `and ${more} more`] : problems;
}

function dateOf(day: number): string {
  return isoTime(day * DAY_MS).slice(0, 10);
}

/** Each region's catches, from its CSV file in the folder. With no folder, no region has a feed. */
export function openLandings(folder: string | null): Landings {
  const feeds = new Map<string, Feed>();
  if (folder !== null) {
    if (!statSync(folder, { throwIfNoEntry: false })?.isDirectory()) {
      throw new Refusal(`LANDINGS_DIR ${folder} is not a folder`);
    }
    for (const { id, landingsSource } of REGIONS) {
      if (landingsSource !== null) feeds.set(id, openFeed(folder, landingsSource, id));
    }
  }

  function stateAt(point: Position): FileState<ParsedLandings> | null {
    const region = feeds.size > 0 ? regionNear(point) : null;
    return (region && feeds.get(region.id)?.state()) ?? null;
  }

  return {
    revisionAt: (point) => stateAt(point)?.revision ?? "",
    catchesNear(point, today) {
      const catches = stateAt(point)?.content.catches;
      if (!catches) return null;
      const [first, last] = [dateOf(today - RECENT_DAYS + 1), dateOf(today)];
      return catches.filter(({ date }) => date >= first && date <= last).slice(0, MAX_CATCHES);
    },
    reports: () =>
      [...feeds.values()].flatMap(({ file, state }) => {
        const current = state();
        if (!current) return [];
        const { catches, problems } = current.content;
        return {
          file,
          modifiedMs: current.modifiedMs,
          rows: catches.length,
          problems: firstFew(problems),
        };
      }),
  };
}
