import * as Network from "expo-network";

import type { NetworkService } from "@/services/network";

export const nativeNetwork: NetworkService = {
  async isConnected() {
    const state = await Network.getNetworkStateAsync();
    return state.isConnected === true;
  },
  onChange(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(state.isConnected === true),
    );
    return () => subscription.remove();
  },
};
