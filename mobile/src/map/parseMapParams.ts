import { type LatLon, latitudeSchema, longitudeSchema } from "@glannau/core/geo/geometry";
import { z } from "zod";

const decimalSchema = z.string().trim().min(1).transform(Number);
const pointSchema = z.object({
  lat: decimalSchema.pipe(latitudeSchema),
  lon: decimalSchema.pipe(longitudeSchema),
});

export interface MapParams {
  zoneId?: string;
  point?: LatLon;
}

/** Parses the query of a `/map` link. A missing, repeated or invalid value is ignored. */
export function parseMapParams(query: Record<string, unknown>): MapParams {
  return {
    zoneId: z.string().min(1).safeParse(query.zoneId).data,
    point: pointSchema.safeParse(query).data,
  };
}
