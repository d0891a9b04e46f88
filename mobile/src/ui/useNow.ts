import { MINUTE_MS } from "@glannau/core/time/durations";
import { getLondonDate, type LocalDate } from "@glannau/core/time/londonTime";
import { useEffect, useState } from "react";

import { onForeground } from "@/services/appState";
import type { Unsubscribe } from "@/services/subscription";

/** Calls `listener` every `intervalMs`, and on foreground because timers stop while the app is suspended. */
function subscribeToClock(listener: () => void, intervalMs: number): Unsubscribe {
  const timer = setInterval(listener, intervalMs);
  const unsubscribeFromForeground = onForeground(listener);
  return () => {
    clearInterval(timer);
    unsubscribeFromForeground();
  };
}

/** Returns the current time, and re-renders every `intervalMs`. */
export function useNow(intervalMs: number = MINUTE_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => subscribeToClock(() => setNow(new Date()), intervalMs), [intervalMs]);
  return now;
}

/** Returns the date in Wales, and re-renders only when it changes. */
export function useToday(): LocalDate {
  const [today, setToday] = useState(() => getLondonDate(new Date()));
  useEffect(() => subscribeToClock(() => setToday(getLondonDate(new Date())), MINUTE_MS), []);
  return today;
}
