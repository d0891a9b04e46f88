import type { Zone } from "@glannau/core/content/zone";
import { isInSeason } from "@glannau/core/time/season";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import type { MapMarker, MapPolygon } from "@/services/mapView";
import { useTheme } from "@/ui/theme";
import { usePlanningDate } from "@/zones/planningDate";
import { getZoneGeometry } from "@/zones/zoneGeometry";
import { createZonePolygons } from "@/zones/zoneOverlays";

import { isZoneTypeVisible, useHiddenLayers } from "../mapLayersStore";

/**
 * Returns the zones of the visible layers, and the selected zone even if its layer is hidden. The
 * array is memoised because the spatial index is cached per array.
 */
export function useVisibleZones(selectedZoneId: string | undefined): Zone[] {
  const hiddenLayers = useHiddenLayers();
  const { zones } = useContent();
  return useMemo(
    () =>
      zones.filter(
        ({ id, type }) => id === selectedZoneId || isZoneTypeVisible(type, hiddenLayers),
      ),
    [zones, hiddenLayers, selectedZoneId],
  );
}

interface ZoneOverlays {
  polygons: MapPolygon[];
  markers: (MapMarker & { zoneId: string })[];
}

/** Returns a polygon for each of `zones`, and a marker for each that is in season on the planning date. */
export function useZoneOverlays(
  zones: readonly Zone[],
  selectedZoneId: string | undefined,
): ZoneOverlays {
  const { t } = useTranslation();
  const getText = useContentText();
  const theme = useTheme();
  const date = usePlanningDate();
  const polygons = useMemo(
    () => createZonePolygons(zones, date, theme, selectedZoneId),
    [zones, date, theme, selectedZoneId],
  );
  const markers = zones
    .filter((zone) => isInSeason(zone, date))
    .map((zone) => ({
      id: `zone-${zone.id}`,
      zoneId: zone.id,
      point: getZoneGeometry(zone).anchor,
      icon: zone.type,
      label: `${t(`zones.types.${zone.type}.name`)}: ${getText(zone, "name")}`,
    }));
  return { polygons, markers };
}
