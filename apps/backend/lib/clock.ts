/** The present, in milliseconds since 1970. */
export type Now = () => number;

/** A fixed time stands still, so that a replay gives the same answer however long it runs. */
export function clockAt(fixedNowMs: number | null): Now {
  return () => fixedNowMs ?? Date.now();
}
