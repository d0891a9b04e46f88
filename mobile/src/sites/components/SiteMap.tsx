import type { Site } from "@glannau/core/content/site";
import { getPointsBounds, expandBounds } from "@glannau/core/geo/bounds";
import { type ReactElement, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { CoastMap } from "@/basemap/components/CoastMap";
import type { CoastMapHandle } from "@/basemap/hooks/useMapCamera";
import { MARKER_SIZE_PT } from "@/basemap/markerStyle";
import { useContentText } from "@/content/useContentText";
import { useLatestFix } from "@/location/locationStore";

import { openSite } from "../siteLinks";
import { createSiteMarker } from "../siteMarkers";

/** Keeps some coast in view around a single site. */
const BOUNDS_PADDING_M = 2000;
const EDGE_PADDING_PT = MARKER_SIZE_PT / 2;

interface SiteMapProps {
  /** Must not be empty. The camera moves to show them all whenever their extent changes. */
  sites: readonly Site[];
  bottomInset: number;
}

export function SiteMap({ sites, bottomInset }: SiteMapProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const fix = useLatestFix();
  const mapRef = useRef<CoastMapHandle>(null);
  const bounds = expandBounds(getPointsBounds(sites), BOUNDS_PADDING_M);
  const { west, south, east, north } = bounds;

  useEffect(() => {
    mapRef.current?.fitBounds(
      { west, south, east, north },
      {
        top: EDGE_PADDING_PT,
        left: EDGE_PADDING_PT,
        right: EDGE_PADDING_PT,
        bottom: EDGE_PADDING_PT + bottomInset,
      },
    );
  }, [west, south, east, north, bottomInset]);

  return (
    <CoastMap
      ref={mapRef}
      initialBounds={bounds}
      accessibilityLabel={t("sites.map")}
      clusteredMarkers={sites.map((site) => createSiteMarker(site, getText(site, "name")))}
      userPosition={fix && { point: fix }}
      padding={{ bottom: bottomInset }}
      onMarkerPress={({ id }) => openSite(id)}
    />
  );
}
