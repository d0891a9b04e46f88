import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { AppText } from "@/ui/AppText";
import { openSpecies } from "@/ui/openSpecies";
import { Tag } from "@/ui/Tag";
import { fonts, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { SpeciesImage } from "./SpeciesImage";

interface SpeciesCardProps {
  species: Species;
  hasInvasiveTag: boolean;
}

export function SpeciesCard({ species, hasInvasiveTag }: SpeciesCardProps): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const names = `${getText(species, "name")}, ${species.scientificName}`;
  return (
    <Touchable
      role="button"
      label={hasInvasiveTag ? `${names}, ${t("wildlife.invasive")}` : names}
      onPress={() => openSpecies(species.id)}
    >
      <SpeciesImage species={species} style={styles.picture} />
      <ContentText item={species} field="name" variant="name" style={styles.name} />
      <AppText variant="caption" color="textSecondary" style={styles.scientificName}>
        {species.scientificName}
      </AppText>
      {hasInvasiveTag && (
        <View style={styles.tag}>
          <Tag label={t("wildlife.invasive")} tone="warning" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Yoga subtracts a vertical margin from a height derived from aspectRatio, so the name has the gap.
  picture: { aspectRatio: 10 / 9, borderRadius: radii.card },
  name: { marginTop: 8 },
  scientificName: { fontFamily: fonts.italic },
  tag: { position: "absolute", top: 8, left: 8, right: 8 },
});
