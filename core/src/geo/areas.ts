import type { LatLon } from "./geometry";
import { getPolygonIndex, type PolygonItem } from "./polygonIndex";

/** Returns the area that contains `point`, or else the nearest; undefined if `areas` is empty. */
export function findArea<Item extends PolygonItem>(
  areas: readonly Item[],
  point: LatLon,
): Item | undefined {
  const index = getPolygonIndex(areas);
  return index.findContaining(point).at(0) ?? index.findNearest(point, { maxCount: 1 }).at(0)?.item;
}
