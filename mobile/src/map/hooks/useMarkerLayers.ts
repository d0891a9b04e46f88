import { toLatLon } from "@glannau/core/geo/coordinates";
import type { Href } from "expo-router";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { useReportTitle } from "@/reports/hooks/useReportTitle";
import { getReportPoint } from "@/reports/report";
import { useReports } from "@/reports/reportStore";
import { getActiveRoutes } from "@/safari/regionContent";
import { createRouteLine } from "@/safari/routeOverlays";
import type { MapLine, MapMarker } from "@/services/mapView";
import { createSiteMarker } from "@/sites/siteMarkers";
import { useTheme } from "@/ui/theme";

import { MARKER_LAYERS, type MarkerLayer, useHiddenLayers } from "../mapLayersStore";

interface LayerMarker extends MapMarker {
  layer: MarkerLayer;
  /** The screen that a tap opens. */
  href: Href;
}

function useLayerMarkers(): LayerMarker[] {
  const { t } = useTranslation();
  const getText = useContentText();
  const getReportTitle = useReportTitle();
  const content = useContent();
  const reports = useReports();

  const siteMarkers = content.sites.map((site): LayerMarker => ({
    ...createSiteMarker(site, getText(site, "name")),
    id: `site-${site.id}`,
    layer: site.kind === "archaeology" ? "archaeology" : "geology",
    href: `/sites/${site.id}`,
  }));
  const routeMarkers = getActiveRoutes(content).map((route): LayerMarker => ({
    id: `route-${route.id}`,
    point: toLatLon(route.line.coordinates[0]),
    icon: "route",
    label: t("map.markers.route", { name: getText(route, "name") }),
    layer: "routes",
    href: `/routes/${route.id}`,
  }));
  const reportMarkers = reports.flatMap((report): LayerMarker[] => {
    const point = getReportPoint(report);
    if (point === undefined) return [];
    const { localId } = report;
    const label = t("map.markers.report", { name: getReportTitle(report) });
    return [
      {
        id: `report-${localId}`,
        point,
        icon: "report",
        label,
        layer: "reports",
        href: `/report/${localId}`,
      },
    ];
  });
  return [...siteMarkers, ...routeMarkers, ...reportMarkers];
}

/** Returns the marker layers that have at least one item. */
export function useAvailableMarkerLayers(): MarkerLayer[] {
  const markers = useLayerMarkers();
  return MARKER_LAYERS.filter((layer) => markers.some((marker) => marker.layer === layer));
}

/** Returns the markers and route lines of the visible marker layers. */
export function useMarkerOverlays(): { markers: LayerMarker[]; lines: MapLine[] } {
  const { scheme } = useTheme();
  const routes = getActiveRoutes(useContent());
  const hiddenLayers = useHiddenLayers();
  const markers = useLayerMarkers();
  const visibleRoutes = hiddenLayers.includes("routes") ? [] : routes;
  return {
    markers: markers.filter(({ layer }) => !hiddenLayers.includes(layer)),
    lines: visibleRoutes.map((route) => createRouteLine(route, scheme)),
  };
}
