import { getDateParts } from "@glannau/core/time/londonTime";

import { useToday } from "@/ui/useNow";

/** Returns the month in Wales, from 1 to 12. */
export function useCurrentMonth(): number {
  return getDateParts(useToday()).month;
}
