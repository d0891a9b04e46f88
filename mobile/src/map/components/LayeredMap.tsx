import type { Zone } from "@glannau/core/content/zone";
import { expandBounds } from "@glannau/core/geo/bounds";
import type { LatLon } from "@glannau/core/geo/geometry";
import { router } from "expo-router";
import { type ReactElement, type RefObject, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";

import type { CoastMapHandle, MapCamera } from "@/basemap/hooks/useMapCamera";
import type { MapMarker } from "@/services/mapView";
import { getZoneGeometry } from "@/zones/zoneGeometry";

import { useLinkedPoint } from "../hooks/useLinkedPoint";
import { useMapPadding } from "../hooks/useMapPadding";
import { useMarkerOverlays } from "../hooks/useMarkerLayers";
import type { UserCentering } from "../hooks/useUserCentering";
import { useZoneOverlays } from "../hooks/useZoneOverlays";
import type { MapParams } from "../parseMapParams";
import { UserPositionMap } from "./UserPositionMap";

/** The gap between the selected zone and its sheet. */
const SHEET_CLEARANCE_PT = 16;
/** Keeps enough of the shore in view to recognise where a small zone is. */
const ZONE_MARGIN_M = 400;

interface LayeredMapProps extends MapParams {
  mapRef: RefObject<CoastMapHandle | null>;
  zones: readonly Zone[];
  centering: UserCentering;
  onPress: (point: LatLon) => void;
  onSelectZone: (zoneId: string) => void;
  onCameraChange: (camera: MapCamera) => void;
}

/** Draws `zones` and the visible marker layers, and moves the camera to `zoneId` or `point`. */
export function LayeredMap({
  mapRef,
  zones,
  zoneId,
  point,
  centering,
  onSelectZone,
  ...handlers
}: LayeredMapProps): ReactElement {
  const { t } = useTranslation();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const selectedZone = zones.find(({ id }) => id === zoneId);
  const padding = useMapPadding(height, selectedZone !== undefined);
  const { polygons, markers: zoneMarkers } = useZoneOverlays(zones, zoneId);
  const { lines, markers: layerMarkers } = useMarkerOverlays();
  const linkedPoint = useLinkedPoint(mapRef, point);
  const pins: MapMarker[] = linkedPoint
    ? [{ id: "linked-point", point: linkedPoint, icon: "pin", label: t("map.linkedPoint") }]
    : [];

  const fitZone = useEffectEvent((zone: Zone) => {
    centering.cancelCentering();
    const bounds = expandBounds(getZoneGeometry(zone).bounds, ZONE_MARGIN_M);
    mapRef.current?.fitBounds(bounds, { bottom: padding.bottom + SHEET_CLEARANCE_PT });
  });
  useEffect(() => {
    if (selectedZone) fitZone(selectedZone);
  }, [selectedZone, height]);

  const cancelCentering = useEffectEvent(centering.cancelCentering);
  useEffect(() => {
    if (linkedPoint) cancelCentering();
  }, [linkedPoint]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is hidden behind another can report no size.
    if (layout.height > 0) setHeight(layout.height);
  }

  function handleMarkerPress(marker: MapMarker): void {
    const zoneMarker = zoneMarkers.find(({ id }) => id === marker.id);
    const layerMarker = layerMarkers.find(({ id }) => id === marker.id);
    if (zoneMarker) onSelectZone(zoneMarker.zoneId);
    else if (layerMarker) router.push(layerMarker.href);
    else handlers.onPress(marker.point);
  }

  return (
    <View onLayout={handleLayout} onTouchStart={centering.cancelCentering} style={styles.container}>
      <UserPositionMap
        {...handlers}
        ref={mapRef}
        accessibilityLabel={t("map.label")}
        initialBounds={centering.initialBounds}
        padding={padding}
        polygons={polygons}
        lines={lines}
        markers={pins}
        // A marker would cover the outline of a small selected zone.
        clusteredMarkers={selectedZone ? undefined : [...zoneMarkers, ...layerMarkers]}
        onFix={centering.handleFix}
        onPan={centering.cancelCentering}
        onMarkerPress={handleMarkerPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
