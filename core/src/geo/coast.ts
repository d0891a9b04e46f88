import { isPointInBounds, expandBounds, WALES_BOUNDS } from "./bounds";
import shoreline from "./generated/shoreline.json" with { type: "json" };
import type { LatLon } from "./geometry";
import { hasPointWithin } from "./pointIndex";

/** A report must lie within this distance of the Welsh shoreline, on land or at sea. */
export const COAST_LIMIT_M = 20_000;

/** Twice the limit, because the Smalls lie 8 km outside `WALES_BOUNDS`. */
const SEARCH_BOUNDS = expandBounds(WALES_BOUNDS, 2 * COAST_LIMIT_M);

let shorelinePoints: LatLon[] | undefined;

/**
 * Returns points along the Welsh shoreline, islets and estuaries included. They are at most 500 m
 * apart, so at `COAST_LIMIT_M` the nearest one is within 2 m of the distance to the line.
 */
export function getShorelinePoints(): readonly LatLon[] {
  const { lats, lons, unitsPerDegree } = shoreline;
  shorelinePoints ??= lats.map((lat, index) => ({
    lat: lat / unitsPerDegree,
    lon: lons[index] / unitsPerDegree,
  }));
  return shorelinePoints;
}

export function isWithinCoastLimit(point: LatLon): boolean {
  return (
    isPointInBounds(point, SEARCH_BOUNDS) &&
    hasPointWithin(getShorelinePoints(), point, COAST_LIMIT_M)
  );
}
