import { focusManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

focusManager.setEventListener((setFocused) => {
  const foreground = AppState.addEventListener("change", (state) => setFocused(state === "active"));
  return () => foreground.remove();
});

/** A request is tried once, even with no network, so that a screen can say at once what happened. */
export const queryCache = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});
