import { MINUTE_MS, SECOND_MS } from "@glannau/core/time/durations";

import { watchFixes } from "@/location/watchFixes";
import type { Fix } from "@/services/location";
import type { Unsubscribe } from "@/services/subscription";

/** A first fix with no mobile signal can take minutes. Any later, the user may be somewhere else. */
const SEARCH_TIMEOUT_MS = 3 * MINUTE_MS;

const FIX_INTERVAL_MS = SECOND_MS;
const MAX_FIX_AGE_MS = 15 * SECOND_MS;

/** After this period a sufficient position is final, so that it does not follow a moving boat. */
const REFINEMENT_PERIOD_MS = 30 * SECOND_MS;
const SUFFICIENT_ACCURACY_M = 30;

/** `elapsedMs` is the time from the start of the search to the fix, negative for a cached one. */
function isBetterFix(accuracyM: number, elapsedMs: number, bestAccuracyM: number): boolean {
  // Timers stop while the app is suspended, so a fix can also arrive after the timeout.
  if (elapsedMs < -MAX_FIX_AGE_MS || elapsedMs > SEARCH_TIMEOUT_MS) return false;

  const isFinal = bestAccuracyM <= SUFFICIENT_ACCURACY_M && elapsedMs > REFINEMENT_PERIOD_MS;
  return !isFinal && accuracyM < bestAccuracyM;
}

/** Calls `onFix` with the first fresh fix and with each better one, or `onTimeout` if none arrives. */
export function searchForPosition(onFix: (fix: Fix) => void, onTimeout: () => void): Unsubscribe {
  const startedAtMs = Date.now();
  let bestAccuracyM = Infinity;

  const stopWatch = watchFixes(FIX_INTERVAL_MS, (fix) => {
    if (!isBetterFix(fix.accuracyM, fix.timestampMs - startedAtMs, bestAccuracyM)) return;
    bestAccuracyM = fix.accuracyM;
    onFix(fix);
  });
  const timer = setTimeout(() => {
    stopWatch();
    if (bestAccuracyM === Infinity) onTimeout();
  }, SEARCH_TIMEOUT_MS);

  return () => {
    clearTimeout(timer);
    stopWatch();
  };
}
