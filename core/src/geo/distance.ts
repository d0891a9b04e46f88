import { computeDestinationPoint, getDistance, getGreatCircleBearing } from "geolib";

import type { LatLon } from "./geometry";

const DISTANCE_ACCURACY_M = 0.01;

export function getDistanceM(from: LatLon, to: LatLon): number {
  return getDistance(from, to, DISTANCE_ACCURACY_M);
}

/** Returns the initial bearing from `from` to `to`, in degrees clockwise from true north. */
export function getBearingDeg(from: LatLon, to: LatLon): number {
  return getGreatCircleBearing(from, to);
}

/** Returns the point `distanceM` from `origin` on `bearingDeg`. */
export function getDestination(origin: LatLon, distanceM: number, bearingDeg: number): LatLon {
  const destination = computeDestinationPoint(origin, distanceM, bearingDeg);
  return { lat: destination.latitude, lon: destination.longitude };
}
