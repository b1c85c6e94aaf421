import { DrizzleQueryError } from "drizzle-orm/errors";

/** An error's message, fit for a log. */
export function describeError(error: unknown): string {
  // Drizzle's own message lists the query's parameters, which may be keys or coordinates.
  if (error instanceof DrizzleQueryError) return `database: ${describeError(error.cause)}`;
  // Node reports a failed connection to a name with several addresses with no message of its own.
  if (error instanceof AggregateError && !error.message) return describeError(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
