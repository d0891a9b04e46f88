import Flatbush from "flatbush";

import {
  getBoundsAround,
  getDistanceToBoundsM,
  getGeometryBounds,
  getPointsBounds,
} from "./bounds";
import { getDistanceM } from "./distance";
import type { Bounds, LatLon, PolygonGeometry } from "./geometry";
import {
  doesPolygonIntersectBounds,
  findEntryFraction,
  findNearestBoundaryPoint,
  isPointInPolygon,
} from "./polygons";

export interface PolygonItem {
  polygon: PolygonGeometry;
}

export interface SegmentMatch<Item> {
  item: Item;
  /** Distance from the start of the segment to its first point in the polygon; 0 if it starts inside. */
  entryDistanceM: number;
}

export interface NearestMatch<Item> {
  item: Item;
  /** Distance to the polygon; 0 inside it. */
  distanceM: number;
  /** The nearest point of the outline, from inside as well as from outside. */
  boundaryPoint: LatLon;
}

interface NearestOptions {
  maxCount?: number;
  maxDistanceM?: number;
}

export interface PolygonIndex<Item> {
  /** Returns the items that contain `point`, in their original order. A hole is outside. */
  findContaining(point: LatLon): Item[];
  /** Returns the items that the segment from `from` to `to` starts in or enters, nearest first. */
  findAlongSegment(from: LatLon, to: LatLon): SegmentMatch<Item>[];
  /** Returns items by their distance from `point`, nearest first. */
  findNearest(point: LatLon, options?: NearestOptions): NearestMatch<Item>[];
  /** Returns the items whose polygon overlaps `bounds`, in their original order. */
  findInBounds(bounds: Bounds): Item[];
}

interface Entry<Item> {
  item: Item;
  bounds: Bounds;
}

type BoundsSearch<Item> = (bounds: Bounds) => Entry<Item>[];

/** Each geofence plan and map selection indexes a new array of the same polygons. */
const boundsCache = new WeakMap<PolygonGeometry, Bounds>();

function getCachedBounds(polygon: PolygonGeometry): Bounds {
  const bounds = boundsCache.get(polygon) ?? getGeometryBounds(polygon);
  boundsCache.set(polygon, bounds);
  return bounds;
}

function createBoundsSearch<Item extends PolygonItem>(items: readonly Item[]): BoundsSearch<Item> {
  // Flatbush rejects an item count of 0.
  if (items.length === 0) return () => [];

  const entries = items.map((item) => ({ item, bounds: getCachedBounds(item.polygon) }));
  const tree = new Flatbush(entries.length);
  for (const { bounds } of entries) tree.add(bounds.west, bounds.south, bounds.east, bounds.north);
  tree.finish();

  return ({ west, south, east, north }) =>
    tree
      .search(west, south, east, north)
      .sort((first, second) => first - second)
      .map((index) => entries[index]);
}

function findNearestEntries<Item extends PolygonItem>(
  entries: Entry<Item>[],
  point: LatLon,
  maxCount: number,
): NearestMatch<Item>[] {
  const candidates = entries
    .map(({ item, bounds }) => ({ item, minDistanceM: getDistanceToBoundsM(point, bounds) }))
    .sort((first, second) => first.minDistanceM - second.minDistanceM);

  const matches: NearestMatch<Item>[] = [];
  for (const { item, minDistanceM } of candidates) {
    // A polygon is never nearer than its bounding box, so no later candidate can displace these.
    const nearerCount = matches.filter(({ distanceM }) => distanceM < minDistanceM).length;
    if (nearerCount >= maxCount) break;

    const boundary = findNearestBoundaryPoint(item.polygon, point);
    const isInside = minDistanceM === 0 && isPointInPolygon(point, item.polygon);
    matches.push({
      item,
      distanceM: isInside ? 0 : boundary.distanceM,
      boundaryPoint: boundary.point,
    });
  }
  return matches.sort((first, second) => first.distanceM - second.distanceM).slice(0, maxCount);
}

/** Returns an R-tree index over `items`, which is built on the first query. */
export function createPolygonIndex<Item extends PolygonItem>(
  items: readonly Item[],
): PolygonIndex<Item> {
  let boundsSearch: BoundsSearch<Item> | undefined;

  function searchEntries(bounds: Bounds): Entry<Item>[] {
    boundsSearch ??= createBoundsSearch(items);
    return boundsSearch(bounds);
  }

  return {
    findContaining: (point) =>
      searchEntries({ west: point.lon, south: point.lat, east: point.lon, north: point.lat })
        .map(({ item }) => item)
        .filter(({ polygon }) => isPointInPolygon(point, polygon)),

    findAlongSegment: (from, to) =>
      searchEntries(getPointsBounds([from, to]))
        .map(({ item }) => ({ item, fraction: findEntryFraction(item.polygon, from, to) }))
        .filter(({ fraction }) => fraction <= 1)
        .sort((first, second) => first.fraction - second.fraction)
        .map(({ item, fraction }) => ({ item, entryDistanceM: fraction * getDistanceM(from, to) })),

    findNearest: (point, { maxCount = Infinity, maxDistanceM = Infinity } = {}) =>
      findNearestEntries(
        searchEntries(getBoundsAround(point, maxDistanceM)),
        point,
        maxCount,
      ).filter(({ distanceM }) => distanceM <= maxDistanceM),

    findInBounds: (bounds) =>
      searchEntries(bounds)
        .map(({ item }) => item)
        .filter(({ polygon }) => doesPolygonIntersectBounds(polygon, bounds)),
  };
}

const indexCache = new WeakMap<readonly PolygonItem[], PolygonIndex<PolygonItem>>();

/** Returns the index of `items`, cached per array. The array must not be mutated afterwards. */
export function getPolygonIndex<Item extends PolygonItem>(
  items: readonly Item[],
): PolygonIndex<Item> {
  if (!indexCache.has(items)) indexCache.set(items, createPolygonIndex(items));
  return indexCache.get(items) as PolygonIndex<Item>;
}
