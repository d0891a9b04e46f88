import type { TideEvent } from "@glannau/core/content/tide";
import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";

/**
 * Returns the earliest date on which a port's tide table ends, or undefined if there is no table.
 */
export function getTideCoverageEnd(events: readonly TideEvent[]): LocalDate | undefined {
  const lastTimesByPort = new Map<string, string>();
  for (const { portId, time } of events) {
    if (time > (lastTimesByPort.get(portId) ?? "")) lastTimesByPort.set(portId, time);
  }
  const earliestTime = [...lastTimesByPort.values()].sort().at(0);
  return earliestTime === undefined ? undefined : getLondonDate(new Date(earliestTime));
}
