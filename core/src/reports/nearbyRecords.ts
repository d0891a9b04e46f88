import { z } from "zod";

const nearbyRecordSchema = z.object({
  /** A 1 km or 10 km square, never finer than the species' `publicResolutionM`. */
  gridReference: z.string(),
  observedOn: z.iso.date(),
  /** Null if the recorder gave no count. */
  count: z.int().nullable(),
  recordsCentreId: z.string(),
});

/** The response of `GET /records`, newest first. */
export const nearbyRecordsResponseSchema = z.object({ records: z.array(nearbyRecordSchema) });

export type NearbyRecord = z.infer<typeof nearbyRecordSchema>;
