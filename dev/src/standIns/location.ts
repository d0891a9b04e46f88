import { subscribeKey } from "valtio/utils";

import type { Fix, LocationService } from "@/services/location";

import { device } from "../device";
import { standInDialogs } from "./dialogs";

const SYSTEM_SETTINGS = [
  "locationPermission",
  "isLocationPrecise",
  "areLocationServicesOn",
  "notificationPermission",
  "canRegisterPush",
] as const;

function readFix(): Fix | undefined {
  return device.position ? { ...device.position, timestampMs: Date.now() } : undefined;
}

export const standInLocation: LocationService = {
  getPermission: async () => ({
    access: device.locationPermission,
    isPrecise: device.isLocationPrecise,
    areServicesOn: device.areLocationServicesOn,
  }),
  async requestPermission(level) {
    const isFinal = ["denied", "always"].includes(device.locationPermission);
    if (!isFinal) device.locationPermission = level;
  },
  openServicesSettings: standInDialogs.openSystemSettings,
  onSettingsChange(listener) {
    const subscriptions = SYSTEM_SETTINGS.map((key) => subscribeKey(device, key, listener));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
  getCachedFix: async () => readFix(),
  watchFixes(intervalMs, listener) {
    function emitFix(): void {
      const fix = readFix();
      if (fix) listener(fix);
    }

    emitFix();
    const timer = setInterval(emitFix, intervalMs);
    const unsubscribe = subscribeKey(device, "position", emitFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },

  // The preview is never suspended, so the watch delivers every fix and no background task runs.
  defineTasks: () => undefined,
  startGeofencing: () => Promise.resolve(),
  stopGeofencing: () => Promise.resolve(),
  startProximityUpdates: () => Promise.resolve(),
  stopProximityUpdates: () => Promise.resolve(),
  startTripUpdates: () => Promise.resolve(),
  stopTripUpdates: () => Promise.resolve(),
};
