import { z } from "zod";

const deviceId = z.uuid("must be a UUID");

const restoreKey = z
  .string("must be 64 hex characters")
  .regex(/^[0-9a-f]{64}$/i, "must be 64 hex characters")
  .toLowerCase();

export const identitySchema = z.object({ deviceId, restoreKey });

export type Identity = z.infer<typeof identitySchema>;

export const IDENTITY_HEADERS = { deviceId: "X-Device-Id", restoreKey: "X-Restore-Key" } as const;
