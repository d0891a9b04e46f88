import { toCoordinate } from "@glannau/core/geo/coordinates";
import type { Coordinate } from "@glannau/core/geo/geometry";
import { fromGridPosition } from "@glannau/core/geo/gridReference";
import { z } from "zod";

import { formatJsonPath, isJsonObject, type JsonObject } from "../json";
import { removeRepeatedVertices } from "../validation/geometryChecks";

export const COORDINATE_SYSTEMS = ["EPSG:4326", "EPSG:27700"] as const;
export type CoordinateSystem = (typeof COORDINATE_SYSTEMS)[number];

/** Six decimals are about 0.1 m. QGIS writes fifteen, which would triple the size of a zone. */
const DECIMAL_COUNT = 6;
const MAX_DEGREES = 180;

const ringsSchema = z.array(z.array(z.array(z.number()).min(2)).min(1)).min(1);

const featureSchema = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.discriminatedUnion(
    "type",
    [
      z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
      z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(ringsSchema).min(1) }),
    ],
    { error: "Expected a Polygon or MultiPolygon" },
  ),
});

const layerSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  features: z.array(featureSchema).min(1, "The layer has no features"),
});

export interface ZoneFeature {
  attributes: JsonObject;
  /** The rings of each part, in WGS84. */
  parts: Coordinate[][][];
}

function parseCoordinateSystem(name: string): CoordinateSystem {
  if (/\b27700$/.test(name)) return "EPSG:27700";
  // EPSG:4979 is WGS84 with heights, and EPSG:4258 (ETRS89) is within 1 m of it.
  if (/\b(CRS84h?|4326|4979|4258)$/i.test(name)) return "EPSG:4326";
  throw new Error(
    `The coordinate system ${name} is not supported. Export the layer as ${COORDINATE_SYSTEMS.join(" or ")}.`,
  );
}

function convertPosition([x, y]: number[], system: CoordinateSystem): Coordinate {
  if (system === "EPSG:4326" && Math.max(Math.abs(x), Math.abs(y)) > MAX_DEGREES) {
    throw new Error(
      `The position [${x}, ${y}] is not in degrees. For British National Grid, pass --crs EPSG:27700.`,
    );
  }
  const [lon, lat] =
    system === "EPSG:27700"
      ? toCoordinate(fromGridPosition({ eastingM: x, northingM: y }))
      : [x, y];
  return [Number(lon.toFixed(DECIMAL_COUNT)), Number(lat.toFixed(DECIMAL_COUNT))];
}

function parseLayer(geoJson: unknown): z.infer<typeof layerSchema> {
  if (
    !isJsonObject(geoJson) ||
    (geoJson.type !== "Feature" && geoJson.type !== "FeatureCollection")
  ) {
    throw new Error("Expected a GeoJSON FeatureCollection or Feature");
  }
  const result = layerSchema.safeParse(
    geoJson.type === "Feature" ? { crs: geoJson.crs, features: [geoJson] } : geoJson,
  );
  if (result.success) return result.data;

  const [{ path, message }] = result.error.issues;
  throw new Error(`${formatJsonPath(path)}: ${message}`);
}

/**
 * Reads the polygons of a GeoJSON layer. `crs` overrides the coordinate system that the layer
 * declares.
 */
export function readZoneLayer(geoJson: unknown, crs?: CoordinateSystem): ZoneFeature[] {
  const layer = parseLayer(geoJson);
  const system = crs ?? parseCoordinateSystem(layer.crs?.properties.name ?? "EPSG:4326");
  return layer.features.map(({ id, properties, geometry }) => {
    const parts = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
    return {
      attributes: { id, ...properties },
      parts: parts.map((rings) =>
        rings.map((ring) =>
          removeRepeatedVertices(ring.map((position) => convertPosition(position, system))),
        ),
      ),
    };
  });
}
