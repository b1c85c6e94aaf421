import { gzipSync } from "node:zlib";

import { Hono } from "hono";
import { accepts } from "hono/accepts";
import { LRUCache } from "lru-cache";
import { z } from "zod";

import { positionQuerySchema } from "../../middleware/positionQuery";
import { validated } from "../../middleware/validated";
import type { Forecaster } from "./forecaster";

const CACHE_BYTES = 32_000_000;
/** The quickest that keep a reply under 10 KB, without catches and with a full list. */
const QUICK_GZIP = { level: 3 };
const TIGHT_GZIP = { level: 7, memLevel: 6 };

const spotIdError = "must be 1 to 64 characters";
const querySchema = positionQuerySchema.extend({
  spotId: z.string(spotIdError).min(1, spotIdError).max(64, spotIdError),
});

const PLAIN_HEADERS = {
  "Content-Type": "application/json",
  // The app keeps its own copy and shows that copy's age, which a second cache would falsify.
  "Cache-Control": "no-store",
  Vary: "Accept-Encoding",
};
const GZIP_HEADERS = { ...PLAIN_HEADERS, "Content-Encoding": "gzip" };

export function createForecastRoute(forecaster: Forecaster) {
  const replies = new LRUCache<string, Uint8Array<ArrayBuffer>>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.buffer.byteLength,
  });

  return new Hono().get("/forecast", validated("query", querySchema), (c) => {
    const { spotId, lat, lon } = c.req.valid("query");
    const point = { lat, lon };
    const encoding = accepts(c, { header: "Accept-Encoding", supports: ["gzip"], default: "none" });

    const key = `${forecaster.revisionAt(point)} ${encoding} ${lat} ${lon} ${spotId}`;
    let bytes = replies.get(key);
    if (!bytes) {
      const forecast = forecaster.forecastAt(point, spotId);
      const json = JSON.stringify(forecast);
      const effort = forecast.catches.length > 0 ? TIGHT_GZIP : QUICK_GZIP;
      bytes = encoding === "gzip" ? gzipSync(json, effort) : Buffer.from(json);
      replies.set(key, bytes);
    }
    return c.body(bytes, 200, encoding === "gzip" ? GZIP_HEADERS : PLAIN_HEADERS);
  });
}
