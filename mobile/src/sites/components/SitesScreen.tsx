import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContent } from "@/content/contentStore";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { NavigationHeader } from "@/ui/Header";
import { IconButton } from "@/ui/IconButton";
import { Screen, ScrollScreen } from "@/ui/Screen";
import { SCREEN_MARGIN } from "@/ui/theme";

import {
  filterSites,
  getCollectionSites,
  type SiteCollection,
  type SiteFilter,
} from "../siteFilters";
import { openSiteReport } from "../siteLinks";
import { SiteFilterChips } from "./SiteFilterChips";
import { SiteList } from "./SiteList";
import { SiteMap } from "./SiteMap";

export function SitesScreen({ collection }: { collection: SiteCollection }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const allSites = getCollectionSites(useContent().sites, collection);
  const [chosenFilter, setChosenFilter] = useState<SiteFilter>();
  const [isMapShown, setIsMapShown] = useState(false);

  // A content update can remove the last site of the chosen category.
  const filter = filterSites(allSites, chosenFilter).length > 0 ? chosenFilter : undefined;
  const sites = filterSites(allSites, filter);
  const title = t(`sites.collections.${collection}`);
  const isArchaeology = collection === "archaeology";
  const bottomInset = isArchaeology ? 0 : insets.bottom;
  const footer = isArchaeology && (
    <Button
      icon="camera-plus-outline"
      label={t("sites.reportNewFind")}
      onPress={() => openSiteReport()}
    />
  );

  if (allSites.length === 0) {
    return (
      <ScrollScreen header={<NavigationHeader title={title} />} footer={footer}>
        <EmptyState
          icon="map-marker-off-outline"
          title={t("sites.empty.title")}
          message={t("sites.empty.message")}
          action={{
            variant: "tonal",
            label: t("sites.empty.action"),
            onPress: () => router.dismissTo("/map"),
          }}
        />
      </ScrollScreen>
    );
  }

  const viewToggle = (
    <IconButton
      variant="tonal"
      icon={isMapShown ? "format-list-bulleted" : "map-outline"}
      label={t(isMapShown ? "sites.showList" : "sites.showMap")}
      onPress={() => setIsMapShown(!isMapShown)}
      style={styles.viewToggle}
    />
  );
  return (
    <Screen header={<NavigationHeader title={title} trailing={viewToggle} />} footer={footer}>
      <View style={styles.filters}>
        <SiteFilterChips sites={allSites} selectedFilter={filter} onSelect={setChosenFilter} />
      </View>
      {isMapShown ? (
        <SiteMap sites={sites} bottomInset={bottomInset} />
      ) : (
        <SiteList
          key={filter}
          sites={sites}
          coverage={isArchaeology ? undefined : t("common.pembrokeshireOnly")}
          bottomInset={bottomInset}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewToggle: { marginRight: 12 },
  filters: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
