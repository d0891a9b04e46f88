import type { Zone } from "@glannau/core/content/zone";
import { getDestination } from "@glannau/core/geo/distance";
import { getPolygonIndex, type SegmentMatch } from "@glannau/core/geo/polygonIndex";
import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";
import { isInSeason } from "@glannau/core/time/season";

import { type AlertContext, findCurrentZones, isZoneAlertable } from "@/alerts/alertRules";
import type { VisitState } from "@/alerts/visits";

import { getMotion, type Motion } from "./velocity";

const LOOKAHEAD_DISTANCE_M = 3000;
/** One minute, plus the 5 s until the next fix. */
const WARNING_LEAD_SECONDS = 65;

interface TripWarnings {
  /** Zones that the present course enters within the warning lead, nearest first. */
  ahead: Zone[];
  /** Zones entered with no approach warning and no entry alert, as after a sharp turn. */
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

/** Returns the zones to warn about at the last fix of `visits`. It does not depend on `lastAlert`. */
export function decideTripWarnings(
  visits: VisitState,
  warnedZoneIds: readonly string[],
  context: AlertContext,
): TripWarnings {
  const motion = getMotion(visits.recentFixes);
  if (motion === undefined) return { ahead: [], inside: [] };

  const date = getLondonDate(context.now);
  const isWarningDue = (zone: Zone): boolean =>
    !warnedZoneIds.includes(zone.id) &&
    !visits.announcedZoneIds.includes(zone.id) &&
    isZoneAlertable(zone, context);

  return {
    ahead: findZonesAhead(context.zones, motion, date)
      .filter(({ entryDistanceM }) => entryDistanceM <= motion.speedMps * WARNING_LEAD_SECONDS)
      .map(({ item }) => item)
      .filter(isWarningDue),
    inside: findCurrentZones(context.zones, motion, date).filter(isWarningDue),
  };
}
