import { z } from "zod";

import { latitudeSchema, lineGeometrySchema, longitudeSchema } from "../geo/geometry";
import { contentIdSchema, imageCreditsSchema, mediaPathSchema, translationSchema } from "./fields";

export const safariRegionSchema = z.object({
  id: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  descEn: translationSchema,
  descCy: translationSchema,
  active: z.boolean(),
  /** The stretch of coast that the region's map shows. */
  bounds: z
    .object({
      west: longitudeSchema,
      south: latitudeSchema,
      east: longitudeSchema,
      north: latitudeSchema,
    })
    .refine(
      ({ west, south, east, north }) => west < east && south < north,
      "Expected west < east and south < north",
    )
    .optional(),
  /** The order of the region's routes. Those that it omits come last. */
  routeIds: z.array(contentIdSchema).default([]),
  /** Species ids. */
  big5: z.array(contentIdSchema).default([]),
});

const waypointSchema = z.object({
  nameEn: translationSchema,
  nameCy: translationSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The walking distance from the start. */
  distanceKm: z.number().nonnegative(),
});

const parkingSchema = z.object({
  descEn: translationSchema,
  descCy: translationSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
});

export const routeSchema = z.object({
  id: contentIdSchema,
  regionId: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  descEn: translationSchema,
  descCy: translationSchema,
  /** The walking distance one way. `line` is indicative, and usually shorter. */
  lengthKm: z.number().positive(),
  durationMinutes: z.int().positive().optional(),
  grade: z.enum(["easy", "moderate", "strenuous"]).optional(),
  parking: parkingSchema.optional(),
  warningEn: translationSchema,
  warningCy: translationSchema,
  wildlifeEn: translationSchema,
  wildlifeCy: translationSchema,
  speciesIds: z.array(contentIdSchema).default([]),
  waypoints: z
    .array(waypointSchema)
    .refine(
      (waypoints) =>
        waypoints
          .slice(1)
          .every(({ distanceKm }, index) => distanceKm > waypoints[index].distanceKm),
      "Expected waypoints in order of increasing distanceKm",
    )
    .default([]),
  line: lineGeometrySchema,
});

/** An uploaded panorama, or `bundled:<name>` for one that ships in the app. */
const panoramaUrlSchema = z.union([mediaPathSchema, z.string().regex(/^bundled:[a-z0-9-]+$/)]);

export const sceneSchema = z.object({
  id: contentIdSchema,
  regionId: contentIdSchema,
  labelEn: translationSchema,
  labelCy: translationSchema,
  nowTextEn: translationSchema,
  nowTextCy: translationSchema,
  changedTextEn: translationSchema,
  changedTextCy: translationSchema,
  reasonEn: translationSchema,
  reasonCy: translationSchema,
  /** Where the viewer looks first, clockwise from the centre of the panorama. */
  initialYawDeg: z.number().min(-180).max(180).default(0),
  nowImageUrl: panoramaUrlSchema,
  changedImageUrl: panoramaUrlSchema,
  imageCredits: imageCreditsSchema,
});

export type SafariRegion = z.infer<typeof safariRegionSchema>;
export type Route = z.infer<typeof routeSchema>;
export type Waypoint = z.infer<typeof waypointSchema>;
export type Scene = z.infer<typeof sceneSchema>;
