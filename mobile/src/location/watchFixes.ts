import { isAppInBackground, onForeground } from "@/services/appState";
import type { Fix } from "@/services/location";
import { getServices } from "@/services/services";
import type { Unsubscribe } from "@/services/subscription";

import {
  getLocationPermission,
  isLocationAvailable,
  onLocationPermissionChange,
} from "./locationStore";

/** Delivers foreground fixes about every `intervalMs`, whenever the permission allows it. */
export function watchFixes(intervalMs: number, listener: (fix: Fix) => void): Unsubscribe {
  let stopWatch: Unsubscribe | undefined;

  function restartWatch(): void {
    stopWatch?.();
    const canWatch = isLocationAvailable(getLocationPermission()) && !isAppInBackground();
    stopWatch = canWatch ? getServices().location.watchFixes(intervalMs, listener) : undefined;
  }

  restartWatch();
  // iOS ends a watch after an error, so each return to the foreground starts a new one.
  const subscriptions = [onForeground(restartWatch), onLocationPermissionChange(restartWatch)];
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopWatch?.();
  };
}
