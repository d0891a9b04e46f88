import type { Site } from "@glannau/core/content/site";
import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useLanguage } from "@/i18n/i18n";
import { ensureLocationAccess } from "@/location/ensureLocationAccess";
import { isLocationAvailable, useLatestFix, useLocationPermission } from "@/location/locationStore";
import { sortSites } from "@/search/sortSites";
import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { SCREEN_MARGIN } from "@/ui/theme";
import { runUserAction } from "@/ui/toast";

import { SiteCard } from "./SiteCard";

interface SiteListProps {
  sites: readonly Site[];
  /** Says which part of Wales the list covers, if not all of it. */
  coverage?: string;
  bottomInset: number;
}

export function SiteList({ sites, coverage, bottomInset }: SiteListProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const fix = useLatestFix();
  const permission = useLocationPermission();
  const summaryParts = [
    t("sites.siteCount", { count: sites.length }),
    coverage,
    t(fix ? "sites.nearestFirst" : "sites.alphabetical"),
  ];

  return (
    <FlashList
      data={sortSites(sites, fix, language)}
      renderItem={({ item }) => <SiteCard {...item} />}
      keyExtractor={({ site }) => site.id}
      // By default the list scrolls to keep a visible card in place when the first fix reorders it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomInset }}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="caption" color="textSecondary">
            {summaryParts.filter(Boolean).join(" · ")}
          </AppText>
          {!isLocationAvailable(permission) && (
            <Button
              isCompact
              variant="tonal"
              icon="crosshairs-gps"
              label={t("sites.sortByDistance")}
              onPress={() => runUserAction("enable location", ensureLocationAccess())}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 10, paddingBottom: 10 } });
