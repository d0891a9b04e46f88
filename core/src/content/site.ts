import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "../geo/geometry";
import { contentIdSchema, imageCreditsSchema, photosSchema, translationSchema } from "./fields";

export const SITE_CATEGORIES = [
  "shipwreck",
  "promontoryFort",
  "ancientForest",
  "footprints",
  "fishTrap",
  "chapel",
  "coastalLandform",
  "rockStrata",
  "volcanic",
  "fold",
  "fossils",
  "harbour",
  "quarry",
  "limeKiln",
  "colliery",
  "mill",
  "railway",
  "ironworks",
  "other",
] as const;

export const siteSchema = z.object({
  id: contentIdSchema,
  kind: z.enum(["archaeology", "geology", "industry"]),
  category: z.enum(SITE_CATEGORIES),
  nameEn: translationSchema,
  nameCy: translationSchema,
  periodEn: translationSchema,
  periodCy: translationSchema,
  descEn: translationSchema,
  descCy: translationSchema,
  /** Access and tide warnings. */
  accessEn: translationSchema,
  accessCy: translationSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** True if the position may be out by up to about 1 km. */
  isPositionApproximate: z.boolean().default(false),
  /** The English name of the site's Area. */
  county: z.string().min(1),
  /** The site's strongest legal designation. */
  protection: z.enum(["protectedWreck", "scheduled", "interim", "listed"]).optional(),
  /** National Primary Record Number in the National Monuments Record of Wales. */
  nprn: z.int().positive().optional(),
  /** A bundled illustration. It shows this site if it equals `id`, and otherwise a site of its kind. */
  illustrationId: contentIdSchema.optional(),
  photos: photosSchema,
  imageCredits: imageCreditsSchema,
});

export type Site = z.infer<typeof siteSchema>;
export type SiteCategory = Site["category"];
