import type { Zone } from "@glannau/core/content/zone";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { useContent } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";
import { radii } from "@/ui/theme";

export function ZoneSpecies({ zone }: { zone: Zone }): ReactElement | null {
  const { t } = useTranslation();
  const getText = useContentText();
  const protectedSpecies = useContent().species.filter(({ id }) => zone.speciesIds.includes(id));
  if (protectedSpecies.length === 0) return null;
  return (
    <Section title={t("zones.protectedSpecies")}>
      <CardList>
        {protectedSpecies.map((species) => (
          <ListRow
            key={species.id}
            leading={
              <ContentImage
                illustrationId={species.id}
                photo={species.photos[0]}
                style={styles.thumbnail}
              />
            }
            title={getText(species, "name")}
            onPress={() => router.push(`/species/${species.id}`)}
          />
        ))}
      </CardList>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 48, borderRadius: radii.thumbnail },
});
