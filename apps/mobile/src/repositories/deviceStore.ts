import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";

import { createObservable, type Observable } from "./observable";

export type DeviceStore<Value> = Observable<Value> & {
  /** Changes the value once it is on disk. False if it could not be saved, which the page shows. */
  update(change: (current: Value) => Value): Promise<boolean>;
};

type StoreDefinition<Value> = {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  empty: Value;
  /** Nothing the user would miss: if it cannot be read, it starts empty without a question. */
  expendable?: boolean;
};

export type UnreadableStore = {
  key: string;
  cause: "damaged" | "newer" | "inaccessible";
};

const envelopeSchema = z.object({ version: z.int(), data: z.unknown() });

const loaders: (() => Promise<UnreadableStore | null>)[] = [];

/** Whether the user's last change failed to reach the disk. */
export const saveFailed = createObservable(false);

/** One value in AsyncStorage. Create it at a module's top level, so it loads before first draw. */
export function createDeviceStore<Value>(definition: StoreDefinition<Value>): DeviceStore<Value> {
  const { key, version, schema, empty, expendable = false } = definition;
  const value = createObservable(empty);
  let writable = false;
  let lastWrite = Promise.resolve(true);

  async function readFromDisk(): Promise<UnreadableStore["cause"] | null> {
    value.set(empty);
    try {
      const text = await AsyncStorage.getItem(key);
      if (text === null) return null;
      const envelope = envelopeSchema.parse(JSON.parse(text));
      if (envelope.version > version) return "newer";
      value.set(schema.parse(envelope.data));
      return null;
    } catch (error) {
      return error instanceof SyntaxError || error instanceof z.ZodError
        ? "damaged"
        : "inaccessible";
    }
  }

  async function write(change: (current: Value) => Value): Promise<boolean> {
    if (!writable) return false;
    try {
      // Checked on the way out too, so that nothing is written that could not be read back.
      const data = schema.parse(change(value.read()));
      await AsyncStorage.setItem(key, JSON.stringify({ version, data }));
      value.set(data);
      return true;
    } catch {
      return false;
    }
  }

  loaders.push(async () => {
    const cause = await readFromDisk();
    writable = cause === null || expendable;
    return cause === null || expendable ? null : { key, cause };
  });

  return {
    read: value.read,
    subscribe: value.subscribe,
    update(change) {
      // One at a time, so that each change builds on the one before.
      lastWrite = lastWrite.then(async () => {
        const saved = await write(change);
        if (!expendable) saveFailed.set(!saved);
        return saved;
      });
      return lastWrite;
    },
  };
}

/** Reads every store. Those returned refuse all changes until they load or are set aside. */
export async function loadDeviceStores(): Promise<UnreadableStore[]> {
  saveFailed.set(false);
  const outcomes = await Promise.all(loaders.map((load) => load()));
  return outcomes.filter((outcome) => outcome !== null);
}

/** Lets a store start empty, and keeps what it held under another key. What it cannot copy, it leaves. */
export async function setAside({ key }: UnreadableStore): Promise<void> {
  const text = await AsyncStorage.getItem(key);
  if (text !== null) await AsyncStorage.setItem(`${key}.unreadable`, text);
  await AsyncStorage.removeItem(key);
}
