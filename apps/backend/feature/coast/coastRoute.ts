import { Hono } from "hono";

import type { Coastline } from "../../infra/coast/coastline";
import { Refusal } from "../../lib/refusal";
import { positionQuerySchema } from "../../middleware/positionQuery";
import { validated } from "../../middleware/validated";
import { findCoast } from "./coastUsecase";

/** Mounted at `/coast`. The return type is inferred, since it carries the route to the app. */
export function createCoastRoute(coastline: Coastline) {
  return new Hono().get("/", validated("query", positionQuerySchema), (c) => {
    const coast = findCoast(coastline, c.req.valid("query"));
    if (!coast) throw new Refusal("Outside supported coast", { status: 422 });
    return c.json(coast, 200);
  });
}
