import { z } from "zod";

import type { LocalDate } from "./londonTime";

const LEAP_YEAR = 2028;

/** A day of the year, as `MM-DD`. */
export const monthDaySchema = z
  .string()
  .refine((monthDay) => z.regexes.date.test(`${LEAP_YEAR}-${monthDay}`), {
    error: (issue) => `Expected a real month and day as MM-DD, received "${String(issue.input)}"`,
  });

export interface Season {
  activeFrom?: string;
  activeTo?: string;
}

/** Returns true if `date` is in `season`. Ends are inclusive and may wrap the new year; no ends means all year. */
export function isInSeason(season: Season, date: LocalDate): boolean {
  const { activeFrom, activeTo } = season;
  if (activeFrom === undefined || activeTo === undefined) return true;

  const monthDay = date.slice("YYYY-".length);
  if (activeFrom <= activeTo) return monthDay >= activeFrom && monthDay <= activeTo;
  return monthDay >= activeFrom || monthDay <= activeTo;
}
