import type { Site } from "@glannau/core/content/site";
import { getBoundsAround } from "@glannau/core/geo/bounds";
import { getDistanceM } from "@glannau/core/geo/distance";
import { getGridReference } from "@glannau/core/geo/gridReference";
import { findNearestLocality } from "@glannau/core/geo/localities";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StaticMap } from "@/basemap/components/StaticMap";
import { useContent } from "@/content/contentStore";
import { CardList } from "@/ui/Card";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { showOnMap } from "@/ui/showOnMap";

const MAP_HEIGHT = 180;
const MAP_MARGIN_M = 1500;
const EXACT_RESOLUTION_M = 100;
const APPROXIMATE_RESOLUTION_M = 1000;

export function LocationSection({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const point = { lat: site.lat, lon: site.lon };
  const resolutionM = site.isPositionApproximate ? APPROXIMATE_RESOLUTION_M : EXACT_RESOLUTION_M;
  // The map extends to the nearest locality, so that an offshore wreck has land in view.
  const locality = findNearestLocality(useContent().localities, point);
  const mapRadiusM = getDistanceM(point, locality ?? point) + MAP_MARGIN_M;
  return (
    <Section title={t("sites.detail.location")}>
      <CardList>
        <StaticMap
          bounds={getBoundsAround(point, mapRadiusM)}
          height={MAP_HEIGHT}
          points={[{ point }]}
        />
        <ListRow
          title={getGridReference(point, resolutionM, " ") ?? `${site.lat}, ${site.lon}`}
          subtitle={t(
            site.isPositionApproximate
              ? "sites.detail.approximatePosition"
              : "sites.detail.gridReference",
          )}
          trailing={
            <IconButton
              variant="tonal"
              icon="map-outline"
              label={t("sites.detail.showOnMap")}
              onPress={() => showOnMap(point)}
            />
          }
        />
      </CardList>
    </Section>
  );
}
