import type { LatLon } from "@glannau/core/geo/geometry";
import { router, useFocusEffect } from "expo-router";
import { type RefObject, useCallback, useState } from "react";

import type { CoastMapHandle } from "@/basemap/hooks/useMapCamera";

const LINKED_POINT_ZOOM = 12;

/**
 * Centres the map on the `point` that a link gave, and returns it until the map loses focus. The
 * route's parameters are cleared, so that returning from another screen does not centre it again.
 */
export function useLinkedPoint(
  mapRef: RefObject<CoastMapHandle | null>,
  point: LatLon | undefined,
): LatLon | undefined {
  const [linkedPoint, setLinkedPoint] = useState(point);
  const lat = point?.lat;
  const lon = point?.lon;

  useFocusEffect(
    useCallback(() => {
      if (lat === undefined || lon === undefined) return;
      mapRef.current?.centerOn({ lat, lon }, LINKED_POINT_ZOOM);
      setLinkedPoint({ lat, lon });
      router.setParams({ lat: undefined, lon: undefined });
    }, [mapRef, lat, lon]),
  );
  useFocusEffect(useCallback(() => () => setLinkedPoint(undefined), []));

  return linkedPoint;
}
