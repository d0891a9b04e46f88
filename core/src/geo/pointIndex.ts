import Flatbush from "flatbush";

import type { LatLon } from "./geometry";
import { projectToMercator } from "./mercator";

const NODE_SIZE = 4;

const treeCache = new WeakMap<readonly LatLon[], Flatbush>();

// Mercator is conformal: unlike raw degrees, it ranks neighbours in every direction alike.
function getTree(points: readonly LatLon[]): Flatbush {
  const cachedTree = treeCache.get(points);
  if (cachedTree) return cachedTree;

  const tree = new Flatbush(points.length, NODE_SIZE);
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
