import AsyncStorage from "@react-native-async-storage/async-storage";
import { queryOptions, useQueries } from "@tanstack/react-query";
import { z } from "zod";

import { isoTime } from "@packages/domain/time/durations";

import { queryCache } from "../api/queryCache";

const KEPT = "kept";
const STORAGE_PREFIX = `${KEPT}/`;
const FORMAT_VERSION = 1;

export type Kept<Value> = { value: Value; fetchedAtMs: number };

/** A reply of the server's that is kept on the device, one storage row each. */
export type KeptReply<Value> = {
  /** Holds everything that the reply depends on, so that a moved pin is a different reply. */
  key: string;
  request(previous: Value | undefined): Promise<Value>;
  isDue(kept: Kept<Value>, nowMs: number): boolean;
  /** Between the value and what is stored. */
  storedAs: z.ZodType<Value>;
};

export type KeptState<Value> = { kept: Kept<Value> | undefined; trouble: Error | null };

const rowSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  meta: z.object({ key: z.string(), fetchedAt: z.iso.datetime() }),
  data: z.unknown(),
});

queryCache.setQueryDefaults([KEPT], { gcTime: Number.POSITIVE_INFINITY, structuralSharing: false });

/** A row that cannot be read is dropped: the server can always send it again. */
async function readRow<Value>({
  key,
  storedAs,
}: KeptReply<Value>): Promise<Kept<Value> | undefined> {
  try {
    const text = await AsyncStorage.getItem(STORAGE_PREFIX + key);
    if (text === null) return undefined;
    const { meta, data } = rowSchema.parse(JSON.parse(text));
    return { value: storedAs.parse(data), fetchedAtMs: Date.parse(meta.fetchedAt) };
  } catch {
    await AsyncStorage.removeItem(STORAGE_PREFIX + key).catch(() => undefined);
    return undefined;
  }
}

async function requestAndKeep<Value>(
  reply: KeptReply<Value>,
  previous?: Value,
): Promise<Kept<Value>> {
  const { key, storedAs } = reply;
  const kept = { value: await reply.request(previous), fetchedAtMs: Date.now() };
  // The spot may have been deleted while its request was under way.
  if (queryCache.getQueryState([KEPT, key])) {
    const meta = { key, fetchedAt: isoTime(kept.fetchedAtMs) };
    const row = JSON.stringify({
      version: FORMAT_VERSION,
      meta,
      data: z.encode(storedAs, kept.value),
    });
    // On a full disk the reply still serves until the app closes.
    await AsyncStorage.setItem(STORAGE_PREFIX + key, row).catch(() => undefined);
  }
  return kept;
}

/** Draws the reply from the device, then asks the server if it is due. Says whether it asked. */
export async function keepCurrent<Value>(reply: KeptReply<Value>): Promise<boolean> {
  const queryKey = [KEPT, reply.key];
  if (!queryCache.getQueryData(queryKey)) {
    const stored = await readRow(reply);
    if (stored) queryCache.setQueryData<Kept<Value>>(queryKey, (fetched) => fetched ?? stored);
  }
  const kept = queryCache.getQueryData<Kept<Value>>(queryKey);
  if (kept && !reply.isDue(kept, Date.now())) return false;
  await queryCache.prefetchQuery({ queryKey, queryFn: () => requestAndKeep(reply, kept?.value) });
  return true;
}

/** What is in memory of a reply, and how the last request for it ended. */
export function stateOf<Value>({ key }: KeptReply<Value>): KeptState<Value> {
  const state = queryCache.getQueryState<Kept<Value>>([KEPT, key]);
  return { kept: state?.data, trouble: state?.error ?? null };
}

/** The reply for code outside a screen. Throws what went wrong if there is none to be had. */
export async function currentValue<Value>(reply: KeptReply<Value>): Promise<Value> {
  await keepCurrent(reply);
  const { kept, trouble } = stateOf(reply);
  if (!kept) throw trouble;
  return kept.value;
}

/** Forgets every reply but these. */
export async function keepOnly(wanted: readonly { key: string }[]): Promise<void> {
  const rows = new Set(wanted.map(({ key }) => STORAGE_PREFIX + key));
  const isUnwanted = (row: string): boolean => row.startsWith(STORAGE_PREFIX) && !rows.has(row);
  queryCache.removeQueries({ predicate: ({ queryKey }) => isUnwanted(queryKey.join("/")) });
  // A row that cannot be removed now is tried again at the next launch.
  await AsyncStorage.getAllKeys()
    .then((stored) => AsyncStorage.multiRemove(stored.filter(isUnwanted)))
    .catch(() => undefined);
}

/** Watches replies without asking for them, which is `keepCurrent`'s job. */
export function useKept<Value>(replies: readonly KeptReply<Value>[]): KeptState<Value>[] {
  // The home coast is one reply for all four activities.
  const keys = [...new Set(replies.map(({ key }) => key))];
  const results = useQueries({
    queries: keys.map((key) =>
      queryOptions<Kept<Value>>({ queryKey: [KEPT, key], enabled: false }),
    ),
  });
  return replies.map(({ key }) => {
    const result = results[keys.indexOf(key)];
    return { kept: result?.data, trouble: result?.error ?? null };
  });
}
