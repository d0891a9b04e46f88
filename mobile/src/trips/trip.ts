import { HOUR_MS } from "@glannau/core/time/durations";
import { z } from "zod";

export const MAX_TRIP_HOURS = 12;

export const tripSchema = z.object({
  startedAtMs: z.number(),
  /** The safari route that the trip follows. */
  routeId: z.string().optional(),
});

export type Trip = z.infer<typeof tripSchema>;

/** Returns the time until `trip` expires, which is zero or less once it has. */
export function getRemainingMs(trip: Trip, now: Date): number {
  return trip.startedAtMs + MAX_TRIP_HOURS * HOUR_MS - now.getTime();
}

/** Returns the route of the screen that shows `trip`. */
export function getTripPath({ routeId }: Trip): "/trip" | `/routes/${string}/follow` {
  return routeId === undefined ? "/trip" : `/routes/${routeId}/follow`;
}
