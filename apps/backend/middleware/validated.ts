import { zValidator } from "@hono/zod-validator";
import type { Env, MiddlewareHandler, ValidationTargets } from "hono";
import type { z } from "zod";

import { describeIssue, fieldOf } from "../lib/describeIssue";
import { Refusal } from "../lib/refusal";

type Validated<Target extends keyof ValidationTargets, Schema extends z.ZodType> = {
  in: Record<Target, z.input<Schema>>;
  out: Record<Target, z.output<Schema>>;
};

function refuseInvalid(
  result: { success: true } | { success: false; error: z.core.$ZodError },
): void {
  const issue = result.success ? undefined : result.error.issues[0];
  if (issue) throw new Refusal(describeIssue(issue), { field: fieldOf(issue) || undefined });
}

/** Checks one part of a request. What does not fit gets a 400 that names the field. */
export function validated<Target extends keyof ValidationTargets, Schema extends z.ZodType>(
  target: Target,
  schema: Schema,
): MiddlewareHandler<Env, string, Validated<Target, Schema>> {
  const validator: MiddlewareHandler = zValidator<
    z.ZodType,
    Target,
    Env,
    string,
    typeof refuseInvalid
  >(target, schema, refuseInvalid);
  if (target !== "json") return validator;
  return async (c, next) => {
    // Hono would pass over such a body, and check an empty object in its place.
    const isJson = /^application\/json\b/.test(c.req.header("Content-Type") ?? "");
    if (!isJson && (await c.req.text()) !== "") {
      throw new Refusal("Content-Type: must be application/json", { field: "Content-Type" });
    }
    return validator(c, next);
  };
}
