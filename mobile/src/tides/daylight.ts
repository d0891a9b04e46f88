import type { LatLon } from "@glannau/core/geo/geometry";
import { getLondonInstant, type LocalDate } from "@glannau/core/time/londonTime";
import type { TimeRange } from "@glannau/core/time/timeRange";
import { getTimes } from "suncalc";

/** Returns sunrise to sunset on `date`, or undefined at a latitude where either does not occur. */
export function getDaylight({ lat, lon }: LatLon, date: LocalDate): TimeRange | undefined {
  const { sunrise, sunset } = getTimes(getLondonInstant(date, "12:00"), lat, lon);
  return sunrise && sunset ? { startMs: sunrise.getTime(), endMs: sunset.getTime() } : undefined;
}
