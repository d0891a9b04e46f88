import type { Site } from "@glannau/core/content/site";

import type { PLACE_MARKER_STYLES } from "@/basemap/markerStyle";
import type { MapMarker } from "@/services/mapView";

export function getSiteMarkerIcon({ kind, category }: Site): keyof typeof PLACE_MARKER_STYLES {
  const hasCategoryIcon =
    category === "shipwreck" || category === "promontoryFort" || category === "ancientForest";
  return hasCategoryIcon ? category : kind;
}

/** Returns a marker whose id is the site's. `label` is what a screen reader announces. */
export function createSiteMarker(site: Site, label: string): MapMarker {
  const { id, lat, lon } = site;
  return { id, point: { lat, lon }, icon: getSiteMarkerIcon(site), label };
}
