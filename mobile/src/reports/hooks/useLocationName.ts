import { isWithinCoastLimit } from "@glannau/core/geo/coast";
import type { LatLon } from "@glannau/core/geo/geometry";
import { findNearestLocality } from "@glannau/core/geo/localities";
import { useTranslation } from "react-i18next";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";

/** Returns a name for `point`, such as "Near Dale". */
export function useLocationName(point: LatLon | undefined): string {
  const { t } = useTranslation();
  const { localities } = useContent();
  const getText = useContentText();
  if (point === undefined) return t("reports.noLocation");

  const locality = isWithinCoastLimit(point) ? findNearestLocality(localities, point) : undefined;
  return locality
    ? t("reports.near", { name: getText(locality, "name") })
    : t("reports.awayFromCoast");
}
