import type { Route, SafariRegion } from "@glannau/core/content/safari";
import { getPointsBounds } from "@glannau/core/geo/bounds";
import { toLatLon } from "@glannau/core/geo/coordinates";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StaticMap } from "@/basemap/components/StaticMap";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { Banner } from "@/ui/Banner";
import { CardList } from "@/ui/Card";
import { Section } from "@/ui/Section";

import { formatDistanceKm, formatWalkingTime } from "../../formatRoute";
import { getRegionRoutes } from "../../regionContent";
import { NumberedListRow } from "../NumberedListRow";

const MAP_HEIGHT = 290;

export function RoutesSection({ region }: { region: SafariRegion }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const routes = getRegionRoutes(useContent().routes, region);
  const startPoints = routes.map(({ line }) => toLatLon(line.coordinates[0]));

  function formatSummary({ lengthKm, durationMinutes, grade }: Route): string {
    return [
      formatDistanceKm(lengthKm),
      durationMinutes && formatWalkingTime(durationMinutes, t),
      grade && t(`safari.route.grades.${grade}`),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <Section title={t("safari.route.sectionTitle")}>
      {routes.length === 0 ? (
        <Banner icon="hiking" message={t("safari.route.none")} />
      ) : (
        <CardList>
          <StaticMap
            bounds={region.bounds ?? getPointsBounds(startPoints)}
            height={MAP_HEIGHT}
            points={startPoints.map((point, index) => ({ point, label: String(index + 1) }))}
          />
          {routes.map((route, index) => (
            <NumberedListRow
              key={route.id}
              value={index + 1}
              title={getText(route, "name")}
              subtitle={formatSummary(route)}
              onPress={() => router.push(`/routes/${route.id}`)}
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}
