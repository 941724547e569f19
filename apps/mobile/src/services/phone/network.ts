import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { Network } from "../network";
import { logger } from "./logger";

function onReconnect(listener: () => void): () => void {
  let wasOnline: boolean | undefined;

  getNetworkStateAsync()
    .then((state) => {
      wasOnline ??= state.isInternetReachable;
    })
    .catch((error: unknown) => logger.logError("getNetworkStateAsync failed", error));

  const subscription = addNetworkStateListener((state) => {
    const isOnline = state.isInternetReachable === true;
    const hasReconnected = isOnline && !wasOnline;
    wasOnline = isOnline;
    if (hasReconnected) listener();
  });
  return () => subscription.remove();
}

export const network: Network = { onReconnect };
