import { z } from "zod";

import { polygonGeometrySchema } from "../geo/geometry";
import { contentIdSchema, translationSchema } from "./fields";

export const areaSchema = z.object({
  id: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  recordsCentreId: contentIdSchema,
  polygon: polygonGeometrySchema,
});

/** A coastal authority, extended inland and out to sea. */
export type Area = z.infer<typeof areaSchema>;
