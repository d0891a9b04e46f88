import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Banner } from "@/ui/Banner";
import { ProgressBar } from "@/ui/ProgressBar";
import { createThemedStyles, radii, SCREEN_MARGIN, useTheme } from "@/ui/theme";

import { prepareTileSet, useTileSet } from "../tileSets";

/** Floats over a map while the bundled basemap is being unpacked, or if that failed. */
export function TileSetStatus({ topInset }: { topInset: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { status, unpackedPercentage } = useTileSet(scheme);

  return (
    <View style={[styles.container, { top: topInset }]}>
      {status === "unpacking" && (
        <View style={styles.progress}>
          <AppText variant="captionStrong">{t("basemap.preparing")}</AppText>
          <ProgressBar label={t("basemap.preparing")} fraction={unpackedPercentage / 100} />
        </View>
      )}
      {status === "failed" && (
        <Banner
          tone="error"
          icon="map-marker-alert-outline"
          message={t("basemap.preparationFailed")}
          action={{ label: t("common.retry"), onPress: () => void prepareTileSet(scheme) }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  container: {
    position: "absolute",
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    marginTop: 12,
    pointerEvents: "box-none",
  },
  progress: {
    alignSelf: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
}));
