import { readFileSync } from "node:fs";

import type { PolygonGeometry } from "@glannau/core/geo/geometry";
import type { Feature, FeatureCollection, Polygon } from "geojson";

function readSource(fileName: string): unknown {
  const sourceUrl = new URL(`../../content/sources/${fileName}`, import.meta.url);
  return JSON.parse(readFileSync(sourceUrl, "utf8"));
}

export function readLand(): PolygonGeometry {
  return (readSource("land.geojson") as { geometry: PolygonGeometry }).geometry;
}

/** Returns one outline per Area. Together they cover the Welsh coast and none of England's. */
export function readAreaExtents(): Feature<Polygon, { id: string }>[] {
  return (readSource("area-extents.geojson") as FeatureCollection<Polygon, { id: string }>)
    .features;
}
