import { hc } from "hono/client";
import type { z } from "zod";

import type { Api } from "@apps/backend/app";
import { translator } from "@packages/i18n/translator";
import { failureSchema } from "@packages/types/failure";

import { serverAddress } from "./serverAddress";

const TIMEOUT_MS = 10_000;

/** "garbled" is a success that is not ours, such as a hotel network's sign-in page. */
type TroubleKind = "timeout" | "offline" | "refused" | "garbled";

/** Its message is fit to show. */
export class ServerTrouble extends Error {
  constructor(
    readonly kind: TroubleKind,
    readonly status: number | null = null,
    message: string = translator.t(`shell:server.${kind}`, { status: String(status) }),
  ) {
    super(message);
  }
}

type Reply = Pick<Response, "ok" | "status" | "text">;
type Call = (api: ReturnType<typeof hc<Api>>) => Promise<Reply>;

/** The time limit covers the body too, since a weak signal often stalls in mid-reply. */
async function receive(call: Call): Promise<{ reply: Reply; text: string }> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const reply = await call(hc<Api>(serverAddress(), { init: { signal: deadline.signal } }));
    const text = await reply.text();
    // On Android, an aborted read ends well, with the part that had come.
    if (deadline.signal.aborted) throw new Error("The reply was cut short.");
    return { reply, text };
  } catch {
    throw new ServerTrouble(deadline.signal.aborted ? "timeout" : "offline");
  } finally {
    clearTimeout(timer);
  }
}

function jsonIn(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text === "" ? undefined : text;
  }
}

/** Makes one call and checks the reply; `z.void()` fits an empty one. Throws `ServerTrouble`. */
export async function askServer<Body>(call: Call, schema: z.ZodType<Body>): Promise<Body> {
  const { reply, text } = await receive(call);
  const body = jsonIn(text);
  if (!reply.ok) {
    throw new ServerTrouble("refused", reply.status, failureSchema.safeParse(body).data?.message);
  }
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new ServerTrouble("garbled", reply.status);
  return parsed.data;
}
