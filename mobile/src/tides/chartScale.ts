import { MINUTE_MS } from "@glannau/core/time/durations";
import type { TimeRange } from "@glannau/core/time/timeRange";

/** A fixed margin in metres, so that a spring tide is drawn taller than a neap. */
const HEIGHT_MARGIN_M = 0.8;
const SELECTION_STEP_MS = 5 * MINUTE_MS;

export interface ChartScale {
  getX: (timeMs: number) => number;
  getY: (heightM: number) => number;
}

/** Maps `day` to `size.width` points, and `heightsM`, which must not be empty, to `size.height`. */
export function createChartScale(
  day: TimeRange,
  heightsM: readonly number[],
  size: { width: number; height: number },
): ChartScale {
  const topM = Math.max(...heightsM) + HEIGHT_MARGIN_M;
  const bottomM = Math.min(...heightsM) - HEIGHT_MARGIN_M;
  return {
    getX: (timeMs) => (size.width * (timeMs - day.startMs)) / (day.endMs - day.startMs),
    getY: (heightM) => (size.height * (topM - heightM)) / (topM - bottomM),
  };
}

/** Returns the time at `fraction` of the chart's width, to the nearest 5 minutes within `day`. */
export function getTimeAtFraction(day: TimeRange, fraction: number): number {
  const timeMs = day.startMs + fraction * (day.endMs - day.startMs);
  const roundedMs = Math.round(timeMs / SELECTION_STEP_MS) * SELECTION_STEP_MS;
  return Math.min(Math.max(roundedMs, day.startMs), day.endMs - SELECTION_STEP_MS);
}
