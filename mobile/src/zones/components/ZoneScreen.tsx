import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StaticMap } from "@/basemap/components/StaticMap";
import { useContentItem } from "@/content/contentStore";
import { PressableCard } from "@/ui/Card";
import { NavigationHeader } from "@/ui/Header";
import { IconButton } from "@/ui/IconButton";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { ScrollScreen } from "@/ui/Screen";
import { showOnMap } from "@/ui/showOnMap";
import { useTheme } from "@/ui/theme";

import { usePlanningDate } from "../planningDate";
import { getZoneGeometry } from "../zoneGeometry";
import { createZonePolygons } from "../zoneOverlays";
import { ZoneDetail } from "./ZoneDetail";

const MAP_HEIGHT = 200;

export function ZoneScreen({ zoneId }: { zoneId: string }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const date = usePlanningDate();
  const zone = useContentItem("zones", zoneId);
  if (zone === undefined) return <NotFoundScreen />;

  const showZoneOnMap = (): void => showOnMap({ zoneId });
  return (
    <ScrollScreen
      header={
        <NavigationHeader
          title={t("zones.title")}
          trailing={
            <IconButton icon="map-outline" label={t("zones.showOnMap")} onPress={showZoneOnMap} />
          }
        />
      }
    >
      <PressableCard label={t("zones.outline")} onPress={showZoneOnMap}>
        <StaticMap
          bounds={getZoneGeometry(zone).bounds}
          height={MAP_HEIGHT}
          polygons={createZonePolygons([zone], date, theme, zone.id)}
        />
      </PressableCard>
      <ZoneDetail zone={zone} />
    </ScrollScreen>
  );
}
