// These loops run for every GPS fix on Hermes, which has no JIT. They index coordinates instead
// of destructuring them, because array destructuring allocates an iterator per vertex.
import { getMetresPerLonDegree, METRES_PER_LAT_DEGREE } from "./coordinates";
import type { Coordinate, LatLon } from "./geometry";

export interface NearestLinePoint {
  point: LatLon;
  distanceM: number;
  /** `point` lies between vertices `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
}

/**
 * Returns the point of `line` nearest to `origin`. It measures on the plane tangent at `origin`,
 * which is within 0.2% of the great-circle distance up to 20 km.
 */
export function findNearestLinePoint(
  line: readonly Coordinate[],
  origin: LatLon,
): NearestLinePoint {
  const lonScale = getMetresPerLonDegree(origin.lat) / METRES_PER_LAT_DEGREE;
  let nearest = { x: 0, y: 0, squaredDistance: Infinity, segmentIndex: 0 };

  for (let segmentIndex = 0; segmentIndex < line.length - 1; segmentIndex++) {
    const start = line[segmentIndex];
    const end = line[segmentIndex + 1];
    const startX = (start[0] - origin.lon) * lonScale;
    const startY = start[1] - origin.lat;
    const deltaX = (end[0] - start[0]) * lonScale;
    const deltaY = end[1] - start[1];
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const projection =
      squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
    const fraction = Math.min(1, Math.max(0, projection));
    const x = startX + fraction * deltaX;
    const y = startY + fraction * deltaY;
    const squaredDistance = x * x + y * y;
    if (squaredDistance < nearest.squaredDistance)
      nearest = { x, y, squaredDistance, segmentIndex };
  }

  return {
    point: { lat: origin.lat + nearest.y, lon: origin.lon + nearest.x / lonScale },
    distanceM: Math.sqrt(nearest.squaredDistance) * METRES_PER_LAT_DEGREE,
    segmentIndex: nearest.segmentIndex,
  };
}

/** Returns true if `point` is inside the closed `ring`, by the even-odd rule. */
export function isPointInRing({ lat, lon }: LatLon, ring: readonly Coordinate[]): boolean {
  let isInside = false;
  let isStartNorth = ring[0][1] > lat;

  for (let index = 1; index < ring.length; index++) {
    const end = ring[index];
    const isEndNorth = end[1] > lat;
    if (isEndNorth === isStartNorth) continue;

    const start = ring[index - 1];
    const crossingLon = start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
    if (lon < crossingLon) isInside = !isInside;
    isStartNorth = isEndNorth;
  }
  return isInside;
}

/**
 * Returns how far along the segment from `from` (0) to `to` (1) it first meets `line`, or
 * `Infinity` if it does not.
 */
export function findFirstCrossing(line: readonly Coordinate[], from: LatLon, to: LatLon): number {
  const segmentX = to.lon - from.lon;
  const segmentY = to.lat - from.lat;
  let firstFraction = Infinity;

  for (let index = 1; index < line.length; index++) {
    const start = line[index - 1];
    const edgeX = line[index][0] - start[0];
    const edgeY = line[index][1] - start[1];
    const determinant = segmentX * edgeY - segmentY * edgeX;
    if (determinant === 0) continue;

    const offsetX = start[0] - from.lon;
    const offsetY = start[1] - from.lat;
    const edgeFraction = (offsetX * segmentY - offsetY * segmentX) / determinant;
    if (edgeFraction < 0 || edgeFraction > 1) continue;

    const fraction = (offsetX * edgeY - offsetY * edgeX) / determinant;
    if (fraction >= 0 && fraction <= 1 && fraction < firstFraction) firstFraction = fraction;
  }
  return firstFraction;
}
