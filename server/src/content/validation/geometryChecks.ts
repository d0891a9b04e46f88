import { isPointInBounds, expandBounds, WALES_BOUNDS } from "@glannau/core/geo/bounds";
import { getPolygonParts, toLatLon } from "@glannau/core/geo/coordinates";
import type { Coordinate, LatLon, LineGeometry, PolygonGeometry } from "@glannau/core/geo/geometry";
import { kinks } from "@turf/kinks";

import type { JsonObject } from "../json";
import type { FieldIssue } from "./issues";

/** Wide enough for the firing ranges and protected sea areas that reach far offshore. */
const MAX_OFFSHORE_DISTANCE_M = 150_000;
const CONTENT_BOUNDS = expandBounds(WALES_BOUNDS, MAX_OFFSHORE_DISTANCE_M);

/**
 * Phones draw every vertex, and the time of the self-intersection test is quadratic in this count.
 */
const MAX_VERTEX_COUNT = 10_000;

function areCoordinatesEqual(first: Coordinate, second: Coordinate): boolean {
  return first[0] === second[0] && first[1] === second[1];
}

export function removeRepeatedVertices(ring: Coordinate[]): Coordinate[] {
  return ring.filter(
    (vertex, index) => index === 0 || !areCoordinatesEqual(vertex, ring[index - 1]),
  );
}

function findPositionError(points: LatLon[]): string | undefined {
  const outlier = points.find((point) => !isPointInBounds(point, CONTENT_BOUNDS));
  if (!outlier) return undefined;

  const { lat, lon } = outlier;
  return isPointInBounds({ lat: lon, lon: lat }, CONTENT_BOUNDS)
    ? `Latitude and longitude are swapped: read latitude ${lat}, longitude ${lon}`
    : `Latitude ${lat}, longitude ${lon} is not in or near Wales`;
}

function findPolygonError(geometry: PolygonGeometry): string | undefined {
  const parts = getPolygonParts(geometry).map((rings) => rings.map(removeRepeatedVertices));
  const vertices = parts.flat(2);
  if (vertices.length > MAX_VERTEX_COUNT) {
    return `The polygon has ${vertices.length} vertices. Simplify it to ${MAX_VERTEX_COUNT} or fewer.`;
  }
  const positionError = findPositionError(vertices.map(toLatLon));
  if (positionError) return positionError;

  for (const ring of parts.flat()) {
    const start = `[${ring[0].join(", ")}]`;
    if (!areCoordinatesEqual(ring[0], ring[ring.length - 1])) {
      return `The polygon is not closed: the ring that starts at ${start} must end there`;
    }
    if (ring.length < 4) {
      return `The ring that starts at ${start} has fewer than 3 distinct vertices`;
    }
  }

  const crossing = parts
    .flatMap((coordinates) => kinks({ type: "Polygon", coordinates }).features)
    .at(0);
  if (!crossing) return undefined;
  const [lon, lat] = crossing.geometry.coordinates;
  return `The polygon intersects itself at latitude ${lat.toFixed(5)}, longitude ${lon.toFixed(5)}`;
}

function findGeometryError(object: JsonObject): string | undefined {
  if (!("coordinates" in object)) return undefined;
  const geometry = object as PolygonGeometry | LineGeometry;
  return geometry.type === "LineString"
    ? findPositionError(geometry.coordinates.map(toLatLon))
    : findPolygonError(geometry);
}

/** Checks `object`, which has passed its schema, if it is a geometry or has `lat` and `lon`. */
export function findGeometryIssues(object: JsonObject): FieldIssue[] {
  const { lat, lon } = object;
  const isPoint = typeof lat === "number" && typeof lon === "number";
  const message = isPoint ? findPositionError([{ lat, lon }]) : findGeometryError(object);
  return message === undefined ? [] : [{ path: isPoint ? ["lat"] : [], message }];
}
