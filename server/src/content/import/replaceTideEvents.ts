import type { TideEvent } from "@glannau/core/content/tide";
import { HOUR_MS } from "@glannau/core/time/durations";

/** Consecutive tides are over 5 h apart, so two events closer than this describe the same tide. */
export const SAME_TIDE_INTERVAL_MS = 4 * HOUR_MS;

/** Returns `newEvents` and those of `oldEvents` that describe other tides. */
export function replaceTideEvents(oldEvents: TideEvent[], newEvents: TideEvent[]): TideEvent[] {
  const newTimesByPort = new Map<string, number[]>(newEvents.map(({ portId }) => [portId, []]));
  for (const { portId, time } of newEvents) newTimesByPort.get(portId)?.push(Date.parse(time));

  const keptEvents = oldEvents.filter(({ portId, time }) => {
    const oldTimeMs = Date.parse(time);
    return !newTimesByPort
      .get(portId)
      ?.some((newTimeMs) => Math.abs(newTimeMs - oldTimeMs) < SAME_TIDE_INTERVAL_MS);
  });
  return [...keptEvents, ...newEvents];
}
