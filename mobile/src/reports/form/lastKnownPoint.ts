import { isWithinCoastLimit } from "@glannau/core/geo/coast";
import type { LatLon } from "@glannau/core/geo/geometry";

import { getReportPoint, type Report } from "../report";

/**
 * Returns `latestFix`, or else the position of the most recently edited of `reports`. Positions
 * beyond the coast limit are skipped, because no pin is valid there.
 */
export function findLastKnownPoint(
  latestFix: LatLon | undefined,
  reports: readonly Report[],
): LatLon | undefined {
  const reportPoints = [...reports]
    .sort((first, second) => Date.parse(second.editedAt) - Date.parse(first.editedAt))
    .map(getReportPoint);
  return [latestFix, ...reportPoints].find((point) => point && isWithinCoastLimit(point));
}
