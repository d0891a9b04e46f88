import { getBoundsAround, WALES_BOUNDS } from "@glannau/core/geo/bounds";
import type { Bounds } from "@glannau/core/geo/geometry";
import { router, useIsFocused } from "expo-router";
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CoastMap } from "@/basemap/components/CoastMap";
import type { CoastMapHandle } from "@/basemap/hooks/useMapCamera";
import { useContent } from "@/content/contentStore";
import { isAppInBackground } from "@/services/appState";
import type { MapLine, MapMarker } from "@/services/mapView";
import { IconButton } from "@/ui/IconButton";
import { navigateBack } from "@/ui/navigateBack";
import { radii, useTheme } from "@/ui/theme";
import { useToday } from "@/ui/useNow";
import { createZonePolygons } from "@/zones/zoneOverlays";

import type { TripStatus } from "../tripStatus";

const INITIAL_VIEW_RADIUS_M = 1500;
/** Clears the panel's rounded top and the map's credit. */
const CONTROL_BOTTOM = radii.sheet + 28;

export interface TripMapContent {
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  /** What the map shows until there is a fix. */
  initialBounds?: Bounds;
}

interface TripMapProps extends TripMapContent {
  status: TripStatus;
  /** The zoom that the first fix sets. */
  followZoom: number;
  /** The height that the status cards cover. */
  topInset: number;
}

/** Fills its parent, and follows the user until they drag it. */
export function TripMap({
  status: { motion, signal },
  followZoom,
  topInset,
  initialBounds = WALES_BOUNDS,
  ...overlays
}: TripMapProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const today = useToday();
  const { zones } = useContent();
  const isFocused = useIsFocused();
  const mapRef = useRef<CoastMapHandle>(null);
  const hasZoomedRef = useRef(false);
  const [isFollowing, setIsFollowing] = useState(true);
  // A fix must not re-render the polygons.
  const polygons = useMemo(() => createZonePolygons(zones, today, theme), [zones, today, theme]);

  // Every fix recentres, even a stationary one, because the map's size changes with the cards.
  const { lat, lon, timestampMs } = signal === "good" && isFollowing && isFocused ? motion : {};
  useEffect(() => {
    if (lat === undefined || lon === undefined || isAppInBackground()) return;
    mapRef.current?.centerOn({ lat, lon }, hasZoomedRef.current ? undefined : followZoom);
    hasZoomedRef.current = true;
  }, [lat, lon, timestampMs, topInset, followZoom]);

  return (
    <>
      <CoastMap
        ref={mapRef}
        accessibilityLabel={t("trips.mapLabel")}
        initialBounds={motion ? getBoundsAround(motion, INITIAL_VIEW_RADIUS_M) : initialBounds}
        polygons={polygons}
        userPosition={motion && { point: motion, headingDeg: motion.courseDeg }}
        padding={{ top: topInset, bottom: radii.sheet }}
        onPan={() => setIsFollowing(false)}
        style={StyleSheet.absoluteFill}
        {...overlays}
      />
      <View style={[styles.controls, styles.leftControls]}>
        <IconButton
          variant="floating"
          icon="chevron-left"
          label={t("trips.minimise")}
          onPress={navigateBack}
        />
        <IconButton
          variant="floating"
          icon="phone-outline"
          label={t("trips.whoToCall")}
          onPress={() => router.push("/who-to-call")}
        />
      </View>
      <View style={[styles.controls, styles.rightControls]}>
        <IconButton
          variant="floating"
          icon="camera-plus-outline"
          label={t("trips.report")}
          onPress={() => router.push("/report/new")}
        />
        <IconButton
          variant="floating"
          icon={isFollowing ? "crosshairs-gps" : "crosshairs"}
          label={t("trips.recentre")}
          onPress={() => setIsFollowing(true)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Two buttons on each side leave the user's marker uncovered at 320 pt.
  controls: { position: "absolute", bottom: CONTROL_BOTTOM, flexDirection: "row", gap: 8 },
  leftControls: { left: 16 },
  rightControls: { right: 16 },
});
