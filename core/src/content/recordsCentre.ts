import { z } from "zod";

import { contentIdSchema, translationSchema } from "./fields";

export const recordsCentreSchema = z.object({
  id: contentIdSchema,
  nameEn: translationSchema,
  nameCy: translationSchema,
  website: z.url({ protocol: /^https$/ }).optional(),
});
