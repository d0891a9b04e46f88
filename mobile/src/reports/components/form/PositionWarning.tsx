import { getDistanceM } from "@glannau/core/geo/distance";
import type { LatLon } from "@glannau/core/geo/geometry";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatDistance } from "@/i18n/formatDistance";
import { Banner } from "@/ui/Banner";

/** Records centres ask for a six-figure grid reference, which is a 100 m square. */
const MAX_USEFUL_ACCURACY_M = 100;

/** Any further from the chosen site, the user is probably reporting it from somewhere else. */
const MAX_SITE_DISTANCE_M = 2000;

interface PositionWarningProps {
  point: LatLon;
  accuracyM: number | undefined;
  site: LatLon | undefined;
  onUseSite: (site: LatLon) => void;
  onOpenMap: () => void;
}

/** Warns if `point` is over `MAX_SITE_DISTANCE_M` from `site`, or `accuracyM` exceeds `MAX_USEFUL_ACCURACY_M`. */
export function PositionWarning({
  point,
  accuracyM = 0,
  site,
  onUseSite,
  onOpenMap,
}: PositionWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const siteDistanceM = site ? getDistanceM(point, site) : 0;
  if (site && siteDistanceM > MAX_SITE_DISTANCE_M) {
    return (
      <Banner
        tone="warning"
        icon="map-marker-distance"
        message={t("reports.location.farFromSite", { distance: formatDistance(siteDistanceM) })}
        action={{ label: t("reports.location.useSitePosition"), onPress: () => onUseSite(site) }}
      />
    );
  }
  if (accuracyM <= MAX_USEFUL_ACCURACY_M) return null;
  return (
    <Banner
      tone="warning"
      icon="crosshairs-question"
      message={t("reports.location.lowAccuracy")}
      action={{ label: t("reports.location.chooseOnMap"), onPress: onOpenMap }}
    />
  );
}
