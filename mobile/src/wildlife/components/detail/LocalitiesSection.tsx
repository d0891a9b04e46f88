import type { Species } from "@glannau/core/content/species";
import { getPointsBounds, padBounds } from "@glannau/core/geo/bounds";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StaticMap } from "@/basemap/components/StaticMap";
import { ContentText } from "@/content/components/ContentText";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { CardList } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Section } from "@/ui/Section";
import { Touchable } from "@/ui/Touchable";

import { NumberBadge } from "../NumberBadge";

const MAP_HEIGHT = 220;
const MAP_PADDING_M = 22_000;

export function LocalitiesSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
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
          bounds={padBounds(getPointsBounds(localities), MAP_PADDING_M)}
          height={MAP_HEIGHT}
          points={localities.map((point, index) => ({ point, label: String(index + 1) }))}
          accessibilityLabel={t("wildlife.detail.localitiesMap")}
        />
        {localities.map((locality, index) => (
          <Touchable
            key={locality.id}
            role="button"
            label={t("wildlife.detail.showOnMap", {
              name: getText(locality, "name"),
              access: getText(locality, "access"),
            })}
            onPress={() =>
              router.navigate({
                pathname: "/map",
                params: { lat: locality.lat, lon: locality.lon },
              })
            }
            style={styles.row}
          >
            <NumberBadge value={index + 1} />
            <View style={styles.text}>
              <ContentText item={locality} field="name" variant="bodyStrong" />
              <ContentText
                item={locality}
                field="access"
                variant="secondary"
                color="textSecondary"
              />
            </View>
            <Icon name="map-outline" />
          </Touchable>
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
