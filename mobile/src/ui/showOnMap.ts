import type { LatLon } from "@glannau/core/geo/geometry";
import { router } from "expo-router";

/**
 * Returns from a pushed screen to the Map tab, at a zone or with a pin on a point.
 * `router.navigate` would push a second tab navigator onto the stack.
 */
export function showOnMap(target: LatLon | { zoneId: string }): void {
  const params = "zoneId" in target ? target : { lat: target.lat, lon: target.lon };
  router.dismissTo({ pathname: "/map", params });
}
