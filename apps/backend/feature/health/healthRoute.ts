import { Hono } from "hono";

import { isoTime, MINUTE_MS } from "@packages/domain/time/durations";

import type { Now } from "../../lib/clock";
import type { Landings } from "../landings/landings";

type Dependencies = { landings: Landings; now: Now };

/** Answers 200 whatever state the sources are in, since the last good forecast is still served. */
export function createHealthRoute({ landings, now }: Dependencies) {
  return new Hono().get("/health", (c) => {
    const feeds = landings.reports().map(({ modifiedMs, ...feed }) => ({
      ...feed,
      updatedAt: isoTime(modifiedMs),
      ageMinutes: Math.max(0, Math.floor((now() - modifiedMs) / MINUTE_MS)),
    }));
    return c.json({ status: "ok", sources: { landings: feeds } });
  });
}
