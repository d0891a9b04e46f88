import { z } from "zod";

import { latitudeSchema, longitudeSchema } from "../geo/geometry";
import { contentIdSchema, translationSchema } from "./fields";

export const tidePortSchema = z.object({
  id: contentIdSchema,
  /** The English name. */
  name: z.string().min(1),
  nameCy: translationSchema,
  county: z.string().min(1),
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** The harmonic constants that predict the port's tides. Without it, editors supply the rows. */
  stationId: z.string().min(1).optional(),
  /** The credit that the source of the port's predictions requires. */
  attribution: z.string().default(""),
});

export const tideEventSchema = z.object({
  id: contentIdSchema,
  portId: contentIdSchema,
  time: z.iso.datetime(),
  type: z.enum(["high", "low"]),
  /** Height above Chart Datum. */
  heightM: z.number().min(-5).max(20),
});

export type TidePort = z.infer<typeof tidePortSchema>;
export type TideEvent = z.infer<typeof tideEventSchema>;

/** Returns the id of the tide at `portId` and `time`, such as `fishguard-202703280645`. */
export function createTideEventId(portId: string, time: Date): string {
  const utcMinute = time.toISOString().slice(0, "YYYY-MM-DDTHH:mm".length);
  return `${portId}-${utcMinute.replace(/\D/g, "")}`;
}
