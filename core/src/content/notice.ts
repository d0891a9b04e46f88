import { z } from "zod";

import { contentIdSchema, translationSchema } from "./fields";

export const noticeSchema = z.object({
  id: z.string().min(1),
  titleEn: translationSchema,
  titleCy: translationSchema,
  bodyEn: translationSchema,
  bodyCy: translationSchema,
  zoneId: contentIdSchema.optional(),
  publishedAt: z.iso.datetime(),
  expiresAt: z.iso.datetime(),
});

export const noticesResponseSchema = z.object({ notices: z.array(noticeSchema) });

/** An editor's message about a sensitive habitat. */
export type Notice = z.infer<typeof noticeSchema>;
