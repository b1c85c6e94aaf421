import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import { rateLimiter } from "hono-rate-limiter";
import ipaddr from "ipaddr.js";
import proxyAddr from "proxy-addr";

import { MINUTE_MS } from "@packages/domain/time/durations";
import type { Failure } from "@packages/types/failure";

type NodeEnv = { Bindings: HttpBindings };

/** One IPv6 subscriber holds a whole /64, and could otherwise call from a new address each time. */
function networkOf(address: string): string {
  if (!address?.includes(":") || !ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}

/** Counts calls by client address. X-Forwarded-For is believed only from a trusted proxy. */
export function limitPerMinute(
  limit: number,
  trustedProxies: string[],
): MiddlewareHandler<NodeEnv> {
  const isTrusted = proxyAddr.compile(trustedProxies);
  return rateLimiter<NodeEnv>({
    windowMs: MINUTE_MS,
    limit,
    keyGenerator: (c) => networkOf(proxyAddr(c.env.incoming, isTrusted)),
    message: { message: "Too many requests. Try again in a minute." } satisfies Failure,
  });
}
