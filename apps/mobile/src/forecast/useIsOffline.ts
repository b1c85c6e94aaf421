import NetInfo from "@react-native-community/netinfo";
import { useSyncExternalStore } from "react";

// Left on, the library probes a third party's server to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

let isOffline = false;

function subscribe(listener: () => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => {
    isOffline = isConnected === false;
    listener();
  });
}

/**
 * True only when the device knows that it has no network, as in airplane mode. The library's own
 * hook would draw every screen a second time as it opens.
 */
export function useIsOffline(): boolean {
  return useSyncExternalStore(subscribe, () => isOffline);
}
