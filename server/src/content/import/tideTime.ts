import { HOUR_MS } from "@glannau/core/time/durations";
import { getLondonInstant, getLondonTime, type LocalDate } from "@glannau/core/time/londonTime";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

import { parseDateCell } from "../../csv/cellValues";

export const TIME_ZONES = ["utc", "local"] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

const UTC_OFFSETS = new Map([
  ["Z", "Z"],
  ["UT", "Z"],
  ["UTC", "Z"],
  ["GMT", "Z"],
  ["BST", "+01:00"],
]);
const CLOCK_FORMATS = ["H:mm", "H:mm:ss", "H:mm:ss.SSS", "h:mma", "h:mm:ssa", "HHmm"];
/**
 * A day without a clock change, on which date-fns parses a time of day in the system's time zone.
 */
const REFERENCE_DATE = new Date(2001, 0, 15);

/** An optional date, a time of day such as `06:45`, `6:45 pm` or `0645`, and an optional zone. */
const TIME_CELL =
  /^(?:(?<dateText>.+?)(?:T|,? +))?(?<clockText>\d{1,2}:[\d:.]+(?: ?[ap]m)?|^\d{4}) ?(?<zoneText>[a-z]+|[+-]\d\d(?::?\d\d)?)?$/i;

export interface TideTimeCells {
  /** Ignored if `time` includes a date. */
  date: string;
  time: string;
  /** Empty unless the table has a time zone column. */
  zone: string;
}

function parseClockTime(text: string): string | undefined {
  const time = CLOCK_FORMATS.map((clockFormat) =>
    parse(text.replace(" ", ""), clockFormat, REFERENCE_DATE),
  ).find(isValid);
  return time && format(time, "HH:mm");
}

function resolveLocalTime(date: LocalDate, clockTime: string): Date {
  const instant = getLondonInstant(date, clockTime);
  if (getLondonTime(instant) !== clockTime) {
    throw new Error(
      `The local time ${clockTime} does not exist on ${date}, when the clocks go forward`,
    );
  }
  if (getLondonTime(new Date(instant.getTime() + HOUR_MS)) === clockTime) {
    throw new Error(
      `The local time ${clockTime} occurs twice on ${date}. Write "${clockTime} BST" or "${clockTime} GMT".`,
    );
  }
  return instant;
}

/**
 * Returns the instant that `cells` give, to the minute. `defaultZone` applies if they name no zone.
 */
export function parseTideTime(cells: TideTimeCells, defaultZone: TimeZone | undefined): Date {
  const {
    dateText = "",
    clockText = "",
    zoneText = "",
  } = TIME_CELL.exec(cells.time.replace(/\s+/g, " "))?.groups ?? {};
  const clockTime = parseClockTime(clockText);
  if (clockTime === undefined) {
    throw new Error(`Expected a time such as 06:45, received "${cells.time}"`);
  }

  const date = parseDateCell(dateText || cells.date);
  if (date === undefined) {
    throw new Error(
      `Expected a real date as yyyy-mm-dd or dd/mm/yyyy, received "${dateText || cells.date}"`,
    );
  }

  const zone = (zoneText || cells.zone || defaultZone)?.toUpperCase();
  if (zone === undefined) {
    throw new Error(
      `The time "${cells.time}" could be UTC (GMT) or local time. Pass --time-zone utc or --time-zone local.`,
    );
  }
  if (zone === "LOCAL") return resolveLocalTime(date, clockTime);

  const offset = /^[+-]\d\d(:?[0-5]\d)?$/.test(zone) ? zone : UTC_OFFSETS.get(zone);
  if (offset === undefined) {
    throw new Error(`Expected the time zone UTC, GMT or BST, received "${zone}"`);
  }
  return parseISO(`${date}T${clockTime}${offset}`);
}
