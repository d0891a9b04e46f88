import { isWithinCoastLimit } from "@glannau/core/geo/coast";
import { getDistanceM } from "@glannau/core/geo/distance";
import { getGridReference, getGridResolutionM } from "@glannau/core/geo/gridReference";
import { findNearestLocality } from "@glannau/core/geo/localities";
import { MINUTE_MS, SECOND_MS } from "@glannau/core/time/durations";
import { getLondonDate, getLondonTime } from "@glannau/core/time/londonTime";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { formatRelativeDate } from "@/i18n/formatDate";
import { formatDistance } from "@/i18n/formatDistance";
import { useLanguage } from "@/i18n/i18n";
import type { Fix } from "@/services/location";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { useNow } from "@/ui/useNow";

import { formatCoordinates } from "../formatCoordinates";

const MAX_CURRENT_FIX_AGE_MS = MINUTE_MS;
const AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;
/** Six figures. More would change while the user reads them out. */
const MIN_GRID_RESOLUTION_M = 100;

function PositionField({ label, values }: { label: string; values: string[] }): ReactElement {
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.values}>
        {values.map((value, index) => (
          <AppText key={index} selectable variant="figure" style={styles.value}>
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function FixCard({ fix }: { fix: Fix }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getText = useContentText();
  const now = useNow(AGE_CHECK_INTERVAL_MS);
  const { localities } = useContent();
  const locality = isWithinCoastLimit(fix) ? findNearestLocality(localities, fix) : undefined;
  const resolutionM = getGridResolutionM(Math.max(fix.accuracyM, MIN_GRID_RESOLUTION_M));
  const gridReference = getGridReference(fix, resolutionM, " ");
  const fixTime = new Date(fix.timestampMs);

  return (
    <Card isPadded>
      <AppText role="heading" variant="name">
        {t("codes.call.position.title")}
      </AppText>
      {now.getTime() - fix.timestampMs > MAX_CURRENT_FIX_AGE_MS && (
        <Banner
          icon="clock-alert-outline"
          tone="warning"
          message={t("codes.call.position.stale")}
        />
      )}
      <PositionField label={t("codes.call.position.coordinates")} values={formatCoordinates(fix)} />
      {gridReference !== undefined && (
        <PositionField label={t("codes.call.position.gridReference")} values={[gridReference]} />
      )}
      {locality && (
        <View accessible>
          <AppText variant="caption" color="textSecondary">
            {t("codes.call.position.locality")}
          </AppText>
          <AppText variant="bodyStrong">{`${getText(locality, "name")} (${formatDistance(getDistanceM(fix, locality))})`}</AppText>
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {t("codes.call.position.accuracy", {
          accuracyM: Math.round(fix.accuracyM),
          date: formatRelativeDate(getLondonDate(fixTime), getLondonDate(now), language),
          time: getLondonTime(fixTime),
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  values: { flexDirection: "row", flexWrap: "wrap", columnGap: 20 },
  value: { fontSize: 25, lineHeight: 31 },
});
