import type { Zone } from "@glannau/core/content/zone";
import { getDistanceM } from "@glannau/core/geo/distance";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { HOUR_MS, MINUTE_MS } from "@glannau/core/time/durations";

import type { Fix } from "@/services/location";
import { compareZoneAreas } from "@/zones/zoneGeometry";

import {
  type AlertContext,
  isAlertSuppressed,
  isZoneAlertable,
  type LastAlert,
} from "./alertRules";
import { isFixOutOfOrder, isFixUsable } from "./fixQuality";

/** GPS noise at a boundary must not end a visit. */
const EXIT_DISTANCE_M = 50;
const VISIT_TIMEOUT_MS = 6 * HOUR_MS;
/** Beyond either limit, the straight line between two fixes is not the path that was travelled. */
const MAX_SEGMENT_DURATION_MS = MINUTE_MS;
const MAX_SEGMENT_LENGTH_M = 1000;

export interface VisitState {
  /** The last usable fix, after those that led to it in the preceding minute. */
  recentFixes: Fix[];
  /** The zones that the user has been alerted to and has not left since. */
  announcedZoneIds: string[];
}

interface EntryDecision {
  visits: VisitState;
  /** The zones that need an entry alert, smallest first. */
  dueZones: Zone[];
}

function getPrecedingFixes({ recentFixes }: VisitState, fix: Fix): Fix[] {
  const previousFix = recentFixes.at(-1);
  if (previousFix && getDistanceM(previousFix, fix) > MAX_SEGMENT_LENGTH_M) return [];
  return recentFixes.filter(
    ({ timestampMs }) => Math.abs(fix.timestampMs - timestampMs) <= MAX_SEGMENT_DURATION_MS,
  );
}

/** Returns the ids of the zones that `fix` is inside, or too close to for a visit to end. */
export function findZoneIdsWithinExitDistance(zones: readonly Zone[], fix: Fix): string[] {
  return getPolygonIndex(zones)
    .findNearest(fix, { maxDistanceM: Math.max(EXIT_DISTANCE_M, fix.accuracyM) })
    .map(({ item }) => item.id);
}

function getContinuingZoneIds(visits: VisitState, fix: Fix, zones: readonly Zone[]): string[] {
  const previousFix = visits.recentFixes.at(-1);
  if (previousFix === undefined || visits.announcedZoneIds.length === 0) return [];
  if (Math.abs(fix.timestampMs - previousFix.timestampMs) >= VISIT_TIMEOUT_MS) return [];

  return findZoneIdsWithinExitDistance(zones, fix).filter((zoneId) =>
    visits.announcedZoneIds.includes(zoneId),
  );
}

/** Returns the zones that contain `to`, and those that the segment from `from` crosses into. */
function findEnteredZones(zones: readonly Zone[], from: Fix | undefined, to: Fix): Zone[] {
  const zoneIndex = getPolygonIndex(zones);
  const crossedZones = (from ? zoneIndex.findAlongSegment(from, to) : [])
    .filter(({ entryDistanceM }) => entryDistanceM > 0)
    .map(({ item }) => item);
  return [...new Set([...zoneIndex.findContaining(to), ...crossedZones])];
}

/**
 * Advances `visits` to `fix` and finds the zones that `fix`, or the segment from the previous fix,
 * has entered. Returns undefined if `fix` is stale, inaccurate or out of order.
 */
export function decideEntryAlerts(
  visits: VisitState,
  fix: Fix,
  lastAlert: LastAlert,
  context: AlertContext,
): EntryDecision | undefined {
  if (!isFixUsable(fix, context.now)) return undefined;
  if (isFixOutOfOrder(fix, visits.recentFixes.at(-1), context.now)) return undefined;

  const precedingFixes = getPrecedingFixes(visits, fix);
  const announcedZoneIds = getContinuingZoneIds(visits, fix, context.zones);
  const dueZones = findEnteredZones(context.zones, precedingFixes.at(-1), fix)
    .filter(
      (zone) =>
        !announcedZoneIds.includes(zone.id) &&
        !isAlertSuppressed(lastAlert[zone.id], context.now) &&
        isZoneAlertable(zone, context),
    )
    .sort(compareZoneAreas);

  return { visits: { recentFixes: [...precedingFixes, fix], announcedZoneIds }, dueZones };
}

export function markZonesAnnounced(visits: VisitState, zones: readonly Zone[]): VisitState {
  return {
    ...visits,
    announcedZoneIds: [...visits.announcedZoneIds, ...zones.map(({ id }) => id)],
  };
}
