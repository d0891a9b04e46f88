import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { nativeNetwork } from "@/native/network";

jest.mock("expo-network");

it.each([
  [{ type: "CELLULAR", isConnected: true, isInternetReachable: true }, true],
  // Android's reachability probe can fail on a weak signal that still carries a report.
  [{ type: "CELLULAR", isConnected: true, isInternetReachable: false }, true],
  [{ type: "NONE", isConnected: false, isInternetReachable: false }, false],
])("maps the state %j to %s", async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await nativeNetwork.isConnected()).toBe(expected);
});

it("passes each change to the listener", () => {
  const listener = jest.fn();
  nativeNetwork.onChange(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ type: "NONE", isConnected: false });
  emitState({ type: "WIFI", isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it("removes the native subscription on unsubscribe", () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = nativeNetwork.onChange(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
