import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { IconButton } from "@/ui/IconButton";

import { useZoom } from "../../hooks/useZoom";
import { getContainedSize, type Size } from "../../zoomTransform";

const BUTTON_ZOOM_FACTOR = 2;

interface ZoomableViewProps {
  /** The picture's width over its height. */
  aspectRatio: number;
  renderPicture: (size: Size) => ReactNode;
}

/** Fills its parent with a picture that zooms by gesture, or by button for those who cannot pinch. */
export function ZoomableView({ aspectRatio, renderPicture }: ZoomableViewProps): ReactElement {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const picture = getContainedSize(viewport, aspectRatio);
  const { gesture, pictureStyle, zoomBy } = useZoom({ viewport, picture });
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={[picture, pictureStyle]}>{renderPicture(picture)}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton
          variant="floating"
          icon="minus"
          label={t("wildlife.picture.zoomOut")}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="floating"
          icon="plus"
          label={t("wildlife.picture.zoomIn")}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  viewport: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  buttons: { position: "absolute", right: 16, bottom: 16, flexDirection: "row", gap: 10 },
});
