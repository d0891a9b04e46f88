import type { Route } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ContentText } from "@/content/components/ContentText";
import { useContent, useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { NavigationHeader } from "@/ui/Header";
import { NotFoundScreen } from "@/ui/NotFoundScreen";
import { ScrollScreen } from "@/ui/Screen";
import { Section } from "@/ui/Section";

import { selectByIds } from "../../regionContent";
import { RegionGuard } from "../RegionGuard";
import { SpeciesGrid } from "../SpeciesGrid";
import { PlanningSection } from "./PlanningSection";
import { RouteFigures } from "./RouteFigures";
import { RouteMapCard } from "./RouteMapCard";
import { StartRouteButton } from "./StartRouteButton";
import { WaypointsSection } from "./WaypointsSection";

function RouteDetail({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const routeSpecies = selectByIds(useContent().species, route.speciesIds);

  return (
    <ScrollScreen
      header={<NavigationHeader title={t("safari.route.title")} />}
      footer={<StartRouteButton route={route} />}
    >
      <ContentText role="heading" item={route} field="name" variant="compactTitle" />
      <RouteFigures route={route} />
      <RouteMapCard route={route} />
      <ContentText item={route} field="desc" />
      <PlanningSection route={route} />
      {(routeSpecies.length > 0 || getText(route, "wildlife") !== "") && (
        <Section title={t("safari.route.wildlife")}>
          <ContentText item={route} field="wildlife" />
          <SpeciesGrid items={routeSpecies.map((species) => ({ species }))} />
        </Section>
      )}
      <WaypointsSection route={route} />
    </ScrollScreen>
  );
}

export function RouteDetailScreen({ routeId }: { routeId: string }): ReactElement {
  const route = useContentItem("routes", routeId);
  if (route === undefined) return <NotFoundScreen />;
  return (
    <RegionGuard regionId={route.regionId}>
      <RouteDetail route={route} />
    </RegionGuard>
  );
}
