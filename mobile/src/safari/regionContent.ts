import type { Content } from "@glannau/core/content/content";
import type { Route, SafariRegion } from "@glannau/core/content/safari";

/** Returns the items that `ids` names, in that order, and skips an id that names none. */
export function selectByIds<Item extends { id: string }>(
  items: readonly Item[],
  ids: readonly string[],
): Item[] {
  return ids.flatMap((id) => items.find((item) => item.id === id) ?? []);
}

/** Returns the routes of `region`: those in its `routeIds` in that order, and then the rest. */
export function getRegionRoutes(routes: readonly Route[], region: SafariRegion): Route[] {
  const regionRoutes = routes.filter(({ regionId }) => regionId === region.id);
  return [...new Set([...selectByIds(regionRoutes, region.routeIds), ...regionRoutes])];
}

export function getActiveRoutes({ routes, safariRegions }: Content): Route[] {
  return safariRegions
    .filter(({ active }) => active)
    .flatMap((region) => getRegionRoutes(routes, region));
}
