import type { Route } from "@glannau/core/content/safari";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { formatDistance } from "@/i18n/formatDistance";
import type { Fix } from "@/services/location";
import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { ProgressBar } from "@/ui/ProgressBar";
import { useAnnouncement } from "@/ui/useAnnouncement";
import { useIsLargeText } from "@/ui/useLayout";

import { formatDistanceKm } from "../../formatRoute";
import { useWalkProgress } from "../../hooks/useWalkProgress";

interface RouteGuidanceProps {
  route: Route;
  /** Undefined without a GPS signal. */
  fix: Fix | undefined;
}

export function RouteGuidance({ route, fix }: RouteGuidanceProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const progress = useWalkProgress(route, fix);
  const status = progress?.status ?? "onRoute";
  useAnnouncement(status === "onRoute" ? undefined : t(`safari.follow.${status}.title`));

  if (progress?.status === "offRoute") {
    return (
      <Banner
        icon="sign-direction"
        tone="warning"
        title={t("safari.follow.offRoute.title")}
        message={t("safari.follow.offRoute.message", {
          distance: formatDistance(progress.distanceToLineM),
        })}
      />
    );
  }

  if (progress?.status === "arrived") {
    return (
      <Banner
        icon="flag-checkered"
        tone="success"
        title={t("safari.follow.arrived.title")}
        message={t("safari.follow.arrived.message", { distance: formatDistanceKm(route.lengthKm) })}
      />
    );
  }

  return (
    <>
      <View style={[styles.figures, !isLargeText && styles.row]}>
        <View accessible>
          <AppText variant="secondary" color="textSecondary">
            {t("safari.follow.distanceLeft")}
          </AppText>
          <AppText variant={progress ? "figure" : "heading"}>
            {progress ? formatDistance(progress.remainingM) : t("safari.follow.noPosition")}
          </AppText>
        </View>
        {progress?.nextWaypoint && (
          <View accessible style={styles.waypoint}>
            <AppText variant="secondary" color="textSecondary">
              {t("safari.follow.nextWaypoint", {
                distance: formatDistance(
                  progress.nextWaypoint.distanceKm * 1000 - progress.walkedM,
                ),
              })}
            </AppText>
            <ContentText item={progress.nextWaypoint} field="name" variant="name" />
          </View>
        )}
      </View>
      {progress && (
        <ProgressBar
          label={t("safari.follow.progress")}
          fraction={progress.walkedM / (route.lengthKm * 1000)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { rowGap: 8, columnGap: 24 },
  row: { flexDirection: "row" },
  waypoint: { flexShrink: 1, gap: 6 },
});
