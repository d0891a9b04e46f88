import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

/**
 * Formats after separators are reduced to spaces. Numeric dates are British: the day comes first.
 */
const DATE_FORMATS = ["d M yyyy", "yyyy M d", "d MMMM yyyy", "MMMM d yyyy"];
/** date-fns reads "27" as the year 27. A two-digit year is ambiguous, so it is refused. */
const MIN_YEAR = 1000;
const TIME_SUFFIX = /(?:T|,? +)\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]m)?$/i;
const TIME_WITH_OFFSET = /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}[\d:.]*(?:Z|[+-]\d{2}:?\d{2})$/;

const isoDateSchema = z.iso.date();

/**
 * Parses `2027-07-01`, `01/07/2027`, `1.7.2027`, `1 July 2027` or `01-Jul-2027`, with or without a
 * time. A time with a UTC offset gives the date in Europe/London. Returns undefined for other text.
 */
export function parseDateCell(text: string): LocalDate | undefined {
  if (isoDateSchema.safeParse(text).success) return text;

  if (TIME_WITH_OFFSET.test(text)) {
    const instant = parseISO(text);
    return isValid(instant) ? getLondonDate(instant) : undefined;
  }

  const dateText = text
    .replace(TIME_SUFFIX, "")
    .replace(/[\s/.,-]+/g, " ")
    .replace(/\bsept\b/i, "Sep");
  for (const dateFormat of DATE_FORMATS) {
    const date = parse(dateText, dateFormat, 0);
    if (date.getFullYear() >= MIN_YEAR) return format(date, "yyyy-MM-dd");
  }
  return undefined;
}

/**
 * Parses a number with a decimal point or comma, and no thousands separator. Returns undefined for
 * other text.
 */
export function parseDecimalCell(text: string): number | undefined {
  const normalizedText = text.replace("−", "-").replace(",", ".");
  return /^[+-]?\d*\.?\d+(?:e[+-]?\d+)?$/i.test(normalizedText)
    ? Number(normalizedText)
    : undefined;
}
