import { MINUTE_MS, SECOND_MS } from "@glannau/core/time/durations";
import { type Href, router } from "expo-router";

import { onAlertContextChange } from "@/alerts/alertContext";
import { loadDismissedProblems, resetDismissedProblems } from "@/alerts/dismissedProblems";
import {
  clearGeofences,
  loadGeofences,
  restoreGeofences,
  syncGeofences,
} from "@/alerts/geofenceMonitor";
import {
  onNotificationAccessChange,
  refreshNotificationAccess,
  registerNotificationChannels,
} from "@/alerts/notificationAccess";
import { loadVisits, resetVisits } from "@/alerts/visitStore";
import { i18n } from "@/i18n/i18n";
import {
  getLatestFix,
  getLocationPermission,
  isLocationAvailable,
  onLocationPermissionChange,
  refreshLocationPermission,
  setLatestFix,
} from "@/location/locationStore";
import { watchFixes } from "@/location/watchFixes";
import { logFailure, runInBackground } from "@/logging/logFailure";
import { onReconnect } from "@/network/connectionStore";
import {
  loadNotices,
  receiveNotices,
  registerPushChannel,
  resetNotices,
  syncNotices,
} from "@/notices/noticeStore";
import { isAppInBackground, onForeground } from "@/services/appState";
import { getServices } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";
import { endExpiredTrip, endTrip, loadTrip, restoreTrip } from "@/trips/tripStore";

import {
  evaluateCachedPosition,
  evaluatePosition,
  handleGeofenceEvent,
} from "./positionEvaluation";

const FOREGROUND_FIX_INTERVAL_MS = 5 * SECOND_MS;
const PERIODIC_INTERVAL_MS = 15 * MINUTE_MS;

/** Waits for all of `tasks`, so that one failure cannot end a background task under the others. */
async function settleTasks(operation: string, tasks: Promise<unknown>[]): Promise<void> {
  for (const result of await Promise.allSettled(tasks)) {
    if (result.status === "rejected") logFailure(operation, result.reason);
  }
}

function refreshPermissions(): Promise<void> {
  return settleTasks("read a permission", [
    refreshLocationPermission(),
    refreshNotificationAccess(),
  ]);
}

async function restoreLocationTasks(): Promise<void> {
  if (isLocationAvailable(getLocationPermission())) await evaluateCachedPosition();
  await Promise.all([restoreTrip(), restoreGeofences()]);
}

function pollNotices(): void {
  runInBackground("poll the notices", syncNotices());
}

function handleForeground(): void {
  runInBackground("restore the location tasks", refreshPermissions().then(restoreLocationTasks));
  pollNotices();
}

function handleSettingsChange(): void {
  runInBackground("read the system settings", refreshPermissions().then(registerPushChannel));
}

function handleAlertContextChange(): void {
  const fix = getLatestFix();
  if (fix) runInBackground("re-evaluate the position", evaluatePosition(fix));
  runInBackground("sync the geofences", syncGeofences());
}

function handleLanguageChange(): void {
  runInBackground("rename the notification channels", registerNotificationChannels());
  runInBackground("translate the trip notifications", restoreTrip());
}

export async function loadAlertingState(): Promise<void> {
  await Promise.all([
    loadVisits(),
    loadGeofences(),
    loadTrip(),
    loadNotices(),
    loadDismissedProblems(),
    refreshPermissions(),
  ]);
}

/** Ends any trip, removes the geofences and erases every stored position and notice. */
export async function clearAlertingState(): Promise<void> {
  await Promise.all([endTrip(), clearGeofences()]);
  await Promise.all([resetVisits(), resetNotices(), resetDismissedProblems()]);
  setLatestFix(undefined);
}

/** Defines what can run on a headless start. Nothing is decided before `hydrateStores` resolves. */
export function defineAlertingTasks(hydrateStores: () => Promise<void>): void {
  const { location, pushChannel } = getServices();
  location.defineTasks({
    async onFixes(fixes) {
      await hydrateStores();
      await settleTasks("evaluate a background fix", fixes.map(evaluatePosition));
    },
    async onGeofenceEvent(event) {
      await hydrateStores();
      await handleGeofenceEvent(event);
    },
  });
  pushChannel.onMessage(async ({ notices }) => {
    await hydrateStores();
    await receiveNotices(notices);
  });
}

export async function runPeriodicAlerting(): Promise<void> {
  await refreshPermissions();
  await settleTasks("run periodic alerting", [endExpiredTrip(), syncGeofences(), syncNotices()]);
}

/** Starts what runs while the screens are mounted. */
export function startAlerting(): Unsubscribe[] {
  const { location, notifications } = getServices();
  runInBackground("create the notification channels", registerNotificationChannels());
  if (!isAppInBackground()) handleForeground();
  i18n.on("languageChanged", handleLanguageChange);
  const timer = setInterval(
    () => runInBackground("run periodic alerting", runPeriodicAlerting()),
    PERIODIC_INTERVAL_MS,
  );

  return [
    watchFixes(FOREGROUND_FIX_INTERVAL_MS, (fix) =>
      runInBackground("evaluate a foreground fix", evaluatePosition(fix)),
    ),
    onForeground(handleForeground),
    onLocationPermissionChange(() =>
      runInBackground("apply the location permission", restoreLocationTasks()),
    ),
    location.onSettingsChange(handleSettingsChange),
    ...onAlertContextChange(handleAlertContextChange),
    onNotificationAccessChange(pollNotices),
    onReconnect(pollNotices),
    notifications.onOpen((path) => router.navigate(path as Href)),
    () => i18n.off("languageChanged", handleLanguageChange),
    () => clearInterval(timer),
  ];
}
