import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { createThemedStyles, MIN_TARGET_SIZE, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { useIsLargeText } from "@/ui/useLayout";

import { SCENE_VERSIONS, type SceneVersion } from "../../viewer/panoramaImages";

export interface VersionToggleProps {
  version: SceneVersion;
  onVersionChange: (version: SceneVersion) => void;
}

export function VersionToggle({ version, onVersionChange }: VersionToggleProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View role="radiogroup" aria-label={t("safari.scene.versionLabel")} style={styles.track}>
      {SCENE_VERSIONS.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={t(`safari.scene.versions.${option}`)}
          aria-checked={option === version}
          onPress={() => onVersionChange(option)}
          style={[
            styles.option,
            !isLargeText && styles.equalWidth,
            option === version && styles.selected,
          ]}
        >
          <AppText
            variant="bodyStrong"
            maxFontSizeMultiplier={1.6}
            color={option === version ? "onPrimary" : "primary"}
          >
            {t(`safari.scene.versions.${option}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.primaryContainer,
  },
  option: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 4,
    borderRadius: radii.round,
  },
  equalWidth: { flexBasis: 0 },
  selected: { backgroundColor: colors.primary },
}));
