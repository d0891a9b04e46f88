import { getPolygonParts } from "@glannau/core/geo/coordinates";
import type { PolygonGeometry } from "@glannau/core/geo/geometry";
import { booleanPointInPolygon, distance, lineString, round, simplify } from "@turf/turf";
import type { Feature, Polygon, Position } from "geojson";

/** About 30 m, a third of the source's own accuracy. */
const TOLERANCE_DEG = 0.0003;
const MAX_SPACING_M = 500;
const DECIMAL_PLACES = 4;

/** Returns `start` and evenly spaced points up to, but not including, `end`. */
function interpolateSegment(start: Position, end: Position): Position[] {
  const pointCount = Math.ceil(distance(start, end, { units: "metres" }) / MAX_SPACING_M) || 1;
  return Array.from({ length: pointCount }, (_, index) =>
    start.map((value, axis) => value + ((end[axis] - value) * index) / pointCount),
  );
}

function sampleRing(ring: Position[]): Position[] {
  const vertices = simplify(lineString(ring), { tolerance: TOLERANCE_DEG }).geometry.coordinates;
  return vertices.slice(1).flatMap((end, index) => interpolateSegment(vertices[index], end));
}

/** Returns points at most `MAX_SPACING_M` apart on those shores of `land` that lie in `extents`. */
export function sampleShoreline(land: PolygonGeometry, extents: Feature<Polygon>[]): Position[] {
  return getPolygonParts(land)
    .flat()
    .flatMap(sampleRing)
    .filter((position) => extents.some((extent) => booleanPointInPolygon(position, extent)))
    .map((position) => position.map((value) => round(value, DECIMAL_PLACES)));
}
