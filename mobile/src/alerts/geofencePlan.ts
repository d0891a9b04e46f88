import type { Zone } from "@glannau/core/content/zone";
import { getBoundsCenter, getGeometryBounds } from "@glannau/core/geo/bounds";
import {
  getMetresPerLonDegree,
  getPolygonParts,
  METRES_PER_LAT_DEGREE,
} from "@glannau/core/geo/coordinates";
import { getDistanceM } from "@glannau/core/geo/distance";
import type { LatLon, PolygonGeometry } from "@glannau/core/geo/geometry";
import { createPolygonIndex, type NearestMatch } from "@glannau/core/geo/polygonIndex";
import { DAY_MS } from "@glannau/core/time/durations";

import type { Fix, GeofenceEvent, GeofenceRegion } from "@/services/location";

import { type AlertContext, isZoneAlertable } from "./alertRules";

const REFRESH_REGION_ID = "refresh";
/** iOS monitors 20 regions, and one of them is the refresh region. */
const MAX_ZONE_REGION_COUNT = 19;
/** Geofence events arrive minutes late, so a circle starts this far outside its zone. */
const ZONE_MARGIN_M = 1000;
const MAX_RADIUS_M = 10_000;
const MIN_REFRESH_RADIUS_M = 500;
const MAX_REFRESH_RADIUS_M = 5000;
/** Each registration replays events, so an origin that followed GPS noise would loop for ever. */
const MIN_ORIGIN_SHIFT_M = 250;
/** The app may not run on the day that a season starts. */
const SEASON_LOOKAHEAD_MS = 7 * DAY_MS;

/** Returns true if `zone` can alert now or in a week's time. */
export function isZoneMonitored(zone: Zone, context: AlertContext): boolean {
  const nextWeek = new Date(context.now.getTime() + SEASON_LOOKAHEAD_MS);
  return isZoneAlertable(zone, context) || isZoneAlertable(zone, { ...context, now: nextWeek });
}

function getEnclosingRadiusM(polygon: PolygonGeometry, center: LatLon): number {
  const metresPerLonDegree = getMetresPerLonDegree(center.lat);
  return getPolygonParts(polygon)
    .flatMap(([outerRing]) => outerRing)
    .reduce((radiusM, [lon, lat]) => {
      const eastM = (lon - center.lon) * metresPerLonDegree;
      const northM = (lat - center.lat) * METRES_PER_LAT_DEGREE;
      return Math.max(radiusM, Math.hypot(eastM, northM));
    }, 0);
}

function createZoneRegion({ item: zone, boundaryPoint }: NearestMatch<Zone>): GeofenceRegion {
  const id = `zone:${zone.id}`;
  const center = getBoundsCenter(getGeometryBounds(zone.polygon));
  const radiusM = Math.ceil(getEnclosingRadiusM(zone.polygon, center)) + ZONE_MARGIN_M;
  return radiusM <= MAX_RADIUS_M
    ? { id, center, radiusM }
    : { id, center: boundaryPoint, radiusM: MAX_RADIUS_M };
}

function findRefreshRegion(regions: readonly GeofenceRegion[]): GeofenceRegion | undefined {
  return regions.find(({ id }) => id === REFRESH_REGION_ID);
}

/** Returns a refresh region centred on `origin`, followed by circles for the nearest monitored zones. */
export function planGeofences(origin: LatLon, context: AlertContext): GeofenceRegion[] {
  const zones = context.zones.filter((zone) => isZoneMonitored(zone, context));
  const matches = createPolygonIndex(zones).findNearest(origin, {
    maxCount: MAX_ZONE_REGION_COUNT + 1,
  });
  const zoneRegions = matches.slice(0, MAX_ZONE_REGION_COUNT).map(createZoneRegion);

  // No enter event comes for a zone that is omitted or whose circle already contains the user, so
  // the refresh region must end before the nearest such zone.
  const nearestWithoutEnterEvent = matches.find((_, index) => {
    const region = zoneRegions.at(index);
    return !region || getDistanceM(origin, region.center) <= region.radiusM + MIN_ORIGIN_SHIFT_M;
  });
  const radiusM = Math.min(nearestWithoutEnterEvent?.distanceM ?? Infinity, MAX_REFRESH_RADIUS_M);
  const refreshRegion = {
    id: REFRESH_REGION_ID,
    center: { lat: origin.lat, lon: origin.lon },
    radiusM: Math.max(Math.floor(radiusM), MIN_REFRESH_RADIUS_M),
  };
  return [refreshRegion, ...zoneRegions];
}

/** Returns the origin for the next plan: `position`, or that of `regions` if it is still close. */
export function chooseOrigin(
  regions: readonly GeofenceRegion[],
  position: LatLon | undefined,
): LatLon | undefined {
  const origin = findRefreshRegion(regions)?.center;
  if (origin === undefined || position === undefined) return origin ?? position;
  return getDistanceM(origin, position) > MIN_ORIGIN_SHIFT_M ? position : origin;
}

/** Returns true if `regions` is empty, or `fix` is outside its refresh region by more than its accuracy. */
export function isPlanOutdated(regions: readonly GeofenceRegion[], fix: Fix): boolean {
  const region = findRefreshRegion(regions);
  return !region || getDistanceM(region.center, fix) - fix.accuracyM > region.radiusM;
}

/** Returns true if `event` enters a zone's circle or leaves the refresh region. */
export function doesEventNeedFix({ regionId, type }: GeofenceEvent): boolean {
  return type === (regionId === REFRESH_REGION_ID ? "exit" : "enter");
}

/** Returns true if `event` enters a circle that already contained the origin of `regions`. */
export function isEnterEventReplayed(
  { regionId, type }: GeofenceEvent,
  regions: readonly GeofenceRegion[],
): boolean {
  const region = regions.find(({ id }) => id === regionId);
  const origin = findRefreshRegion(regions)?.center;
  if (type !== "enter" || region === undefined || origin === undefined) return false;
  return getDistanceM(origin, region.center) <= region.radiusM;
}
