import { SECOND_MS } from "@glannau/core/time/durations";

import { i18n } from "@/i18n/i18n";
import { getServices } from "@/services/services";

import { getRemainingMs, getTripPath, MAX_TRIP_HOURS, type Trip } from "./trip";

const GPS_LOST_DELAY_MS = 90 * SECOND_MS;

type TripEvent = "gpsLost" | "expired";

let gpsLostDueAtMs = 0;

function scheduleNotification(event: TripEvent, path: string, delayMs: number): Promise<void> {
  return getServices().notifications.schedule(
    {
      id: `trip-${event}`,
      channelId: "tripStatus",
      title: i18n.t(`trips.notifications.${event}.title`),
      body: i18n.t(`trips.notifications.${event}.body`, { hours: MAX_TRIP_HOURS }),
      path,
    },
    delayMs,
  );
}

/**
 * No code runs on a locked phone without fixes, so each fix postpones this notification instead.
 * The OS shows it when the fixes stop, even if it has killed the app.
 */
export async function postponeGpsLostNotification(trip: Trip): Promise<void> {
  const mayBeShowing = Date.now() >= gpsLostDueAtMs;
  if (mayBeShowing) await cancelTripNotification("gpsLost");
  gpsLostDueAtMs = Date.now() + GPS_LOST_DELAY_MS;
  await scheduleNotification("gpsLost", getTripPath(trip), GPS_LOST_DELAY_MS);
}

export function scheduleExpiryNotification(trip: Trip): Promise<void> {
  return scheduleNotification("expired", "/trip", getRemainingMs(trip, new Date()));
}

export function cancelTripNotification(event: TripEvent): Promise<void> {
  return getServices().notifications.cancel(`trip-${event}`);
}
