import { z } from "zod";

export const contentIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, "Expected lower-case letters and digits, joined by hyphens");

/** One language of a bilingual field. A missing translation is the empty string. */
export const translationSchema = z.string().default("");

/** The path of an editor's image on the server. The key is the SHA-256 of its bytes. */
export const mediaPathSchema = z
  .string()
  .regex(/^\/media\/[0-9a-f]{64}$/, "Expected /media/<key>, as returned by an upload");

const imageCreditSchema = z.object({ credit: z.string().min(1), licence: z.string().min(1) });

/** The credit of each of an item's images, by media path. */
export const imageCreditsSchema = z.record(mediaPathSchema, imageCreditSchema).default({});

export const photosSchema = z.array(mediaPathSchema).default([]);

export type ImageCredit = z.infer<typeof imageCreditSchema>;
