import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

import type { Network } from "../services/device";

/** An unknown state counts as online, so that it never disables a feature. */
export const network: Network = {
  subscribe(listener) {
    let hasReceivedEvent = false;
    const subscription = addNetworkStateListener(({ isConnected }) => {
      hasReceivedEvent = true;
      listener(isConnected !== false);
    });
    void getNetworkStateAsync().then(({ isConnected }) => {
      if (!hasReceivedEvent) listener(isConnected !== false);
    });
    return () => subscription.remove();
  },
};
