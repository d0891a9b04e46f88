import type { Species } from "@glannau/core/content/species";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ContentImage } from "@/content/components/ContentImage";
import { Icon } from "@/ui/Icon";
import { applyOpacity, radii } from "@/ui/theme";
import { lightTheme } from "@/ui/themeColors";
import { Touchable } from "@/ui/Touchable";

import { openSpeciesPicture } from "../../speciesRoutes";
import { AnnotatedIllustration, ILLUSTRATION_ASPECT_RATIO } from "../AnnotatedIllustration";

/** Crops the sides of the illustration on a phone, and leaves its subject and badges in view. */
const CROPPED_ASPECT_RATIO = 1.06;
const MAX_CROPPED_HEIGHT = 440;

/** The part of an illustration's height, at the top, that holds only background. */
const BACKGROUND_FRACTION = 0.07;

export function SpeciesHeroPicture({ species }: { species: Species }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const height = Math.max(
    Math.min(width / CROPPED_ASPECT_RATIO, MAX_CROPPED_HEIGHT),
    width / ILLUSTRATION_ASPECT_RATIO,
  );
  const extensionHeight = Math.floor(Math.min(insets.top, height * BACKGROUND_FRACTION));

  return (
    <Touchable
      role="button"
      label={t("wildlife.detail.enlargePicture")}
      onPress={() => openSpeciesPicture(species.id)}
    >
      {/* A mirrored strip extends the background upwards, so that the subject clears the status bar. */}
      <View style={[styles.extension, { height: extensionHeight }]}>
        <ContentImage illustrationId={species.id} style={{ height }} />
      </View>
      <AnnotatedIllustration species={species} height={height} />
      <View style={styles.zoomIcon}>
        <Icon name="arrow-expand" size={16} tint={lightTheme.colors.primary} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  extension: { overflow: "hidden", transform: [{ scaleY: -1 }] },
  zoomIcon: {
    position: "absolute",
    right: 8,
    bottom: radii.sheet + 4,
    padding: 6,
    borderRadius: radii.round,
    backgroundColor: applyOpacity(lightTheme.colors.surface, 0.8),
  },
});
