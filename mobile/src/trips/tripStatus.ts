import type { Zone } from "@glannau/core/content/zone";
import type { SegmentMatch } from "@glannau/core/geo/polygonIndex";
import { MINUTE_MS, SECOND_MS } from "@glannau/core/time/durations";
import { getLondonDate } from "@glannau/core/time/londonTime";

import { findCurrentZones } from "@/alerts/alertRules";
import type { Fix } from "@/services/location";

import { findZonesAhead } from "./approach";
import type { Trip } from "./trip";
import { getMotion, type Motion } from "./velocity";

/** Four missed fixes. */
const GPS_TIMEOUT_MS = 20 * SECOND_MS;

export type TripStatus =
  | { signal: "waiting" | "lost"; motion: Motion | undefined }
  | {
      signal: "good";
      motion: Motion;
      currentZone: Zone | undefined;
      nextZone: SegmentMatch<Zone> | undefined;
    };

/** Returns what the trip screen shows at `now`. Without a signal, `motion` is the last one known. */
export function getTripStatus(
  trip: Trip,
  recentFixes: readonly Fix[],
  zones: readonly Zone[],
  now: Date,
): TripStatus {
  const motion = getMotion(recentFixes);
  if (motion === undefined || now.getTime() - motion.timestampMs > GPS_TIMEOUT_MS) {
    const hasJustStarted = now.getTime() - trip.startedAtMs <= GPS_TIMEOUT_MS;
    return { signal: hasJustStarted ? "waiting" : "lost", motion };
  }

  const date = getLondonDate(now);
  return {
    signal: "good",
    motion,
    currentZone: findCurrentZones(zones, motion, date).at(0),
    nextZone: findZonesAhead(zones, motion, date).at(0),
  };
}

/** Returns `durationMs` as hours and minutes, such as "1:12". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, "0")}`;
}
