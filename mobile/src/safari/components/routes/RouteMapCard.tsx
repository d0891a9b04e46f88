import type { Route } from "@glannau/core/content/safari";
import { getGeometryBounds, expandBounds } from "@glannau/core/geo/bounds";
import { toLatLon } from "@glannau/core/geo/coordinates";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StaticMap } from "@/basemap/components/StaticMap";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { showOnMap } from "@/ui/showOnMap";
import { useTheme } from "@/ui/theme";

import { createRouteLine } from "../../routeOverlays";

const MAP_HEIGHT = 300;
const MAP_MARGIN_M = 80;

export function RouteMapCard({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  return (
    <CardList>
      <StaticMap
        accessibilityLabel={t("safari.route.mapLabel")}
        bounds={expandBounds(getGeometryBounds(route.line), MAP_MARGIN_M)}
        height={MAP_HEIGHT}
        lines={[createRouteLine(route, scheme)]}
        points={route.waypoints.map((point, index) => ({ point, label: String(index + 1) }))}
      />
      <ListRow
        title={t("safari.route.indicative.title")}
        subtitle={t("safari.route.indicative.message")}
      />
      <ListRow
        icon="map-outline"
        title={t("safari.route.showOnMap")}
        onPress={() => showOnMap(toLatLon(route.line.coordinates[0]))}
      />
    </CardList>
  );
}
