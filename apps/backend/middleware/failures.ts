import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import { routePath } from "hono/route";

import type { Failure } from "@packages/types/failure";

import { describeError } from "../lib/describeError";
import type { Log } from "../lib/log";
import { Refusal } from "../lib/refusal";

/** The one place where a thrown error becomes a reply. */
export function replyToFailure(log: Log): ErrorHandler {
  return (error, c) => {
    if (error instanceof Refusal) {
      return c.json({ message: error.message, field: error.field } satisfies Failure, error.status);
    }
    if (error instanceof HTTPException) {
      return c.json({ message: error.message } satisfies Failure, error.status);
    }
    log.error(`${c.req.method} ${routePath(c)} failed: ${describeError(error)}`);
    return c.json({ message: "The server failed. Try again shortly." } satisfies Failure, 500);
  };
}
