import type { Coordinate, LatLon, PolygonGeometry } from "./geometry";

export function toLatLon([lon, lat]: Readonly<Coordinate>): LatLon {
  return { lat, lon };
}

export function toCoordinate({ lat, lon }: LatLon): Coordinate {
  return [lon, lat];
}

/** Returns the parts of `geometry`. Each part is an outer ring followed by its holes. */
export function getPolygonParts(geometry: PolygonGeometry): Coordinate[][][] {
  return geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
}

/** The length of one degree of latitude on the sphere that geolib uses. */
export const METRES_PER_LAT_DEGREE = 111_319.49;

export function getMetresPerLonDegree(lat: number): number {
  return METRES_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180);
}
