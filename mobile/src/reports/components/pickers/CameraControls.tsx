import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/ui/AppText";
import { IconButton } from "@/ui/IconButton";
import { createThemedStyles, radii } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

/** Values of `zoom`, which iOS scales exponentially and Android linearly. Above 0.6 the image is too blurred. */
export const ZOOM_LEVELS = [0, 0.15, 0.3, 0.45, 0.6];

interface CameraControlsProps {
  isReady: boolean;
  /** An index of `ZOOM_LEVELS`. */
  zoomIndex: number;
  onZoomIndexChange: (zoomIndex: number) => void;
  onShutterPress: () => void;
}

export function CameraControls({
  isReady,
  zoomIndex,
  onZoomIndexChange,
  onShutterPress,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <AppText variant="caption" color="textSecondary" style={styles.advice}>
        {t("reports.camera.advice")}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          variant="tonal"
          icon="magnify-minus-outline"
          label={t("reports.camera.zoomOut")}
          isDisabled={zoomIndex === 0}
          onPress={() => onZoomIndexChange(zoomIndex - 1)}
        />
        <Touchable
          role="button"
          label={t("reports.camera.takePhoto")}
          disabled={!isReady}
          onPress={onShutterPress}
          style={styles.shutter}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
        <IconButton
          variant="tonal"
          icon="magnify-plus-outline"
          label={t("reports.camera.zoomIn")}
          isDisabled={zoomIndex === ZOOM_LEVELS.length - 1}
          onPress={() => onZoomIndexChange(zoomIndex + 1)}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  advice: { textAlign: "center" },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  shutter: {
    width: 76,
    height: 76,
    padding: 4,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterDisc: { flex: 1, borderRadius: radii.round, backgroundColor: colors.primary },
}));
