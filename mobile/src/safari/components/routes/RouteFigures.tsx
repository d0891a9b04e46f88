import type { Route } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Tag, TagList } from "@/ui/Tag";

import { formatDistanceKm, formatWalkingTime } from "../../formatRoute";

const GRADE_TAG_STYLES = {
  easy: { icon: "walk", tone: "success" },
  moderate: { icon: "hiking", tone: "warning" },
  strenuous: { icon: "slope-uphill", tone: "error" },
} as const;

export function RouteFigures({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation();
  const { lengthKm, durationMinutes, grade } = route;
  return (
    <TagList>
      <Tag
        icon="map-marker-distance"
        label={t("safari.route.oneWay", { distance: formatDistanceKm(lengthKm) })}
      />
      {durationMinutes !== undefined && (
        <Tag
          icon="clock-outline"
          label={t("safari.route.approximateTime", { time: formatWalkingTime(durationMinutes, t) })}
        />
      )}
      {grade && <Tag {...GRADE_TAG_STYLES[grade]} label={t(`safari.route.grades.${grade}`)} />}
    </TagList>
  );
}
