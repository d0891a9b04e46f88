import { circle, featureCollection, intersect, simplify, truncate, union } from "@turf/turf";
import type { Feature, MultiPolygon, Polygon, Position } from "geojson";

const BUFFER_RADIUS_KM = 25;
/** One circle per cell of about 3 km is enough for a buffer 5 km wider than the coast limit. */
const CELL_SIZE_DEG = 0.03;
const BUFFER_TOLERANCE_DEG = 0.008;
const DECIMAL_PLACES = 4;

function createCoastalBuffer(shoreline: Position[]): Feature<Polygon | MultiPolygon> {
  const positionsByCell = new Map(
    shoreline.map((position) => [
      position.map((value) => Math.floor(value / CELL_SIZE_DEG)).join(),
      position,
    ]),
  );
  const circles = [...positionsByCell.values()].map((position) =>
    circle(position, BUFFER_RADIUS_KM, { steps: 32 }),
  );
  const buffer = union(featureCollection(circles));
  if (!buffer) throw new Error("shoreline must hold at least two positions");
  return simplify(buffer, { tolerance: BUFFER_TOLERANCE_DEG });
}

/** Returns each of `extents`, clipped to `BUFFER_RADIUS_KM` on either side of `shoreline`. */
export function createAreas(
  extents: Feature<Polygon, { id: string }>[],
  shoreline: Position[],
): Feature<Polygon | MultiPolygon, { id: string }>[] {
  const buffer = createCoastalBuffer(shoreline);
  return extents.map((extent) => {
    const clipped = intersect(featureCollection([extent, buffer]));
    if (!clipped) throw new Error(`Extent ${extent.properties.id} is not near the shoreline`);
    return { ...extent, geometry: truncate(clipped.geometry, { precision: DECIMAL_PLACES }) };
  });
}
