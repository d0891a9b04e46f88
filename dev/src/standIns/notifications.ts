import type { LocalNotification, NotificationService } from "@/services/notifications";

import { device } from "../device";

const openListeners = new Set<(path: string) => void>();
const timersById = new Map<string, ReturnType<typeof setTimeout>>();

function showNotification({ title, body, path }: LocalNotification): boolean {
  if (device.notificationPermission !== "granted") return false;
  device.notifications.push({ title, body, path });
  return true;
}

/** Appends to `device.notifications`, which is a log: nothing shown is replaced or removed. */
export const standInNotifications: NotificationService = {
  isPermitted: async () => device.notificationPermission === "granted",
  async requestPermission() {
    if (device.notificationPermission === "undetermined") device.notificationPermission = "granted";
  },
  registerChannel: () => Promise.resolve(),
  show: async (notification) => showNotification(notification),
  async schedule(notification, delayMs) {
    clearTimeout(timersById.get(notification.id));
    const timer = setTimeout(() => showNotification(notification), delayMs);
    timersById.set(notification.id, timer);
  },
  cancel: async (id) => clearTimeout(timersById.get(id)),
  onOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};

export function openNotification(path: string): void {
  openListeners.forEach((listener) => listener(path));
}
