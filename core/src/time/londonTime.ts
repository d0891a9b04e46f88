// Hermes delegates Intl.DateTimeFormat to the OS, and its iOS formatToParts is heuristic, so time
// zone libraries built on Intl are unreliable there. Europe/London has one rule, computed here.
import { DAY_MS, HOUR_MS } from "./durations";

/** A calendar date in Europe/London, as `YYYY-MM-DD`. */
export type LocalDate = string;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  /** 0 for Sunday to 6 for Saturday. */
  weekday: number;
}

const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

/** Returns 01:00 UTC on the last Sunday of the month, in epoch milliseconds. */
function getClockChangeMs(year: number, monthIndex: number): number {
  const lastDay = new Date(Date.UTC(year, monthIndex + 1, 0, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function getUtcOffsetMs(instant: Date): number {
  const year = instant.getUTCFullYear();
  const isSummerTime =
    instant.getTime() >= getClockChangeMs(year, MARCH_INDEX) &&
    instant.getTime() < getClockChangeMs(year, OCTOBER_INDEX);
  return isSummerTime ? HOUR_MS : 0;
}

function formatWallClock(instant: Date): string {
  return new Date(instant.getTime() + getUtcOffsetMs(instant)).toISOString();
}

export function getLondonDate(instant: Date): LocalDate {
  return formatWallClock(instant).slice(0, 10);
}

/** Returns the time of day in Europe/London at `instant`, as `HH:mm`. */
export function getLondonTime(instant: Date): string {
  return formatWallClock(instant).slice(11, 16);
}

/**
 * Returns the instant at which Europe/London clocks show `time` (`HH:mm`) on `date`.
 * The repeated hour in October resolves to its first occurrence; the skipped hour in March moves forward.
 */
export function getLondonInstant(date: LocalDate, time: string): Date {
  const winterInstant = new Date(`${date}T${time}:00Z`);
  const summerInstant = new Date(winterInstant.getTime() - HOUR_MS);
  return getUtcOffsetMs(summerInstant) === HOUR_MS ? summerInstant : winterInstant;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDateParts(date: LocalDate): DateParts {
  const utcMidnight = new Date(date);
  return {
    year: utcMidnight.getUTCFullYear(),
    month: utcMidnight.getUTCMonth() + 1,
    day: utcMidnight.getUTCDate(),
    weekday: utcMidnight.getUTCDay(),
  };
}
