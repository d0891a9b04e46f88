import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { Button } from "@/ui/Button";
import { Icon, type IconName } from "@/ui/Icon";
import { ProgressBar } from "@/ui/ProgressBar";
import { createThemedStyles, MAX_OVERLAY_TEXT_SCALE, radii, useTheme } from "@/ui/theme";
import type { ColorRole } from "@/ui/themeColors";

import { prepareTileSets, useTileSet } from "../tileSets";

interface StatusMessageProps {
  icon: IconName;
  color: ColorRole;
  text: string;
}

function StatusMessage({ icon, color, text }: StatusMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.message}>
      <Icon name={icon} color={color} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={MAX_OVERLAY_TEXT_SCALE}
        style={styles.messageText}
      >
        {text}
      </AppText>
    </View>
  );
}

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
          <StatusMessage icon="map-clock-outline" color="primary" text={t("basemap.preparing")} />
          <ProgressBar label={t("basemap.preparing")} fraction={unpackedPercentage / 100} />
        </View>
      )}
      {status === "failed" && !isFailureDismissed && (
        <View role="alert" style={styles.card}>
          <StatusMessage
            icon="alert-circle-outline"
            color="error"
            text={t("basemap.preparationFailed")}
          />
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
    left: 16,
    right: 16,
    marginTop: 4,
    pointerEvents: "box-none",
  },
  card: {
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  message: { flexDirection: "row", alignItems: "center", gap: 10 },
  messageText: { flex: 1 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
}));
