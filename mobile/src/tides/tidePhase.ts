import { addDays, getLondonInstant, type LocalDate } from "@glannau/core/time/londonTime";

import { areTidesConsecutive } from "./tideCurve";
import { findTideIndex, type Tide } from "./tideTable";

export type TidePhase = "springs" | "neaps" | "increasing" | "decreasing";

/** Two floods and two ebbs, so that the difference between a day's two tides cancels out. */
const INTERVAL_COUNT = 4;

/** Returns the mean rise and fall around noon on `date`, or undefined if rows are missing. */
function getMeanRangeM(table: readonly Tide[], date: LocalDate): number | undefined {
  const noonIndex = findTideIndex(table, getLondonInstant(date, "12:00").getTime());
  const firstIndex = noonIndex - INTERVAL_COUNT / 2;
  if (firstIndex < 0 || firstIndex + INTERVAL_COUNT >= table.length) return undefined;

  let totalM = 0;
  for (let index = firstIndex; index < firstIndex + INTERVAL_COUNT; index += 1) {
    if (!areTidesConsecutive(table[index], table[index + 1])) return undefined;
    totalM += Math.abs(table[index + 1].heightM - table[index].heightM);
  }
  return totalM / INTERVAL_COUNT;
}

/** Returns whether the range grows from `date` to the next day, or undefined if rows are missing. */
function isRangeIncreasing(table: readonly Tide[], date: LocalDate): boolean | undefined {
  const rangeM = getMeanRangeM(table, date);
  const nextRangeM = getMeanRangeM(table, addDays(date, 1));
  return rangeM === undefined || nextRangeM === undefined ? undefined : nextRangeM > rangeM;
}

/**
 * Returns `springs` within a day of the fortnight's largest range, and `neaps` within a day of its
 * smallest. Returns undefined without the rows of two days on either side of `date`.
 */
export function getTidePhase(table: readonly Tide[], date: LocalDate): TidePhase | undefined {
  const wasIncreasing = isRangeIncreasing(table, addDays(date, -2));
  const willIncrease = isRangeIncreasing(table, addDays(date, 1));
  if (wasIncreasing === undefined || willIncrease === undefined) return undefined;

  if (wasIncreasing) return willIncrease ? "increasing" : "springs";
  return willIncrease ? "neaps" : "decreasing";
}
