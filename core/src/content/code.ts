import { z } from "zod";

import { contentIdSchema, translationSchema } from "./fields";
import { ZONE_TYPES } from "./zone";

export const PRINCIPLES = ["planAhead", "keepDistance", "reduceSpeed"] as const;

const keyFigureSchema = z.object({
  /** A short quantity with its unit, such as "100 m". */
  valueEn: translationSchema,
  valueCy: translationSchema,
  labelEn: translationSchema,
  labelCy: translationSchema,
});

const principleTipSchema = z.object({
  principle: z.enum(PRINCIPLES),
  textEn: translationSchema,
  textCy: translationSchema,
});

const disturbanceSignSchema = z.object({
  groupEn: translationSchema,
  groupCy: translationSchema,
  textEn: translationSchema,
  textCy: translationSchema,
  /** The species whose picture represents the group. */
  speciesId: contentIdSchema.optional(),
});

export const codeSchema = z.object({
  id: contentIdSchema,
  /** Sort key in the list of codes, ascending. */
  order: z.int().default(100),
  titleEn: translationSchema,
  titleCy: translationSchema,
  summaryEn: translationSchema,
  summaryCy: translationSchema,
  keyFigures: z.array(keyFigureSchema).default([]),
  principles: z.array(principleTipSchema).default([]),
  disturbanceSigns: z.array(disturbanceSignSchema).default([]),
  /** Zones of these types are related to the code, as are zones whose `codeId` is its `id`. */
  zoneTypes: z.array(z.enum(ZONE_TYPES)).default([]),
  /** Further related zones. */
  zoneIds: z.array(contentIdSchema).default([]),
  /** Markdown. */
  bodyEn: translationSchema,
  bodyCy: translationSchema,
});

export type Code = z.infer<typeof codeSchema>;
export type Principle = (typeof PRINCIPLES)[number];
