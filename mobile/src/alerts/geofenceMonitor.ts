import { MINUTE_MS } from "@glannau/core/time/durations";
import { z } from "zod";

import { getLatestFix, getLocationPermission } from "@/location/locationStore";
import type { Fix, GeofenceEvent } from "@/services/location";
import { getServices } from "@/services/services";
import { createPersistentStore } from "@/storage/persistentStore";
import { createSerialQueue } from "@/storage/serialQueue";

import { getAlertContext } from "./alertContext";
import { isFixRecent } from "./fixQuality";
import {
  chooseOrigin,
  doesEventNeedFix,
  isEnterEventReplayed,
  isPlanOutdated,
  planGeofences,
} from "./geofencePlan";
import { decideProximityUpdates } from "./proximity";
import { fixSchema } from "./visitStore";

/** A registration or a process start replays up to 20 events at once. */
const EVENT_COALESCING_MS = MINUTE_MS;

const regionSchema = z.object({
  id: z.string(),
  center: fixSchema.pick({ lat: true, lon: true }),
  radiusM: z.number(),
});

const store = createPersistentStore(
  "geofences",
  z.object({
    regions: z.array(regionSchema).default([]),
    /** Null while the proximity updates are stopped. */
    proximityStartedAtMs: z.number().nullable().default(null),
    lastMovementFix: fixSchema.nullable().default(null),
  }),
);
const enqueueTask = createSerialQueue();

function canMonitor(): boolean {
  const { access, isPrecise } = getLocationPermission();
  return access === "always" && isPrecise && getAlertContext().alertsEnabled;
}

async function stopMonitoring(): Promise<void> {
  const { location } = getServices();
  await Promise.all([location.stopGeofencing(), location.stopProximityUpdates()]);
  await store.reset();
}

async function applyPlan({ isForced }: { isForced: boolean }): Promise<void> {
  if (!canMonitor()) return stopMonitoring();
  const origin = chooseOrigin(store.state.regions, getLatestFix());
  if (origin === undefined) return;

  const regions = planGeofences(origin, getAlertContext());
  if (!isForced && JSON.stringify(regions) === JSON.stringify(store.state.regions)) return;
  await getServices().location.startGeofencing(regions);
  await store.update({ regions });
}

async function resetLastMovement(): Promise<void> {
  if (store.state.lastMovementFix) await store.update({ lastMovementFix: null });
}

async function updateProximity(fix: Fix): Promise<void> {
  const { proximityStartedAtMs, lastMovementFix } = store.state;
  // A fix cached before the geofence event does not show where the event happened.
  if (proximityStartedAtMs === null || fix.timestampMs < proximityStartedAtMs) return;

  const decision = decideProximityUpdates(
    { startedAtMs: proximityStartedAtMs, lastMovementFix },
    fix,
    getAlertContext(),
  );
  if (decision.shouldStop) {
    // From here on only a geofence wakes the app, so the plan must fit this position.
    await applyPlan({ isForced: false });
    await getServices().location.stopProximityUpdates();
  }
  await store.update({
    lastMovementFix: decision.lastMovementFix,
    proximityStartedAtMs: decision.shouldStop ? null : proximityStartedAtMs,
  });
}

export const loadGeofences = store.load;

export function clearGeofences(): Promise<void> {
  return enqueueTask(stopMonitoring);
}

/** Registers the geofences if their plan has changed, or removes them if alerts cannot run. */
export function syncGeofences(): Promise<void> {
  return enqueueTask(() => applyPlan({ isForced: false }));
}

/** Registers even an unchanged plan, because the OS drops geofences without telling the app. */
export function restoreGeofences(): Promise<void> {
  return enqueueTask(async () => {
    // A user who has just opened the app may be about to move, so the replayed events must count.
    await Promise.all([resetLastMovement(), applyPlan({ isForced: true })]);
  });
}

/**
 * Returns true if `event` should start background fixes. Each process start replays an enter event,
 * which would otherwise run the GPS day and night for a stationary user who lives near a zone.
 */
export function shouldHandleEvent(event: GeofenceEvent): boolean {
  const { regions, proximityStartedAtMs, lastMovementFix } = store.state;
  const haveUpdatesStopped = proximityStartedAtMs === null && lastMovementFix !== null;
  return doesEventNeedFix(event) && !(haveUpdatesStopped && isEnterEventReplayed(event, regions));
}

/** Starts the background fixes that follow a geofence event, which itself carries no position. */
export function startProximityTracking(): Promise<void> {
  return enqueueTask(async () => {
    if (!canMonitor()) return stopMonitoring();
    const elapsedMs = Math.abs(Date.now() - (store.state.proximityStartedAtMs ?? 0));
    if (elapsedMs < EVENT_COALESCING_MS) return;

    const proximityStartedAtMs = Date.now();
    await getServices().location.startProximityUpdates();
    await store.update({ proximityStartedAtMs });
  });
}

/** Refreshes the geofences if `fix` has left their refresh region, and stops unneeded background fixes. */
export function updateMonitoring(fix: Fix): Promise<void> {
  return enqueueTask(async () => {
    if (!canMonitor() || !isFixRecent(fix, new Date())) return;
    if (isPlanOutdated(store.state.regions, fix)) {
      await Promise.all([resetLastMovement(), applyPlan({ isForced: false })]);
    }
    await updateProximity(fix);
  });
}
