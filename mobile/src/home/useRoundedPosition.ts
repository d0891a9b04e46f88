import type { LatLon } from "@glannau/core/geo/geometry";
import { useMemo } from "react";

import { useLatestFix } from "@/location/locationStore";

/** About 550 m of latitude. */
const STEP_DEG = 0.005;

function roundToStep(degrees: number): number {
  return Math.round(degrees / STEP_DEG) * STEP_DEG;
}

/** Returns the user's position to `STEP_DEG`, so that GPS noise does not redraw Home's map. */
export function useRoundedPosition(): LatLon | undefined {
  const fix = useLatestFix();
  const lat = fix && roundToStep(fix.lat);
  const lon = fix && roundToStep(fix.lon);
  return useMemo(
    () => (lat === undefined || lon === undefined ? undefined : { lat, lon }),
    [lat, lon],
  );
}
