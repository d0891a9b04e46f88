import Flatbush from "flatbush";

import { getMetresPerLonDegree } from "./coordinates";
import { getDistanceM } from "./distance";
import type { LatLon } from "./geometry";
import { projectToMercator } from "./mercator";

// Half the side of a square inside a unit circle, and of one round it. Both allow 2% for the change
// in Mercator scale across a radius of up to 100 km.
const INNER_HALF_SIDE = 0.69;
const OUTER_HALF_SIDE = 1.02;

const treeCache = new WeakMap<readonly LatLon[], Flatbush>();

// Mercator is conformal: unlike raw degrees, it ranks neighbours in every direction alike.
function getTree(points: readonly LatLon[]): Flatbush {
  const cachedTree = treeCache.get(points);
  if (cachedTree) return cachedTree;

  const tree = new Flatbush(points.length);
  for (const { x, y } of points.map(projectToMercator)) tree.add(x, y);
  tree.finish();
  treeCache.set(points, tree);
  return tree;
}

/**
 * Returns the element of `points` nearest to `origin` among those that `isEligible` accepts. The
 * index is built on first use and cached per array, so `points` must not be mutated afterwards.
 */
export function findNearestPoint<Point extends LatLon>(
  points: readonly Point[],
  origin: LatLon,
  isEligible: (point: Point) => boolean = () => true,
): Point | undefined {
  if (points.length === 0) return undefined;

  const { x, y } = projectToMercator(origin);
  const indexes = getTree(points).neighbors(x, y, 1, Infinity, (index) =>
    isEligible(points[index]),
  );
  return indexes.length === 0 ? undefined : points[indexes[0]];
}

/**
 * Returns true if any of `points`, which must not be empty, is within `radiusM` of `origin`.
 * `origin` must be within 60° of the equator.
 */
export function hasPointWithin(
  points: readonly LatLon[],
  origin: LatLon,
  radiusM: number,
): boolean {
  const { x, y } = projectToMercator(origin);
  const radius = radiusM / (360 * getMetresPerLonDegree(origin.lat));
  const hasPointInSquare = (halfSide: number): boolean =>
    getTree(points).collides(x - halfSide, y - halfSide, x + halfSide, y + halfSide);

  if (hasPointInSquare(radius * INNER_HALF_SIDE)) return true;
  if (!hasPointInSquare(radius * OUTER_HALF_SIDE)) return false;

  const nearestPoint = findNearestPoint(points, origin);
  return nearestPoint !== undefined && getDistanceM(origin, nearestPoint) <= radiusM;
}
