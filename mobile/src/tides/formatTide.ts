import { getLondonTime } from "@glannau/core/time/londonTime";
import type { TFunction } from "i18next";

import type { Tide } from "./tideTable";

/** Returns "5.2 m". Rounding first avoids the "-0.0" that `toFixed` gives just below the datum. */
export function formatHeight(heightM: number): string {
  return `${(Math.round(heightM * 10) / 10).toFixed(1)} m`;
}

/** Returns the time in Wales as `HH:mm`, whatever the phone's time zone. */
export function formatTime(timeMs: number): string {
  return getLondonTime(new Date(timeMs));
}

/** Returns "High water, 14:36, 5.2 m", for screen readers. */
export function formatTideLabel({ type, timeMs, heightM }: Tide, t: TFunction): string {
  return [t(`tides.types.${type}`), formatTime(timeMs), formatHeight(heightM)].join(", ");
}
