import { MINUTE_MS } from "@glannau/core/time/durations";

import type { Fix } from "@/services/location";

export const MAX_FIX_ACCURACY_M = 100;
/** Android delivers background fixes through jobs, which can run minutes late. */
const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

export function isFixRecent(fix: Fix, now: Date): boolean {
  return Math.abs(now.getTime() - fix.timestampMs) <= MAX_FIX_AGE_MS;
}

/** Returns true if `fix` is recent and accurate enough to be tested against a zone's polygon. */
export function isFixUsable(fix: Fix, now: Date): boolean {
  return fix.accuracyM <= MAX_FIX_ACCURACY_M && isFixRecent(fix, now);
}

/** Returns true if `fix` predates `previousFix`, unless that is left over from a clock change. */
export function isFixOutOfOrder(fix: Fix, previousFix: Fix | undefined, now: Date): boolean {
  if (previousFix === undefined) return false;
  return fix.timestampMs < previousFix.timestampMs && isFixRecent(previousFix, now);
}
