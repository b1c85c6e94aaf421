import { z } from "zod";

/** The body of every reply that is not a success. */
export const failureSchema = z.object({ message: z.string(), field: z.string().optional() });

export type Failure = z.infer<typeof failureSchema>;
