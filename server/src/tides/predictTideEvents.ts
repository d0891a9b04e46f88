import { createTideEventId, type TideEvent } from "@glannau/core/content/tide";
import { DAY_MS, MINUTE_MS } from "@glannau/core/time/durations";
import type { TimeRange } from "@glannau/core/time/timeRange";
import { createTidePredictor } from "@neaps/tide-predictor";
import { z } from "zod";

export const tideStationSchema = z.object({
  id: z.string(),
  mslAboveChartDatumM: z.number(),
  constituents: z
    .array(z.object({ name: z.string(), amplitude: z.number(), phase: z.number() }))
    .min(1),
});

type TideStation = z.infer<typeof tideStationSchema>;

function isEventInRange({ time }: TideEvent, { startMs, endMs }: TimeRange): boolean {
  return Date.parse(time) >= startMs && Date.parse(time) < endMs;
}

/**
 * Returns the high and low waters of `station` in `range`, to the nearest minute and centimetre.
 */
export function predictTideEvents(
  portId: string,
  station: TideStation,
  range: TimeRange,
): TideEvent[] {
  // The gauge zero is Chart Datum. The library's default datum, LAT, is 0.27 m off at Fishguard.
  const predictor = createTidePredictor(station.constituents, {
    offset: station.mslAboveChartDatumM,
  });
  // The one-day margin keeps a tide that rounding moves across either end of the range.
  const extremes = predictor.getExtremesPrediction({
    start: new Date(range.startMs - DAY_MS),
    end: new Date(range.endMs + DAY_MS),
  });

  return extremes
    .map((extreme): TideEvent => {
      const time = new Date(Math.round(extreme.time.getTime() / MINUTE_MS) * MINUTE_MS);
      return {
        id: createTideEventId(portId, time),
        portId,
        time: time.toISOString(),
        type: extreme.high ? "high" : "low",
        heightM: Number(extreme.level.toFixed(2)),
      };
    })
    .filter((event) => isEventInRange(event, range));
}
