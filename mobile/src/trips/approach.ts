import type { Zone } from "@glannau/core/content/zone";
import { getDestination } from "@glannau/core/geo/distance";
import { getPolygonIndex, type SegmentMatch } from "@glannau/core/geo/polygonIndex";
import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";
import { isInSeason } from "@glannau/core/time/season";

import { type AlertContext, findCurrentZones, isZoneAlertable } from "@/alerts/alertRules";
import { findZoneIdsWithinExitDistance } from "@/alerts/visits";
import type { Fix } from "@/services/location";

import { getMotion, type Motion } from "./velocity";

const LOOKAHEAD_DISTANCE_M = 3000;
/** One minute, plus the 5 s until the next fix. */
const WARNING_LEAD_SECONDS = 65;

/** The notifications raised so far on one trip. */
export interface TripHistory {
  /** The zones that have had an approach warning. */
  warnedZoneIds: string[];
  /** The zones whose entry has been notified. */
  enteredZoneIds: string[];
}

interface TripWarnings {
  /** Zones that the present course enters within the warning lead, nearest first. */
  ahead: Zone[];
  /** Zones that contain the fix, and whose entry has not been notified on this trip. */
  inside: Zone[];
}

/** Returns the zones in season on `date` that the present course enters within 3 km, nearest first. */
export function findZonesAhead(
  zones: readonly Zone[],
  motion: Motion,
  date: LocalDate,
): SegmentMatch<Zone>[] {
  if (motion.courseDeg === undefined) return [];
  return getPolygonIndex(zones)
    .findAlongSegment(motion, getDestination(motion, LOOKAHEAD_DISTANCE_M, motion.courseDeg))
    .filter(({ item, entryDistanceM }) => entryDistanceM > 0 && isInSeason(item, date));
}

/**
 * Returns the zones to warn about at the last of `recentFixes`. Only `history` suppresses a warning,
 * so an alert from before the trip has no effect.
 */
export function decideTripWarnings(
  recentFixes: readonly Fix[],
  { warnedZoneIds, enteredZoneIds }: TripHistory,
  context: AlertContext,
): TripWarnings {
  const motion = getMotion(recentFixes);
  if (motion === undefined) return { ahead: [], inside: [] };

  const date = getLondonDate(context.now);
  // GPS noise at the boundary of an entered zone is not a new approach.
  const isVisitInProgress = ({ id }: Zone): boolean =>
    enteredZoneIds.includes(id) &&
    findZoneIdsWithinExitDistance(context.zones, motion).includes(id);

  return {
    ahead: findZonesAhead(context.zones, motion, date)
      .filter(({ entryDistanceM }) => entryDistanceM <= motion.speedMps * WARNING_LEAD_SECONDS)
      .map(({ item }) => item)
      .filter(
        (zone) =>
          !warnedZoneIds.includes(zone.id) &&
          !isVisitInProgress(zone) &&
          isZoneAlertable(zone, context),
      ),
    inside: findCurrentZones(context.zones, motion, date).filter(
      (zone) => !enteredZoneIds.includes(zone.id) && isZoneAlertable(zone, context),
    ),
  };
}

function addZoneIds(zoneIds: readonly string[], zones: readonly Zone[]): string[] {
  return [...new Set([...zoneIds, ...zones.map(({ id }) => id)])];
}

/** Returns `history` with the notified zones in `ahead` and `inside` added. */
export function recordTripWarnings(
  history: TripHistory,
  { ahead = [], inside = [] }: Partial<TripWarnings>,
): TripHistory {
  return {
    warnedZoneIds: addZoneIds(history.warnedZoneIds, ahead),
    enteredZoneIds: addZoneIds(history.enteredZoneIds, inside),
  };
}
