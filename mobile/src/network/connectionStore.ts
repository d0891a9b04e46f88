import { proxy, useSnapshot } from "valtio";
import { subscribeKey } from "valtio/utils";

import { runInBackground } from "@/logging/logFailure";
import { onForeground } from "@/services/appState";
import { getServices } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";

const connection = proxy({ isOnline: true });

export function useIsOnline(): boolean {
  return useSnapshot(connection).isOnline;
}

/** Asks the OS for the connection state, stores it and returns it. */
export async function checkIsOnline(): Promise<boolean> {
  connection.isOnline = await getServices().network.isConnected();
  return connection.isOnline;
}

export function onReconnect(listener: () => void): Unsubscribe {
  return subscribeKey(connection, "isOnline", (isOnline) => {
    if (isOnline) listener();
  });
}

export function startConnectionWatch(): Unsubscribe[] {
  const refreshConnection = (): void => runInBackground("read the network state", checkIsOnline());
  refreshConnection();
  return [
    onForeground(refreshConnection),
    getServices().network.onChange((isConnected) => {
      connection.isOnline = isConnected;
    }),
  ];
}
