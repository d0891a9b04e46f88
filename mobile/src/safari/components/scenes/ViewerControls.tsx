import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/ui/IconButton";
import { navigateBack } from "@/ui/navigateBack";
import { useTheme } from "@/ui/theme";

import type { ViewerCommand } from "../../viewer/messages";
import { isBundledPanorama } from "../../viewer/panoramaImages";
import type { ViewerState } from "../../viewer/viewerState";
import { Compass } from "./Compass";
import { MotionButton } from "./MotionButton";
import { SceneLabel } from "./SceneLabel";
import { TurnButtons } from "./TurnButtons";

interface ViewerControlsProps {
  /** The selected panorama, which may still be loading. */
  imageUrl: string;
  state: ViewerState;
  onCommand: (command: ViewerCommand) => void;
}

/** Floats over the panorama, and lets drags through. */
export function ViewerControls({
  imageUrl,
  state: { angle, shownImageUrl },
  onCommand,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasPanorama = shownImageUrl !== undefined;
  const loadingLabel = t("safari.viewer.loading");

  return (
    <View style={[styles.container, { paddingTop: insets.top + 6 }]}>
      <View style={styles.row}>
        <IconButton
          variant="floating"
          icon="chevron-left"
          label={t("common.back")}
          onPress={navigateBack}
        />
        {hasPanorama && isBundledPanorama(shownImageUrl) && <Compass bearingDeg={angle.yawDeg} />}
      </View>
      {shownImageUrl !== imageUrl && (
        <View style={styles.loading}>
          <SceneLabel
            label={loadingLabel}
            leading={<ActivityIndicator accessibilityLabel={loadingLabel} color={colors.primary} />}
          />
        </View>
      )}
      {hasPanorama && (
        <View style={styles.row}>
          <TurnButtons onCommand={onCommand} />
          <MotionButton onCommand={onCommand} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "space-between", padding: 12, pointerEvents: "box-none" },
  loading: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
    pointerEvents: "box-none",
  },
});
