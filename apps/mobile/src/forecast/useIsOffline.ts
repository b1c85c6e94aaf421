import NetInfo, { useNetInfo } from "@react-native-community/netinfo";

// Left on, the library probes a third party's server to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** True only when the device knows that it has no network, as in airplane mode. */
export function useIsOffline(): boolean {
  return useNetInfo().isConnected === false;
}
