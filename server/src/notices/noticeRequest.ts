import { contentIdSchema } from "@glannau/core/content/fields";
import { z } from "zod";

const MAX_TITLE_LENGTH = 100;
const MAX_BODY_LENGTH = 1000;

function createTextSchema(maxLength: number): z.ZodDefault<z.ZodString> {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes("\0"), "Expected text without NUL characters")
    .default("");
}

export const noticeRequestSchema = z
  .strictObject({
    titleEn: createTextSchema(MAX_TITLE_LENGTH),
    titleCy: createTextSchema(MAX_TITLE_LENGTH),
    bodyEn: createTextSchema(MAX_BODY_LENGTH),
    bodyCy: createTextSchema(MAX_BODY_LENGTH),
    zoneId: contentIdSchema.optional(),
    expiresAt: z.iso.datetime({ offset: true }),
  })
  .refine(({ titleEn, titleCy }) => titleEn !== "" || titleCy !== "", {
    path: ["titleEn"],
    error: "Expected titleEn, titleCy or both",
  })
  .refine(({ bodyEn, bodyCy }) => bodyEn !== "" || bodyCy !== "", {
    path: ["bodyEn"],
    error: "Expected bodyEn, bodyCy or both",
  });

export type NoticeRequest = z.infer<typeof noticeRequestSchema>;
