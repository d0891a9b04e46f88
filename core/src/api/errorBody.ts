import { z } from "zod";

/** The body of every error response. The app translates `code`; `message` is for developers. */
export const apiErrorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The reason that each invalid field was refused, by field path. */
  fields: z.record(z.string(), z.string()).optional(),
});

export type ApiErrorBody = z.infer<typeof apiErrorBodySchema>;
