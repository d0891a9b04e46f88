import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LoadingState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { navigateBack } from "@/ui/navigateBack";
import { lightTheme } from "@/ui/themeColors";

import type { ViewerCommand } from "../../viewer/messages";
import { isBundledPanorama } from "../../viewer/panoramaImages";
import type { ViewerState } from "../../viewer/viewerState";
import { Compass } from "./Compass";
import { MotionButton } from "./MotionButton";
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
  const insets = useSafeAreaInsets();
  const hasPanorama = shownImageUrl !== undefined;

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
      {hasPanorama && shownImageUrl !== imageUrl && (
        <ActivityIndicator
          accessibilityLabel={t("safari.viewer.loading")}
          size="large"
          color={lightTheme.colors.surface}
        />
      )}
      {hasPanorama ? (
        <View style={styles.row}>
          <TurnButtons onCommand={onCommand} />
          <MotionButton onCommand={onCommand} />
        </View>
      ) : (
        <LoadingState message={t("safari.viewer.loading")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "space-between", padding: 12, pointerEvents: "box-none" },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 12,
    pointerEvents: "box-none",
  },
});
