import { z } from "zod";

import { contentIdSchema } from "../content/fields";
import type { ReportErrorCode } from "./fieldErrors";
import {
  MAX_COUNT,
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MIN_COUNT,
} from "./limits";

export const REPORT_TYPES = ["wildlife", "invasive", "archaeology", "safariBig5"] as const;
export const SITE_CONDITIONS = ["good", "exposed", "damaged", "destroyed"] as const;

/** The name of the multipart part that holds a report's JSON. Other parts are named by photo id. */
export const REPORT_PART_NAME = "report";

function withCode(code: ReportErrorCode): { error: ReportErrorCode } {
  return { error: code };
}

/** PostgreSQL cannot store U+0000, and a user cannot see it to delete it. */
function removeNullCharacters(text: string): string {
  return text.replaceAll("\0", "");
}

export const photoIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .refine((photoId) => photoId !== REPORT_PART_NAME);

export const contactNameSchema = z
  .string(withCode("nameRequired"))
  .overwrite(removeNullCharacters)
  .trim()
  .min(1, withCode("nameRequired"))
  .max(MAX_NAME_LENGTH, withCode("nameTooLong"));

export const contactEmailSchema = z
  .string(withCode("emailInvalid"))
  .trim()
  .max(MAX_EMAIL_LENGTH, withCode("emailInvalid"))
  .check(z.email(withCode("emailInvalid")));

/** The fields that a user fills in, with the rules that concern one field alone. */
export const reportFieldsSchema = z.object({
  type: z.enum(REPORT_TYPES),
  /** Absent for "Not sure". */
  speciesId: contentIdSchema.optional(),
  /** Absent for "a new site". */
  siteId: contentIdSchema.optional(),
  observedAt: z.iso.datetime({ offset: true, ...withCode("dateInvalid") }),
  lat: z
    .number(withCode("locationRequired"))
    .min(-90, withCode("locationOutsideCoast"))
    .max(90, withCode("locationOutsideCoast")),
  lon: z
    .number(withCode("locationRequired"))
    .min(-180, withCode("locationOutsideCoast"))
    .max(180, withCode("locationOutsideCoast")),
  /** Absent for a position chosen on the map. */
  accuracyM: z.number().nonnegative().optional(),
  count: z
    .number(withCode("countOutOfRange"))
    // A failure of z.int() would abort the rules that span several fields.
    .refine(Number.isInteger, withCode("countOutOfRange"))
    .min(MIN_COUNT, withCode("countOutOfRange"))
    .max(MAX_COUNT, withCode("countOutOfRange"))
    .optional(),
  condition: z.enum(SITE_CONDITIONS).optional(),
  notes: z
    .string()
    .overwrite(removeNullCharacters)
    .trim()
    .max(MAX_NOTES_LENGTH, withCode("notesTooLong"))
    .default(""),
  photoIds: z
    .array(photoIdSchema)
    .max(MAX_PHOTO_COUNT, withCode("tooManyPhotos"))
    .refine((photoIds) => new Set(photoIds).size === photoIds.length)
    .default([]),
  contactName: contactNameSchema,
  contactEmail: contactEmailSchema,
  consent: z
    .boolean(withCode("consentRequired"))
    .refine((consent) => consent, withCode("consentRequired")),
});

/** The shape of the body of `POST /reports`. */
export const reportRequestSchema = z.object({
  /** The idempotency key. */
  localId: z.guid(),
  /** Rises with each edit. The server keeps the highest. */
  revision: z.int32().positive(),
  ...reportFieldsSchema.shape,
});

export const reportResponseSchema = z.object({ serverId: z.string().min(1) });

/** The response of `POST /reports/:id/photos`: the ids of the request's photos, all now stored. */
export const photoUploadResponseSchema = z.object({ photoIds: z.array(z.string()) });

export type ReportType = (typeof REPORT_TYPES)[number];
export type SiteCondition = (typeof SITE_CONDITIONS)[number];
export type ReportFields = z.infer<typeof reportFieldsSchema>;
export type ReportRequest = z.infer<typeof reportRequestSchema>;
