import type { Bounds, LatLon } from "@glannau/core/geo/geometry";
import { type EdgePadding, NO_PADDING } from "@glannau/core/geo/viewport";
import { type ReactElement, type Ref, useEffect, useEffectEvent, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { MapLine, MapMarker, MapPolygon } from "@/services/mapView";
import { getServices } from "@/services/services";
import { useTheme } from "@/ui/theme";

import { BASEMAP_COLORS } from "../basemapStyle";
import { useMapBase } from "../hooks/useMapBase";
import {
  type CoastMapHandle,
  type MapCamera,
  MAX_MAP_ZOOM,
  MIN_MAP_ZOOM,
  useMapCamera,
} from "../hooks/useMapCamera";
import { useMarkerClusters } from "../hooks/useMarkerClusters";
import { createUserMarker, toImageMarker, type UserPosition } from "../imageMarkers";
import { MapCredit } from "./MapCredit";
import { TileSetStatus } from "./TileSetStatus";

const NO_ITEMS: readonly never[] = [];

interface CoastMapProps {
  ref?: Ref<CoastMapHandle>;
  initialBounds: Bounds;
  accessibilityLabel: string;
  /** Polygons take no taps: look up the point that `onPress` gives. */
  polygons?: readonly MapPolygon[];
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  /** Merged where they would overlap. A tap on a cluster zooms in. */
  clusteredMarkers?: readonly MapMarker[];
  userPosition?: UserPosition;
  /** The edges that other content covers. The camera and the credit keep clear of them. */
  padding?: Partial<EdgePadding>;
  onPress?: (point: LatLon) => void;
  onMarkerPress?: (marker: MapMarker) => void;
  onPan?: () => void;
  onCameraChange?: (camera: MapCamera) => void;
  style?: StyleProp<ViewStyle>;
}

/** An interactive map that fills its parent. */
export function CoastMap({
  ref,
  initialBounds,
  polygons = NO_ITEMS,
  lines = NO_ITEMS,
  markers = NO_ITEMS,
  clusteredMarkers = NO_ITEMS,
  userPosition,
  padding,
  onMarkerPress,
  onCameraChange,
  style,
  ...mapViewProps
}: CoastMapProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { MapView } = getServices();
  const { base, tileDirectory } = useMapBase();
  const edgePadding = { ...NO_PADDING, ...padding };
  const { camera, size, mapViewRef, centerOn, handleLayout, handleBoundsChange } = useMapCamera(
    ref,
    initialBounds,
    edgePadding,
  );
  const clusters = useMarkerClusters(clusteredMarkers, camera.zoom);
  const imageMarkers = useMemo(
    () => [...clusters, ...markers].map((marker) => toImageMarker(marker, scheme)),
    [clusters, markers, scheme],
  );
  const userMarkers = userPosition
    ? [createUserMarker(userPosition, t("basemap.userPosition"), scheme)]
    : [];

  const notifyCameraChange = useEffectEvent((nextCamera: MapCamera) =>
    onCameraChange?.(nextCamera),
  );
  useEffect(() => void notifyCameraChange(camera), [camera]);

  function handleMarkerPress(markerId: string): void {
    const cluster = clusters.find(({ id }) => id === markerId);
    if (cluster?.expansionZoom !== undefined) {
      centerOn(cluster.point, cluster.expansionZoom + 1);
      return;
    }
    const marker = cluster ?? markers.find(({ id }) => id === markerId);
    if (marker) onMarkerPress?.(marker);
    // The user's own marker must not block a tap on the zone under it.
    else if (userPosition) mapViewProps.onPress?.(userPosition.point);
  }

  return (
    <View onLayout={handleLayout} style={[styles.container, style]}>
      <MapView
        // iOS draws overlays in insertion order, so tiles added later would cover the polygons.
        key={[base, scheme, tileDirectory].join()}
        ref={mapViewRef}
        base={base}
        tileDirectory={tileDirectory}
        colorScheme={scheme}
        backgroundColor={BASEMAP_COLORS[scheme].noData}
        initialBounds={camera.bounds}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
        height={size.height}
        bottomInset={edgePadding.bottom}
        polygons={polygons}
        lines={lines}
        markers={[...imageMarkers, ...userMarkers]}
        onMarkerPress={handleMarkerPress}
        onBoundsChange={handleBoundsChange}
        {...mapViewProps}
      />
      {base === "bundled" && <TileSetStatus topInset={edgePadding.top} />}
      {base === "bundled" && <MapCredit bottomInset={edgePadding.bottom} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: "hidden" } });
