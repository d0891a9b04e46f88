import { getDistanceM } from "@glannau/core/geo/distance";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { MINUTE_MS } from "@glannau/core/time/durations";

import type { Fix } from "@/services/location";

import type { AlertContext } from "./alertRules";
import { MAX_FIX_ACCURACY_M } from "./fixQuality";
import { isZoneMonitored } from "./geofencePlan";

const PROXIMITY_DISTANCE_M = 1500;
const MIN_MOVEMENT_M = 50;
const STATIONARY_TIMEOUT_MS = 10 * MINUTE_MS;
/** Until the GPS has acquired satellites, fixes come from the network and can hide a 500 m move. */
const ACQUISITION_TIMEOUT_MS = 2 * MINUTE_MS;

interface ProximityState {
  startedAtMs: number;
  /** The fix at which the user last moved. It can be older than `startedAtMs`. */
  lastMovementFix: Fix | null;
}

interface ProximityDecision {
  lastMovementFix: Fix;
  shouldStop: boolean;
}

/** Allows for the error of both fixes, because indoor noise would otherwise keep the GPS on. */
function hasMoved(from: Fix, to: Fix): boolean {
  const errorM = Math.min(from.accuracyM, MAX_FIX_ACCURACY_M) + to.accuracyM;
  return getDistanceM(from, to) > MIN_MOVEMENT_M + errorM;
}

function isNearMonitoredZone(fix: Fix, context: AlertContext): boolean {
  return getPolygonIndex(context.zones)
    .findNearest(fix, { maxDistanceM: PROXIMITY_DISTANCE_M + fix.accuracyM })
    .some(({ item }) => isZoneMonitored(item, context));
}

/** Decides whether background fixes should stop: far from every zone, or after 10 stationary minutes. */
export function decideProximityUpdates(
  state: ProximityState,
  fix: Fix,
  context: AlertContext,
): ProximityDecision {
  const lastMovementFix =
    state.lastMovementFix && !hasMoved(state.lastMovementFix, fix) ? state.lastMovementFix : fix;
  const isAcquiring =
    fix.accuracyM > MAX_FIX_ACCURACY_M &&
    fix.timestampMs - state.startedAtMs < ACQUISITION_TIMEOUT_MS;
  const stationaryMs = Math.abs(fix.timestampMs - lastMovementFix.timestampMs);
  const isStationary = !isAcquiring && stationaryMs >= STATIONARY_TIMEOUT_MS;

  return { lastMovementFix, shouldStop: isStationary || !isNearMonitoredZone(fix, context) };
}
