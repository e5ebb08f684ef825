import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import type { ConnectivityMonitor } from "@/services/types";

/**
 * `isInternetReachable` is not used: on Android it is false on any network that blocks the
 * system's connectivity probe, where a search can still succeed.
 */
function isConnected(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const connectivityMonitor: ConnectivityMonitor = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),

  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
