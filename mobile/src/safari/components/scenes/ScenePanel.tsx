import type { Scene } from "@glannau/core/content/safari";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ContentText } from "@/content/components/ContentText";
import { IconButton } from "@/ui/IconButton";
import { Sheet } from "@/ui/Sheet";
import { createThemedStyles, radii, SCREEN_MARGIN } from "@/ui/theme";

import { SceneCredit } from "./SceneCredit";
import { SceneExplanation } from "./SceneExplanation";
import { VersionToggle, type VersionToggleProps } from "./VersionToggle";

/** Below this window height, at 100% text size, the caption would hide too much of the panorama. */
const MIN_HEIGHT_FOR_CAPTION = 660;
const MAX_TITLE_SCALE = 1.4;

export function ScenePanel({
  scene,
  version,
  onVersionChange,
}: VersionToggleProps & { scene: Scene }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, 12) }]}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <ContentText
            role="heading"
            item={scene}
            field="label"
            variant="name"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          />
          <SceneCredit scene={scene} version={version} maxFontSizeMultiplier={MAX_TITLE_SCALE} />
        </View>
        <IconButton
          variant="tonal"
          icon="information-outline"
          label={t("safari.scene.explanation")}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {height >= MIN_HEIGHT_FOR_CAPTION * fontScale && (
        <ContentText item={scene} field={`${version}Text`} variant="secondary" />
      )}
      <VersionToggle version={version} onVersionChange={onVersionChange} />
      {isSheetOpen && (
        <Sheet title={t("safari.scene.explanation")} onClose={() => setIsSheetOpen(false)}>
          <SceneExplanation hasPictures scene={scene} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  panel: {
    gap: 10,
    paddingTop: 14,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
}));
