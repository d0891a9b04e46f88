import type { Area } from "@glannau/core/content/area";
import { findArea } from "@glannau/core/geo/areas";

import { useContent } from "@/content/contentStore";
import { useLatestFix } from "@/location/locationStore";

/** Returns the area that contains the user or is nearest to them; undefined without a position. */
export function useNearestArea(): Area | undefined {
  const { areas } = useContent();
  const fix = useLatestFix();
  return fix ? findArea(areas, fix) : undefined;
}
