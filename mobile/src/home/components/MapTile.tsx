import { getBoundsAround } from "@glannau/core/geo/bounds";
import type { LatLon } from "@glannau/core/geo/geometry";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { isInSeason } from "@glannau/core/time/season";
import { router } from "expo-router";
import { type ReactElement, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StaticMap } from "@/basemap/components/StaticMap";
import { useContent } from "@/content/contentStore";
import { createThemedStyles, useTheme } from "@/ui/theme";
import { useToday } from "@/ui/useNow";
import { createZonePolygons } from "@/zones/zoneOverlays";

import { PictureTile, TILE_PICTURE_HEIGHT } from "./PictureTile";

const MAP_RADIUS_M = 1300;
/** Covers the drawing at its widest, when the tile fills the row. */
const DRAWN_ZONE_RADIUS_M = 8000;
const NEARBY_DISTANCE_M = 3000;

/** The tile shows Skomer while no zone is near the user. */
const DEFAULT_CENTER: LatLon = { lat: 51.735, lon: -5.27 };

function ZoneMap({ center }: { center: LatLon }): ReactElement {
  const { zones } = useContent();
  const drawnZones = getPolygonIndex(zones).findInBounds(
    getBoundsAround(center, DRAWN_ZONE_RADIUS_M),
  );
  const polygons = createZonePolygons(drawnZones, useToday(), useTheme());
  return (
    <StaticMap
      bounds={getBoundsAround(center, MAP_RADIUS_M)}
      height={TILE_PICTURE_HEIGHT}
      polygons={polygons}
    />
  );
}

export function MapTile({ position }: { position: LatLon | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { zones } = useContent();
  const today = useToday();
  // The drawing builds the zone index, so it waits until the rest of Home is on screen.
  const isHomeVisible = useDeferredValue(true, false);
  const matches =
    position && isHomeVisible
      ? getPolygonIndex(zones).findNearest(position, { maxDistanceM: NEARBY_DISTANCE_M })
      : [];
  const activeMatches = matches.filter(({ item }) => isInSeason(item, today));
  const count = activeMatches.length;
  const center = activeMatches.at(0)?.boundaryPoint ?? DEFAULT_CENTER;

  return (
    <PictureTile
      title={t("home.map")}
      subtitle={count > 0 ? t("home.zonesNearby", { count }) : t("home.mapPrompt")}
      picture={<View style={styles.picture}>{isHomeVisible && <ZoneMap center={center} />}</View>}
      onPress={() => router.navigate("/map")}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: { height: TILE_PICTURE_HEIGHT, backgroundColor: colors.primaryContainer },
}));
