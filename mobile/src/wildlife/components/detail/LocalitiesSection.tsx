import type { Locality } from "@glannau/core/content/locality";
import type { Species } from "@glannau/core/content/species";
import { getPointsBounds, expandBounds } from "@glannau/core/geo/bounds";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StaticMap } from "@/basemap/components/StaticMap";
import { ContentText } from "@/content/components/ContentText";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { CardList } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { NumberBadge } from "@/ui/NumberBadge";
import { Section } from "@/ui/Section";
import { showOnMap } from "@/ui/showOnMap";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";

const MAP_HEIGHT = 220;
const MAP_PADDING_M = 22_000;

interface LocalityRowProps {
  locality: Locality;
  markerNumber: number;
}

function LocalityRow({ locality, markerNumber }: LocalityRowProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="button"
      label={t("wildlife.detail.showOnMap", {
        name: getText(locality, "name"),
        access: getText(locality, "access"),
      })}
      onPress={() => showOnMap(locality)}
      style={[styles.locality, !isLargeText && styles.row]}
    >
      <NumberBadge value={markerNumber} />
      <View style={!isLargeText && styles.rowText}>
        <ContentText item={locality} field="name" variant="bodyStrong" />
        <ContentText item={locality} field="access" variant="secondary" color="textSecondary" />
      </View>
      {!isLargeText && <Icon name="map-outline" />}
    </Touchable>
  );
}

export function LocalitiesSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const allLocalities = useContent().localities;
  const localities = species.viewingLocalityIds.flatMap((localityId) =>
    allLocalities.filter(({ id }) => id === localityId),
  );
  if (localities.length === 0) return null;

  return (
    <Section
      title={t(species.isInvasive ? "wildlife.detail.whereToLook" : "wildlife.detail.whereToSee")}
    >
      <CardList>
        <StaticMap
          bounds={expandBounds(getPointsBounds(localities), MAP_PADDING_M)}
          height={MAP_HEIGHT}
          points={localities.map((point, index) => ({ point, label: String(index + 1) }))}
          accessibilityLabel={t("wildlife.detail.localitiesMap")}
        />
        {localities.map((locality, index) => (
          <LocalityRow key={locality.id} locality={locality} markerNumber={index + 1} />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  locality: { gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  row: { flexDirection: "row", alignItems: "center" },
  rowText: { flex: 1 },
});
