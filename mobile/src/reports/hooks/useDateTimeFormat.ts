import { getLondonDate, getLondonTime } from "@glannau/core/time/londonTime";

import { formatRelativeDate } from "@/i18n/formatDate";
import { useLanguage } from "@/i18n/i18n";
import { useToday } from "@/ui/useNow";

/** Returns a function that gives the date and time in Wales, such as "Today, 09:41". */
export function useDateTimeFormat(): (instant: Date) => string {
  const language = useLanguage();
  const today = useToday();
  return (instant) =>
    `${formatRelativeDate(getLondonDate(instant), today, language)}, ${getLondonTime(instant)}`;
}
