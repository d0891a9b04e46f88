import type { LatLon } from "@glannau/core/geo/geometry";
import { getGridReference } from "@glannau/core/geo/gridReference";
import type { TFunction } from "i18next";

import { formatDistance } from "@/i18n/formatDistance";

const GRID_RESOLUTION_M = 100;

/** Returns the six-figure grid reference of `point`, or its coordinates if it is off the grid. */
export function formatPosition(point: LatLon): string {
  return getGridReference(point, GRID_RESOLUTION_M, " ") ?? `${point.lat}, ${point.lon}`;
}

export function formatDistanceKm(distanceKm: number): string {
  return formatDistance(distanceKm * 1000);
}

/** Returns "45 min", "2 h" or "1 h 15 min". */
export function formatWalkingTime(durationMinutes: number, t: TFunction): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  return [
    hours > 0 && t("safari.route.hours", { hours }),
    minutes > 0 && t("safari.route.minutes", { minutes }),
  ]
    .filter(Boolean)
    .join(" ");
}
