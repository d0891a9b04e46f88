import type { Language } from "@glannau/core/content/localizedText";
import type { Site } from "@glannau/core/content/site";
import { getDistanceM } from "@glannau/core/geo/distance";
import type { LatLon } from "@glannau/core/geo/geometry";

import { sortByName } from "./sortByName";

export interface SiteListItem {
  site: Site;
  distanceM?: number;
}

/** Returns `sites` nearest to `position` first, or by name in `language` if there is no position. */
export function sortSites(
  sites: readonly Site[],
  position: LatLon | undefined,
  language: Language,
): SiteListItem[] {
  if (position === undefined) return sortByName(sites, language).map((site) => ({ site }));
  return sites
    .map((site) => ({ site, distanceM: getDistanceM(position, site) }))
    .sort((first, second) => first.distanceM - second.distanceM);
}
