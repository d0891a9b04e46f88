import { HOUR_MS, MINUTE_MS } from "@glannau/core/time/durations";
import type { TimeRange } from "@glannau/core/time/timeRange";

import { findTideIndex, type Tide } from "./tideTable";

/** A flood or an ebb lasts about 6.2 hours. A longer interval than this means that rows are missing. */
const MAX_TIDE_INTERVAL_MS = 9 * HOUR_MS;
const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

export interface WaterLevel {
  timeMs: number;
  heightM: number;
  isRising: boolean;
}

export function areTidesConsecutive(previous: Tide, next: Tide): boolean {
  return previous.type !== next.type && next.timeMs - previous.timeMs <= MAX_TIDE_INTERVAL_MS;
}

/**
 * Returns the level at `timeMs` on a half cosine between the published tides on either side.
 * Returns undefined unless they are a consecutive high and low water, so nothing is extrapolated.
 */
export function interpolateLevel(table: readonly Tide[], timeMs: number): WaterLevel | undefined {
  const nextIndex = findTideIndex(table, timeMs);
  if (nextIndex === 0 || nextIndex === table.length) return undefined;

  const previous = table[nextIndex - 1];
  const next = table[nextIndex];
  if (!areTidesConsecutive(previous, next)) return undefined;

  const intervalMs = next.timeMs - previous.timeMs;
  const fraction = (1 - Math.cos((Math.PI * (timeMs - previous.timeMs)) / intervalMs)) / 2;
  return {
    timeMs,
    heightM: previous.heightM + fraction * (next.heightM - previous.heightM),
    isRising: next.type === "high",
  };
}

/** Returns the levels across a time range, as one segment for each unbroken run of published rows. */
export function sampleCurve(table: readonly Tide[], { startMs, endMs }: TimeRange): WaterLevel[][] {
  const segments: WaterLevel[][] = [[]];
  for (let timeMs = startMs; timeMs <= endMs; timeMs += SAMPLE_INTERVAL_MS) {
    const level = interpolateLevel(table, timeMs);
    if (level === undefined) segments.push([]);
    else segments[segments.length - 1].push(level);
  }
  return segments.filter((segment) => segment.length > 1);
}
