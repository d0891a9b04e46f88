import { z } from "zod";

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A WGS84 position in decimal degrees. */
export interface LatLon {
  lat: number;
  lon: number;
}

/** A WGS84 bounding box in decimal degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const coordinateSchema = z.tuple([longitudeSchema, latitudeSchema]);
const ringsSchema = z.array(z.array(coordinateSchema).min(4)).min(1);

export const polygonGeometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Polygon"), coordinates: ringsSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(ringsSchema).min(1) }),
]);

export const lineGeometrySchema = z.object({
  type: z.literal("LineString"),
  coordinates: z.array(coordinateSchema).min(2),
});

/** A GeoJSON position: `[lon, lat]`. */
export type Coordinate = z.infer<typeof coordinateSchema>;
export type PolygonGeometry = z.infer<typeof polygonGeometrySchema>;
export type LineGeometry = z.infer<typeof lineGeometrySchema>;
