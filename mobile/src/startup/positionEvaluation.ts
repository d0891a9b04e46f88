import { MINUTE_MS } from "@glannau/core/time/durations";

import { raiseEntryAlerts } from "@/alerts/entryAlerts";
import { isFixOutOfOrder } from "@/alerts/fixQuality";
import {
  shouldHandleEvent,
  startProximityTracking,
  updateMonitoring,
} from "@/alerts/geofenceMonitor";
import { getLatestFix, setLatestFix } from "@/location/locationStore";
import { logFailure } from "@/logging/logFailure";
import type { Fix, GeofenceEvent } from "@/services/location";
import { getServices } from "@/services/services";
import { createSerialQueue } from "@/storage/serialQueue";
import { endExpiredTrip, raiseTripWarnings } from "@/trips/tripStore";

/** Too old for an alert, but good enough to centre the map until a new fix arrives. */
const MAX_CACHED_FIX_AGE_MS = 30 * MINUTE_MS;

const enqueueTask = createSerialQueue();

/**
 * Handles a fix from any source, one at a time. It makes no network request, because Android ends
 * a background location job after 15 s.
 */
export function evaluatePosition(fix: Fix): Promise<void> {
  if (!isFixOutOfOrder(fix, getLatestFix(), new Date())) setLatestFix(fix);
  return enqueueTask(async () => {
    const announcedZones = await raiseEntryAlerts(fix);
    await endExpiredTrip();
    if (announcedZones) await raiseTripWarnings(announcedZones);
    await updateMonitoring(fix);
  });
}

export async function evaluateCachedPosition(): Promise<void> {
  try {
    const fix = await getServices().location.getCachedFix(MAX_CACHED_FIX_AGE_MS);
    if (fix) await evaluatePosition(fix);
  } catch (error) {
    logFailure("evaluate the cached fix", error);
  }
}

export async function handleGeofenceEvent(event: GeofenceEvent): Promise<void> {
  if (!shouldHandleEvent(event)) return;
  // Android may not deliver a new fix for minutes, and the cached one often caused the event.
  await evaluateCachedPosition();
  await startProximityTracking();
}
