import {
  getMetresPerLonDegree,
  getPolygonParts,
  METRES_PER_LAT_DEGREE,
  toLatLon,
} from "./coordinates";
import type { Bounds, LatLon, LineGeometry, PolygonGeometry } from "./geometry";

/** The whole Welsh coast, from Grassholm to the Wye. */
export const WALES_BOUNDS: Bounds = { west: -5.55, south: 51.3, east: -2.65, north: 53.5 };

/** Returns the bounding box of `points`, which must not be empty. */
export function getPointsBounds(points: readonly LatLon[]): Bounds {
  if (points.length === 0) throw new RangeError("points must not be empty");

  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of points) {
    if (lon < bounds.west) bounds.west = lon;
    if (lon > bounds.east) bounds.east = lon;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  }
  return bounds;
}

export function getGeometryBounds(geometry: PolygonGeometry | LineGeometry): Bounds {
  const coordinates =
    geometry.type === "LineString" ? geometry.coordinates : getPolygonParts(geometry).flat(2);
  return getPointsBounds(coordinates.map(toLatLon));
}

export function getBoundsCenter({ west, south, east, north }: Bounds): LatLon {
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns `bounds` grown by `paddingM` on each side. */
export function expandBounds(bounds: Bounds, paddingM: number): Bounds {
  const latPadding = paddingM / METRES_PER_LAT_DEGREE;
  const lonPadding = paddingM / getMetresPerLonDegree(getBoundsCenter(bounds).lat);
  return {
    west: bounds.west - lonPadding,
    south: bounds.south - latPadding,
    east: bounds.east + lonPadding,
    north: bounds.north + latPadding,
  };
}

/** Returns the bounding box of the circle of `radiusM` round a point. */
export function getBoundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  return expandBounds({ west: lon, south: lat, east: lon, north: lat }, radiusM);
}

export function isPointInBounds({ lat, lon }: LatLon, bounds: Bounds): boolean {
  return lon >= bounds.west && lon <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

/** Returns the distance from `point` to `bounds` on the plane tangent at `point`; 0 inside. */
export function getDistanceToBoundsM({ lat, lon }: LatLon, bounds: Bounds): number {
  const lonGap = Math.max(bounds.west - lon, 0, lon - bounds.east);
  const latGap = Math.max(bounds.south - lat, 0, lat - bounds.north);
  return Math.hypot(lonGap * getMetresPerLonDegree(lat), latGap * METRES_PER_LAT_DEGREE);
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}
