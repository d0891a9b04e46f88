import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";
import { useSnapshot } from "valtio";
import { z } from "zod";

import { createPersistentStore } from "@/storage/persistentStore";
import { useToday } from "@/ui/useNow";

export const MAX_PLANNING_DAYS = 366;

const store = createPersistentStore(
  "planningDate",
  z.object({ date: z.iso.date().nullable().default(null) }),
);

export const loadPlanningDate = store.load;
export const resetPlanningDate = store.reset;

/** Sets the planning date to the date in Wales at `instant`. */
export function setPlanningDate(instant: Date): Promise<void> {
  return store.update({ date: getLondonDate(instant) });
}

/** Returns the date whose seasons the screens show: the chosen date until it passes, otherwise today. */
export function usePlanningDate(): LocalDate {
  const today = useToday();
  const { date } = useSnapshot(store.state);
  return date !== null && date > today ? date : today;
}
