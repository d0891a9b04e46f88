import { getBoundsAround, WALES_BOUNDS } from "@glannau/core/geo/bounds";
import { isWithinCoastLimit } from "@glannau/core/geo/coast";
import type { Bounds, LatLon } from "@glannau/core/geo/geometry";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { type RefObject, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import type { CoastMapHandle } from "@/basemap/hooks/useMapCamera";
import { getContent } from "@/content/contentStore";
import { ensureLocationAccess } from "@/location/ensureLocationAccess";
import { getLatestFix } from "@/location/locationStore";
import { showToast } from "@/ui/toast";

/** Extended south, so that the south coast is above the map's buttons on a small screen. */
export const WHOLE_COAST_BOUNDS: Bounds = { ...WALES_BOUNDS, south: 50.9 };

/** About one hour at 3 knots. */
const USER_VIEW_RADIUS_M = 5000;
/** How far the opening view extends beyond the edge of the nearest zone. */
const NEAREST_ZONE_MARGIN_M = 3000;

type CenteringReason = "opening" | "request";

export interface UserCentering {
  initialBounds: Bounds;
  /** Completes a centring that is waiting for a fix, and otherwise does nothing. */
  handleFix: (fix: LatLon) => void;
  /** Stops a late fix from moving a map that the user is already using. */
  cancelCentering: () => void;
  centerOnUser: () => Promise<void>;
}

/**
 * Returns the bounds around `position`, or undefined if it is neither near the Welsh coast nor in a
 * zone. If `reason` is "opening", they include the nearest zone.
 */
function getUserBounds(position: LatLon | undefined, reason: CenteringReason): Bounds | undefined {
  if (position === undefined) return undefined;
  const nearestMatch = getPolygonIndex(getContent().zones)
    .findNearest(position, { maxCount: 1 })
    .at(0);
  const isInZone = nearestMatch?.distanceM === 0;
  if (!isInZone && !isWithinCoastLimit(position)) return undefined;

  const zoneRadiusM =
    nearestMatch && reason === "opening" ? nearestMatch.distanceM + NEAREST_ZONE_MARGIN_M : 0;
  return getBoundsAround(position, Math.max(USER_VIEW_RADIUS_M, zoneRadiusM));
}

/** Centres the map on the user when it opens and on request, waiting for a fix if there is none. */
export function useUserCentering(mapRef: RefObject<CoastMapHandle | null>): UserCentering {
  const { t } = useTranslation();
  const [openingBounds] = useState(() => getUserBounds(getLatestFix(), "opening"));
  const pendingReasonRef = useRef<CenteringReason | null>(openingBounds ? null : "opening");

  function cancelCentering(): void {
    pendingReasonRef.current = null;
  }

  function handleFix(fix: LatLon): void {
    if (pendingReasonRef.current === null) return;
    const bounds = getUserBounds(fix, pendingReasonRef.current);
    if (!bounds && pendingReasonRef.current === "request") {
      showToast(t("map.locate.farAway"), "info");
    }
    mapRef.current?.fitBounds(bounds ?? WHOLE_COAST_BOUNDS);
    cancelCentering();
  }

  async function centerOnUser(): Promise<void> {
    if (!(await ensureLocationAccess())) return;
    pendingReasonRef.current = "request";
    const fix = getLatestFix();
    if (fix) handleFix(fix);
    else showToast(t("map.locate.waiting"), "info");
  }

  return {
    initialBounds: openingBounds ?? WHOLE_COAST_BOUNDS,
    handleFix,
    cancelCentering,
    centerOnUser,
  };
}
