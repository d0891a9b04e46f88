import { isPointInBounds } from "./bounds";
import { getPolygonParts, toLatLon } from "./coordinates";
import type { Bounds, Coordinate, LatLon, PolygonGeometry } from "./geometry";
import {
  findFirstCrossing,
  findNearestLinePoint,
  isPointInRing,
  type NearestLinePoint,
} from "./lines";

function isPointInPart(point: LatLon, rings: Coordinate[][]): boolean {
  return (
    isPointInRing(point, rings[0]) && !rings.slice(1).some((hole) => isPointInRing(point, hole))
  );
}

/** Returns true if `point` is inside a part of `polygon` and outside that part's holes. */
export function isPointInPolygon(point: LatLon, polygon: PolygonGeometry): boolean {
  return getPolygonParts(polygon).some((rings) => isPointInPart(point, rings));
}

/** Returns the point nearest to `origin` on any ring of `polygon`, holes included. */
export function findNearestBoundaryPoint(
  polygon: PolygonGeometry,
  origin: LatLon,
): NearestLinePoint {
  return getPolygonParts(polygon)
    .flat()
    .map((ring) => findNearestLinePoint(ring, origin))
    .reduce((nearest, candidate) =>
      candidate.distanceM < nearest.distanceM ? candidate : nearest,
    );
}

/**
 * Returns how far along the segment from `from` (0) to `to` (1) it is first inside `polygon`, or
 * `Infinity` if it never is.
 */
export function findEntryFraction(polygon: PolygonGeometry, from: LatLon, to: LatLon): number {
  if (isPointInPolygon(from, polygon)) return 0;

  const rings = getPolygonParts(polygon).flat();
  return Math.min(...rings.map((ring) => findFirstCrossing(ring, from, to)));
}

export function doesPolygonIntersectBounds(polygon: PolygonGeometry, bounds: Bounds): boolean {
  // A part that meets no edge of `bounds` is wholly inside or wholly outside, so one vertex decides.
  const hasPartInside = getPolygonParts(polygon).some(([outerRing]) =>
    isPointInBounds(toLatLon(outerRing[0]), bounds),
  );
  if (hasPartInside) return true;

  const corners = [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.south, lon: bounds.east },
    { lat: bounds.north, lon: bounds.east },
    { lat: bounds.north, lon: bounds.west },
  ];
  return corners.some(
    (corner, index) =>
      findEntryFraction(polygon, corner, corners[(index + 1) % corners.length]) <= 1,
  );
}
