import { getDistanceM } from "@glannau/core/geo/distance";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { MINUTE_MS } from "@glannau/core/time/durations";

import type { Fix } from "@/services/location";

import type { AlertContext } from "./alertRules";
import { isZoneMonitored } from "./geofencePlan";

const PROXIMITY_DISTANCE_M = 1500;
const STATIONARY_RADIUS_M = 50;
const STATIONARY_TIMEOUT_MS = 10 * MINUTE_MS;

interface ProximityDecision {
  /** The fix at which the user last moved. */
  lastMovementFix: Fix;
  shouldStop: boolean;
}

/** Decides whether background fixes should stop: far from every zone, or after 10 stationary minutes. */
export function decideProximityUpdates(
  previousMovementFix: Fix | null,
  fix: Fix,
  context: AlertContext,
): ProximityDecision {
  const isStationary =
    previousMovementFix !== null &&
    getDistanceM(previousMovementFix, fix) <= Math.max(STATIONARY_RADIUS_M, fix.accuracyM);
  const lastMovementFix = isStationary ? previousMovementFix : fix;
  const stationaryMs = Math.abs(fix.timestampMs - lastMovementFix.timestampMs);
  const isNearZone = getPolygonIndex(context.zones)
    .findNearest(fix, { maxDistanceM: PROXIMITY_DISTANCE_M + fix.accuracyM })
    .some(({ item }) => isZoneMonitored(item, context));

  return { lastMovementFix, shouldStop: !isNearZone || stationaryMs >= STATIONARY_TIMEOUT_MS };
}
