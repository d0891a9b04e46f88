import { getLocalizedText, getOtherLanguage } from "@glannau/core/content/localizedText";
import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { Tag, TagList } from "@/ui/Tag";
import { fonts } from "@/ui/theme";

export function SpeciesHeading({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const otherName = getLocalizedText(species, "name", getOtherLanguage(useLanguage())).text;
  const hasBothNames = species.nameEn !== "" && species.nameCy !== "";
  const size = getText(species, "size");
  return (
    <View>
      <ContentText role="heading" item={species} field="name" variant="title" />
      <AppText color="textSecondary" style={styles.otherNames}>
        {hasBothNames && `${otherName} · `}
        <Text style={styles.scientificName}>{species.scientificName}</Text>
      </AppText>
      <TagList>
        {species.isInvasive && (
          <Tag icon="alert-circle-outline" tone="warning" label={t("wildlife.invasive")} />
        )}
        {size !== "" && <Tag icon="ruler" label={size} />}
        {species.habitats.map((habitat) => (
          <Tag key={habitat} label={t(`wildlife.habitats.${habitat}`)} />
        ))}
      </TagList>
    </View>
  );
}

const styles = StyleSheet.create({
  otherNames: { marginBottom: 12 },
  scientificName: { fontFamily: fonts.italic },
});
