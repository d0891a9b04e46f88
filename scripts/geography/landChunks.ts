import { getPolygonParts, toLatLon } from "@glannau/core/geo/coordinates";
import type { Coordinate, PolygonGeometry } from "@glannau/core/geo/geometry";
import type { LandChunk, LandData } from "@glannau/core/geo/landPath";
import { projectToMercator } from "@glannau/core/geo/mercator";

/** One unit is about 1.5 m in Wales. */
const WORLD_SIZE = 2 ** 24;
const EDGES_PER_CHUNK = 48;

/** The longitudes at which the source is clipped, each with how far to extend the land beyond it. */
const EXTENSIONS_DEG_BY_LON = new Map([
  [-7.6, -5],
  [-0.8, 5],
]);

/** Moves clipped edges far out of view, so that a wide map does not show them as shoreline. */
function extendClippedEdges(ring: Coordinate[]): Coordinate[] {
  return ring.flatMap(([lon, lat], index): Coordinate[] => {
    const extensionDeg = EXTENSIONS_DEG_BY_LON.get(lon);
    const next = ring.at(index + 1);
    if (extensionDeg === undefined || next?.[0] !== lon) return [[lon, lat]];
    return [
      [lon, lat],
      [lon + extensionDeg, lat],
      [lon + extensionDeg, next[1]],
    ];
  });
}

function createChunk(coordinates: Coordinate[]): LandChunk {
  const points = coordinates.map(toLatLon).map(projectToMercator);
  const xs = points.map(({ x }) => Math.round(x * WORLD_SIZE));
  const ys = points.map(({ y }) => Math.round(y * WORLD_SIZE));
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return {
    x,
    y,
    width: Math.max(...xs) - x,
    height: Math.max(...ys) - y,
    offsets: points.flatMap((_, index) => [xs[index] - x, ys[index] - y]),
  };
}

function splitRing(ring: Coordinate[]): LandChunk[] {
  const chunkCount = Math.ceil((ring.length - 1) / EDGES_PER_CHUNK);
  return Array.from({ length: chunkCount }, (_, index) =>
    createChunk(ring.slice(index * EDGES_PER_CHUNK, (index + 1) * EDGES_PER_CHUNK + 1)),
  );
}

/** Projects and splits `land`, so that a phone can draw any part without reading the rest. */
export function createLandData(land: PolygonGeometry): LandData {
  return {
    worldSize: WORLD_SIZE,
    rings: getPolygonParts(land).flat().map(extendClippedEdges).map(splitRing),
  };
}
