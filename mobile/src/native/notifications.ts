import { SECOND_MS } from "@glannau/core/time/durations";
import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { runInBackground } from "@/logging/logFailure";
import type { LocalNotification, NotificationService } from "@/services/notifications";

/** Alternating pauses and pulses, long enough to be felt through a buoyancy aid. */
const URGENT_VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  async handleNotification() {
    const haptic = Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
    runInBackground("play the notification haptic", haptic);
    return {
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    };
  },
});

function isChannelUrgent(channelId: LocalNotification["channelId"]): boolean {
  return channelId !== "notices";
}

async function isPermitted(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

async function scheduleNotification(
  { id, channelId, title, body, path }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  const interruptionLevel = isChannelUrgent(channelId) ? "timeSensitive" : "active";
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { path }, sound: true, interruptionLevel },
    trigger,
  });
}

export const nativeNotifications: NotificationService = {
  isPermitted,
  async requestPermission() {
    await Notifications.requestPermissionsAsync();
  },
  async registerChannel(channelId, name) {
    if (Platform.OS !== "android") return;
    const { HIGH, DEFAULT } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(
      channelId,
      isChannelUrgent(channelId)
        ? {
            name,
            importance: HIGH,
            enableVibrate: true,
            vibrationPattern: URGENT_VIBRATION_PATTERN_MS,
          }
        : { name, importance: DEFAULT },
    );
  },
  async show(notification) {
    // Android resolves a request that it is not permitted to show.
    if (!(await isPermitted())) return false;
    await scheduleNotification(notification, { channelId: notification.channelId });
    return true;
  },
  async schedule(notification, delayMs) {
    if (!(await isPermitted())) return;
    await scheduleNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: Math.max(1, Math.round(delayMs / SECOND_MS)),
      channelId: notification.channelId,
    });
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  onOpen(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      // Otherwise the next subscription would open the same notification again.
      Notifications.clearLastNotificationResponse();
      const path = notification.request.content.data?.path;
      if (typeof path === "string") listener(path);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
