import { useSyncExternalStore } from "react";

export type Observable<Value> = {
  read(): Value;
  /** Returns the function that ends the subscription. */
  subscribe(listener: () => void): () => void;
};

export function createObservable<Value>(
  initial: Value,
): Observable<Value> & { set(value: Value): void } {
  const listeners = new Set<() => void>();
  let current = initial;
  return {
    read: () => current,
    set(value) {
      current = value;
      for (const listener of listeners) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function useObserved<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.read);
}
