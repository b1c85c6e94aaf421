import type { z } from "zod";

/** The field that a zod issue is about, such as "spots.0.lat"; empty for the whole value. */
export function fieldOf(issue: z.core.$ZodIssue): string {
  return issue.path.join(".");
}

export function describeIssue(issue: z.core.$ZodIssue): string {
  const field = fieldOf(issue);
  return field === "" ? issue.message : `${field}: ${issue.message}`;
}
