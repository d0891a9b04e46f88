import type { Route } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContentText } from "@/content/useContentText";
import { CardList } from "@/ui/Card";
import { Section } from "@/ui/Section";

import { formatDistanceKm, formatPosition } from "../../formatRoute";
import { NumberedListRow } from "../NumberedListRow";

export function WaypointsSection({ route }: { route: Route }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  if (route.waypoints.length === 0) return null;

  return (
    <Section title={t("safari.route.waypoints")}>
      <CardList>
        {route.waypoints.map((waypoint, index) => {
          const { distanceKm } = waypoint;
          const distance =
            distanceKm === 0 ? t("safari.route.startPoint") : formatDistanceKm(distanceKm);
          return (
            <NumberedListRow
              key={distanceKm}
              value={index + 1}
              title={getText(waypoint, "name")}
              subtitle={`${distance} · ${formatPosition(waypoint)}`}
            />
          );
        })}
      </CardList>
    </Section>
  );
}
