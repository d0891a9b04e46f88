import { getBoundsAround } from "@glannau/core/geo/bounds";
import { isWithinCoastLimit } from "@glannau/core/geo/coast";
import type { LatLon } from "@glannau/core/geo/geometry";
import { getGridReference, getGridResolutionM } from "@glannau/core/geo/gridReference";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StaticMap } from "@/basemap/components/StaticMap";
import { AppText } from "@/ui/AppText";

import { useLocationName } from "../hooks/useLocationName";

const MAP_HEIGHT = 116;
const MAP_RADIUS_M = 900;

/** A 10 km square is written without spaces: "SM70". */
const UNSPACED_RESOLUTION_M = 10_000;

/** Takes `lat` and `lon` as numbers, so that typing in the form does not redraw the map. */
export function LocationMap({ lat, lon }: LatLon): ReactElement | null {
  const point = { lat, lon };
  // The land data covers only Wales, so anywhere far from it would be drawn as sea.
  if (!isWithinCoastLimit(point)) return null;
  return (
    <StaticMap
      bounds={getBoundsAround(point, MAP_RADIUS_M)}
      height={MAP_HEIGHT}
      points={[{ point }]}
    />
  );
}

interface LocationTextProps extends LatLon {
  /** Absent for a position chosen on the map. */
  accuracyM?: number;
}

/** The nearest locality, then the grid reference and where the position came from. */
export function LocationText({ lat, lon, accuracyM }: LocationTextProps): ReactElement {
  const { t } = useTranslation();
  const name = useLocationName({ lat, lon });
  const resolutionM = getGridResolutionM(accuracyM);
  const separator = resolutionM === UNSPACED_RESOLUTION_M ? "" : " ";
  const gridReference = getGridReference({ lat, lon }, resolutionM, separator);
  const source =
    accuracyM === undefined
      ? t("reports.mapPin")
      : t("reports.gpsAccuracy", { accuracyM: Math.ceil(accuracyM) });
  return (
    <>
      <AppText variant="bodyStrong">{name}</AppText>
      <AppText variant="caption" color="textSecondary">
        {gridReference ? `${gridReference} · ${source}` : source}
      </AppText>
    </>
  );
}
