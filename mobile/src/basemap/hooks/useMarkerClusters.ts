import { toCoordinate } from "@glannau/core/geo/coordinates";
import { TILE_SIZE_PT } from "@glannau/core/geo/viewport";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import Supercluster from "supercluster";

import type { MapMarker } from "@/services/mapView";

/** Below the map's greatest zoom, so that every cluster can be opened. */
const MAX_CLUSTER_ZOOM = 13;
/** A little more than the diameter of a marker's disc. */
const CLUSTER_RADIUS_PT = 36;
/** A map view that was sent to zoom 11 may report 10.99. */
const ZOOM_TOLERANCE = 0.1;

interface ClusteredMarker extends MapMarker {
  /** For a cluster, the zoom at which it splits. */
  expansionZoom?: number;
}

function createClusterIndex(
  markers: readonly MapMarker[],
): Supercluster<{ marker: MapMarker }, object> {
  return new Supercluster<{ marker: MapMarker }, object>({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    maxZoom: MAX_CLUSTER_ZOOM,
  }).load(
    markers.map((marker) => ({
      type: "Feature",
      properties: { marker },
      geometry: { type: "Point", coordinates: toCoordinate(marker.point) },
    })),
  );
}

/**
 * Returns `markers`, with those that would overlap at `zoom` replaced by numbered clusters. The
 * result covers the whole world, so panning does not change it.
 */
export function useMarkerClusters(markers: readonly MapMarker[], zoom: number): ClusteredMarker[] {
  const { t } = useTranslation();
  const index = useMemo(() => createClusterIndex(markers), [markers]);
  const zoomLevel = Math.floor(zoom + ZOOM_TOLERANCE);

  return useMemo(
    () =>
      index.getClusters([-180, -90, 180, 90], zoomLevel).map(({ properties, geometry }) => {
        if ("marker" in properties) return properties.marker;

        const [lon, lat] = geometry.coordinates;
        return {
          id: `cluster-${properties.cluster_id}`,
          point: { lat, lon },
          icon: properties.point_count,
          label: t("basemap.cluster", { markerCount: properties.point_count }),
          expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
        };
      }),
    [index, zoomLevel, t],
  );
}
