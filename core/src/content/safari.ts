import { z } from "zod";

import { lineGeometrySchema } from "../geo/geometry";
import { contentIdSchema, imageCreditsSchema, mediaPathSchema, translationSchema } from "./fields";

export const safariRegionSchema = z.object({
  id: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  active: z.boolean(),
  routeIds: z.array(contentIdSchema).default([]),
  /** Species ids. */
  big5: z.array(contentIdSchema).default([]),
});

export const routeSchema = z.object({
  id: contentIdSchema,
  regionId: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  lengthKm: z.number().positive(),
  line: lineGeometrySchema,
});

/** An uploaded panorama, or `bundled:<name>` for one that ships in the app. */
const panoramaUrlSchema = z.union([mediaPathSchema, z.string().regex(/^bundled:[a-z0-9-]+$/)]);

export const sceneSchema = z.object({
  id: contentIdSchema,
  regionId: contentIdSchema,
  labelEn: translationSchema,
  labelCy: translationSchema,
  nowImageUrl: panoramaUrlSchema,
  changedImageUrl: panoramaUrlSchema,
  imageCredits: imageCreditsSchema,
});

export type SafariRegion = z.infer<typeof safariRegionSchema>;
export type Route = z.infer<typeof routeSchema>;
export type Scene = z.infer<typeof sceneSchema>;
