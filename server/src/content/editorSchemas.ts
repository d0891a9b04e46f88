import { CONTENT_TYPES } from "@glannau/core/content/content";
import { contentIdSchema } from "@glannau/core/content/fields";
import { z } from "zod";

import { CHANGE_KINDS } from "./diffContent";

const contentTypeSchema = z.enum(CONTENT_TYPES);

export const editorContentSchema = z.object({
  updatedAt: z.iso.datetime(),
  publicationTimes: z.array(z.iso.datetime()).describe("The time of every publish, ascending"),
  content: z.record(contentTypeSchema, z.array(z.looseObject({ id: contentIdSchema }))),
});

export const publishRequestSchema = z.strictObject({
  content: z
    .record(contentTypeSchema, z.array(z.unknown()))
    .describe("Every item, as in GET /content but without `updatedAt`. Omitted items are removed."),
  expectedUpdatedAt: z.iso.datetime().describe("The `updatedAt` of the content that was edited"),
  canRemove: z.boolean().default(false),
  isDryRun: z.boolean().default(false),
});

export const publishResponseSchema = z.object({
  updatedAt: z.iso.datetime(),
  changes: z.array(
    z.object({ kind: z.enum(CHANGE_KINDS), type: contentTypeSchema, id: z.string() }),
  ),
});

export type PublishRequest = z.input<typeof publishRequestSchema>;
export type PublishResponse = z.infer<typeof publishResponseSchema>;
