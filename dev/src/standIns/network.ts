import { subscribeKey } from "valtio/utils";

import type { NetworkService } from "@/services/network";

import { device } from "../device";

export const standInNetwork: NetworkService = {
  isConnected: async () => device.isOnline,
  onChange: (listener) => subscribeKey(device, "isOnline", listener),
};
