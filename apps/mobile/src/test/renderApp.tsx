import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanupAsync, render, screen } from "@testing-library/react-native";

import { queryCache } from "../api/queryCache";
import { OceanApp } from "../components/root/OceanApp";
import { navigationRef } from "../navigation/routes";
import { type Seed, storageEntries } from "./seed";

/** Answers with a Response, or with anything else as JSON. */
type FakeRoute = (url: URL, init: RequestInit) => unknown;

type Launch = Seed & {
  /** By method and path, such as "GET /forecast". Any other call finds no connection. */
  routes?: Record<string, FakeRoute>;
  /** The clock starts here and runs on; `jest.advanceTimersByTime` moves it. */
  now?: string;
};

afterEach(async () => {
  await cleanupAsync();
  queryCache.clear();
  jest.useRealTimers();
});

export function fakeServer(routes: Record<string, FakeRoute>) {
  const fetch = jest.fn(async (address, init = {}) => {
    const url = new URL(String(address));
    const route = routes[`${init.method ?? "GET"} ${url.pathname}`];
    if (!route) throw new TypeError("Network request failed");
    const answer = await route(url, init);
    return answer instanceof Response ? answer : new Response(JSON.stringify(answer));
  });
  globalThis.fetch = fetch;
  return fetch;
}

/** Starts the app on whatever is in storage, as after it was closed. */
export async function relaunchApp() {
  await cleanupAsync();
  queryCache.clear();
  render(<OceanApp />);
  await screen.findAllByRole("heading");
}

/** Starts the whole app on fresh storage, and waits for its first screen. */
export async function renderApp({ routes = {}, now, ...seed }: Launch = {}) {
  // Always fake: Jest never finishes a file that runs the app on both kinds of timers.
  jest.useFakeTimers({ now: now ? Date.parse(now) : Date.now(), advanceTimers: true });
  const fetch = fakeServer(routes);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(storageEntries(seed));
  await relaunchApp();
  return { fetch };
}

export async function openScreen(name, params?) {
  await act(async () => navigationRef.navigate(name, params));
}

/** What a store holds on disk. */
export async function savedData(key: string) {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? "{}").data;
}
