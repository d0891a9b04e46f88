import type { Site } from "@glannau/core/content/site";
import { getPolygonIndex } from "@glannau/core/geo/polygonIndex";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { TideSummary } from "@/tides/components/TideSummary";
import { findTidePort } from "@/tides/tidePorts";
import { Banner } from "@/ui/Banner";
import { CardList } from "@/ui/Card";
import { Section } from "@/ui/Section";
import { ZoneRow } from "@/zones/components/ZoneRow";
import { usePlanningDate } from "@/zones/planningDate";

/** Most zones end at the shoreline, so a clifftop site lies just outside those that concern it. */
const NEARBY_ZONE_LIMITS = { maxDistanceM: 300, maxCount: 4 };

/** The access warning, with the tides and nearby zones on the planning date. */
export function VisitingSection({ site }: { site: Site }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const content = useContent();
  const date = usePlanningDate();
  const access = getText(site, "access");
  const nearbyZones = getPolygonIndex(content.zones).findNearest(site, NEARBY_ZONE_LIMITS);
  return (
    <Section title={t("sites.detail.visiting")}>
      {access !== "" && (
        <Banner
          icon="alert-outline"
          tone="warning"
          title={t("sites.detail.access")}
          message={access}
        />
      )}
      {findTidePort(content, site) ? (
        <TideSummary point={site} date={date} />
      ) : (
        <Banner icon="waves" message={t("sites.detail.noTides")} />
      )}
      {nearbyZones.length > 0 && (
        <CardList>
          {nearbyZones.map(({ item: zone }) => (
            <ZoneRow
              key={zone.id}
              zone={zone}
              date={date}
              onPress={() => router.push({ pathname: "/zones/[id]", params: { id: zone.id } })}
            />
          ))}
        </CardList>
      )}
    </Section>
  );
}
