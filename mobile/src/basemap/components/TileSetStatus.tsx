import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { ProgressBar } from "@/ui/ProgressBar";
import { createThemedStyles, radii, SCREEN_MARGIN, useTheme } from "@/ui/theme";

import { prepareTileSets, useTileSet } from "../tileSets";

/** Floats over a map while the bundled basemap is being unpacked, or if that failed. */
export function TileSetStatus({ topInset }: { topInset: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { status, unpackedPercentage } = useTileSet(scheme);
  const [isFailureDismissed, setIsFailureDismissed] = useState(false);

  return (
    <View style={[styles.container, { top: topInset }]}>
      {status === "unpacking" && (
        <View style={styles.card}>
          <AppText variant="captionStrong">{t("basemap.preparing")}</AppText>
          <ProgressBar label={t("basemap.preparing")} fraction={unpackedPercentage / 100} />
        </View>
      )}
      {status === "failed" && !isFailureDismissed && (
        <View role="alert" style={styles.card}>
          <AppText variant="captionStrong">{t("basemap.preparationFailed")}</AppText>
          <View style={styles.actions}>
            <Button
              isCompact
              label={t("common.retry")}
              onPress={() => void prepareTileSets(scheme)}
            />
            <Button
              isCompact
              variant="text"
              label={t("common.close")}
              onPress={() => setIsFailureDismissed(true)}
            />
          </View>
        </View>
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
  card: {
    alignSelf: "center",
    maxWidth: "100%",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
}));
