import type { TideEvent } from "@glannau/core/content/tide";
import { addDays, getLondonInstant, type LocalDate } from "@glannau/core/time/londonTime";
import type { TimeRange } from "@glannau/core/time/timeRange";

/** A published high or low water. */
export interface Tide {
  type: TideEvent["type"];
  timeMs: number;
  heightM: number;
}

const tideTableCache = new WeakMap<readonly TideEvent[], Map<string, Tide[]>>();

function createTideTable(events: readonly TideEvent[], portId: string): Tide[] {
  return events
    .filter((event) => event.portId === portId)
    .map(({ type, time, heightM }) => ({ type, timeMs: Date.parse(time), heightM }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Returns every tide of `portId` in time order. The result is cached for each `events` array. */
export function getTideTable(events: readonly TideEvent[], portId: string): readonly Tide[] {
  const tablesByPortId = tideTableCache.get(events) ?? new Map<string, Tide[]>();
  const table = tablesByPortId.get(portId) ?? createTideTable(events, portId);
  tideTableCache.set(events, tablesByPortId.set(portId, table));
  return table;
}

/** Returns midnight to midnight in Wales: 23 or 25 hours on the days when the clocks change. */
export function getDayRange(date: LocalDate): TimeRange {
  return {
    startMs: getLondonInstant(date, "00:00").getTime(),
    endMs: getLondonInstant(addDays(date, 1), "00:00").getTime(),
  };
}

/** Binary search for the first tide at or after `timeMs`. Returns `table.length` if there is none. */
export function findTideIndex(table: readonly Tide[], timeMs: number): number {
  let lowIndex = 0;
  let highIndex = table.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (table[middleIndex].timeMs < timeMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}

export function getDayTides(table: readonly Tide[], date: LocalDate): Tide[] {
  const { startMs, endMs } = getDayRange(date);
  return table.slice(findTideIndex(table, startMs), findTideIndex(table, endMs));
}
