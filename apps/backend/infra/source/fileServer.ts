import { unescape as unescapeText } from "node:querystring";
import { setTimeout as sleep } from "node:timers/promises";

import pLimit from "p-limit";
import pRetry from "p-retry";

import { MINUTE_MS } from "@packages/domain/time/durations";

import { describeError } from "../../lib/describeError";

/** Both ends included. A null `last` reaches the end of the file. */
export type ByteRange = { first: number; last: number | null };

export type Patience = { silenceMs: number; firstPauseMs: number };

type Wanted = { maxBytes: number; range?: ByteRange; signal: AbortSignal };

/** Its errors never hold the server's address, which may carry credentials. */
export type FileServer = {
  /** An empty path is the address itself. A range has its own memory, which a worker may take. */
  download(path: string, wanted: Wanted): Promise<Buffer<ArrayBuffer>>;
};

const USUAL_PATIENCE: Patience = { silenceMs: 10_000, firstPauseMs: 1000 };
const REQUESTS_AT_ONCE = 4;
const RETRIES = 3;
const LONGEST_REPLY_MS = 5 * MINUTE_MS;
const LONGEST_RETRY_AFTER_MS = MINUTE_MS;

/** An answer that asking again at once would not change. */
class Unusable extends Error {}

/** Object stores answer 403 for a file that is not there. */
export class NotPublished extends Unusable {}

class Busy extends Error {
  constructor(
    message: string,
    readonly waitMs: number,
  ) {
    super(message);
  }
}

function checkStatus({ ok, status, headers }: Response): void {
  if (ok) return;
  const message = `the server answered ${status}`;
  if (status === 403 || status === 404) throw new NotPublished(message);
  if (status < 500 && status !== 408 && status !== 429) throw new Unusable(message);
  const retryAfter = headers.get("retry-after") ?? "";
  const waitMs = Number(retryAfter) * 1000 || Date.parse(retryAfter) - Date.now() || 0;
  throw waitMs > LONGEST_RETRY_AFTER_MS ? new Unusable(message) : new Busy(message, waitMs);
}

function otherBytes(): Unusable {
  return new Unusable("the server sent other bytes than were asked for");
}

/** The number of bytes that the reply must hold. */
function checkRange({ status, headers }: Response, range: ByteRange): number {
  if (status !== 206) throw new Unusable("the server ignores Range requests");
  const [, first, last] = /^bytes (\d+)-(\d+)/.exec(headers.get("content-range") ?? "") ?? [];
  const length = Number(last) - range.first + 1;
  const endsRight = range.last === null ? length > 0 : Number(last) === range.last;
  if (Number(first) !== range.first || !endsRight) throw otherBytes();
  return length;
}

function tooBig(maxBytes: number): Unusable {
  return new Unusable(`the reply is over ${maxBytes / 1e6} MB`);
}

async function readWhole(
  body: AsyncIterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of body) {
    chunks.push(chunk);
    length += chunk.length;
    if (length > maxBytes) throw tooBig(maxBytes);
  }
  return Buffer.concat(chunks);
}

async function readExactly(
  body: AsyncIterable<Uint8Array>,
  length: number,
): Promise<Buffer<ArrayBuffer>> {
  const bytes = Buffer.allocUnsafeSlow(length);
  let filled = 0;
  for await (const chunk of body) {
    if (filled + chunk.length > length) throw otherBytes();
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  if (filled < length) throw new Error("the reply was cut off");
  return bytes;
}

function readReply(
  response: Response,
  { maxBytes, range }: Wanted,
  onData: () => void,
): Promise<Buffer<ArrayBuffer>> {
  async function* body(): AsyncIterable<Uint8Array> {
    for await (const chunk of response.body ?? []) {
      onData();
      yield chunk;
    }
  }
  checkStatus(response);
  if (!range) return readWhole(body(), maxBytes);
  const length = checkRange(response, range);
  if (length > maxBytes) throw tooBig(maxBytes);
  return readExactly(body(), length);
}

export function connectFileServer(
  address: string,
  { silenceMs, firstPauseMs }: Patience = USUAL_PATIENCE,
): FileServer {
  const base = new URL(address);
  // fetch refuses an address with credentials, and quotes it in the error.
  const credentials = Buffer.from(unescapeText(`${base.username}:${base.password}`));
  const login: Record<string, string> = base.username
    ? { authorization: `Basic ${credentials.toString("base64")}` }
    : {};
  base.username = "";
  base.password = "";
  const limit = pLimit(REQUESTS_AT_ONCE);

  async function attempt(url: URL, wanted: Wanted): Promise<Buffer<ArrayBuffer>> {
    const { range, signal } = wanted;
    signal.throwIfAborted();
    const request = new AbortController();
    const cancel = (): void => request.abort(signal.reason);
    const giveUp = (): void => request.abort(new Error("the reply stalled"));
    const silence = setTimeout(giveUp, silenceMs);
    const deadline = setTimeout(giveUp, LONGEST_REPLY_MS);
    signal.addEventListener("abort", cancel);
    try {
      const headers = range
        ? { ...login, range: `bytes=${range.first}-${range.last ?? ""}` }
        : login;
      const response = await fetch(url, { headers, signal: request.signal });
      return await readReply(response, wanted, () => silence.refresh());
    } catch (cause) {
      // fetch reports every network fault as a TypeError, and the reason as its cause.
      if (!(cause instanceof TypeError)) throw cause;
      throw new Error(`the connection failed (${describeError(cause.cause ?? "no reason given")})`);
    } finally {
      clearTimeout(silence);
      clearTimeout(deadline);
      signal.removeEventListener("abort", cancel);
      // Hangs up on a reply that was refused unread.
      request.abort();
    }
  }

  return {
    download(path, wanted) {
      const url = new URL(base);
      if (path) url.pathname = `${base.pathname.replace(/\/$/, "")}/${path.replace(/^\//, "")}`;
      const { signal } = wanted;
      // A pause keeps its place in the limit, so that a struggling server is asked less.
      return limit(() =>
        pRetry(() => attempt(url, wanted), {
          retries: RETRIES,
          minTimeout: firstPauseMs,
          signal,
          shouldRetry: (error) => !(error instanceof Unusable) && !signal.aborted,
          async onFailedAttempt(error) {
            if (error instanceof Busy && error.retriesLeft > 0 && error.waitMs > 0) {
              await sleep(error.waitMs, null, { signal });
            }
          },
        }),
      );
    },
  };
}
