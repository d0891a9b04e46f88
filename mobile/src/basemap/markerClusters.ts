import { toCoordinate } from "@glannau/core/geo/coordinates";
import { TILE_SIZE_PT } from "@glannau/core/geo/viewport";
import Supercluster from "supercluster";

import type { MapMarker } from "@/services/mapView";

/** Below the map's greatest zoom, so that every cluster can be opened. */
const MAX_CLUSTER_ZOOM = 13;
/** A little more than the diameter of a marker's disc. */
const CLUSTER_RADIUS_PT = 36;

type ClusterIndex = Supercluster<{ marker: MapMarker }, object>;

export interface ClusteredMarker extends MapMarker {
  /** For a cluster, the zoom at which it splits. */
  expansionZoom?: number;
}

export function createClusterIndex(markers: readonly MapMarker[]): ClusterIndex {
  const index: ClusterIndex = new Supercluster({
    radius: CLUSTER_RADIUS_PT,
    extent: TILE_SIZE_PT,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  return index.load(
    markers.map((marker) => ({
      type: "Feature",
      properties: { marker },
      geometry: { type: "Point", coordinates: toCoordinate(marker.point) },
    })),
  );
}

/** Returns the markers and clusters of the whole world at `zoomLevel`, so panning changes nothing. */
export function getClusteredMarkers(
  index: ClusterIndex,
  zoomLevel: number,
  getClusterLabel: (markerCount: number) => string,
): ClusteredMarker[] {
  return index.getClusters([-180, -90, 180, 90], zoomLevel).map(({ properties, geometry }) => {
    if ("marker" in properties) return properties.marker;

    const [lon, lat] = geometry.coordinates;
    return {
      id: `cluster-${properties.cluster_id}`,
      point: { lat, lon },
      icon: properties.point_count,
      label: getClusterLabel(properties.point_count),
      expansionZoom: index.getClusterExpansionZoom(properties.cluster_id),
    };
  });
}
