import type { Zone } from "@glannau/core/content/zone";
import { useSnapshot } from "valtio";
import { z } from "zod";

import { getAlertContext } from "@/alerts/alertContext";
import { requestNotificationAccess } from "@/alerts/notificationAccess";
import { getVisits } from "@/alerts/visitStore";
import { notifyZones } from "@/alerts/zoneNotification";
import { i18n } from "@/i18n/i18n";
import {
  getLocationPermission,
  isLocationAvailable,
  requestLocationAccess,
} from "@/location/locationStore";
import { getServices } from "@/services/services";
import { createPersistentStore } from "@/storage/persistentStore";
import { createSerialQueue } from "@/storage/serialQueue";

import { decideTripWarnings, recordTripWarnings } from "./approach";
import { getRemainingMs, type Trip, tripSchema } from "./trip";
import {
  cancelTripNotification,
  postponeGpsLostNotification,
  scheduleExpiryNotification,
} from "./tripNotifications";

const store = createPersistentStore(
  "trip",
  z.object({
    trip: tripSchema.nullable().default(null),
    warnedZoneIds: z.array(z.string()).default([]),
    enteredZoneIds: z.array(z.string()).default([]),
  }),
);
const enqueueTask = createSerialQueue();

function startTripUpdates(): Promise<void> {
  return getServices().location.startTripUpdates({
    title: i18n.t("trips.notifications.ongoing.title"),
    body: i18n.t("trips.notifications.ongoing.body"),
  });
}

async function stopTrip(): Promise<void> {
  await getServices().location.stopTripUpdates();
  await cancelTripNotification("gpsLost");
  await store.reset();
}

/** Leaves the expiry notification scheduled, because that is what tells the user. */
async function stopTripIfExpired(): Promise<void> {
  const { trip } = store.state;
  if (trip && getRemainingMs(trip, new Date()) <= 0) await stopTrip();
}

export const loadTrip = store.load;

export function useTrip(): Trip | null {
  return useSnapshot(store.state).trip;
}

/**
 * Asks for the permissions that a trip needs and starts one, replacing any that is running.
 * Resolves to false if precise location is unavailable.
 */
export async function startTrip({ routeId }: Pick<Trip, "routeId"> = {}): Promise<boolean> {
  const permission = await requestLocationAccess("whileUsing");
  if (!isLocationAvailable(permission) || !permission.isPrecise) return false;
  await requestNotificationAccess();

  await enqueueTask(async () => {
    const trip = { startedAtMs: Date.now(), routeId };
    await startTripUpdates();
    await Promise.all([
      store.update({ trip, warnedZoneIds: [], enteredZoneIds: [] }),
      scheduleExpiryNotification(trip),
      postponeGpsLostNotification(trip),
    ]);
  });
  return true;
}

export function endTrip(): Promise<void> {
  return enqueueTask(async () => {
    await stopTrip();
    await cancelTripNotification("expired");
  });
}

export function endExpiredTrip(): Promise<void> {
  return enqueueTask(stopTripIfExpired);
}

/** Makes the OS's updates and notifications match the stored trip and the language. Foreground only. */
export function restoreTrip(): Promise<void> {
  return enqueueTask(async () => {
    await stopTripIfExpired();
    const { trip } = store.state;
    if (trip === null) return getServices().location.stopTripUpdates();

    if (isLocationAvailable(getLocationPermission())) await startTripUpdates();
    await scheduleExpiryNotification(trip);
  });
}

/** Raises a running trip's warnings at the last usable fix, whose entry alert covered `announcedZones`. */
export function raiseTripWarnings(announcedZones: Zone[]): Promise<void> {
  return enqueueTask(async () => {
    const { trip } = store.state;
    if (trip === null) return;

    const history = recordTripWarnings(store.state, { inside: announcedZones });
    const dueZones = decideTripWarnings(getVisits().recentFixes, history, getAlertContext());
    const inside = await notifyZones(dueZones.inside, "inside");
    const ahead = await notifyZones(dueZones.ahead, "ahead");
    const hasNotified = announcedZones.length + inside.length + ahead.length > 0;
    await Promise.all([
      hasNotified && store.update(recordTripWarnings(history, { ahead, inside })),
      postponeGpsLostNotification(trip),
    ]);
  });
}
