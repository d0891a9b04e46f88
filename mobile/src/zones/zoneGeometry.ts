import type { Zone } from "@glannau/core/content/zone";
import { getBoundsCenter, getGeometryBounds } from "@glannau/core/geo/bounds";
import { getPolygonParts } from "@glannau/core/geo/coordinates";
import type { Bounds, LatLon, PolygonGeometry } from "@glannau/core/geo/geometry";
import { findNearestBoundaryPoint, isPointInPolygon } from "@glannau/core/geo/polygons";
import { getAreaOfPolygon } from "geolib";

interface ZoneGeometry {
  bounds: Bounds;
  /** The area inside the outer rings, holes included. */
  areaM2: number;
  /** A point in the zone or on its outline, near its middle. */
  anchor: LatLon;
}

const geometryCache = new WeakMap<PolygonGeometry, ZoneGeometry>();

function measurePolygon(polygon: PolygonGeometry): ZoneGeometry {
  const bounds = getGeometryBounds(polygon);
  const center = getBoundsCenter(bounds);
  return {
    bounds,
    areaM2: getPolygonParts(polygon).reduce(
      (sum, [outerRing]) => sum + getAreaOfPolygon(outerRing),
      0,
    ),
    // The centre of a strip that follows a curved shore is outside the strip.
    anchor: isPointInPolygon(center, polygon)
      ? center
      : findNearestBoundaryPoint(polygon, center).point,
  };
}

/** Returns the measurements of `zone.polygon`, cached per polygon object. */
export function getZoneGeometry({ polygon }: Zone): ZoneGeometry {
  const geometry = geometryCache.get(polygon) ?? measurePolygon(polygon);
  geometryCache.set(polygon, geometry);
  return geometry;
}

/** Orders zones from the smallest to the largest. */
export function compareZoneAreas(first: Zone, second: Zone): number {
  return getZoneGeometry(first).areaM2 - getZoneGeometry(second).areaM2;
}
