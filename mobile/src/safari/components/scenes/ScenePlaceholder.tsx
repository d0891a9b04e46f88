import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { lightTheme } from "@/ui/themeColors";

import { bundledPanoramas } from "../../generated/panoramas";

const BLUR_RADIUS = 12;

/** Covers the viewer until its first panorama loads, with a blurred still if `imageUrl` is bundled. */
export function ScenePlaceholder({ imageUrl }: { imageUrl: string }): ReactElement {
  const preview = bundledPanoramas.get(imageUrl)?.preview;
  return (
    <View style={[StyleSheet.absoluteFill, styles.background]}>
      {preview !== undefined && (
        <Image
          source={preview}
          accessibilityLabel=""
          blurRadius={BLUR_RADIUS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Light in both themes, because the status bar over a scene has dark text.
  background: { overflow: "hidden", backgroundColor: lightTheme.colors.primaryContainer },
});
