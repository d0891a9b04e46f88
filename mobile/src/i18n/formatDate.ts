// Intl's Welsh data depends on the OS, so the names are listed here.
import type { Language } from "@glannau/core/content/localizedText";
import { addDays, getDateParts, type LocalDate } from "@glannau/core/time/londonTime";

import { i18n } from "./i18n";

type NameLength = "long" | "short";

// prettier-ignore
const MONTH_NAMES: Record<Language, Record<NameLength | "narrow", string[]>> = {
  en: {
    long: ["January", "February", "March", "April", "May", "June", "July", "August", "September", "October", "November", "December"],
    short: ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"],
    narrow: ["J", "F", "M", "A", "M", "J", "J", "A", "S", "O", "N", "D"],
  },
  cy: {
    long: ["Ionawr", "Chwefror", "Mawrth", "Ebrill", "Mai", "Mehefin", "Gorffennaf", "Awst", "Medi", "Hydref", "Tachwedd", "Rhagfyr"],
    short: ["Ion", "Chwef", "Maw", "Ebr", "Mai", "Meh", "Gorff", "Awst", "Medi", "Hyd", "Tach", "Rhag"],
    narrow: ["I", "Ch", "M", "E", "M", "M", "G", "A", "M", "H", "T", "Rh"],
  },
};

// prettier-ignore
const WEEKDAY_NAMES: Record<Language, Record<NameLength, string[]>> = {
  en: {
    long: ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"],
    short: ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"],
  },
  cy: {
    long: ["Dydd Sul", "Dydd Llun", "Dydd Mawrth", "Dydd Mercher", "Dydd Iau", "Dydd Gwener", "Dydd Sadwrn"],
    short: ["Sul", "Llun", "Maw", "Mer", "Iau", "Gwe", "Sad"],
  },
};

/** `month` is from 1 to 12. */
export function getMonthName(
  month: number,
  length: NameLength | "narrow",
  language: Language,
): string {
  return MONTH_NAMES[language][length][month - 1];
}

export function getWeekdayName(date: LocalDate, length: NameLength, language: Language): string {
  return WEEKDAY_NAMES[language][length][getDateParts(date).weekday];
}

/** Returns "11 September" or "11 Sep". */
export function formatDayAndMonth(date: LocalDate, length: NameLength, language: Language): string {
  const { day, month } = getDateParts(date);
  return `${day} ${getMonthName(month, length, language)}`;
}

/** Returns "Saturday 11 September" or "Sat 11 Sep". */
export function formatWeekdayDate(date: LocalDate, length: NameLength, language: Language): string {
  return `${getWeekdayName(date, length, language)} ${formatDayAndMonth(date, length, language)}`;
}

/** Returns "11 September 2027" or "11 Sep 2027". */
export function formatDateWithYear(
  date: LocalDate,
  length: NameLength,
  language: Language,
): string {
  return `${formatDayAndMonth(date, length, language)} ${getDateParts(date).year}`;
}

/** Returns "Today", "Yesterday", "Tomorrow", "Saturday 11 September" or, in another year, "11 September 2026". */
export function formatRelativeDate(date: LocalDate, today: LocalDate, language: Language): string {
  const t = i18n.getFixedT(language);
  if (date === today) return t("common.today");
  if (date === addDays(today, -1)) return t("common.yesterday");
  if (date === addDays(today, 1)) return t("common.tomorrow");

  const isThisYear = getDateParts(date).year === getDateParts(today).year;
  return isThisYear
    ? formatWeekdayDate(date, "long", language)
    : formatDateWithYear(date, "long", language);
}
