import { proxy, subscribe, useSnapshot } from "valtio";

import { i18n } from "@/i18n/i18n";
import { getServices } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";

const CHANNEL_IDS = ["zoneAlerts", "tripStatus", "notices"] as const;

const permission = proxy({ isGranted: false });

export function useHasNotificationAccess(): boolean {
  return useSnapshot(permission).isGranted;
}

export function onNotificationAccessChange(listener: () => void): Unsubscribe {
  return subscribe(permission, listener);
}

/** Reads from the OS whether notifications are permitted, stores the answer and returns it. */
export async function refreshNotificationAccess(): Promise<boolean> {
  permission.isGranted = await getServices().notifications.isPermitted();
  return permission.isGranted;
}

/** Creates the notification channels, or renames them, in the app's language. */
export async function registerNotificationChannels(): Promise<void> {
  const { notifications } = getServices();
  await Promise.all(
    CHANNEL_IDS.map((id) => notifications.registerChannel(id, i18n.t(`alerts.channels.${id}`))),
  );
}

/** Asks for the notification permission, and returns true if it is granted. */
export async function requestNotificationAccess(): Promise<boolean> {
  // Android 13 shows its dialog only once a channel exists.
  await registerNotificationChannels();
  await getServices().notifications.requestPermission();
  return refreshNotificationAccess();
}
