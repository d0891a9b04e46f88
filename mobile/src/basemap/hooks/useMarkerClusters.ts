import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { MapMarker } from "@/services/mapView";

import { type ClusteredMarker, createClusterIndex, getClusteredMarkers } from "../markerClusters";

/** A map view that was sent to zoom 11 may report 10.99. */
const ZOOM_TOLERANCE = 0.1;

/** Returns `markers`, with those that would overlap at `zoom` replaced by numbered clusters. */
export function useMarkerClusters(markers: readonly MapMarker[], zoom: number): ClusteredMarker[] {
  const { t } = useTranslation();
  const index = useMemo(() => createClusterIndex(markers), [markers]);
  const zoomLevel = Math.floor(zoom + ZOOM_TOLERANCE);

  return useMemo(
    () =>
      getClusteredMarkers(index, zoomLevel, (markerCount) => t("basemap.cluster", { markerCount })),
    [index, zoomLevel, t],
  );
}
