import type { SafariRegion } from "@glannau/core/content/safari";
import { WALES_BOUNDS } from "@glannau/core/geo/bounds";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StaticMap } from "@/basemap/components/StaticMap";
import { ContentText } from "@/content/components/ContentText";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { Card, PressableCard } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Tag, TagList } from "@/ui/Tag";

import { useBig5 } from "../../hooks/useBig5";
import { getRegionRoutes } from "../../regionContent";
import { RegionPicture } from "./RegionPicture";

const MAP_HEIGHT = 124;

export function ActiveRegionCard({ region }: { region: SafariRegion }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const { routes, scenes } = useContent();
  const big5 = useBig5(region);
  const reportedCount = big5.filter(({ isReported }) => isReported).length;
  const routesLabel = t("safari.routeCount", { count: getRegionRoutes(routes, region).length });

  return (
    <PressableCard
      label={`${getText(region, "name")}, ${routesLabel}`}
      onPress={() => router.push(`/safari/${region.id}`)}
    >
      <RegionPicture region={region} style={styles.picture} />
      <View style={styles.activeText}>
        <View style={styles.titleRow}>
          <ContentText item={region} field="name" variant="heading" style={styles.title} />
          <Icon name="arrow-right" />
        </View>
        <TagList>
          <Tag icon="hiking" label={routesLabel} />
          {big5.length > 0 && (
            <Tag
              icon="paw"
              label={t("safari.big5.tag", { reportedCount, totalCount: big5.length })}
            />
          )}
          {scenes.some(({ regionId }) => regionId === region.id) && (
            <Tag icon="rotate-360" label={t("safari.scene.tag")} />
          )}
        </TagList>
      </View>
    </PressableCard>
  );
}

export function InactiveRegionCard({ region }: { region: SafariRegion }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  return (
    <Card style={styles.inactiveCard}>
      <StaticMap bounds={region.bounds ?? WALES_BOUNDS} height={MAP_HEIGHT} />
      <View
        accessible
        role="group"
        aria-label={`${getText(region, "name")}, ${t("safari.comingSoon")}`}
        style={styles.inactiveText}
      >
        <ContentText item={region} field="name" variant="name" />
        <Tag tone="neutral" icon="clock-outline" label={t("safari.comingSoon")} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 10 },
  activeText: { gap: 10, padding: 16 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
  inactiveCard: { flexGrow: 1 },
  inactiveText: { gap: 6, padding: 12 },
});
