import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import { network } from "./network";

jest.mock("expo-network", () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isInternetReachable: true };
const OFFLINE = { isInternetReachable: false };

async function subscribeListener(initialState) {
  const listener = jest.fn();
  const remove = jest.fn();
  const initialStatePromise = Promise.resolve(initialState);
  getNetworkStateAsync.mockReturnValue(initialStatePromise);
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = network.onReconnect(listener);
  await initialStatePromise;
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { listener, emitState, remove, unsubscribe };
}

it("calls the listener when a phone that started offline connects", async () => {
  const { listener, emitState } = await subscribeListener(OFFLINE);

  emitState(ONLINE);

  expect(listener).toHaveBeenCalledTimes(1);
});

it("calls the listener once per reconnection", async () => {
  const { listener, emitState } = await subscribeListener(ONLINE);

  for (const state of [OFFLINE, ONLINE, ONLINE, OFFLINE, ONLINE]) emitState(state);

  expect(listener).toHaveBeenCalledTimes(2);
});

it("ignores a change between two online states", async () => {
  const { listener, emitState } = await subscribeListener(ONLINE);

  emitState(ONLINE);

  expect(listener).not.toHaveBeenCalled();
});

it("removes the native subscription on unsubscribe", async () => {
  const { remove, unsubscribe } = await subscribeListener(ONLINE);

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
