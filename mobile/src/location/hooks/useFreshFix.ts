import { SECOND_MS } from "@glannau/core/time/durations";
import { useEffect, useState } from "react";

import type { Fix } from "@/services/location";

import { watchFixes } from "../watchFixes";

/** The OS may begin a watch with a cached fix from somewhere else. */
const MAX_FRESH_FIX_AGE_MS = 30 * SECOND_MS;

/** Runs the GPS at one fix a second while `isEnabled`, and returns the last fix that was fresh on arrival. */
export function useFreshFix(isEnabled = true): Fix | undefined {
  const [freshFix, setFreshFix] = useState<Fix>();

  useEffect(() => {
    if (!isEnabled) return;
    const stopWatch = watchFixes(SECOND_MS, (fix) => {
      if (Date.now() - fix.timestampMs <= MAX_FRESH_FIX_AGE_MS) setFreshFix(fix);
    });
    return () => {
      stopWatch();
      setFreshFix(undefined);
    };
  }, [isEnabled]);

  return freshFix;
}
