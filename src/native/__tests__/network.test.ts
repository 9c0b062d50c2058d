import { setImmediate } from "node:timers/promises";

import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { network } from "../network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [true, true],
  [undefined, true],
  [false, false],
])("reports isConnected %s as isOnline %s", async (isConnected, expectedState) => {
  getNetworkStateAsync.mockResolvedValue({ isConnected });

  expect(await new Promise(network.subscribe)).toBe(expectedState);
});

test("ignores an initial state that arrives after an event", async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  addNetworkStateListener.mockImplementationOnce((listener) => listener({ isConnected: true }));
  const listener = jest.fn();

  network.subscribe(listener);
  await setImmediate();

  expect(listener.mock.calls).toEqual([[true]]);
});
