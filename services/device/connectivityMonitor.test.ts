import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";

import { connectivityMonitor } from "./connectivityMonitor";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])("isOnline maps %j to %s", async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await connectivityMonitor.isOnline()).toBe(expected);
});

test("subscribe reports changes until it is unsubscribed", () => {
  const nativeListeners = new Set<(state: NetworkState) => void>();
  jest.mocked(addNetworkStateListener).mockImplementation((nativeListener) => {
    nativeListeners.add(nativeListener);
    return { remove: () => nativeListeners.delete(nativeListener) };
  });
  const listener = jest.fn();

  const unsubscribe = connectivityMonitor.subscribe(listener);
  nativeListeners.forEach((nativeListener) => nativeListener({ isConnected: false }));
  unsubscribe();
  nativeListeners.forEach((nativeListener) => nativeListener({ isConnected: true }));

  expect(listener.mock.calls).toEqual([[false]]);
});
