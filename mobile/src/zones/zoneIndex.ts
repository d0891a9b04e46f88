import type { Zone } from "@glannau/core/content/zone";
import { getPolygonIndex, type PolygonIndex } from "@glannau/core/geo/polygonIndex";

import { getContent } from "@/content/contentStore";

/** Returns the spatial index of every zone, in or out of season. It is rebuilt when content changes. */
export function getZoneIndex(): PolygonIndex<Zone> {
  return getPolygonIndex(getContent().zones);
}
