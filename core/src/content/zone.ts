import { z } from "zod";

import { polygonGeometrySchema } from "../geo/geometry";
import { monthDaySchema } from "../time/season";
import { contentIdSchema, translationSchema } from "./fields";

export const ZONE_TYPES = [
  "seabirdNesting",
  "seal",
  "priorityWildlife",
  "slowMinSpeed",
  "harbour",
  "defence",
  "porpoiseCaution",
] as const;

export const zoneSchema = z
  .object({
    id: contentIdSchema,
    type: z.enum(ZONE_TYPES),
    nameEn: translationSchema,
    nameCy: translationSchema,
    ruleEn: translationSchema,
    ruleCy: translationSchema,
    /** Background on the place. It is shown apart from the rule. */
    descEn: translationSchema,
    descCy: translationSchema,
    /** `generalCode` marks a place that has no confirmed rule of its own. */
    status: z.enum(["law", "localRule", "voluntary", "generalCode"]),
    activeFrom: monthDaySchema.optional(),
    activeTo: monthDaySchema.optional(),
    /** True if no current source gives `activeFrom` and `activeTo` to the day. */
    isSeasonApproximate: z.boolean().default(false),
    codeId: contentIdSchema.optional(),
    /** The species that the zone protects. */
    speciesIds: z.array(contentIdSchema).default([]),
    /** The number to call for a range's firing times, or for a port's control room. */
    contactNumber: z
      .string()
      .regex(/^\+?[0-9][0-9 ]+$/, "Expected digits and spaces, with an optional leading +")
      .optional(),
    /** The marine VHF channel on which a range or port answers. */
    vhfChannel: z.int().positive().optional(),
    polygon: polygonGeometrySchema,
  })
  .refine((zone) => (zone.activeFrom === undefined) === (zone.activeTo === undefined), {
    path: ["activeTo"],
    error: "Expected both activeFrom and activeTo, or neither for an all-year zone",
  });

export type Zone = z.infer<typeof zoneSchema>;
export type ZoneType = Zone["type"];
