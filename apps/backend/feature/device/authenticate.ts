import type { HonoRequest, MiddlewareHandler } from "hono";

import { IDENTITY_HEADERS, type Identity, identitySchema } from "@packages/types/device";

import type { Database } from "../../infra/database/database";
import { Refusal } from "../../lib/refusal";
import { type Device, findDevice } from "./deviceRepository";

/** One answer for every wrong ID or key, so that none tells what the server knows. */
export function refuseStranger(): never {
  throw new Refusal("This device ID and restore key are not recognised.", { status: 401 });
}

export function identityOf(request: HonoRequest): Identity {
  const sent = identitySchema.safeParse({
    deviceId: request.header(IDENTITY_HEADERS.deviceId),
    restoreKey: request.header(IDENTITY_HEADERS.restoreKey),
  });
  return sent.data ?? refuseStranger();
}

export function knownDevice(
  database: Database,
): MiddlewareHandler<{ Variables: { device: Device } }> {
  return async (c, next) => {
    c.set("device", (await findDevice(database, identityOf(c.req))) ?? refuseStranger());
    await next();
  };
}
