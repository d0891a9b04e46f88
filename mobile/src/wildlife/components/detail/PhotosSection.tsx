import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ContentImage } from "@/content/components/ContentImage";
import { Section } from "@/ui/Section";
import { radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

import { openSpeciesPicture } from "../../speciesRoutes";
import { PhotoCredit } from "../PhotoCredit";

export function PhotosSection({ species }: { species: Species }): ReactElement | null {
  const { t } = useTranslation();
  if (species.photos.length === 0) return null;
  return (
    <Section title={t("wildlife.detail.photos")}>
      {species.photos.map((photo, index) => (
        <View key={photo} style={styles.figure}>
          <Touchable
            role="button"
            label={t("wildlife.detail.enlargePhoto", { photoNumber: index + 1 })}
            onPress={() => openSpeciesPicture(species.id, index)}
          >
            <ContentImage photo={photo} fallbackIcon="cloud-off-outline" style={styles.photo} />
          </Touchable>
          <PhotoCredit imageCredit={species.imageCredits[photo]} />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  figure: { gap: 6 },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.card },
});
