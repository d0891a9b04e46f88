import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "../geo/geometry";
import { contentIdSchema, translationSchema } from "./fields";

export const localitySchema = z.object({
  id: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  kind: z.enum(["settlement", "island", "headland", "beach", "water", "reserve"]),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The lowest zoom at which the basemap labels this locality. Without it there is no label. */
  labelMinZoom: z.number().min(0).max(20).optional(),
  /** How to reach a wildlife viewing locality, such as "Boat only". */
  accessEn: translationSchema,
  accessCy: translationSchema,
});

/** A named place: a basemap label, the place name of a report, or somewhere to see a species. */
export type Locality = z.infer<typeof localitySchema>;
