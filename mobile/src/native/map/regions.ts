import type { Bounds, Coordinate } from "@glannau/core/geo/geometry";
import { projectToMercator, unprojectFromMercator } from "@glannau/core/geo/mercator";
import type { LatLng, Region } from "react-native-maps";

export function toLatLng([longitude, latitude]: Coordinate): LatLng {
  return { latitude, longitude };
}

/** Returns `bounds` with its height on screen multiplied by `factor`, keeping its north edge. */
function scaleHeight(bounds: Bounds, factor: number): Bounds {
  const top = projectToMercator({ lat: bounds.north, lon: 0 });
  const bottom = projectToMercator({ lat: bounds.south, lon: 0 });
  return {
    ...bounds,
    south: unprojectFromMercator({ x: top.x, y: top.y + (bottom.y - top.y) * factor }).lat,
  };
}

/** Returns the region of the top `heightFraction` of `bounds`. */
export function toRegion(bounds: Bounds, heightFraction: number): Region {
  const { west, south, east, north } = scaleHeight(bounds, heightFraction);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** The inverse of `toRegion`. */
export function toBounds(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  heightFraction: number,
): Bounds {
  const bounds = {
    west: longitude - longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
  return scaleHeight(bounds, 1 / heightFraction);
}
