import type { Unsubscribe } from "./subscription";

type NotificationChannelId = "zoneAlerts" | "tripStatus" | "notices";

export interface LocalNotification {
  /** A notification replaces an earlier one, shown or scheduled, that has the same id. */
  id: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface NotificationService {
  isPermitted(): Promise<boolean>;
  /** Shows the system dialog, if the OS still allows one. Android requires a channel first. */
  requestPermission(): Promise<void>;
  /** Creates or renames the channel that Android lists in its settings. */
  registerChannel(channelId: NotificationChannelId, name: string): Promise<void>;
  /** Resolves to false, and shows nothing, if notifications are not permitted. */
  show(notification: LocalNotification): Promise<boolean>;
  /** Has the OS show `notification` after `delayMs`, even if the app is no longer running. */
  schedule(notification: LocalNotification, delayMs: number): Promise<void>;
  /** Removes the notification with `id`, whether it is scheduled or shown. */
  cancel(id: string): Promise<void>;
  /** Calls `listener` with the path of each tapped notification, including one that launched the app. */
  onOpen(listener: (path: string) => void): Unsubscribe;
}
