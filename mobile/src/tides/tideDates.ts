import { addDays, type LocalDate } from "@glannau/core/time/londonTime";
import { z } from "zod";

const MAX_DAYS_AHEAD = 30;

/**
 * Returns `today` and the `MAX_DAYS_AHEAD` dates after it. The map's planning date can be later
 * than those, so a valid `linkedDate` beyond them is appended.
 */
export function getSelectableDates(today: LocalDate, linkedDate?: string): LocalDate[] {
  const dates = Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_date, index) => addDays(today, index));
  const validDate = z.iso.date().safeParse(linkedDate).data;
  return validDate && validDate > dates[MAX_DAYS_AHEAD] ? [...dates, validDate] : dates;
}
