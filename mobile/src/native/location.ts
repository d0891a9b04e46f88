import { SECOND_MS } from "@glannau/core/time/durations";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { AppState, Linking, Platform } from "react-native";

import { logFailure, runInBackground } from "@/logging/logFailure";
import type {
  LocationPermission,
  LocationService,
  LocationTaskHandlers,
} from "@/services/location";
import { lightTheme } from "@/ui/themeColors";

import { createFixSampler, toFix } from "./fixes";

const GEOFENCE_TASK = "zone-geofences";
const PROXIMITY_TASK = "zone-proximity";
const TRIP_TASK = "trip";
const BACKGROUND_INTERVAL_MS = 5 * SECOND_MS;

const BACKGROUND_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: BACKGROUND_INTERVAL_MS,
  distanceInterval: 0,
  activityType: Location.ActivityType.OtherNavigation,
  // The native default is true, although the documented default is false.
  pausesUpdatesAutomatically: false,
};

interface GeofenceTaskData {
  eventType: Location.GeofencingEventType;
  region: Required<Location.LocationRegion>;
}

async function getAccess(status: Location.PermissionStatus): Promise<LocationPermission["access"]> {
  if (status === Location.PermissionStatus.UNDETERMINED) return "undetermined";
  if (status === Location.PermissionStatus.DENIED) return "denied";
  return (await Location.getBackgroundPermissionsAsync()).granted ? "always" : "whileUsing";
}

function defineTasks({ onFixes, onGeofenceEvent }: LocationTaskHandlers): void {
  const sampleFixes = createFixSampler(BACKGROUND_INTERVAL_MS);
  for (const taskName of [PROXIMITY_TASK, TRIP_TASK]) {
    TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
      taskName,
      async ({ data, error }) => {
        if (error) return logFailure(`receive a fix in the task "${taskName}"`, error);
        await onFixes(sampleFixes(data.locations));
      },
    );
  }

  TaskManager.defineTask<GeofenceTaskData>(GEOFENCE_TASK, async ({ data, error }) => {
    if (error) return logFailure("receive a geofence event", error);
    const type = data.eventType === Location.GeofencingEventType.Enter ? "enter" : "exit";
    await onGeofenceEvent({ regionId: data.region.identifier, type });
  });
}

/** expo-location's own stop functions throw for an unregistered task, or a revoked permission. */
async function stopTask(taskName: string): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(taskName)) {
    await TaskManager.unregisterTaskAsync(taskName);
  }
}

export const nativeLocation: LocationService = {
  async getPermission() {
    const { status, ios, android } = await Location.getForegroundPermissionsAsync();
    return {
      access: await getAccess(status),
      isPrecise: ios?.accuracy !== "reduced" && android?.accuracy !== "coarse",
      areServicesOn: await Location.hasServicesEnabledAsync(),
    };
  },
  async requestPermission(level) {
    if (level === "always") await Location.requestBackgroundPermissionsAsync();
    else await Location.requestForegroundPermissionsAsync();
  },
  openServicesSettings: () =>
    Platform.OS === "android"
      ? Linking.sendIntent("android.settings.LOCATION_SOURCE_SETTINGS")
      : Linking.openSettings(),
  onSettingsChange(listener) {
    // Only Android's quick settings can switch location without the app leaving the foreground.
    const subscription =
      Platform.OS === "android" ? AppState.addEventListener("focus", listener) : undefined;
    return () => subscription?.remove();
  },
  async getCachedFix(maxAgeMs) {
    const location = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return location ? toFix(location) : undefined;
  },
  watchFixes(intervalMs, listener) {
    const sampleFixes = createFixSampler(intervalMs);
    const subscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: intervalMs,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      (location) => sampleFixes([location]).forEach((fix) => listener(fix)),
      (reason) => logFailure("watch the position", reason),
    ).catch((error: unknown) => logFailure("start the position watch", error));

    return () => {
      const removal = subscription.then((watch) => watch?.remove());
      runInBackground("stop the position watch", removal);
    };
  },
  defineTasks,
  startGeofencing: (regions) =>
    Location.startGeofencingAsync(
      GEOFENCE_TASK,
      regions.map(({ id, center, radiusM }) => ({
        identifier: id,
        latitude: center.lat,
        longitude: center.lon,
        radius: radiusM,
      })),
    ),
  stopGeofencing: () => stopTask(GEOFENCE_TASK),
  // Android throws if a foreground service is requested from the background.
  startProximityUpdates: () =>
    Location.startLocationUpdatesAsync(PROXIMITY_TASK, BACKGROUND_OPTIONS),
  stopProximityUpdates: () => stopTask(PROXIMITY_TASK),
  startTripUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(TRIP_TASK, {
      ...BACKGROUND_OPTIONS,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        notificationColor: lightTheme.colors.primary,
      },
    }),
  stopTripUpdates: () => stopTask(TRIP_TASK),
};
