import { getLocalizedText, getOtherLanguage } from "@glannau/core/content/localizedText";
import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentText } from "@/content/components/ContentText";
import { useContentText } from "@/content/useContentText";
import { useLanguage } from "@/i18n/i18n";
import { AppText } from "@/ui/AppText";
import { Tag, TagList } from "@/ui/Tag";
import { fonts } from "@/ui/theme";

/** At a larger scale, "Americanaidd" is wider than a 320 pt screen. */
const MAX_TITLE_SCALE = 1.1;

export function SpeciesHeading({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation();
  const getText = useContentText();
  const otherName = getLocalizedText(species, "name", getOtherLanguage(useLanguage())).text;
  const hasBothNames = species.nameEn !== "" && species.nameCy !== "";
  const size = getText(species, "size");
  return (
    <View>
      <ContentText
        role="heading"
        item={species}
        field="name"
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
      />
      <View style={styles.otherNames}>
        {hasBothNames && <AppText color="textSecondary">{`${otherName} ·`}</AppText>}
        <AppText color="textSecondary" style={styles.scientificName}>
          {species.scientificName}
        </AppText>
      </View>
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
  otherNames: { flexDirection: "row", flexWrap: "wrap", columnGap: 4, marginBottom: 12 },
  scientificName: { fontFamily: fonts.italic },
});
