import type { LatLon } from "@glannau/core/geo/geometry";

import type { Unsubscribe } from "./subscription";

export interface Fix extends LatLon {
  accuracyM: number;
  /** When the position was measured, in epoch milliseconds. */
  timestampMs: number;
  speedMps?: number;
  /** The direction of travel, clockwise from true north. */
  courseDeg?: number;
}

export type LocationAccessLevel = "whileUsing" | "always";

export interface LocationPermission {
  access: "undetermined" | "denied" | LocationAccessLevel;
  /** False if the user allows only an approximate location. */
  isPrecise: boolean;
  /** False if location is switched off for the whole phone. */
  areServicesOn: boolean;
}

export interface GeofenceRegion {
  id: string;
  center: LatLon;
  radiusM: number;
}

export interface GeofenceEvent {
  regionId: string;
  type: "enter" | "exit";
}

export interface LocationTaskHandlers {
  /** Receives the fixes of the proximity and trip updates, oldest first. */
  onFixes(fixes: Fix[]): Promise<void>;
  /** Also called once for every region after each registration and each process start. */
  onGeofenceEvent(event: GeofenceEvent): Promise<void>;
}

/** Each `start` method replaces what it started before, and each `stop` method is safe to repeat. */
export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system dialog, if the OS still allows one. `always` requires `whileUsing` first. */
  requestPermission(level: LocationAccessLevel): Promise<void>;
  /** Opens the system settings as near to the phone-wide location switch as the OS allows. */
  openServicesSettings(): Promise<void>;
  /** Calls `listener` when system settings may have changed while the app stayed in the foreground. */
  onSettingsChange(listener: () => void): Unsubscribe;
  /** Returns the fix that the OS has cached, if it is at most `maxAgeMs` old. */
  getCachedFix(maxAgeMs: number): Promise<Fix | undefined>;
  /** Delivers a fix about every `intervalMs`, in the foreground only. */
  watchFixes(intervalMs: number, listener: (fix: Fix) => void): Unsubscribe;
  /** Call it at start-up, because a headless start renders no screen. */
  defineTasks(handlers: LocationTaskHandlers): void;
  startGeofencing(regions: readonly GeofenceRegion[]): Promise<void>;
  stopGeofencing(): Promise<void>;
  /** Background fixes near a zone. Requires `always`, and can be started from the background. */
  startProximityUpdates(): Promise<void>;
  stopProximityUpdates(): Promise<void>;
  /** Continuous fixes, also with the screen locked. Must be started in the foreground. */
  startTripUpdates(ongoingNotification: { title: string; body: string }): Promise<void>;
  stopTripUpdates(): Promise<void>;
}
